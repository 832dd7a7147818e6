import { expect, test } from "vitest";
import {
  createPublishedCompetition,
  createTestHost,
  createTestUser,
} from "../../test/support/factories.ts";
import {
  readInbox,
  readInboxTitles,
} from "../../test/support/notifications.ts";
import { startTestServer } from "../../test/support/server.ts";

/** Entries open at 19:00 on Thursday 20 May in Auckland. */
async function arrangeFollower() {
  const server = await startTestServer();
  const host = createTestHost(server);
  const { id } = await createPublishedCompetition(host, {
    entriesOpenAt: "2027-05-20T07:00:00Z",
  });
  const user = createTestUser(server);
  await user.client
    .put(`/favourites/competition/${id}`)
    .send({ competitionId: id });
  async function runJobsAt(instant) {
    server.clock.setTime(instant);
    await server.advanceClock(0);
  }
  return { server, host, id, user, runJobsAt };
}

test.each([
  ["2027-05-19T06:59:59Z", []],
  ["2027-05-19T07:00:00Z", ["Entries open soon"]],
  ["2027-05-20T06:45:00Z", ["Entries are about to open"]],
  ["2027-05-20T07:00:00Z", []],
])("a first run at %s sends %j", async (instant, expectedTitles) => {
  const { server, user, runJobsAt } = await arrangeFollower();

  await runJobsAt(instant);

  expect(await readInboxTitles(server, user)).toEqual(expectedTitles);
});

test("sends each of the two alerts once", async () => {
  const { server, user, runJobsAt } = await arrangeFollower();

  await runJobsAt("2027-05-19T07:00:00Z");
  await runJobsAt("2027-05-19T08:00:00Z");
  await runJobsAt("2027-05-20T06:45:00Z");
  await runJobsAt("2027-05-20T06:50:00Z");

  expect(await readInboxTitles(server, user)).toEqual([
    "Entries are about to open",
    "Entries open soon",
  ]);
});

test("states the opening in venue time", async () => {
  const { user, runJobsAt } = await arrangeFollower();

  await runJobsAt("2027-05-19T07:00:00Z");

  expect((await readInbox(user)).items[0].body).toContain(
    "Thursday 20 May 2027, 19:00",
  );
});

test("skips an account that has not favourited the competition", async () => {
  const { server, runJobsAt } = await arrangeFollower();
  const otherUser = createTestUser(server);

  await runJobsAt("2027-05-19T07:00:00Z");

  expect(await readInboxTitles(server, otherUser)).toEqual([]);
});

test("alerts again after the host moves the opening", async () => {
  const { server, host, id, user, runJobsAt } = await arrangeFollower();
  await runJobsAt("2027-05-19T07:00:00Z");
  await host.client
    .patch(`/host/competitions/${id}`)
    .send({ entriesOpenAt: "2027-05-22T07:00:00Z" });

  await runJobsAt("2027-05-21T07:00:00Z");

  expect(await readInboxTitles(server, user)).toHaveLength(2);
});
