import { z } from "zod";

/** Strict, so that a misspelt `dryRun` is refused instead of writing. */
export const dryRunQuerySchema = z.strictObject({
  dryRun: z.stringbool().default(false),
});

/** What a write that replaces a whole list does to the stored records. */
export interface Difference<Item> {
  added: Item[];
  changed: { before: Item; after: Item }[];
  removed: Item[];
  unchangedCount: number;
}

export function createDifferenceSchema<Item>(
  itemSchema: z.ZodType<Item, Item>,
): z.ZodType<Difference<Item>, Difference<Item>> {
  return z.object({
    added: z.array(itemSchema),
    changed: z.array(z.object({ before: itemSchema, after: itemSchema })),
    removed: z.array(itemSchema),
    unchangedCount: z.int(),
  });
}
