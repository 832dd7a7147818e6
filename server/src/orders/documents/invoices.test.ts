import { describe, expect, test } from "vitest";
import {
  createPublishedCompetition,
  createSection,
  createTestHost,
  postJson,
} from "../../../test/support/factories.ts";
import {
  arrangeCompetition,
  createInvoicedOrder,
  createPaidOrder,
  listChargeAmounts,
  payOrder,
  readMessages,
  readOrder,
  readSection,
  withdrawEntry,
} from "../../../test/support/orders.ts";
import { extractPdfText } from "../../../test/support/pdf.ts";
import { formatBankDetails } from "./bank-details.ts";

/** An invoice for 12 entries at £9. */
async function arrangeInvoice() {
  const arranged = await arrangeCompetition({
    competition: { country: "GB", currency: "GBP" },
  });
  const sections = await arranged.addSections(12, {
    feeMinor: 900,
    capacity: 1,
  });
  const order = await createInvoicedOrder(arranged.entrant, sections);
  return {
    ...arranged,
    sections,
    order,
    postAsHost: (action: string, body: object = {}) =>
      postJson(
        arranged.host.client,
        `/host/orders/${order.id}/${action}`,
        body,
      ),
  };
}

describe("issuing", () => {
  test("gives a number, a reference, bank details and a due date, and ends the hold", async () => {
    const { entrant, section } = await arrangeCompetition();

    const order = await createInvoicedOrder(entrant, [section]);

    expect(order).toMatchObject({
      state: "pending",
      invoiceNumber: "INV-000001",
      bankReference: "INV000001",
      invoiceDueDate: "2027-05-17",
      holdExpiresAt: null,
      bankDetails: [
        { label: "Account name", value: "Harbour Performing Arts Society" },
        { label: "Account number", value: "12-3456-0123456-00" },
      ],
      entries: [{ status: "unpaid", holdExpiresAt: null }],
    });
  });

  test("numbers invoices in sequence for each host", async () => {
    const { server, entrant, addSection } = await arrangeCompetition();
    const otherHost = createTestHost(server);
    const otherSection = await createSection(
      otherHost,
      (await createPublishedCompetition(otherHost)).id,
    );

    const first = await createInvoicedOrder(entrant, [await addSection()]);
    const other = await createInvoicedOrder(entrant, [otherSection]);
    await createPaidOrder(entrant, [await addSection()]);
    const second = await createInvoicedOrder(entrant, [await addSection()]);

    expect(
      [first, other, second].map(({ invoiceNumber }) => invoiceNumber),
    ).toEqual(["INV-000001", "INV-000001", "INV-000002"]);
  });

  test("a second request returns the same invoice", async () => {
    const { entrant, order } = await arrangeInvoice();

    expect(
      (await payOrder(entrant, order, { method: "invoice" })).invoiceNumber,
    ).toBe("INV-000001");
  });

  test("sends one inbox message, and one email with the PDF", async () => {
    const { server, entrant } = await arrangeInvoice();

    const mails = await server.readMail(entrant.email);

    expect(mails).toMatchObject([
      { attachments: [{ filename: "INV-000001.pdf" }] },
    ]);
    expect(await extractPdfText(mails[0]!.attachments[0]!.content)).toContain(
      "£108.00 GBP",
    );
    expect(await readMessages(entrant)).toMatchObject([
      { title: "Invoice INV-000001 issued" },
    ]);
  });

  test.each([
    [
      { country: "AU", bsb: "062000", accountNumber: "1234567" },
      { label: "BSB", value: "062-000" },
    ],
    [
      { country: "GB", sortCode: "200415", accountNumber: "38290008" },
      { label: "Sort code", value: "20-04-15" },
    ],
    [
      {
        country: "US",
        routingNumber: "021000021",
        accountNumber: "12345",
        accountType: "checking",
      },
      { label: "Account type", value: "Checking" },
    ],
  ] as const)("labels the account %o with %o", (account, expectedDetail) => {
    expect(
      formatBankDetails({ accountName: "Host", ...account }),
    ).toContainEqual(expectedDetail);
  });
});

describe("paying", () => {
  test("99 received of 108 leaves 9 outstanding and one attention item", async () => {
    const { entrant, postAsHost } = await arrangeInvoice();

    const order = await postAsHost("payments", { amountMinor: 9900 });

    expect(order).toMatchObject({ state: "pending", outstandingMinor: 900 });
    expect(
      (await entrant.client.get("/attention-items")).body.items,
    ).toHaveLength(1);
  });

  test("a full payment pays every entry", async () => {
    const { entrant, order, postAsHost } = await arrangeInvoice();

    await postAsHost("payments");

    const { entries } = await readOrder(entrant, order);
    expect(entries.map(({ status }: { status: string }) => status)).toEqual(
      Array(12).fill("paid"),
    );
  });

  test("an overpayment is a refund due", async () => {
    const { postAsHost } = await arrangeInvoice();

    const order = await postAsHost("payments", { amountMinor: 11000 });

    expect(order).toMatchObject({ state: "paid", refundDueMinor: 200 });
  });

  test("a repeated request records one transfer", async () => {
    const { host, entrant, order } = await arrangeInvoice();

    for (const key of ["key", "key"]) {
      await host.client
        .post(`/host/orders/${order.id}/payments`)
        .set("Idempotency-Key", key)
        .send({ amountMinor: 900 });
    }

    expect((await readOrder(entrant, order)).paidMinor).toBe(900);
  });

  test("a card is charged only what is outstanding", async () => {
    const { server, entrant, order, postAsHost } = await arrangeInvoice();
    await postAsHost("payments", { amountMinor: 9900 });

    await payOrder(entrant, order);

    expect(listChargeAmounts(server)).toEqual([900]);
  });

  test("an overdue invoice keeps its capacity", async () => {
    const { server, entrant, sections, order } = await arrangeInvoice();

    await server.advanceClock(8 * 24 * 60);

    expect((await readOrder(entrant, order)).isOverdue).toBe(true);
    expect((await readSection(server, sections[0])).isFull).toBe(true);
  });
});

describe("the host's cancellation", () => {
  test("releases the capacity and tells the user", async () => {
    const { server, entrant, sections, postAsHost } = await arrangeInvoice();

    await postAsHost("cancellation");

    expect((await readSection(server, sections[0])).isFull).toBe(false);
    expect((await readMessages(entrant))[0].title).toBe(
      "The host cancelled your order",
    );
  });

  test("turns a part payment into a refund due", async () => {
    const { postAsHost } = await arrangeInvoice();
    await postAsHost("payments", { amountMinor: 900 });

    expect(await postAsHost("cancellation")).toMatchObject({
      state: "failed",
      refundDueMinor: 900,
    });
  });
});

describe("withdrawing from an unpaid invoice", () => {
  test("releases the capacity, and leaves 99 due under the same reference", async () => {
    const { server, entrant, sections, order } = await arrangeInvoice();

    await withdrawEntry(entrant, order.entries[0]);

    expect(await readOrder(entrant, order)).toMatchObject({
      outstandingMinor: 9900,
      creditedMinor: 900,
      bankReference: "INV000001",
    });
    expect((await readSection(server, sections[0])).isFull).toBe(false);
  });

  test("mails the updated invoice", async () => {
    const { server, entrant, order } = await arrangeInvoice();

    await withdrawEntry(entrant, order.entries[0]);

    const [mail] = await server.readMail(entrant.email);
    expect(mail?.text).toContain("Please pay £99.00");
  });

  test("reprices the discount", async () => {
    const { entrant, addSections, addCode } = await arrangeCompetition();
    await addCode({ percentOff: 10 });
    const order = await createInvoicedOrder(
      entrant,
      await addSections(3, { feeMinor: 1245 }),
      {
        codes: ["STUDIO10"],
      },
    );

    await withdrawEntry(entrant, order.entries[0]);

    expect(await readOrder(entrant, order)).toMatchObject({
      discountMinor: 249,
      totalMinor: 2241,
      creditedMinor: 1120,
    });
  });

  test("pays the invoice when what was received now covers it", async () => {
    const { entrant, order, postAsHost } = await arrangeInvoice();
    await postAsHost("payments", { amountMinor: 9900 });

    await withdrawEntry(entrant, order.entries[0]);

    expect((await readOrder(entrant, order)).state).toBe("paid");
  });
});
