/** Lower case, without accents, apostrophes or repeated spaces, so that `kowhai` matches `Kōwhai`. */
export function normaliseSearchText(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f'’ʻ]/g, "")
    .toLowerCase()
    .replace(/\s+/g, " ")
    .trim();
}

/** Returns a predicate over normalised text: it must contain every word of `query`, in any order. */
export function createSearchMatcher(
  query: string,
): (normalisedText: string) => boolean {
  const words = normaliseSearchText(query).split(" ");
  return (normalisedText) =>
    words.every((word) => normalisedText.includes(word));
}

/** `1 entry`, `3 entries` */
export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** `Mia`, `Mia and Ana`, `Mia, Ana and Tui` */
export function formatList(items: string[], conjunction = "and"): string {
  if (items.length <= 1) return items.join("");
  return `${items.slice(0, -1).join(", ")} ${conjunction} ${items.at(-1)}`;
}

/** `1st`, `2nd`, `11th` */
export function formatOrdinal(position: number): string {
  const isTeen = Math.floor(position / 10) % 10 === 1;
  const suffix = isTeen ? undefined : ["th", "st", "nd", "rd"][position % 10];
  return `${position}${suffix ?? "th"}`;
}

/** Joins the present parts with a middle dot. */
export function joinParts(
  ...parts: (string | null | undefined | false)[]
): string {
  return parts.filter(Boolean).join(" · ");
}

/** The Māori article belongs to the word after it: `Te Aroha`. */
export function getFirstName(name: string): string {
  const words = name.trim().split(/\s+/);
  return words.slice(0, words[0]?.toLowerCase() === "te" ? 2 : 1).join(" ");
}

export function getInitials(name: string): string {
  const initials = name
    .trim()
    .split(/\s+/)
    .map((word) => [...word][0] ?? "");
  return [initials[0], initials.length > 1 ? initials.at(-1) : ""]
    .join("")
    .toUpperCase();
}
