import { z } from "zod";
import {
  countrySchema,
  createOptionalField,
  emailSchema,
  idSchema,
  nameSchema,
} from "../http/fields.ts";

/** Accepts the spaces and hyphens that people type, and outputs the digits alone. */
function createDigitsSchema(
  minLength: number,
  maxLength = minLength,
): z.ZodType<string, string> {
  const expectedLength =
    minLength === maxLength ? minLength : `${minLength} to ${maxLength}`;
  return z
    .string()
    .overwrite((value) => value.replace(/[\s-]/g, ""))
    .regex(
      new RegExp(`^\\d{${minLength},${maxLength}}$`),
      `Must have ${expectedLength} digits`,
    );
}

const bankAccountSchema = z.discriminatedUnion("country", [
  z.object({
    country: z.literal("NZ"),
    accountName: nameSchema,
    accountNumber: createDigitsSchema(15, 16),
  }),
  z.object({
    country: z.literal("AU"),
    accountName: nameSchema,
    bsb: createDigitsSchema(6),
    accountNumber: createDigitsSchema(4, 9),
  }),
  z.object({
    country: z.literal("GB"),
    accountName: nameSchema,
    sortCode: createDigitsSchema(6),
    accountNumber: createDigitsSchema(8),
  }),
  z.object({
    country: z.literal("US"),
    accountName: nameSchema,
    routingNumber: createDigitsSchema(9),
    accountNumber: createDigitsSchema(4, 17),
    accountType: z.enum(["checking", "savings"]),
  }),
]);
export type BankAccount = z.infer<typeof bankAccountSchema>;

export const hostInputSchema = z.object({
  name: nameSchema,
  email: emailSchema,
  address: z.string().trim().min(1).max(500),
  country: countrySchema,
  bankAccount: createOptionalField(bankAccountSchema),
  taxNumber: createOptionalField(nameSchema),
  taxRatePercent: createOptionalField(z.number().min(0).max(100)),
});
export type HostInput = z.infer<typeof hostInputSchema>;

export const hostSchema = hostInputSchema
  .extend({ id: idSchema })
  .meta({ id: "Host" });
export type Host = z.infer<typeof hostSchema>;
