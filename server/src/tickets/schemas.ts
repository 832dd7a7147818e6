import { z } from "zod";
import { normaliseTypedCode } from "../common/text.ts";
import { competitionReferenceSchema } from "../entries/schemas.ts";
import {
  amountMinorSchema,
  createPatchSchema,
  idSchema,
  instantSchema,
  nameSchema,
} from "../http/fields.ts";

export const MAX_TICKETS_PER_TYPE_AND_ORDER = 200;

export const ticketTypeInputSchema = z.object({
  name: nameSchema,
  priceMinor: amountMinorSchema,
  capacity: z.int().min(0).max(1_000_000),
});
export type TicketTypeInput = z.infer<typeof ticketTypeInputSchema>;

export const ticketTypeChangesSchema = createPatchSchema(ticketTypeInputSchema);

export const ticketTypeSchema = ticketTypeInputSchema
  .extend({ id: idSchema, competitionId: idSchema, remainingCapacity: z.int() })
  .meta({ id: "TicketType" });
export type TicketType = z.infer<typeof ticketTypeSchema>;

export const ticketOfferSchema = z
  .object({
    competition: competitionReferenceSchema,
    isOnSale: z.boolean(),
    maxTicketsPerOrder: z.int(),
    items: z.array(ticketTypeSchema),
  })
  .meta({ id: "TicketOffer" });
export type TicketOffer = z.infer<typeof ticketOfferSchema>;

export const ticketSchema = z
  .object({
    id: idSchema,
    orderId: idSchema,
    competitionId: idSchema,
    competition: competitionReferenceSchema,
    ticketTypeId: idSchema,
    type: z.string().meta({ description: "The ticket type's name" }),
    qrPayload: z.string(),
    usedAt: instantSchema.nullable(),
  })
  .meta({ id: "Ticket" });
export type Ticket = z.infer<typeof ticketSchema>;

export const redemptionInputSchema = z.object({
  qrPayload: z
    .string()
    .max(200)
    .overwrite(normaliseTypedCode)
    .meta({ description: "Scanned or typed; ignores case and separators" }),
});
