import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryOptions,
  type UseQueryResult,
} from "@tanstack/react-query";
import { readResponse, type Api } from "@/lib/api/client";
import type { Schemas } from "@/lib/api/types";
import { getNow } from "@/lib/clock";
import { useApi, useRuntime } from "@/lib/runtime";
import { getRefetchDelay } from "./entry-window";

export type Competition = Schemas["Competition"];
export type CompetitionSummary = Schemas["CompetitionSummary"];

type PublicQueryOptions<Data> = UseQueryOptions<
  Data,
  Error,
  Data,
  readonly ["public", string, ...unknown[]]
>;

const FINISHED_PAGE_SIZE = 200;

/** Every upcoming and running competition, by start date. */
export function createCompetitionsQuery(
  api: Api,
): PublicQueryOptions<CompetitionSummary[]> {
  return {
    queryKey: ["public", "competitions", "upcoming"],
    queryFn: async () => (await readResponse(api.GET("/competitions"))).items,
  };
}

export function createCompetitionQuery(
  api: Api,
  id: string,
): PublicQueryOptions<Competition> {
  return {
    queryKey: ["public", "competition", id],
    queryFn: () =>
      readResponse(api.GET("/competitions/{id}", { params: { path: { id } } })),
  };
}

export function useCompetitions(): UseQueryResult<CompetitionSummary[]> {
  const { api, store } = useRuntime();
  return useQuery({
    ...createCompetitionsQuery(api),
    refetchInterval: ({ state }) =>
      getRefetchDelay(state.data ?? [], getNow(store)),
  });
}

export function useCompetition(id: string): UseQueryResult<Competition> {
  const { api, store } = useRuntime();
  return useQuery({
    ...createCompetitionQuery(api, id),
    refetchInterval: ({ state }) =>
      getRefetchDelay(state.data ? [state.data] : [], getNow(store)),
  });
}

/** The competition's summary in a cached list. It starts no request. */
export function useListedCompetition(
  id: string,
): CompetitionSummary | undefined {
  const upcoming =
    useQuery({ ...createCompetitionsQuery(useApi()), enabled: false }).data ??
    [];
  const finished = useFinishedCompetitions(false).data ?? [];
  const hasId = (competition: CompetitionSummary): boolean =>
    competition.id === id;
  return upcoming.find(hasId) ?? finished.find(hasId);
}

/** Newest first. */
export function useFinishedCompetitions(
  isEnabled: boolean,
): UseInfiniteQueryResult<CompetitionSummary[]> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: ["public", "competitions", "finished"],
    queryFn: ({ pageParam }) =>
      readResponse(
        api.GET("/competitions", {
          params: {
            query: {
              period: "past",
              limit: FINISHED_PAGE_SIZE,
              cursor: pageParam || undefined,
            },
          },
        }),
      ),
    initialPageParam: "",
    getNextPageParam: (page) => page.nextCursor,
    select: joinPages,
    enabled: isEnabled,
  });
}

function joinPages({
  pages,
}: {
  pages: { items: CompetitionSummary[] }[];
}): CompetitionSummary[] {
  return pages.flatMap((page) => page.items);
}
