import { z } from "zod";
import {
  createOptionalField,
  idSchema,
  instantSchema,
  nameSchema,
  paymentMethodSchema,
} from "../http/fields.ts";
import {
  orderSchema,
  orderSummarySchema,
  paymentStateSchema,
} from "./schemas.ts";

const positiveAmountSchema = z.int().min(1).max(10_000_000_000);

export const transferInputSchema = z.object({
  amountMinor: createOptionalField(positiveAmountSchema).meta({
    description: "Null means all that is outstanding",
  }),
  note: createOptionalField(nameSchema),
});
export type TransferInput = z.infer<typeof transferInputSchema>;

export const refundInputSchema = z.object({
  amountMinor: positiveAmountSchema,
  note: createOptionalField(nameSchema),
});
export type RefundInput = z.infer<typeof refundInputSchema>;

const refundSchema = z.object({
  id: idSchema,
  amountMinor: z.int(),
  note: z.string().nullable(),
  createdAt: instantSchema,
});
export type Refund = z.infer<typeof refundSchema>;

const paymentSchema = refundSchema.extend({
  method: paymentMethodSchema,
  state: paymentStateSchema,
});
export type Payment = z.infer<typeof paymentSchema>;

export const hostOrderSchema = orderSummarySchema
  .omit({ competition: true })
  .extend({
    lines: orderSchema.shape.lines,
    contactName: z.string(),
    contactEmail: z.string(),
    withdrawnEntryIds: z.array(idSchema),
    withdrawnMinor: z.int().meta({
      description: "Paid for entries that were withdrawn afterwards",
    }),
    payments: z.array(paymentSchema),
    refunds: z.array(refundSchema),
  })
  .meta({ id: "HostOrder" });
export type HostOrder = z.infer<typeof hostOrderSchema>;
