import type { Schemas } from "@/lib/api/types";
import type { ScheduleItem } from "./items";

type Favourite = Schemas["Favourite"];

/** Section, break and competitor ids never collide, so one set holds them all. */
export function getFollowedIds(favourites: Favourite[]): Set<string> {
  return new Set(favourites.map((favourite) => favourite.targetId));
}

export function getSectionFavourite({
  competitionId,
  sectionId,
}: ScheduleItem): Favourite {
  return { competitionId, targetType: "section", targetId: sectionId ?? "" };
}

export function getCompetitorFavourite(
  { competitionId }: ScheduleItem,
  competitorId: string,
): Favourite {
  return { competitionId, targetType: "competitor", targetId: competitorId };
}

/** What the item's heart stands for. A duo or trio has one favourite for each competitor. */
export function getItemFavourites(item: ScheduleItem): Favourite[] {
  const { competitionId } = item;
  if (item.kind === "section") return [getSectionFavourite(item)];
  if (item.kind === "break")
    return [{ competitionId, targetType: "break", targetId: item.id }];
  return item.competitors.map(({ id }) => getCompetitorFavourite(item, id));
}

export function isItemFollowed(
  item: ScheduleItem,
  followedIds: Set<string>,
): boolean {
  return getItemFavourites(item).some(({ targetId }) =>
    followedIds.has(targetId),
  );
}
