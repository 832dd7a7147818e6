import { useQuery } from "@tanstack/react-query";
import { useAtomValue, useSetAtom } from "jotai";
import { useCallback, useMemo } from "react";
import { useApi } from "@/lib/runtime";
import { useIsSignedIn, useRequireSession } from "@/lib/session/hooks";
import {
  addChange,
  applyChanges,
  createFavouritesQuery,
  getFavouriteKey,
  pendingChangesAtom,
  type Favourite,
} from "./favourites";

/** Includes changes that are not sent yet. Empty for a guest. */
export function useFavourites(): Favourite[] {
  const isSignedIn = useIsSignedIn();
  const { data } = useQuery({
    ...createFavouritesQuery(useApi()),
    enabled: isSignedIn,
    // Every heart in a list observes this query, and the socket reports changes to it.
    staleTime: Infinity,
  });
  const pendingChanges = useAtomValue(pendingChangesAtom);
  return useMemo(
    () => (isSignedIn ? applyChanges(data ?? [], pendingChanges) : []),
    [isSignedIn, data, pendingChanges],
  );
}

export function useIsFavourite(
  target: Pick<Favourite, "targetType" | "targetId">,
): boolean {
  const key = getFavouriteKey(target);
  return useFavourites().some(
    (favourite) => getFavouriteKey(favourite) === key,
  );
}

/** The change shows at once and is sent when the network allows. A guest signs in first. */
export function useSetFavourite(): (
  favourite: Favourite,
  isFavourite: boolean,
) => void {
  const requireSession = useRequireSession();
  const setPendingChanges = useSetAtom(pendingChangesAtom);
  return useCallback(
    (favourite, isFavourite) =>
      requireSession(() =>
        setPendingChanges((changes) =>
          addChange(changes, { favourite, isFavourite }),
        ),
      ),
    [requireSession, setPendingChanges],
  );
}
