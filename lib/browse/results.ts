import type { UseQueryResult } from "@tanstack/react-query";
import { useEffect, useMemo } from "react";
import {
  useCompetitions,
  useFinishedCompetitions,
  type CompetitionSummary,
} from "@/lib/competitions/queries";
import { useFavourites } from "@/lib/favourites/queries";
import type { Coordinates } from "@/lib/location/distance";
import type { Criteria } from "./criteria";
import {
  filterCompetitions,
  indexCompetitions,
  searchCompetitions,
  sortByDistance,
  type IndexedCompetition,
} from "./filters";

/** Fewer results than this may not fill the screen, so scrolling could never load the next page. */
const MIN_RESULT_COUNT = 10;

interface BrowseResults {
  query: Pick<
    UseQueryResult<CompetitionSummary[]>,
    | "data"
    | "error"
    | "isPaused"
    | "isFetching"
    | "isEnabled"
    | "dataUpdatedAt"
    | "isRefetchError"
  > & { refetch(): Promise<unknown> };
  /** What the search and the Favourites toggle leave, before the four filters. */
  candidates: IndexedCompetition[];
  competitions: CompetitionSummary[];
  isLoadingMore: boolean;
  loadMore(): void;
}

/** Sorts by distance from `sortOrigin`, or keeps the server's date order when that is null. */
export function useBrowseResults(
  { searchText, filters, isFavouritesOnly, isFinished }: Criteria,
  sortOrigin: Coordinates | null,
): BrowseResults {
  const upcomingQuery = useCompetitions();
  const finishedQuery = useFinishedCompetitions(isFinished);
  const query = isFinished ? finishedQuery : upcomingQuery;
  const favourites = useFavourites();

  const index = useMemo(() => {
    const competitions = query.data ?? [];
    return indexCompetitions(
      sortOrigin ? sortByDistance(competitions, sortOrigin) : competitions,
    );
  }, [query.data, sortOrigin]);

  const candidates = useMemo(() => {
    const matches = searchCompetitions(index, searchText);
    if (!isFavouritesOnly) return matches;
    const favouriteIds = new Set(favourites.map(({ targetId }) => targetId));
    return matches.filter(({ competition }) =>
      favouriteIds.has(competition.id),
    );
  }, [index, searchText, isFavouritesOnly, favourites]);

  const competitions = useMemo(
    () => filterCompetitions(candidates, filters),
    [candidates, filters],
  );

  const { fetchNextPage, isFetchNextPageError } = finishedQuery;
  const canLoadMore =
    isFinished &&
    finishedQuery.hasNextPage &&
    finishedQuery.fetchStatus === "idle";
  const needsMore =
    canLoadMore &&
    !isFetchNextPageError &&
    competitions.length < MIN_RESULT_COUNT;
  useEffect(() => {
    if (needsMore) void fetchNextPage();
  }, [needsMore, fetchNextPage, query.data]);

  return {
    query,
    candidates,
    competitions,
    isLoadingMore: isFinished && finishedQuery.isFetchingNextPage,
    loadMore: () => void (canLoadMore && fetchNextPage()),
  };
}
