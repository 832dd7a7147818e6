import { useCallback, useMemo, useState } from "react";
import { useFavourites, useSetFavourite } from "@/lib/favourites/queries";
import {
  getFollowedIds,
  getItemFavourites,
  getSectionFavourite,
} from "./followed-items";
import type { ScheduleItem } from "./items";

/** The follow functions keep their identity, so that a heart renders only its own row again. */
interface FollowActions {
  followedIds: Set<string>;
  followItem(item: ScheduleItem, isFollowed: boolean): void;
  followSection(item: ScheduleItem, isFollowed: boolean): void;
  /** A duo or trio whose heart was tapped, until the user has chosen among its performers. */
  sharedItem: ScheduleItem | null;
  clearSharedItem(): void;
}

export function useFollowActions(): FollowActions {
  const favourites = useFavourites();
  const setFavourite = useSetFavourite();
  const [sharedItem, setSharedItem] = useState<ScheduleItem | null>(null);

  return {
    followedIds: useMemo(() => getFollowedIds(favourites), [favourites]),
    followItem: useCallback(
      (item, isFollowed) => {
        const [favourite, ...otherFavourites] = getItemFavourites(item);
        if (otherFavourites.length > 0) setSharedItem(item);
        else if (favourite) setFavourite(favourite, isFollowed);
      },
      [setFavourite],
    ),
    followSection: useCallback(
      (item, isFollowed) => setFavourite(getSectionFavourite(item), isFollowed),
      [setFavourite],
    ),
    sharedItem,
    clearSharedItem: () => setSharedItem(null),
  };
}
