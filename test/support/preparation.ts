import {
  createEmailAddress,
  createPaidEntry,
  createPerformer,
  createPublishedCompetition,
  createSection,
  createUser,
  waitForMailMatch,
} from "./factories";

type Server = { url: string };

export const WAIVER_TEXT =
  "I consent to my child taking part, and to first aid being given if it is needed.";

/** A new account with one paid solo. Each option overrides fields of the record that it names. */
export async function arrangeSolo(
  server: Server,
  overrides: {
    competition?: object;
    section?: object;
    performer?: object;
    title?: string;
  } = {},
) {
  const user = await createUser(server);
  const competition = await createPublishedCompetition(
    server,
    overrides.competition,
  );
  const section = await createSection(
    server,
    competition.id,
    overrides.section,
  );
  const performer = await createPerformer(user, overrides.performer);
  const entry = await createPaidEntry(user, section, {
    profileIds: [performer.id],
    title: overrides.title ?? "River Song",
  });
  return { user, competition, section, performer, entry };
}

export function waitForWaiverLink(server: Server, signerEmail: string) {
  return waitForMailMatch(server, signerEmail, /http\S+\/waivers\/\S+/);
}

/** Sends the waiver to a new address, and returns the link from the delivered mail. */
export async function requestWaiverLink(
  server: Server,
  { user, entry }: Awaited<ReturnType<typeof arrangeSolo>>,
) {
  const signerEmail = createEmailAddress();
  await user.client.post(`/entries/${entry.id}/waiver/requests`, {
    signerEmail,
  });
  return waitForWaiverLink(server, signerEmail);
}
