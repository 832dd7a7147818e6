import {
  createHostClient,
  createPaidEntry,
  createPerformer,
  createPublishedCompetition,
  createSection,
  createUser,
  getInstantInDays,
  type TestUser,
} from "./factories";

type Server = { url: string };
type Section = { id: string; competitionId: string };

export const DUO = { name: "Jazz Duo", kind: "duo", minSize: 2, maxSize: 2 };

export const FAMILY_FEE = {
  name: "Family fee",
  priceMinor: 2500,
  chargeMode: "per_account",
};

export const LATE_WINDOW = {
  entriesCloseAt: getInstantInDays(-1),
  lateCloseAt: getInstantInDays(3),
};

export const UK_COMPETITION = {
  name: "Bath Piano Festival",
  type: "music",
  country: "GB",
  region: "South West",
  timeZone: "Europe/London",
  currency: "GBP",
};

/** 14 solos at 800, two duos at 1200 and a group at 1500. */
export function listSeventeenSections() {
  return [
    ...[..."ABCDEFGHIJKLMN"].map((letter) => ({
      name: `Solo ${letter.repeat(3)}`,
      feeMinor: 800,
    })),
    { ...DUO, feeMinor: 1200 },
    { ...DUO, name: "Tap Duo", feeMinor: 1200 },
    {
      name: "Open Group",
      kind: "group",
      minSize: 2,
      maxSize: 20,
      feeMinor: 1500,
    },
  ];
}

/** Runs `action` while the dev host is registered for UK VAT, then restores its details. */
export async function runAsVatHost<Result>(
  server: Server,
  action: () => Promise<Result>,
) {
  const host = createHostClient(server);
  const { id, ...originalFields } = await host.get("/host");
  await host.patch("/host", {
    country: "GB",
    taxNumber: "GB123456789",
    taxRatePercent: 20,
    bankAccount: {
      country: "GB",
      accountName: "Bath Festival Trust",
      sortCode: "123456",
      accountNumber: "12345678",
    },
  });
  try {
    return await action();
  } finally {
    await host.patch("/host", originalFields);
  }
}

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

/** The code is `EARLY` or `LATE`, and takes nothing off. */
export function createAccessCode(
  server: Server,
  competitionId: string,
  kind: "early" | "late",
) {
  return createCode(server, competitionId, {
    code: kind,
    kind,
    percentOff: null,
  });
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

/** A family with Mia's River Song on hold. */
export async function arrangeHeldOrder(
  server: Server,
  overrides?: Parameters<typeof arrangeFamily>[1],
) {
  const family = await arrangeFamily(server, overrides);
  const order = await createHeldOrder(family.user, family.section, {
    profileIds: [family.mia.id],
    title: "River Song",
  });
  return { ...family, order };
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
