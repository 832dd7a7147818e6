import { describe, expect, test } from "vitest";
import { postJson } from "../../../test/support/factories.ts";
import {
  arrangeCompetition,
  createHeldOrder,
  createInvoicedOrder,
  createPaidOrder,
  payOrder,
  withdrawEntry,
  type Entrant,
} from "../../../test/support/orders.ts";
import { extractPdfText } from "../../../test/support/pdf.ts";

const NAMES = "Māia Tāne, Siân Glyndŵr, 陈美玲, 김하늘";

async function readPdf(
  entrant: Entrant,
  order: { id: string },
  fileName: string,
) {
  const response = await entrant.client
    .get(`/orders/${order.id}/${fileName}`)
    .expect(200);
  return extractPdfText(response.body);
}

test.each(["invoice.pdf", "receipt.pdf"])(
  "%s prints Māori, Welsh, Chinese and Korean names",
  async (fileName) => {
    const { host, entrant, section } = await arrangeCompetition({
      profile: { name: NAMES },
    });
    const order = await createInvoicedOrder(entrant, [section]);
    await postJson(host.client, `/host/orders/${order.id}/payments`);

    expect(await readPdf(entrant, order, fileName)).toContain(NAMES);
  },
);

test.each([
  "Tax invoice",
  "GST number 123-456-789",
  "14 Quay Street",
  "Monday 10 May 2027",
  "Includes GST at 15% $3.26",
  "12-3456-0123456-00",
  "INV000001",
])("a New Zealand invoice shows %s", async (expectedText) => {
  const { entrant, section } = await arrangeCompetition();
  const order = await createInvoicedOrder(entrant, [section]);

  expect(await readPdf(entrant, order, "invoice.pdf")).toContain(expectedText);
});

test("an invoice keeps the host's details as they were when it was issued", async () => {
  const { host, entrant, section } = await arrangeCompetition();
  const order = await createInvoicedOrder(entrant, [section]);

  await host.client.patch("/host").send({ address: "1 New Road" }).expect(200);

  expect(await readPdf(entrant, order, "invoice.pdf")).toContain(
    "14 Quay Street",
  );
});

test("an invoice states the credit for a withdrawn entry", async () => {
  const { entrant, addSections } = await arrangeCompetition();
  const order = await createInvoicedOrder(entrant, await addSections(3));

  await withdrawEntry(entrant, order.entries[0]);

  expect(await readPdf(entrant, order, "invoice.pdf")).toContain(
    "First invoiced at $75.00. $25.00 was credited",
  );
});

test("a receipt of 200 entries lists every one", async () => {
  const { entrant, addSections } = await arrangeCompetition();
  const order = await createPaidOrder(entrant, await addSections(200));

  const text = await readPdf(entrant, order, "receipt.pdf");

  expect(text.match(/Lyrical Solo/g)).toHaveLength(200);
  expect(text).toContain("Total (NZD) $5,000.00");
});

test.each(["invoice.pdf", "receipt.pdf"])(
  "a held order has no %s",
  async (fileName) => {
    const { entrant, section } = await arrangeCompetition();
    const order = await createHeldOrder(entrant, [section]);

    const response = await entrant.client.get(
      `/orders/${order.id}/${fileName}`,
    );

    expect(response.status).toBe(404);
  },
);

describe("a UK VAT invoice", () => {
  async function arrangeVatOrder(feeMinor: number) {
    const { entrant, section } = await arrangeCompetition({
      host: { country: "GB", taxRatePercent: 20 },
      competition: { country: "GB", currency: "GBP" },
      section: { feeMinor },
    });
    return { entrant, order: await createHeldOrder(entrant, [section]) };
  }

  test("of £250 needs no billing address", async () => {
    const { entrant, order } = await arrangeVatOrder(25_000);

    expect(
      (await payOrder(entrant, order, { method: "invoice" })).invoiceNumber,
    ).toBe("INV-000001");
  });

  test("above £250 needs a billing address", async () => {
    const { entrant, order } = await arrangeVatOrder(25_001);

    await expect(
      payOrder(entrant, order, { method: "invoice" }),
    ).rejects.toThrow("billing_address_required");
  });

  test("shows the buyer's address, the net price, the rate and the VAT", async () => {
    const { entrant, order } = await arrangeVatOrder(30_000);
    await payOrder(entrant, order, {
      method: "invoice",
      billingAddress: "5 Castle Street",
    });

    const text = await readPdf(entrant, order, "invoice.pdf");

    expect(text).toMatch(
      /5 Castle Street.*£250\.00 20% £300\.00.*Includes VAT at 20% £50\.00/,
    );
  });
});
