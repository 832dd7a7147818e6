import type { Tone } from "@/lib/theme";
import { formatList, getFirstName } from "@/lib/text";
import type { Entry } from "./queries";

const MAX_LISTED_NAME_COUNT = 3;

export function getEntryHeading(
  entry: Pick<Entry, "title" | "section">,
): string {
  return entry.title ?? entry.section.name;
}

/** `Mia Tane`, `Mia and Ana`, a group's own name, or `Mia and 7 others`. */
export function formatEntrants({
  profiles,
  performerIds,
}: Pick<Entry, "profiles" | "performerIds">): string {
  const [firstProfile] = profiles;
  if (firstProfile && profiles.length === 1) return firstProfile.name;
  return formatShortNames({ profiles, performerIds });
}

/** Like `formatEntrants`, with a first name for a soloist too. */
export function formatShortNames({
  profiles,
  performerIds,
}: Pick<Entry, "profiles" | "performerIds">): string {
  const names = profiles.map(({ id, name }) =>
    performerIds.includes(id) ? getFirstName(name) : name,
  );
  if (names.length <= MAX_LISTED_NAME_COUNT) return formatList(names);
  return `${names[0]} and ${names.length - 1} others`;
}

export function getEntryBadge(entry: Entry): { label: string; tone: Tone } {
  switch (entry.status) {
    case "paid":
      return { label: "Paid", tone: "success" };
    case "unpaid":
      return { label: "Unpaid", tone: "warning" };
    case "waitlisted":
      return { label: "Waitlisted", tone: "warning" };
    case "invited":
      return { label: "Invited", tone: "accent" };
    case "withdrawn":
      return {
        label:
          entry.withdrawalReason === "hold_expired"
            ? "Hold expired"
            : "Withdrawn",
        tone: "neutral",
      };
  }
}
