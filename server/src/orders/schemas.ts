import { z } from "zod";
import {
  competitionReferenceSchema,
  entryInputSchema,
  entrySchema,
  extraSelectionsSchema,
  MAX_ENTRIES_PER_ORDER,
} from "../entries/schemas.ts";
import {
  createOptionalField,
  currencySchema,
  dateSchema,
  idSchema,
  instantSchema,
  paymentMethodSchema,
} from "../http/fields.ts";
import { MAX_TICKETS_PER_TYPE_AND_ORDER } from "../tickets/schemas.ts";
import { appliedCodeSchema, codeListSchema } from "./codes/schemas.ts";

export const orderInputSchema = z.object({
  competitionId: idSchema,
  entries: z.array(entryInputSchema).min(1).max(MAX_ENTRIES_PER_ORDER),
  codes: codeListSchema.default([]),
  replacesOrderId: createOptionalField(idSchema).meta({
    description: "A held order to replace; ignored once that order has failed",
  }),
});
export type OrderInput = z.infer<typeof orderInputSchema>;

export const quoteInputSchema = orderInputSchema.extend({
  ignoreEntryWindow: z.boolean().default(false).meta({
    description: "Prices a draft that is prepared before entries open",
  }),
});
export type QuoteInput = z.infer<typeof quoteInputSchema>;

export const waitlistInputSchema = entryInputSchema
  .omit({ sectionId: true })
  .extend({ codes: codeListSchema.default([]) });
export type WaitlistInput = z.infer<typeof waitlistInputSchema>;

export const codeCheckInputSchema = z.object({
  codes: codeListSchema,
  replacesOrderId: createOptionalField(idSchema),
});
export type CodeCheckInput = z.infer<typeof codeCheckInputSchema>;

export const extrasOrderInputSchema = z.object({
  extras: extraSelectionsSchema.min(1),
});

export const ticketOrderInputSchema = z.object({
  competitionId: idSchema,
  tickets: z
    .array(
      z.object({
        ticketTypeId: idSchema,
        qty: z.int().min(1).max(MAX_TICKETS_PER_TYPE_AND_ORDER),
      }),
    )
    .min(1)
    .max(100),
  replacesOrderId: createOptionalField(idSchema),
});
export type TicketOrderInput = z.infer<typeof ticketOrderInputSchema>;

export const paymentInputSchema = z.object({
  method: paymentMethodSchema,
  cardToken: createOptionalField(z.string().min(1).max(2000)),
  billingAddress: createOptionalField(z.string().trim().min(1).max(500)),
});
export type PaymentInput = z.infer<typeof paymentInputSchema>;

const orderLineSchema = z
  .object({
    kind: z.enum(["entry", "extra", "compulsory_fee", "ticket", "discount"]),
    description: z.string(),
    detail: z.string().nullable().meta({ description: "Performers, title" }),
    qty: z.int(),
    unitPriceMinor: z.int(),
    amountMinor: z.int().meta({ description: "Negative for a discount" }),
    entryIndex: z.int().nullable().meta({
      description:
        "Index in the request's entries; null for an entry carried over from the replaced order",
    }),
    entryId: idSchema.nullable(),
    extraId: idSchema.nullable(),
    performerId: idSchema.nullable(),
    ticketTypeId: idSchema.nullable(),
  })
  .meta({ id: "OrderLine" });
export type OrderLine = z.infer<typeof orderLineSchema>;

const priceShape = {
  competitionId: idSchema,
  currency: currencySchema,
  lines: z.array(orderLineSchema),
  codes: z.array(appliedCodeSchema),
  subtotalMinor: z.int(),
  discountMinor: z.int(),
  totalMinor: z.int(),
  taxMinor: z.int().meta({ description: "Included in totalMinor" }),
  taxLabel: z.string().nullable().meta({ description: "Such as GST" }),
  taxRatePercent: z.number().nullable(),
  offeredMethods: z.array(paymentMethodSchema),
  requiresBillingAddress: z.boolean(),
};

export const quoteSchema = z
  .object({ ...priceShape, replacesOrderId: idSchema.nullable() })
  .meta({ id: "Quote" });
export type Quote = z.infer<typeof quoteSchema>;

const bankDetailSchema = z
  .object({ label: z.string(), value: z.string() })
  .meta({ id: "BankDetail" });
export type BankDetail = z.infer<typeof bankDetailSchema>;

export const orderStateSchema = z
  .enum(["pending", "paid", "failed", "refunded"])
  .meta({ id: "OrderState" });

export const paymentStateSchema = z
  .enum(["pending", "succeeded", "declined", "cancelled"])
  .meta({ id: "PaymentState" });

export const orderSummarySchema = z
  .object({
    id: idSchema,
    userId: idSchema,
    competitionId: idSchema,
    competition: competitionReferenceSchema,
    kind: z.enum(["entries", "extras", "tickets"]),
    state: orderStateSchema,
    failureReason: z
      .enum(["hold_expired", "replaced", "withdrawn", "host_cancelled"])
      .nullable(),
    method: paymentMethodSchema.nullable(),
    itemCount: z.int().meta({ description: "Of the order's kind" }),
    currency: currencySchema,
    totalMinor: z.int(),
    paidMinor: z.int(),
    outstandingMinor: z.int(),
    creditedMinor: z.int().meta({ description: "Taken off an invoice" }),
    refundDueMinor: z.int(),
    refundedMinor: z.int(),
    holdExpiresAt: instantSchema.nullable(),
    invoiceNumber: z.string().nullable(),
    invoiceDueDate: dateSchema.nullable(),
    isOverdue: z.boolean(),
    bankReference: z.string().nullable(),
    receiptNumber: z.string().nullable(),
    paidAt: instantSchema.nullable(),
    createdAt: instantSchema,
  })
  .meta({ id: "OrderSummary" });
export type OrderSummary = z.infer<typeof orderSummarySchema>;

const draftEntrySchema = z
  .object({
    sectionId: idSchema,
    profileIds: z.array(idSchema),
    title: z.string().nullable(),
    answers: z.record(z.string(), z.string()),
    extras: z.array(z.object({ extraId: idSchema, qty: z.int() })),
  })
  .meta({ id: "DraftEntry" });

export const orderSchema = z
  .object({
    ...orderSummarySchema.shape,
    ...priceShape,
    entries: z.array(entrySchema),
    draftEntries: z.array(draftEntrySchema).meta({
      description: "The entries of a held or expired order, as order input",
    }),
    bankDetails: z.array(bankDetailSchema).nullable(),
    redirectUrl: z.string().nullable().meta({
      description: "The provider's page, while an instalment is pending",
    }),
    lastPaymentState: paymentStateSchema.nullable(),
  })
  .meta({ id: "Order" });
export type Order = z.infer<typeof orderSchema>;

export const withdrawalPreviewSchema = z
  .object({
    consequence: z.enum([
      "leaves_waitlist",
      "declines_invite",
      "reduces_order",
      "cancels_order",
      "refund_at_host_discretion",
      "nothing_paid",
    ]),
    currency: currencySchema,
    amountMinor: z.int().meta({
      description: "What was paid for the entry, or what is no longer owed",
    }),
    outstandingMinor: z.int().meta({ description: "Owed afterwards" }),
    refundDueMinor: z.int().meta({ description: "Overpaid afterwards" }),
    hostName: z.string(),
    hostEmail: z.string(),
  })
  .meta({ id: "WithdrawalPreview" });
export type WithdrawalPreview = z.infer<typeof withdrawalPreviewSchema>;
