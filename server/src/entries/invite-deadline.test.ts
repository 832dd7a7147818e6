import { expect, test } from "vitest";
import { readMessages } from "../../test/support/orders.ts";
import { arrangeQueue } from "../../test/support/waitlist.ts";

/** Opens an invite that ends at 2027-05-12T00:00Z, then moves the competition's first day. */
async function moveStartDate(startDate: string) {
  const queue = await arrangeQueue();
  await queue.freeCapacity();
  await queue.host.client
    .patch(`/host/competitions/${queue.competition.id}`)
    .send({ startDate })
    .expect(200);
  return queue.first;
}

test.each([
  ["2027-05-11", "2027-05-10T12:00:00.000Z"],
  ["2027-05-13", "2027-05-12T00:00:00.000Z"],
])(
  "a start moved to %s ends an open invite at %s",
  async (startDate, expectedExpiry) => {
    const invitee = await moveStartDate(startDate);

    expect((await invitee.readEntry()).invite.expiresAt).toBe(expectedExpiry);
  },
);

test("the invitee is told of an earlier deadline", async () => {
  const invitee = await moveStartDate("2027-05-11");

  expect((await readMessages(invitee.user))[0]).toMatchObject({
    title: "Less time to accept your place in Lyrical Solo",
    body: expect.stringContaining("11 May"),
  });
});

test("a start moved into the past expires an open invite", async () => {
  const invitee = await moveStartDate("2027-05-10");

  expect((await invitee.readEntry()).invite.state).toBe("expired");
});

test("a postponed start offers capacity that was freed after the first start", async () => {
  const { server, host, competition, paidEntry, first } = await arrangeQueue();
  server.clock.setTime(competition.startsAt);
  await host.client
    .post(`/host/entries/${paidEntry.id}/cancellation`)
    .expect(200);

  await host.client
    .patch(`/host/competitions/${competition.id}`)
    .send({ startDate: "2027-07-11" });

  expect((await first.readEntry()).status).toBe("invited");
});
