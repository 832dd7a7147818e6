import { z } from "zod";
import { createDifferenceSchema } from "../common/replacement.ts";
import {
  createOptionalField,
  createPatchSchema,
  freeTextSchema,
  idSchema,
  instantSchema,
  nameSchema,
} from "../http/fields.ts";

export const MAX_RESULTS_PER_WRITE = 60_000;
const MAX_JUDGES = 20;
const MAX_AWARDS = 20;
const MAX_PLACING = 10_000;
const MAX_SCORE = 100_000;

export const entryIdParamsSchema = z.object({ entryId: idSchema });

/** A spreadsheet has no file ids, so an import must not detach files that were added since. */
const fileIdInputSchema = idSchema
  .nullish()
  .meta({ description: "Omit to keep the stored file; null removes it" });

const judgeScoreInputSchema = z.object({
  judgeName: nameSchema,
  score: createOptionalField(z.number().min(0).max(MAX_SCORE)),
  feedbackText: createOptionalField(freeTextSchema),
  audioFileId: fileIdInputSchema,
});

export const resultInputSchema = z.object({
  placing: createOptionalField(z.int().min(1).max(MAX_PLACING)).meta({
    description: "Tied entries have the same placing",
  }),
  placingLabel: createOptionalField(z.string().trim().max(200)).meta({
    description: 'Such as "Highly Commended"',
  }),
  judgeScores: z
    .array(judgeScoreInputSchema)
    .max(MAX_JUDGES)
    .refine(
      (scores) =>
        new Set(scores.map(({ judgeName }) => judgeName)).size ===
        scores.length,
      "Each judgeName must appear once",
    )
    .default([]),
  feedbackText: createOptionalField(freeTextSchema),
  audioFileId: fileIdInputSchema,
  reportPdfId: fileIdInputSchema,
  awards: z
    .array(z.object({ name: nameSchema, special: z.boolean().default(false) }))
    .max(MAX_AWARDS)
    .default([]),
});
export type ResultInput = z.infer<typeof resultInputSchema>;

export const resultChangesSchema = createPatchSchema(resultInputSchema);

export const resultItemInputSchema = resultInputSchema.extend({
  entryId: idSchema,
});
export type ResultItemInput = z.infer<typeof resultItemInputSchema>;

export const resultsInputSchema = z.object({
  items: z.array(resultItemInputSchema).max(MAX_RESULTS_PER_WRITE),
});

const awardSchema = z
  .object({ name: z.string(), special: z.boolean() })
  .meta({ id: "Award" });

/** All of a result that anyone but its owner and the host may read. */
const publicResultShape = {
  entryId: idSchema,
  placing: z.int().nullable(),
  placingLabel: z.string().nullable(),
  awards: z.array(awardSchema),
};

const feedbackShape = {
  feedbackText: z.string().nullable(),
  audioFileId: idSchema.nullable(),
};

const judgeScoreShape = {
  judgeName: z.string(),
  score: z.number().nullable(),
  ...feedbackShape,
};

export const resultRecordSchema = z
  .object({
    ...publicResultShape,
    ...feedbackShape,
    judgeScores: z.array(z.object(judgeScoreShape)),
    reportPdfId: idSchema.nullable(),
    reportVersion: z.int(),
  })
  .meta({ id: "ResultRecord" });
export type ResultRecord = z.infer<typeof resultRecordSchema>;

export const resultDifferenceSchema = createDifferenceSchema(
  resultRecordSchema,
).meta({ id: "ResultDifference" });
export type ResultDifference = z.infer<typeof resultDifferenceSchema>;

export const releaseSchema = z
  .object({ releasedAt: instantSchema })
  .meta({ id: "ResultRelease" });
export type Release = z.infer<typeof releaseSchema>;

const audioDurationSchema = z.number().nullable();

const resultSchema = z
  .object({
    ...resultRecordSchema.shape,
    isTied: z.boolean(),
    audioDurationSeconds: audioDurationSchema,
    judgeScores: z.array(
      z
        .object({
          ...judgeScoreShape,
          audioDurationSeconds: audioDurationSchema,
        })
        .meta({ id: "JudgeScore" }),
    ),
  })
  .meta({ id: "Result" });
export type Result = z.infer<typeof resultSchema>;

const performanceSchema = z.object({
  entryId: idSchema,
  competitionId: idSchema,
  competitionName: z.string(),
  sectionId: idSchema,
  sectionName: z.string(),
  profileNames: z.array(z.string()),
  title: z.string().nullable(),
});

export const entryResultSchema = z
  .object({
    ...performanceSchema.shape,
    competitorCount: z.int(),
    releasedAt: instantSchema.nullable(),
    result: resultSchema.nullable().meta({
      description: "Null before release, and when the host recorded none",
    }),
  })
  .meta({ id: "EntryResult" });
export type EntryResult = z.infer<typeof entryResultSchema>;

export const resultSummarySchema = z
  .object({
    ...performanceSchema.shape,
    ...publicResultShape,
    profileIds: z.array(idSchema),
    performerIds: z.array(idSchema),
    reportVersion: z.int(),
  })
  .meta({ id: "ResultSummary" });
export type ResultSummary = z.infer<typeof resultSummarySchema>;

const placingSchema = z
  .object({
    ...publicResultShape,
    competitorNumber: z.string().nullable(),
    publicNames: z.array(z.string()),
    title: z.string().nullable(),
  })
  .meta({ id: "Placing" });
export type Placing = z.infer<typeof placingSchema>;

export const sectionPlacingsSchema = z
  .object({
    sectionId: idSchema,
    sectionNumber: z.string().nullable(),
    sectionName: z.string(),
    placings: z.array(placingSchema),
  })
  .meta({ id: "SectionPlacings" });
export type SectionPlacings = z.infer<typeof sectionPlacingsSchema>;
