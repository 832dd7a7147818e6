const nameListFormat = new Intl.ListFormat("en-GB");

/** `Mia Tane, Ana Tane and Zoë Walker`, for a sentence. */
export function formatNames(names: string[]): string {
  return nameListFormat.format(names);
}

/** `Mia Tane, Ana Tane` */
export function joinNames(profiles: { name: string }[]): string {
  return profiles.map(({ name }) => name).join(", ");
}

/** `Section 14 · Lyrical Solo`, without the parts that are absent. */
export function joinParts(
  parts: (string | false | null | undefined)[],
): string {
  return parts.filter(Boolean).join(" · ");
}

/** Removes the spaces, hyphens and lower case with which people type a readable code. */
export function normaliseTypedCode(text: string): string {
  return text.replace(/[\s-]/g, "").toUpperCase();
}
