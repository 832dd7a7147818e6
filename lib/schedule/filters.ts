import { createSearchMatcher, normaliseSearchText } from "@/lib/text";
import { isItemFollowed } from "./followed-items";
import { getItemName, getSectionLabel, type ScheduleItem } from "./items";
import { getOwnName, type OwnEntries } from "./own-items";
import { buildRows, type ScheduleRow } from "./rows";
import type { StageDay } from "./stages";

export interface ScheduleFilters {
  eventDay: string;
  /** Null shows every stage. */
  stageName: string | null;
  isOwnOnly: boolean;
  isRehearsalsOnly: boolean;
  /** Null while search is closed. A search covers the whole schedule, in place of the other filters. */
  searchText: string | null;
}

interface UserItems {
  ownEntries: OwnEntries;
  followedIds: Set<string>;
}

const searchTexts = new WeakMap<ScheduleItem, string>();

export function selectRows(
  stageDays: StageDay[],
  filters: ScheduleFilters,
  userItems: UserItems,
): ScheduleRow[] {
  if (filters.searchText !== null) {
    return buildRows(
      stageDays,
      createItemMatcher(filters.searchText, userItems.ownEntries),
    );
  }
  const selectedStageDays = stageDays.filter(
    ({ eventDay, stageName }) =>
      eventDay === filters.eventDay &&
      (filters.stageName ?? stageName) === stageName,
  );
  return buildRows(selectedStageDays, (item) =>
    matchesToggles(item, filters, userItems),
  );
}

function matchesToggles(
  item: ScheduleItem,
  filters: ScheduleFilters,
  { ownEntries, followedIds }: UserItems,
): boolean {
  const isRehearsal = item.kind === "rehearsal";
  // My Schedule Only always shows the user's own rehearsals, so that none is missed.
  if (filters.isOwnOnly && ownEntries.has(item.id))
    return isRehearsal || !filters.isRehearsalsOnly;
  if (isRehearsal !== filters.isRehearsalsOnly) return false;
  return (
    !filters.isOwnOnly ||
    followedIds.has(item.sectionId ?? "") ||
    isItemFollowed(item, followedIds)
  );
}

function createItemMatcher(
  searchText: string,
  ownEntries: OwnEntries,
): (item: ScheduleItem) => boolean {
  // 43 must not match 143, nor every section for ages under 43.
  const [, number] =
    /^(?:no\.? ?|#)?(\d+[a-z]?)$/.exec(normaliseSearchText(searchText)) ?? [];
  if (number) {
    return (item) =>
      [item.competitorNumber, item.sectionNumber].some(
        (text) => text?.toLowerCase() === number,
      );
  }
  const isMatch = createSearchMatcher(searchText);
  return (item) => {
    const ownNames = ownEntries.get(item.id)?.map(getOwnName).join(" ");
    const publicText = getSearchText(item);
    return isMatch(
      ownNames ? `${publicText} ${normaliseSearchText(ownNames)}` : publicText,
    );
  };
}

/** Kept per item, since normalising thousands of them on each keystroke would stall typing. */
function getSearchText(item: ScheduleItem): string {
  const text =
    searchTexts.get(item) ??
    normaliseSearchText(
      [
        item.competitorNumber,
        getItemName(item),
        item.title,
        getSectionLabel(item),
      ].join(" "),
    );
  searchTexts.set(item, text);
  return text;
}
