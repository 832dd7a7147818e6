import { z } from "zod";

export const pageQuerySchema = z.object({
  cursor: z.string().max(200).optional(),
  limit: z.coerce.number().int().min(1).max(1000).default(50),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor?: string;
}

/** `rows` comes from a query with `LIMIT :limit + 1`; the extra row shows that a next page exists. */
export function createPage<Item>(
  rows: Item[],
  limit: number,
  getCursor: (item: Item) => string,
): Page<Item> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  if (rows.length <= limit || lastItem === undefined) return { items };
  return { items, nextCursor: getCursor(lastItem) };
}
