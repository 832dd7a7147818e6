/**
 * A SQL subquery for a JSON array, with `expression` over `profiles` for each id in `idsColumn`.
 * CROSS JOIN makes the ids the outer loop, which keeps their order.
 */
export function selectProfileList(
  idsColumn: string,
  expression: string,
): string {
  return `(SELECT json_group_array(${expression})
    FROM json_each(${idsColumn}) AS profile_ids
    CROSS JOIN profiles ON profiles.id = profile_ids.value)`;
}
