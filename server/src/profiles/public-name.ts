import type { Profile } from "./schemas.ts";

const graphemeSegmenter = new Intl.Segmenter();

function getInitial(word: string): string {
  return graphemeSegmenter.segment(word).containing(0)?.segment ?? "";
}

/** The name that everyone but the owner and the host sees, unless the owner sets another. */
export function getDefaultPublicName({
  kind,
  name,
}: Pick<Profile, "kind" | "name">): string {
  if (kind === "group") return name;
  const [firstName = "", ...otherNames] = name.split(/\s+/);
  const lastName = otherNames.at(-1);
  // A name without a space can be a whole name, as in Chinese and Korean.
  if (lastName === undefined) return getInitial(firstName);
  return `${firstName} ${getInitial(lastName).toUpperCase()}.`;
}
