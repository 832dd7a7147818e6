import type { UseQueryOptions } from "@tanstack/react-query";
import { readResponse, type Api } from "@/lib/api/client";
import type { Schemas } from "@/lib/api/types";
import type { Runtime } from "@/lib/runtime";
import { createStoredAtom } from "@/lib/storage/stored-atom";

export type Favourite = Schemas["Favourite"];

export interface FavouriteChange {
  favourite: Favourite;
  isFavourite: boolean;
}

export const FAVOURITES_QUERY_KEY = ["user", "favourites"] as const;

/** Hearts that the server has not confirmed, oldest first, with at most one for each target. */
export const pendingChangesAtom = createStoredAtom<FavouriteChange[]>(
  "user",
  "pending-favourites",
  [],
);

export function createFavouritesQuery(
  api: Api,
): UseQueryOptions<
  Favourite[],
  Error,
  Favourite[],
  typeof FAVOURITES_QUERY_KEY
> {
  return {
    queryKey: FAVOURITES_QUERY_KEY,
    queryFn: async () => (await readResponse(api.GET("/favourites"))).items,
  };
}

export function getFavouriteKey({
  targetType,
  targetId,
}: Pick<Favourite, "targetType" | "targetId">): string {
  return `${targetType}:${targetId}`;
}

export function applyChanges(
  favourites: Favourite[],
  changes: FavouriteChange[],
): Favourite[] {
  if (changes.length === 0) return favourites;
  const changedKeys = new Set(
    changes.map(({ favourite }) => getFavouriteKey(favourite)),
  );
  return [
    ...favourites.filter(
      (favourite) => !changedKeys.has(getFavouriteKey(favourite)),
    ),
    ...changes
      .filter(({ isFavourite }) => isFavourite)
      .map(({ favourite }) => favourite),
  ];
}

export function addChange(
  changes: FavouriteChange[],
  change: FavouriteChange,
): FavouriteChange[] {
  const key = getFavouriteKey(change.favourite);
  return [
    ...changes.filter(({ favourite }) => getFavouriteKey(favourite) !== key),
    change,
  ];
}

/** The cached favourites with pending changes applied, for code outside React. */
export function getCachedFavourites({
  queryClient,
  store,
}: Runtime): Favourite[] {
  return applyChanges(
    queryClient.getQueryData<Favourite[]>(FAVOURITES_QUERY_KEY) ?? [],
    store.get(pendingChangesAtom),
  );
}
