import { z } from "zod";
import {
  competitionTypeSchema,
  questionSchema,
  sectionKindSchema,
} from "../competitions/schemas.ts";
import {
  createOptionalField,
  currencySchema,
  dateSchema,
  freeTextSchema,
  idSchema,
  instantSchema,
} from "../http/fields.ts";
import { MAX_GROUP_SIZE } from "../profiles/schemas.ts";

export const MAX_ENTRIES_PER_ORDER = 200;

export const titleSchema = z.string().trim().max(200);

export const answersSchema = z
  .record(idSchema, freeTextSchema)
  .meta({ description: "Answer text by question id" });
export type Answers = z.infer<typeof answersSchema>;

const profileIdsSchema = z.array(idSchema).max(MAX_GROUP_SIZE);

export const extraSelectionsSchema = z
  .array(z.object({ extraId: idSchema, qty: z.int().min(1).max(999) }))
  .max(100);
export type ExtraSelection = z.infer<typeof extraSelectionsSchema>[number];

export const entryInputSchema = z.object({
  sectionId: idSchema,
  profileIds: profileIdsSchema,
  title: createOptionalField(titleSchema),
  answers: answersSchema.default({}),
  extras: extraSelectionsSchema.default([]),
});
export type EntryInput = z.infer<typeof entryInputSchema>;

export const entryStatusSchema = z
  .enum(["unpaid", "paid", "waitlisted", "invited", "withdrawn"])
  .meta({ id: "EntryStatus" });
export type EntryStatus = z.infer<typeof entryStatusSchema>;

const withdrawalReasonSchema = z
  .enum([
    "user_request",
    "hold_expired",
    "order_replaced",
    "invite_declined",
    "invite_expired",
    "host_cancelled",
    "account_deleted",
  ])
  .meta({ id: "WithdrawalReason" });
export type WithdrawalReason = z.infer<typeof withdrawalReasonSchema>;

export const competitionReferenceSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    type: competitionTypeSchema,
    posterUrl: z.string().nullable(),
    startDate: dateSchema,
    endDate: dateSchema,
    startsAt: instantSchema,
    endsAt: instantSchema,
    timeZone: z.string(),
    venueName: z.string(),
    currency: currencySchema,
    musicDueAt: instantSchema.nullable(),
  })
  .meta({ id: "CompetitionReference" });
export type CompetitionReference = z.infer<typeof competitionReferenceSchema>;

const entryFileSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    byteCount: z.int(),
    contentType: z.string(),
    durationSeconds: z.number().nullable(),
  })
  .meta({ id: "EntryFile" });

const entryWaiverSchema = z
  .object({
    state: z.enum(["pending", "sent", "signed"]),
    text: z.string(),
    signerEmail: z.string().nullable(),
    signedName: z.string().nullable(),
    signatureImageId: idSchema.nullable(),
    signedAt: instantSchema.nullable(),
    hasMailFailed: z.boolean(),
  })
  .meta({ id: "EntryWaiver" });

const inviteSchema = z
  .object({
    id: idSchema,
    state: z.enum(["open", "accepted", "declined", "expired"]),
    expiresAt: instantSchema,
  })
  .meta({ id: "WaitlistInvite" });
export type InviteState = z.infer<typeof inviteSchema>["state"];

const namedProfileSchema = z.object({ id: idSchema, name: z.string() });

export const entrySchema = z
  .object({
    id: idSchema,
    competitionId: idSchema,
    sectionId: idSchema,
    userId: idSchema,
    orderId: idSchema.nullable(),
    status: entryStatusSchema,
    withdrawalReason: withdrawalReasonSchema.nullable(),
    profileIds: z.array(idSchema),
    profiles: z.array(namedProfileSchema),
    performerIds: z.array(idSchema).meta({
      description: "The roster: profileIds with each group expanded",
    }),
    performers: z.array(namedProfileSchema),
    title: z.string().nullable(),
    answers: z.record(z.string(), z.string()),
    competition: competitionReferenceSchema,
    section: z.object({
      id: idSchema,
      name: z.string(),
      sectionNumber: z.string().nullable(),
      kind: sectionKindSchema,
      feeMinor: z.int(),
      questions: z.array(questionSchema),
      requiresMusic: z.boolean(),
      acceptsSheetMusic: z.boolean(),
      timeLimitSeconds: z.int().nullable(),
    }),
    musicFileId: idSchema.nullable(),
    music: entryFileSchema.nullable(),
    isMusicOverTimeLimit: z.boolean(),
    isMusicLate: z.boolean(),
    sheetMusicFileId: idSchema.nullable(),
    sheetMusic: entryFileSchema.nullable(),
    extras: z.array(
      z.object({
        extraId: idSchema,
        name: z.string(),
        qty: z.int(),
        orderId: idSchema,
        isPaid: z.boolean(),
      }),
    ),
    waiver: entryWaiverSchema.nullable(),
    waitlistPosition: z.int().nullable().meta({ description: "1 is next" }),
    invite: inviteSchema.nullable(),
    holdExpiresAt: instantSchema.nullable().meta({
      description: "Null on an unpaid entry means that it is invoiced",
    }),
    checkedInAt: instantSchema.nullable(),
    createdAt: instantSchema,
    isEditable: z.boolean().meta({ description: "Of title and answers" }),
    isWithdrawable: z.boolean(),
    canAddExtras: z.boolean(),
  })
  .meta({ id: "Entry" });
export type Entry = z.infer<typeof entrySchema>;

export const hostEntrySchema = entrySchema
  .omit({ competition: true, waiver: true })
  .extend({
    waiver: entryWaiverSchema.omit({ text: true }).nullable(),
    performers: z.array(
      namedProfileSchema.extend({
        school: z.string().nullable(),
        dateOfBirth: dateSchema.nullable(),
      }),
    ),
    contactName: z.string(),
    contactEmail: z.string(),
  })
  .meta({ id: "HostEntry" });
export type HostEntry = z.infer<typeof hostEntrySchema>;

const rosterProblemSchema = z
  .object({
    code: z.enum([
      "roster_size_invalid",
      "birth_date_required",
      "performer_ineligible",
      "performer_already_entered",
    ]),
    performerId: idSchema.nullable(),
    performerName: z.string().nullable().meta({
      description: "Null for a wrong size and for an average age",
    }),
    performerCount: z.int(),
    minSize: z.int(),
    maxSize: z.int(),
    age: z.int().nullable(),
    minAge: z.int().nullable(),
    maxAge: z.int().nullable(),
    ageReferenceDate: dateSchema,
  })
  .meta({
    id: "RosterProblem",
    description: "An order's error with the same code has these details",
  });
export type RosterProblem = z.infer<typeof rosterProblemSchema>;

export const eligibilityInputSchema = z.object({
  profileIds: profileIdsSchema.default([]),
  draftProfileIds: z.array(idSchema).max(1000).default([]).meta({
    description: "Profiles in the draft's other entries for this section",
  }),
  replacesOrderId: createOptionalField(idSchema),
});
export type EligibilityInput = z.infer<typeof eligibilityInputSchema>;

export const eligibilitySchema = z
  .object({
    profiles: z.array(
      z.object({
        profileId: idSchema,
        performerCount: z.int(),
        age: z.int().nullable(),
        problem: rosterProblemSchema.nullable().meta({
          description: "Why no valid selection can include this profile",
        }),
      }),
    ),
    selection: z.object({
      performerCount: z.int(),
      problem: rosterProblemSchema.nullable(),
    }),
  })
  .meta({ id: "Eligibility" });
export type Eligibility = z.infer<typeof eligibilitySchema>;
