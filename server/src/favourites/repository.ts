import type { Database } from "../database/database.ts";
import type { Favourite, FavouriteTarget } from "./schemas.ts";

export function listFavourites(
  database: Database,
  userId: string,
): Favourite[] {
  return database.all(
    "SELECT targetType, targetId, competitionId FROM favourites WHERE userId = :userId",
    { userId },
  );
}

export function countFavourites(database: Database, userId: string): number {
  const row = database.get<{ favouriteCount: number }>(
    "SELECT count(*) AS favouriteCount FROM favourites WHERE userId = :userId",
    { userId },
  );
  return row?.favouriteCount ?? 0;
}

export function insertFavourite(
  database: Database,
  userId: string,
  favourite: Favourite,
): void {
  database.run(
    `INSERT INTO favourites (userId, targetType, targetId, competitionId)
     VALUES (:userId, :targetType, :targetId, :competitionId) ON CONFLICT DO NOTHING`,
    { ...favourite, userId },
  );
}

export function deleteFavourite(
  database: Database,
  userId: string,
  target: FavouriteTarget,
): void {
  database.run(
    `DELETE FROM favourites
     WHERE userId = :userId AND targetType = :targetType AND targetId = :targetId`,
    { ...target, userId },
  );
}

export function deleteUserFavourites(database: Database, userId: string): void {
  database.run("DELETE FROM favourites WHERE userId = :userId", { userId });
}

export function listFollowerIds(
  database: Database,
  target: Favourite,
): string[] {
  return database
    .all<{ userId: string }>(
      `SELECT userId FROM favourites
       WHERE competitionId = :competitionId AND targetType = :targetType AND targetId = :targetId`,
      target,
    )
    .map((row) => row.userId);
}

export function listCompetitionFollowerIds(
  database: Database,
  competitionId: string,
): string[] {
  return listFollowerIds(database, {
    competitionId,
    targetType: "competition",
    targetId: competitionId,
  });
}
