import { expect, test } from "vitest";
import {
  createPaidEntry,
  createSection,
  createTestUser,
} from "../../test/support/factories.ts";
import {
  createEntrant,
  createHeldOrder,
  createInvoicedOrder,
  joinWaitlist,
  withdrawEntry,
} from "../../test/support/orders.ts";
import {
  advanceClockTo,
  arrangePaidEntry,
  requestWaiverLink,
  signInApp,
  WAIVER_TEXT,
} from "../../test/support/preparation.ts";
import { createMusicFile } from "../../test/support/uploads.ts";

const REQUIRED_QUESTION = { id: "props", text: "Any props?", required: true };
const EVERY_TASK = {
  competition: { waiverText: WAIVER_TEXT },
  section: { requiresMusic: true, questions: [REQUIRED_QUESTION], capacity: 1 },
};

async function listItems(user) {
  return (await user.client.get("/attention-items")).body.items;
}

async function listKinds(user) {
  return (await listItems(user)).map((item) => item.kind);
}

async function createWaitlistedUser({ server, section }) {
  const entrant = await createEntrant(server);
  await joinWaitlist(entrant, section);
  return entrant;
}

test("lists missing music, unanswered questions and an unsigned waiver", async () => {
  const { user } = await arrangePaidEntry(EVERY_TASK);

  expect(await listKinds(user)).toEqual(["music", "questions", "waiver"]);
});

test("lists nothing once each task is done", async () => {
  const arrangement = await arrangePaidEntry(EVERY_TASK);
  const { user, entry } = arrangement;
  const file = await createMusicFile(user.client);

  await user.client
    .patch(`/entries/${entry.id}`)
    .send({ musicFileId: file.id, answers: { props: "None" } });
  await signInApp(arrangement);

  expect(await listKinds(user)).toEqual([]);
});

test("ignores an unanswered optional question", async () => {
  const { user } = await arrangePaidEntry({
    section: { questions: [{ ...REQUIRED_QUESTION, required: false }] },
  });

  expect(await listKinds(user)).toEqual([]);
});

test("counts a shared waiver once", async () => {
  const { host, user, competition } = await arrangePaidEntry({
    competition: { waiverText: WAIVER_TEXT },
  });

  await createPaidEntry(user, await createSection(host, competition.id), {
    profileIds: [user.performer.id],
  });

  expect(await listKinds(user)).toEqual(["waiver"]);
});

test("keeps a waiver that is sent but unsigned", async () => {
  const arrangement = await arrangePaidEntry({
    competition: { waiverText: WAIVER_TEXT },
  });

  await requestWaiverLink(arrangement);

  expect(await listKinds(arrangement.user)).toEqual(["waiver"]);
});

test("puts a held order before overdue music", async () => {
  const arrangement = await arrangePaidEntry({
    competition: { musicDueAt: "2027-05-09T00:00:00.000Z" },
    section: { requiresMusic: true },
  });

  await createHeldOrder(arrangement.user, [await arrangement.addSection()]);

  expect(await listKinds(arrangement.user)).toEqual(["payment", "music"]);
});

test("drops an order whose hold expired", async () => {
  const arrangement = await arrangePaidEntry();
  await createHeldOrder(arrangement.user, [await arrangement.addSection()]);

  await arrangement.server.advanceClock(30);

  expect(await listKinds(arrangement.user)).toEqual([]);
});

test("a waitlisted entry raises nothing", async () => {
  const user = await createWaitlistedUser(await arrangePaidEntry(EVERY_TASK));

  expect(await listKinds(user)).toEqual([]);
});

test("an invited entry raises only its invite", async () => {
  const arrangement = await arrangePaidEntry(EVERY_TASK);
  const { user, entry } = arrangement;
  const waitlistedUser = await createWaitlistedUser(arrangement);

  await withdrawEntry(user, entry);

  expect(await listItems(waitlistedUser)).toMatchObject([
    { kind: "invite", dueAt: "2027-05-12T00:00:00.000Z" },
  ]);
});

test("a withdrawn entry raises nothing", async () => {
  const { user, entry } = await arrangePaidEntry(EVERY_TASK);

  await withdrawEntry(user, entry);

  expect(await listKinds(user)).toEqual([]);
});

test("a finished competition raises only its unpaid invoice", async () => {
  const arrangement = await arrangePaidEntry(EVERY_TASK);
  const { server, user, entry } = arrangement;
  await createInvoicedOrder(user, [await arrangement.addSection()]);

  await advanceClockTo(server, entry.competition.endsAt);

  const freshSession = createTestUser(server, user.email);
  expect(await listItems(freshSession)).toMatchObject([
    { kind: "payment", outstandingMinor: 2500 },
  ]);
});

test("lists nothing of another account", async () => {
  const { server } = await arrangePaidEntry(EVERY_TASK);

  expect(await listKinds(createTestUser(server))).toEqual([]);
});
