import { z } from "zod";

export const idSchema = z.string().min(1).max(100);

export const idParamsSchema = z.object({ id: idSchema });

export const nameSchema = z.string().trim().min(1).max(200);

export const freeTextSchema = z.string().trim().max(20_000);

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .check(z.email());

export const dateSchema = z.iso.date();

/** Accepts any UTC offset, and outputs the fixed-width UTC form that the database compares. */
export const instantInputSchema = z.iso
  .datetime({ offset: true, abort: true })
  .refine(
    (instant) => /^(19|2\d)/.test(instant),
    "Year must be between 1900 and 2999",
  )
  .transform((instant) => new Date(instant).toISOString());

/** For responses: stored instants were validated on input. */
export const instantSchema = z.string().meta({ format: "date-time" });

export const amountMinorSchema = z.int().min(0).max(100_000_000);

export const countrySchema = z
  .enum(["NZ", "AU", "GB", "US"])
  .meta({ id: "Country" });
export type Country = z.infer<typeof countrySchema>;

export const currencySchema = z
  .enum(["NZD", "AUD", "GBP", "USD"])
  .meta({ id: "Currency" });
export type Currency = z.infer<typeof currencySchema>;

export const paymentMethodSchema = z
  .enum(["card", "instalment", "invoice"])
  .meta({ id: "PaymentMethod" });
export type PaymentMethod = z.infer<typeof paymentMethodSchema>;

/** An input field that may be omitted or null; both are stored as null. */
export function createOptionalField<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodDefault<z.ZodNullable<Schema>> {
  return schema.nullable().default(null);
}

type WithoutDefault<Field> =
  Field extends z.ZodDefault<infer Inner> ? Inner : Field;
type PatchShape<Shape extends z.ZodRawShape> = {
  [Key in keyof Shape]: z.ZodOptional<WithoutDefault<Shape[Key]>>;
};

/** Like `schema.partial()`, but an omitted field stays omitted instead of taking its default. */
export function createPatchSchema<Shape extends z.ZodRawShape>(
  schema: z.ZodObject<Shape>,
): z.ZodObject<PatchShape<Shape>> {
  const fields = Object.entries(schema.shape).map(([name, field]) => [
    name,
    z.optional(field instanceof z.ZodDefault ? field.unwrap() : field),
  ]);
  return z.object(Object.fromEntries(fields) as PatchShape<Shape>);
}

export function createListSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{
  items: z.ZodArray<Item>;
  nextCursor: z.ZodOptional<z.ZodString>;
}> {
  return z.object({
    items: z.array(itemSchema),
    nextCursor: z.string().optional(),
  });
}
