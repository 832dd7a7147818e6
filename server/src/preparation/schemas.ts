import { z } from "zod";
import { answersSchema, titleSchema } from "../entries/schemas.ts";
import { idSchema, instantSchema } from "../http/fields.ts";

export const entryChangesSchema = z.object({
  title: titleSchema.nullable().optional(),
  answers: answersSchema.optional().meta({
    description: "Merged into the stored answers; empty text removes an answer",
  }),
  musicFileId: idSchema.nullable().optional(),
  sheetMusicFileId: idSchema.nullable().optional(),
});
export type EntryChanges = z.infer<typeof entryChangesSchema>;

export const pairingParamsSchema = z.object({ code: z.string().max(100) });

export const pairingCodeSchema = z
  .object({
    code: z.string(),
    entryId: idSchema,
    expiresAt: instantSchema,
    pageUrl: z.string(),
  })
  .meta({ id: "PairingCode" });
export type PairingCode = z.infer<typeof pairingCodeSchema>;

/** Names no performer, since a code is the only credential. */
export const pairingTargetSchema = z
  .object({
    competitionName: z.string(),
    sectionName: z.string(),
    title: z.string().nullable(),
    timeLimitSeconds: z.int().nullable(),
    remainingSeconds: z.int(),
    slots: z.array(
      z.object({
        purpose: z.enum(["music", "sheet_music"]),
        maxByteCount: z.int(),
      }),
    ),
  })
  .meta({ id: "PairingTarget" });
export type PairingTarget = z.infer<typeof pairingTargetSchema>;
