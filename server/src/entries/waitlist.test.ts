import { describe, expect, test } from "vitest";
import { postJson } from "../../test/support/factories.ts";
import {
  arrangeCompetition,
  createEntrant,
  createHeldOrder,
  createOrderBody,
  createPaidOrder,
  joinWaitlist,
  listChargeAmounts,
  payOrder,
  readEntry,
  readMessages,
  readSection,
  requestOrder,
  withdrawEntry,
} from "../../test/support/orders.ts";
import { arrangeQueue } from "../../test/support/waitlist.ts";

const INVITE_MINUTES = 48 * 60;
const COMPETITION_START = "2027-07-08T12:00:00.000Z";

describe("joining", () => {
  test("three waiting show as a count, and the next to join is fourth", async () => {
    const { server, section, addWaitlistedUser } = await arrangeQueue();
    await addWaitlistedUser();
    const publicSection = await readSection(server, section);

    const { entry } = await addWaitlistedUser();

    expect(publicSection.waitlistCount).toBe(3);
    expect(entry).toMatchObject({
      status: "waitlisted",
      waitlistPosition: 4,
      orderId: null,
    });
  });

  test("is refused while the section has capacity", async () => {
    const { entrant, section } = await arrangeCompetition();

    await expect(joinWaitlist(entrant, section)).rejects.toThrow(
      "section_not_full",
    );
  });

  test("is refused for a performer who already waits", async () => {
    const { section, first } = await arrangeQueue();

    await expect(joinWaitlist(first.user, section)).rejects.toThrow(
      "performer_already_entered",
    );
  });

  test("is refused after entries close", async () => {
    const { server, competition, addWaitlistedUser } = await arrangeQueue();
    server.clock.setTime(competition.entriesCloseAt);

    await expect(addWaitlistedUser()).rejects.toThrow("entries_closed");
  });

  test("of 17 entries with 2 in full sections, 15 are charged and 2 wait free", async () => {
    const { server, entrant, addSections } = await arrangeCompetition();
    const openSections = await addSections(15, { feeMinor: 800 });
    const fullSections = await addSections(2, { capacity: 0 });
    const refusal = await entrant.client
      .post("/orders/quote")
      .send(createOrderBody(entrant, [...openSections, ...fullSections]));

    await createPaidOrder(entrant, openSections);
    const entries = await Promise.all(
      fullSections.map((section) => joinWaitlist(entrant, section)),
    );

    expect(refusal.body.details.entryIndexes).toEqual([15, 16]);
    expect(listChargeAmounts(server)).toEqual([12000]);
    expect(entries.map(({ status }) => status)).toEqual([
      "waitlisted",
      "waitlisted",
    ]);
  });
});

describe("inviting", () => {
  test("freed capacity invites the oldest entry for 48 hours, and the next moves up", async () => {
    const { first, second, freeCapacity } = await arrangeQueue();

    await freeCapacity();

    expect(await first.readEntry()).toMatchObject({
      status: "invited",
      invite: { state: "open", expiresAt: "2027-05-12T00:00:00.000Z" },
    });
    expect((await second.readEntry()).waitlistPosition).toBe(1);
  });

  test("an invite goes out by inbox and email, in venue time", async () => {
    const { server, first, freeCapacity } = await arrangeQueue();

    await freeCapacity();

    const [mail] = await server.readMail(first.user.email);
    expect(mail?.text).toContain("Wednesday 12 May 2027, 12:00");
    expect(await readMessages(first.user)).toMatchObject([
      { title: "A place opened up in Lyrical Solo" },
    ]);
  });

  test("with 9 of 10 paid and 1 open invite, a newcomer finds the section full", async () => {
    const { server, host, entrant, section } = await arrangeCompetition({
      section: { capacity: 9 },
    });
    for (let index = 0; index < 9; index += 1) {
      await createPaidOrder(await createEntrant(server), [section]);
    }
    await joinWaitlist(await createEntrant(server), section);
    await host.client
      .patch(`/host/sections/${section.id}`)
      .send({ capacity: 10 })
      .expect(200);

    const response = await requestOrder(entrant, [section]);

    expect(response.body.code).toBe("section_full");
    expect(await readSection(server, section)).toMatchObject({
      isFull: true,
      waitlistCount: 0,
    });
  });

  test("an expired hold invites the waitlist", async () => {
    const { server, entrant, section } = await arrangeCompetition({
      section: { capacity: 1 },
    });
    await createHeldOrder(await createEntrant(server), [section]);
    const entry = await joinWaitlist(entrant, section);

    await server.advanceClock(30);

    expect((await readEntry(entrant, entry)).status).toBe("invited");
  });

  test("an invite ends when the competition starts, if that is sooner", async () => {
    const { server, first, freeCapacity } = await arrangeQueue();
    server.clock.setTime("2027-07-08T00:00:00.000Z");

    await freeCapacity();

    expect((await first.readEntry()).invite.expiresAt).toBe(COMPETITION_START);
  });

  test("a cancellation after the competition has begun invites nobody", async () => {
    const { server, host, paidEntry, first } = await arrangeQueue();
    server.clock.setTime(COMPETITION_START);

    await postJson(host.client, `/host/entries/${paidEntry.id}/cancellation`);

    expect(await first.readEntry()).toMatchObject({
      status: "waitlisted",
      invite: null,
    });
  });
});

describe("answering an invite", () => {
  test("expiry passes it to the next", async () => {
    const { server, first, second, freeCapacity } = await arrangeQueue();
    await freeCapacity();

    await server.advanceClock(INVITE_MINUTES);

    expect((await first.accept()).body.code).toBe("invite_expired");
    expect((await second.readEntry()).status).toBe("invited");
  });

  test("declining passes it to the next", async () => {
    const { first, second, freeCapacity } = await arrangeQueue();
    await freeCapacity();

    const entry = await withdrawEntry(first.user, first.entry);

    expect(entry.invite.state).toBe("declined");
    expect((await second.readEntry()).status).toBe("invited");
  });

  test("accepting after entries close creates an order with a normal hold", async () => {
    const { server, first, freeCapacity } = await arrangeQueue();
    server.clock.setTime("2027-06-20T00:00:00.000Z");
    await freeCapacity();

    const response = await first.accept();

    expect(response.body).toMatchObject({
      totalMinor: 2500,
      holdExpiresAt: "2027-06-20T00:30:00.000Z",
      entries: [{ id: first.entry.id, status: "unpaid" }],
    });
  });

  test("accepting twice gives one order", async () => {
    const { first, freeCapacity } = await arrangeQueue();
    await freeCapacity();

    const responses = await Promise.all([first.accept(), first.accept()]);

    expect(responses[0].body.id).toBe(responses[1].body.id);
  });

  test("an entry without an invite cannot accept", async () => {
    const { second } = await arrangeQueue();

    expect((await second.accept()).body.code).toBe("invalid_state");
  });

  test("an invite stays used when its paid entry is withdrawn, and the next is invited", async () => {
    const { first, second, freeCapacity } = await arrangeQueue();
    await freeCapacity();
    await payOrder(first.user, (await first.accept()).body);

    const entry = await withdrawEntry(first.user, first.entry);

    expect(entry.invite.state).toBe("accepted");
    expect((await second.readEntry()).status).toBe("invited");
  });

  test("the order holds the extras and the code that were given on joining", async () => {
    const { host, entrant, section, addExtra, addCode } =
      await arrangeCompetition({
        section: { capacity: 0 },
      });
    const extras = [
      { extraId: (await addExtra({ priceMinor: 1000 })).id, qty: 1 },
    ];
    await addCode({ percentOff: 10 });
    const entry = await joinWaitlist(entrant, section, {
      extras,
      codes: ["studio10"],
    });
    await host.client
      .patch(`/host/sections/${section.id}`)
      .send({ capacity: 1 })
      .expect(200);

    const order = await postJson(
      entrant.client,
      `/entries/${entry.id}/invite/acceptance`,
    );

    expect(order.totalMinor).toBe(3150);
  });
});
