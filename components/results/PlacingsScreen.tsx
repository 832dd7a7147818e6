import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import ListSkeleton from "@/components/ui/ListSkeleton";
import QueryBoundary from "@/components/ui/QueryBoundary";
import Screen from "@/components/ui/Screen";
import { useCompetition } from "@/lib/competitions/queries";
import { useLiveResults, usePlacings } from "@/lib/results/queries";
import PlacingList from "./PlacingList";

export default function PlacingsScreen(): ReactElement {
  const { id: competitionId, sectionId } = useLocalSearchParams<{
    id: string;
    sectionId?: string;
  }>();
  const { data: competition, refetch: refetchCompetition } =
    useCompetition(competitionId);
  const hasReleasedResults = competition?.hasPublicResults ?? false;
  const query = usePlacings(competitionId);
  useLiveResults(competitionId, query.refetch);
  // The first release also changes hasPublicResults.
  useLiveResults(
    hasReleasedResults ? undefined : competitionId,
    refetchCompetition,
  );

  return (
    <Screen title="Results" subtitle={competition?.name} query={query}>
      <QueryBoundary query={query} skeleton={<ListSkeleton rowCount={6} />}>
        {(sections) => (
          <PlacingList
            competitionId={competitionId}
            sections={sections}
            sectionId={sectionId}
            hasReleasedResults={hasReleasedResults}
            onRefresh={query.refetch}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
