import { z } from "zod";
import { currencySchema, idSchema, instantSchema } from "../http/fields.ts";

const commonShape = {
  id: z.string().meta({ description: "Stable while the item is open" }),
  competitionId: idSchema,
  competitionName: z.string(),
  timeZone: z.string(),
  dueAt: instantSchema,
};

const entryShape = {
  ...commonShape,
  entryId: idSchema,
  sectionName: z.string(),
  profiles: z.array(z.object({ id: idSchema, name: z.string() })),
  performerIds: z.array(idSchema),
};

export const attentionItemSchema = z
  .discriminatedUnion("kind", [
    z.object({ ...entryShape, kind: z.literal("invite") }),
    z.object({ ...entryShape, kind: z.literal("music") }),
    z.object({
      ...entryShape,
      kind: z.literal("questions"),
      unansweredCount: z.int(),
    }),
    z.object({
      ...entryShape,
      kind: z.literal("waiver"),
      signerEmail: z.string().nullable(),
      hasMailFailed: z.boolean(),
    }),
    z.object({
      ...commonShape,
      kind: z.literal("payment"),
      orderId: idSchema,
      outstandingMinor: z.int(),
      currency: currencySchema,
      invoiceNumber: z.string().nullable().meta({
        description: "Null for a held order, whose hold ends at dueAt",
      }),
    }),
  ])
  .meta({ id: "AttentionItem" });
export type AttentionItem = z.infer<typeof attentionItemSchema>;
