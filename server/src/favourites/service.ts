import {
  getPublishedCompetition,
  getSection,
} from "../competitions/service.ts";
import type { Context } from "../context.ts";
import { ApiError, assertWithinLimit } from "../http/errors.ts";
import {
  countFavourites,
  deleteFavourite,
  deleteUserFavourites,
  insertFavourite,
  listFavourites,
} from "./repository.ts";
import type { Favourite, FavouriteTarget } from "./schemas.ts";

const MAX_FAVOURITES_PER_ACCOUNT = 10_000;

export function getFavourites(context: Context, userId: string): Favourite[] {
  return listFavourites(context.database, userId);
}

export function addFavourite(
  context: Context,
  userId: string,
  favourite: Favourite,
): Favourite {
  return context.database.transaction(() => {
    getPublishedCompetition(context, favourite.competitionId);
    if (!isTargetInCompetition(context, favourite)) {
      throw new ApiError(
        "not_found",
        `Competition ${favourite.competitionId} has no ${favourite.targetType} ${favourite.targetId}`,
      );
    }
    insertFavourite(context.database, userId, favourite);
    // Counted after the insert, so that repeating a request at the limit still succeeds.
    assertWithinLimit(
      "favouritesPerAccount",
      countFavourites(context.database, userId),
      MAX_FAVOURITES_PER_ACCOUNT,
    );
    context.realtime.invalidateUser(userId, ["favourites"]);
    return favourite;
  });
}

export function removeFavourite(
  context: Context,
  userId: string,
  target: FavouriteTarget,
): void {
  deleteFavourite(context.database, userId, target);
  context.realtime.invalidateUser(userId, ["favourites"]);
}

export function deleteFavouritesData(context: Context, userId: string): void {
  deleteUserFavourites(context.database, userId);
}

/** Breaks and competitors are not checked: one may leave the schedule and return in a later import. */
function isTargetInCompetition(
  context: Context,
  { targetType, targetId, competitionId }: Favourite,
): boolean {
  if (targetType === "competition") return targetId === competitionId;
  if (targetType === "section")
    return getSection(context, targetId).competitionId === competitionId;
  return true;
}
