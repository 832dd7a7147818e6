import { z } from "zod";
import {
  amountMinorSchema,
  countrySchema,
  createListSchema,
  createOptionalField,
  createPatchSchema,
  currencySchema,
  dateSchema,
  freeTextSchema,
  idSchema,
  instantInputSchema,
  instantSchema,
  nameSchema,
  paymentMethodSchema,
} from "../http/fields.ts";
import { isTimeZone, normaliseTimeZone } from "./time-zone.ts";

const MAX_SECTION_SIZE = 200;
const MAX_QUESTION_COUNT = 50;

export const competitionTypeSchema = z
  .enum(["dance", "music", "speech", "drama"])
  .meta({ id: "CompetitionType" });

const entryWindowStateSchema = z
  .enum(["not_open", "open", "late", "closed"])
  .meta({ id: "EntryWindowState" });
export type EntryWindowState = z.infer<typeof entryWindowStateSchema>;

export const sectionKindSchema = z
  .enum(["solo", "duo", "trio", "group"])
  .meta({ id: "SectionKind" });

const groupAgeRuleSchema = z
  .enum(["oldest", "average"])
  .meta({ id: "GroupAgeRule" });

const chargeModeSchema = z
  .enum(["optional", "per_account", "per_performer"])
  .meta({ id: "ChargeMode" });

const dateInputSchema = dateSchema.regex(
  /^(19|2\d)/,
  "Year must be between 1900 and 2999",
);

const timeZoneSchema = z
  .string()
  .trim()
  .max(100)
  .refine(isTimeZone, {
    error: "Must be an IANA time zone, such as Pacific/Auckland",
    abort: true,
  })
  .transform(normaliseTimeZone);

export const competitionInputSchema = z.object({
  name: nameSchema,
  description: createOptionalField(freeTextSchema),
  type: competitionTypeSchema,
  posterUrl: createOptionalField(z.url({ protocol: /^https?$/ }).max(2000)),
  startDate: dateInputSchema,
  endDate: dateInputSchema,
  venueName: nameSchema,
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  country: countrySchema,
  region: nameSchema,
  timeZone: timeZoneSchema,
  currency: currencySchema,
  entriesOpenAt: instantInputSchema,
  entriesCloseAt: instantInputSchema,
  lateCloseAt: createOptionalField(instantInputSchema),
  paymentMethods: z.array(paymentMethodSchema).min(1).max(3),
  ticketsEnabled: z.boolean().default(false),
  ageReferenceDate: createOptionalField(dateInputSchema).meta({
    description: "The date on which ages are measured. Null means startDate",
  }),
  musicDueAt: createOptionalField(instantInputSchema),
  waiverText: createOptionalField(freeTextSchema),
  maxUnpaidEntries: z.int().min(1).max(100_000).default(200),
  maxUnpaidTickets: z.int().min(1).max(100_000).default(50),
});
export type CompetitionInput = z.infer<typeof competitionInputSchema>;

export const competitionChangesSchema = createPatchSchema(
  competitionInputSchema,
);

const ageSchema = z.int().min(0).max(120);

export const sectionInputSchema = z.object({
  sectionNumber: createOptionalField(z.string().trim().min(1).max(20)),
  name: nameSchema,
  kind: sectionKindSchema,
  minSize: z.int().min(1).max(MAX_SECTION_SIZE),
  maxSize: z.int().min(1).max(MAX_SECTION_SIZE),
  capacity: z.int().min(0).max(1_000_000),
  feeMinor: amountMinorSchema,
  questions: z
    .array(
      z.object({
        id: idSchema.optional().meta({
          description:
            "Without an id, a question keeps the id of the stored question with the same text",
        }),
        text: z.string().trim().min(1).max(1000),
        required: z.boolean().default(false),
      }),
    )
    .max(MAX_QUESTION_COUNT)
    .default([]),
  minAge: createOptionalField(ageSchema),
  maxAge: createOptionalField(ageSchema),
  groupAgeRule: groupAgeRuleSchema.default("oldest"),
  requiresMusic: z.boolean().default(false),
  acceptsSheetMusic: z.boolean().default(false),
  timeLimitSeconds: createOptionalField(z.int().min(1).max(86_400)),
});
export type SectionInput = z.infer<typeof sectionInputSchema>;

export const sectionChangesSchema = createPatchSchema(sectionInputSchema);

export const extraInputSchema = z.object({
  name: nameSchema,
  priceMinor: amountMinorSchema,
  chargeMode: chargeModeSchema.default("optional"),
});
export type ExtraInput = z.infer<typeof extraInputSchema>;

export const extraChangesSchema = createPatchSchema(extraInputSchema);

export const questionSchema = z
  .object({ id: idSchema, text: z.string(), required: z.boolean() })
  .meta({ id: "Question" });
export type Question = z.infer<typeof questionSchema>;

const availabilitySchema = z.object({
  remainingCapacity: z.int().meta({
    description: "What a newcomer can take: 0 while anyone is waitlisted",
  }),
  waitlistCount: z.int(),
  isFull: z.boolean(),
});
export type Availability = z.infer<typeof availabilitySchema>;

const storedSectionSchema = z.object({
  id: idSchema,
  competitionId: idSchema,
  sectionNumber: z.string().nullable(),
  name: z.string(),
  kind: sectionKindSchema,
  minSize: z.int(),
  maxSize: z.int(),
  capacity: z.int(),
  feeMinor: z.int(),
  questions: z.array(questionSchema),
  minAge: z.int().nullable(),
  maxAge: z.int().nullable(),
  groupAgeRule: groupAgeRuleSchema,
  requiresMusic: z.boolean(),
  acceptsSheetMusic: z.boolean(),
  timeLimitSeconds: z.int().nullable(),
});
export type Section = z.infer<typeof storedSectionSchema>;

export const sectionSchema = storedSectionSchema
  .extend(availabilitySchema.shape)
  .meta({ id: "Section" });

export const extraSchema = z
  .object({
    id: idSchema,
    competitionId: idSchema,
    name: z.string(),
    priceMinor: z.int(),
    chargeMode: chargeModeSchema,
  })
  .meta({ id: "Extra" });
export type Extra = z.infer<typeof extraSchema>;

const summaryFields = {
  id: idSchema,
  hostId: idSchema,
  name: z.string(),
  type: competitionTypeSchema,
  posterUrl: z.string().nullable(),
  startDate: dateSchema,
  endDate: dateSchema,
  startsAt: instantSchema.meta({ description: "When startDate begins" }),
  endsAt: instantSchema.meta({ description: "When endDate ends" }),
  venueName: z.string(),
  lat: z.number(),
  lng: z.number(),
  country: countrySchema,
  region: z.string(),
  timeZone: z.string(),
  timeZoneLabel: z.string().meta({ example: "Auckland (NZST)" }),
  currency: currencySchema,
  entriesOpenAt: instantSchema,
  entriesCloseAt: instantSchema,
  lateCloseAt: instantSchema.nullable(),
  ticketsEnabled: z.boolean(),
  scheduleStatus: z.enum(["none", "published"]),
  resultsReleasedAt: instantSchema.nullable(),
};

const publicFields = {
  shareUrl: z.string(),
  entryWindowState: entryWindowStateSchema,
  entryWindowChangesAt: instantSchema
    .nullable()
    .meta({ description: "When entryWindowState next changes" }),
};

const detailFields = {
  description: z.string().nullable(),
  paymentMethods: z.array(paymentMethodSchema),
  ageReferenceDate: dateSchema.nullable(),
  musicDueAt: instantSchema.nullable(),
  waiverText: z.string().nullable(),
};

const competitionSummarySchema = z
  .object({ ...summaryFields, ...publicFields })
  .meta({ id: "CompetitionSummary" });
export type CompetitionSummary = z.infer<typeof competitionSummarySchema>;

export const competitionListSchema = createListSchema(competitionSummarySchema);

export const competitionDetailSchema = z
  .object({
    ...summaryFields,
    ...publicFields,
    ...detailFields,
    hostName: z.string(),
    hostEmail: z.string(),
    hasPublicResults: z.boolean().meta({
      description: "True once the results of any section are released",
    }),
    sections: z.array(sectionSchema),
    extras: z.array(extraSchema),
  })
  .meta({ id: "Competition" });
export type CompetitionDetail = z.infer<typeof competitionDetailSchema>;

export const hostCompetitionSchema = z
  .object({
    ...summaryFields,
    ...detailFields,
    maxUnpaidEntries: z.int(),
    maxUnpaidTickets: z.int(),
    publishedAt: instantSchema.nullable(),
  })
  .meta({ id: "HostCompetition" });

/** The stored record. `posterUrl` is null while `posterFileId` names an upload. */
export type Competition = z.infer<typeof hostCompetitionSchema> & {
  posterFileId: string | null;
};
