import type { Schemas } from "@/lib/api/types";
import type { AttentionItem } from "@/lib/attention/queries";
import type { Entry } from "@/lib/entries/queries";
import {
  filterByProfile,
  findProfilesWithoutEntries,
  groupIntoSeasons,
  type CompetitionEntries,
} from "./season";

const COLLAPSED_ATTENTION_COUNT = 5;

type Profile = Schemas["Profile"];

type CardRow =
  | { type: "attention"; key: string; item: AttentionItem }
  | { type: "attentionToggle"; key: string }
  | { type: "competition"; key: string; group: CompetitionEntries }
  | { type: "emptyProfile"; key: string; profile: Profile };

export type MyCompsRow =
  | (CardRow & { isFirst: boolean; isLast: boolean })
  | { type: "seasonHeading"; key: string; year: string | null };

function buildCardRows(rows: CardRow[]): MyCompsRow[] {
  return rows.map((row, index) => ({
    ...row,
    isFirst: index === 0,
    isLast: index === rows.length - 1,
  }));
}

export function buildAttentionRows(
  items: AttentionItem[],
  isExpanded: boolean,
): MyCompsRow[] {
  // A toggle that hides a single item would take as much room as the item.
  const isCollapsible = items.length > COLLAPSED_ATTENTION_COUNT + 1;
  const visibleItems =
    isCollapsible && !isExpanded
      ? items.slice(0, COLLAPSED_ATTENTION_COUNT)
      : items;
  const rows: CardRow[] = visibleItems.map((item) => ({
    type: "attention",
    key: item.id,
    item,
  }));
  return buildCardRows(
    isCollapsible
      ? [...rows, { type: "attentionToggle", key: "attention-toggle" }]
      : rows,
  );
}

/** `profileId` null shows everyone. The current season also lists profiles that have no entry in it. */
export function buildSeasonRows(
  allEntries: Entry[],
  profiles: Profile[],
  profileId: string | null,
  now: number,
): MyCompsRow[] {
  if (allEntries.length === 0 && profiles.length === 0) return [];
  const shownProfiles = profiles.filter(
    ({ id }) => !profileId || id === profileId,
  );

  return groupIntoSeasons(filterByProfile(allEntries, profileId), now).flatMap(
    ({ year, competitions }) => {
      const seasonEntries = competitions.flatMap(({ entries }) => entries);
      const emptyProfiles = year
        ? []
        : findProfilesWithoutEntries(shownProfiles, seasonEntries);
      return [
        { type: "seasonHeading", key: `season:${year}`, year },
        ...buildCardRows([
          ...competitions.map((group): CardRow => ({
            type: "competition",
            key: group.competition.id,
            group,
          })),
          ...emptyProfiles.map((profile): CardRow => ({
            type: "emptyProfile",
            key: profile.id,
            profile,
          })),
        ]),
      ];
    },
  );
}
