import { setPassword } from "../../../src/auth/passwords.ts";
import { editUser, getOrCreateUser } from "../../../src/auth/service.ts";
import { getInstant } from "../../../src/clock.ts";
import { MINUTES_PER_DAY } from "../../../src/common/time.ts";
import type { Context } from "../../../src/context.ts";
import { editPreference } from "../../../src/notifications/preferences.ts";
import { notificationTypeSchema } from "../../../src/notifications/schemas.ts";
import {
  profileInputSchema,
  type Profile,
} from "../../../src/profiles/schemas.ts";
import { createProfile } from "../../../src/profiles/service.ts";
import {
  DEMO_EMAIL,
  DEMO_PASSWORD,
  EMPTY_ACCOUNT_EMAIL,
} from "../../logins.ts";

export interface DemoFamily {
  userId: string;
  mia: Profile;
  ana: Profile;
  sisters: Profile;
}

/** Each age is the middle of a section's age band, so it stays eligible for months either way. */
export interface Performer {
  profile: Profile;
  age: number;
}

export type Siblings = [younger: Performer, older: Performer];

export interface DemoAccounts {
  family: DemoFamily;
  otherFamilies: Siblings[];
}

const SCHOOLS = ["Pointe Studio", "Step Up Academy", "Shore School of Dance"];

/** The younger child's name, the older child's, and the family's. */
const JUNIOR_FAMILY_NAMES = [
  ["Poppy", "Ruby", "Chen"],
  ["Kaia", "Aria", "Parata"],
  ["Freya", "Isla", "Moore"],
  ["Sione", "Mele", "Fifita"],
  ["Anika", "Priya", "Nair"],
  ["Evie", "Harper", "Doyle"],
  ["Ji-woo", "Ha-eun", "Kim"],
  ["Tama", "Māia", "Rangi"],
] as const;
const SENIOR_FAMILY_NAMES = [
  ["Zoe", "Charlotte", "Laurent"],
  ["Siân", "Carys", "Griffiths"],
  ["Lily", "Mei", "Zhang"],
  ["Noah", "Amelia", "Okafor"],
  ["Sofia", "Lucía", "Vargas"],
  ["Talia", "Leilani", "Ioane"],
  ["Hazel", "Oscar", "Bennett"],
  ["Aroha", "Manaia", "Walker"],
] as const;

function createPerformer(
  context: Context,
  userId: string,
  { name, age, school }: { name: string; age: number; school?: string },
): Profile {
  const dateOfBirth = getInstant(context.clock, -age * 365 * MINUTES_PER_DAY);
  return createProfile(
    context,
    userId,
    profileInputSchema.parse({
      kind: "performer",
      name,
      school,
      dateOfBirth: dateOfBirth.slice(0, 10),
    }),
  );
}

async function createLogin(context: Context, email: string): Promise<string> {
  const { id } = getOrCreateUser(context, email);
  await setPassword(context, id, DEMO_PASSWORD);
  return id;
}

export async function seedEmptyAccount(context: Context): Promise<void> {
  await createLogin(context, EMPTY_ACCOUNT_EMAIL);
}

export async function seedDemoFamily(context: Context): Promise<DemoFamily> {
  const userId = await createLogin(context, DEMO_EMAIL);
  editUser(context, userId, { displayName: "Hana Tane" });
  const school = "Kōwhai Dance Studio";
  const mia = createPerformer(context, userId, {
    name: "Mia Tane",
    age: 11,
    school,
  });
  const ana = createPerformer(context, userId, {
    name: "Ana Tane",
    age: 13,
    school,
  });
  const sisters = createProfile(
    context,
    userId,
    profileInputSchema.parse({
      kind: "group",
      name: "Tane Sisters",
      school,
      memberProfileIds: [mia.id, ana.id],
    }),
  );
  return { userId, mia, ana, sisters };
}

function seedSiblings(
  context: Context,
  [youngerName, olderName, familyName]: readonly [string, string, string],
  youngerAge: number,
): Siblings {
  const { id } = getOrCreateUser(
    context,
    `${familyName.toLowerCase()}@example.com`,
  );
  editUser(context, id, { displayName: `${familyName} family` });
  // Keeps the dev inbox for the mail that a developer is looking for.
  for (const type of notificationTypeSchema.options) {
    editPreference(context, id, type, { email: false });
  }
  const school = SCHOOLS[familyName.length % SCHOOLS.length];
  function createSibling(firstName: string, age: number): Performer {
    const name = `${firstName} ${familyName}`;
    return {
      profile: createPerformer(context, id, { name, age, school }),
      age,
    };
  }
  return [
    createSibling(youngerName, youngerAge),
    createSibling(olderName, youngerAge + 2),
  ];
}

export function seedOtherFamilies(context: Context): Siblings[] {
  return context.database.transaction(() => [
    ...JUNIOR_FAMILY_NAMES.map((names) => seedSiblings(context, names, 9)),
    ...SENIOR_FAMILY_NAMES.map((names) => seedSiblings(context, names, 13)),
  ]);
}
