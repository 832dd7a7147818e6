import { editSection } from "../../../src/competitions/section-service.ts";
import type { Context } from "../../../src/context.ts";
import type { Entry } from "../../../src/entries/schemas.ts";
import { signWaiver } from "../../../src/waivers/service.ts";
import type { SeededCompetition } from "../create-competition.ts";
import type { DemoAccounts, DemoFamily } from "./families.ts";
import { attachMusic, storeSignature } from "./media.ts";
import { getSectionByName, orderEntries, waitlistEntry } from "./orders.ts";

const INVITE_SECTION_NAME = "Tap Solo, 12 and under 14";
const WAITLIST_SECTION_NAME = "Hip Hop Solo, 10 and under 12";
const FULL_SECTION_CAPACITY = 2;

/** Fills the section with other families' performers of `age`, and returns their entries. */
async function fillSection(
  context: Context,
  harbour: SeededCompetition,
  { otherFamilies }: DemoAccounts,
  { sectionName, age }: { sectionName: string; age: number },
): Promise<Entry[]> {
  const { id } = getSectionByName(harbour, sectionName);
  editSection(context, harbour.competition.hostId, id, {
    capacity: FULL_SECTION_CAPACITY,
  });
  const performers = otherFamilies
    .flat()
    .filter((performer) => performer.age === age)
    .slice(0, FULL_SECTION_CAPACITY);
  const orders = performers.map(({ profile }) =>
    orderEntries(context, harbour, profile.userId, {
      requests: [{ sectionName, profiles: [profile] }],
    }),
  );
  return (await Promise.all(orders)).flat();
}

/** Mia's solo is ready. Ana's still needs its music and its waiver. */
export async function enterDanceFestival(
  context: Context,
  harbour: SeededCompetition,
  { userId, mia, ana }: DemoFamily,
): Promise<void> {
  const entries = await orderEntries(context, harbour, userId, {
    codes: ["STUDIO10"],
    requests: [
      {
        sectionName: "Lyrical Solo, 10 and under 12",
        profiles: [mia],
        title: "River Song",
      },
      {
        sectionName: "Jazz Solo, 12 and under 14",
        profiles: [ana],
        title: "City Lights",
      },
    ],
  });
  for (const entry of entries.filter(({ profileIds }) =>
    profileIds.includes(mia.id),
  )) {
    await attachMusic(context, entry);
    signWaiver(context, userId, entry.id, {
      signedName: "Hana Tane",
      signatureImageId: await storeSignature(context, userId),
      text: harbour.competition.waiverText ?? "",
    });
  }
}

/** Waitlists both sisters. Returns the entries that fill Ana's section, so that one can withdraw. */
export async function joinWaitlists(
  context: Context,
  harbour: SeededCompetition,
  accounts: DemoAccounts,
): Promise<Entry[]> {
  const { userId, mia, ana } = accounts.family;
  await fillSection(context, harbour, accounts, {
    sectionName: WAITLIST_SECTION_NAME,
    age: 11,
  });
  waitlistEntry(context, harbour, userId, {
    sectionName: WAITLIST_SECTION_NAME,
    profiles: [mia],
    title: "Bounce",
  });
  const entries = await fillSection(context, harbour, accounts, {
    sectionName: INVITE_SECTION_NAME,
    age: 13,
  });
  waitlistEntry(context, harbour, userId, {
    sectionName: INVITE_SECTION_NAME,
    profiles: [ana],
    title: "Puddle Jumping",
  });
  return entries;
}

/** An unpaid invoice, on which Ana's entry has a required question still to answer. */
export async function enterSpeechCompetition(
  context: Context,
  speech: SeededCompetition,
  { userId, mia, ana }: DemoFamily,
): Promise<void> {
  await orderEntries(context, speech, userId, {
    method: "invoice",
    requests: [
      {
        sectionName: "Poetry, 10 and under 12",
        profiles: [mia],
        title: "Rain",
        answer: "Hone Tuwhare",
      },
      {
        sectionName: "Prepared Reading, 12 and under 14",
        profiles: [ana],
        title: "The Whale Rider",
      },
    ],
  });
}
