import {
  createHostClient,
  createPaidEntry,
  createPerformer,
  createPublishedCompetition,
  createSection,
  createUser,
  type TestUser,
} from "./factories";

type Server = { url: string };
type Section = { id: string; competitionId: string };

export const DUO = { name: "Jazz Duo", kind: "duo", minSize: 2, maxSize: 2 };

/** A user with the performers Mia and Ana Tane, and a competition with one section. */
export async function arrangeFamily(
  server: Server,
  overrides: { competition?: object; section?: object } = {},
) {
  const user = await createUser(server);
  const mia = await createPerformer(user, { dateOfBirth: "2015-03-09" });
  const ana = await createPerformer(user, { name: "Ana Tane" });
  const competition = await createPublishedCompetition(
    server,
    overrides.competition,
  );
  const section = await createSection(
    server,
    competition.id,
    overrides.section,
  );
  return { user, mia, ana, competition, section };
}

export function createCode(
  server: Server,
  competitionId: string,
  overrides: object = {},
) {
  return createHostClient(server).post(
    `/host/competitions/${competitionId}/codes`,
    { code: "STUDIO10", kind: "discount", percentOff: 10, ...overrides },
  );
}

export function createExtra(
  server: Server,
  competitionId: string,
  overrides: object = {},
) {
  return createHostClient(server).post(
    `/host/competitions/${competitionId}/extras`,
    { name: "Printed programme", priceMinor: 1000, ...overrides },
  );
}

/** Takes one place in `section` for another account, and returns that entry. */
export async function occupySection(server: Server, section: Section) {
  const otherUser = await createUser(server);
  const performer = await createPerformer(otherUser, { name: "Ruby Chen" });
  return createPaidEntry(otherUser, section, { profileIds: [performer.id] });
}

export function createHeldOrder(
  user: TestUser,
  section: Section,
  entry: { profileIds: string[]; title?: string },
) {
  return user.client.post("/orders", {
    competitionId: section.competitionId,
    entries: [{ sectionId: section.id, ...entry }],
  });
}

/** Mia waits for a full section, and is invited when its only entry is cancelled. */
export async function arrangeInvite(server: Server) {
  const family = await arrangeFamily(server, { section: { capacity: 1 } });
  const { user, mia, section } = family;
  const otherEntry = await occupySection(server, section);
  const entry = await user.client.post(`/sections/${section.id}/waitlist`, {
    profileIds: [mia.id],
  });
  await createHostClient(server).post(
    `/host/entries/${otherEntry.id}/cancellation`,
  );
  return { ...family, entry };
}

export async function listEntryStatuses(user: TestUser) {
  const { items } = await user.client.get("/entries");
  return items.map(({ status }) => status);
}
