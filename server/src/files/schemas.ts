import { z } from "zod";
import { idSchema, instantSchema } from "../http/fields.ts";
import type { RawContent } from "../http/route.ts";

const filePurposeSchema = z
  .enum([
    "music",
    "sheet_music",
    "signature",
    "poster",
    "judge_audio",
    "report",
  ])
  .meta({ id: "FilePurpose" });
export type FilePurpose = z.infer<typeof filePurposeSchema>;

export const fileSchema = z
  .object({
    id: idSchema,
    purpose: filePurposeSchema,
    name: z.string(),
    contentType: z.string(),
    extension: z.string().meta({ description: "Derived from the content" }),
    byteCount: z.int(),
    durationSeconds: z.number().nullable(),
    createdAt: instantSchema,
  })
  .meta({ id: "StoredFile" });
export type StoredFile = z.infer<typeof fileSchema>;

export type FileOwner = { userId: string } | { hostId: string };

export const FILE_CONTENT: RawContent = { contentTypes: ["*/*"] };

/** Describes the multipart body that `receiveUpload` reads. */
export function describeUploadBody(
  purposes: FilePurpose[],
  fields: z.ZodRawShape = {},
): RawContent {
  return {
    contentTypes: ["multipart/form-data"],
    schema: z.object({
      ...fields,
      purpose: z.enum(purposes).optional().meta({ default: purposes[0] }),
      name: z
        .string()
        .optional()
        .meta({ description: "Overrides the filename of the file part" }),
      file: z.string().meta({ format: "binary" }),
    }),
  };
}
