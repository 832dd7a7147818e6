import { z } from "zod";
import { createDifferenceSchema } from "../common/replacement.ts";
import {
  createOptionalField,
  createPatchSchema,
  dateSchema,
  idSchema,
  instantInputSchema,
  instantSchema,
  nameSchema,
} from "../http/fields.ts";

export const MAX_SCHEDULE_ITEMS = 60_000;
const MAX_DURATION_SECONDS = 24 * 60 * 60;
const MAX_SHIFT_MINUTES = 12 * 60;

const kindSchema = z
  .enum(["section", "break", "competitor", "rehearsal"])
  .meta({ id: "ScheduleItemKind" });

const statusSchema = z
  .enum(["scheduled", "on_stage", "finished", "cancelled"])
  .meta({ id: "ScheduleItemStatus" });

export const scheduleItemInputSchema = z.object({
  kind: kindSchema,
  refId: createOptionalField(idSchema).meta({
    description:
      "A section id for a section, an entry id for a competitor, either or null for a rehearsal",
  }),
  title: createOptionalField(nameSchema).meta({
    description: "Names a break or a rehearsal. An entry keeps its own title",
  }),
  competitorNumber: createOptionalField(z.string().trim().min(1).max(20)),
  stageName: nameSchema.default("Main stage"),
  currentStart: instantInputSchema,
  eventDay: dateSchema.optional().meta({
    description:
      "Defaults to the venue date of currentStart; an item that slips past midnight keeps its day",
  }),
  durationSeconds: createOptionalField(
    z.int().min(0).max(MAX_DURATION_SECONDS),
  ),
  status: statusSchema
    .optional()
    .meta({ description: "Defaults to the stored status, or scheduled" }),
  order: z.int().min(0).max(1_000_000).optional().meta({
    description:
      "Sorts items that start together. Defaults to the stored order, or the index in items plus 1",
  }),
});
export type ScheduleItemInput = z.infer<typeof scheduleItemInputSchema>;

export const scheduleInputSchema = z.object({
  items: z.array(scheduleItemInputSchema).max(MAX_SCHEDULE_ITEMS),
});

export const scheduleItemChangesSchema = createPatchSchema(
  scheduleItemInputSchema.omit({ kind: true, refId: true }),
);
export type ScheduleItemChanges = z.infer<typeof scheduleItemChangesSchema>;

export const stageShiftSchema = z.object({
  minutes: z
    .int()
    .min(-MAX_SHIFT_MINUTES)
    .max(MAX_SHIFT_MINUTES)
    .refine((minutes) => minutes !== 0, "Must not be 0")
    .meta({ description: "Positive delays the stage, negative advances it" }),
});

/** The fields that the host writes. */
const scheduleRecordSchema = z
  .object({
    id: idSchema,
    competitionId: idSchema,
    kind: kindSchema,
    refId: idSchema.nullable(),
    sectionId: idSchema.nullable(),
    entryId: idSchema.nullable(),
    title: z.string().nullable(),
    competitorNumber: z.string().nullable(),
    stageName: z.string(),
    eventDay: z.string().meta({ format: "date" }),
    originalStart: instantSchema,
    currentStart: instantSchema,
    durationSeconds: z.int().nullable(),
    status: statusSchema,
    order: z.int(),
  })
  .meta({ id: "ScheduleRecord" });
export type ScheduleRecord = z.infer<typeof scheduleRecordSchema>;

const competitorSchema = z
  .object({
    id: idSchema.meta({
      description: "The same throughout one competition, and in no other",
    }),
    name: z.string().meta({ description: "The profile's publicName" }),
  })
  .meta({ id: "Competitor" });

/** Anyone can read this, so it must hold no private field. */
export const scheduleItemSchema = z
  .object({
    ...scheduleRecordSchema.shape,
    sectionNumber: z.string().nullable(),
    sectionName: z.string().nullable(),
    competitors: z.array(competitorSchema),
  })
  .meta({ id: "ScheduleItem" });
export type ScheduleItem = z.infer<typeof scheduleItemSchema>;

export const scheduleSchema = z
  .object({ revision: z.int(), items: z.array(scheduleItemSchema) })
  .meta({ id: "Schedule" });
export type Schedule = z.infer<typeof scheduleSchema>;

export const scheduleDifferenceSchema = createDifferenceSchema(
  scheduleRecordSchema,
).meta({ id: "ScheduleDifference" });
export type ScheduleDifference = z.infer<typeof scheduleDifferenceSchema>;
export type ScheduleChange = ScheduleDifference["changed"][number];

export const checkInWindowSchema = z
  .object({
    entryId: idSchema,
    opensAt: instantSchema,
    closesAt: instantSchema,
  })
  .meta({ id: "CheckInWindow" });
export type CheckInWindow = z.infer<typeof checkInWindowSchema>;

export const checkInSchema = z
  .object({ entryIds: z.array(idSchema), checkedInAt: instantSchema })
  .meta({ id: "CheckIn" });
export type CheckIn = z.infer<typeof checkInSchema>;

export const hostCheckInSchema = z
  .object({
    entryId: idSchema,
    sectionId: idSchema,
    competitorNumber: z.string().nullable(),
    profileNames: z.array(z.string()),
    title: z.string().nullable(),
    checkedInAt: instantSchema.nullable(),
  })
  .meta({ id: "HostCheckIn" });
export type HostCheckIn = z.infer<typeof hostCheckInSchema>;
