import {
  advanceClock,
  createHostClient,
  createPaidEntry,
  createPerformer,
  createPublishedCompetition,
  createSection,
  createUser,
} from "./factories";

/** An account with one paid entry, and a function by which its host messages the entrants. */
export async function createEntrant(
  server: { url: string },
  competitionOverrides: object = {},
) {
  const competition = await createPublishedCompetition(
    server,
    competitionOverrides,
  );
  const section = await createSection(server, competition.id);
  const user = await createUser(server);
  const performer = await createPerformer(user);
  await createPaidEntry(user, section, { profileIds: [performer.id] });

  /** Returns the account's copy, once it is delivered. */
  async function sendHostMessage(
    title: string,
    body = "Please use the Quay Street car park.",
  ) {
    await createHostClient(server).post(
      `/host/competitions/${competition.id}/messages`,
      { title, body },
    );
    await advanceClock(server, 0);
    return (await user.client.get("/messages")).items[0];
  }

  return { user, competition, sendHostMessage };
}
