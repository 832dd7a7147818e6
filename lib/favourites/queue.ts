import type { ChangeQueue } from "@/lib/api/change-queue";
import { readResponse, type Api } from "@/lib/api/client";
import { describeError } from "@/lib/api/error-messages";
import {
  applyChanges,
  FAVOURITES_QUERY_KEY,
  pendingChangesAtom,
  type Favourite,
  type FavouriteChange,
} from "./favourites";

export const favouriteQueue: ChangeQueue<FavouriteChange> = {
  pendingChangesAtom,
  queryKey: FAVOURITES_QUERY_KEY,
  sendChange,
  applyToCache: (queryClient, change) =>
    queryClient.setQueryData<Favourite[]>(
      FAVOURITES_QUERY_KEY,
      (favourites = []) => applyChanges(favourites, [change]),
    ),
  describeRefusal: (error) =>
    `That favourite wasn’t saved. ${describeError(error)}`,
};

function sendChange(
  api: Api,
  { favourite, isFavourite }: FavouriteChange,
): Promise<unknown> {
  const { competitionId, ...path } = favourite;
  return isFavourite
    ? readResponse(
        api.PUT("/favourites/{targetType}/{targetId}", {
          params: { path },
          body: { competitionId },
        }),
      )
    : readResponse(
        api.DELETE("/favourites/{targetType}/{targetId}", { params: { path } }),
      );
}
