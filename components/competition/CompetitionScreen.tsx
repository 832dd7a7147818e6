import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import BrowseButton from "@/components/browse/BrowseButton";
import EmptyState from "@/components/ui/EmptyState";
import ListSkeleton from "@/components/ui/ListSkeleton";
import QueryBoundary from "@/components/ui/QueryBoundary";
import Screen from "@/components/ui/Screen";
import ScrollContent from "@/components/ui/ScrollContent";
import Skeleton from "@/components/ui/Skeleton";
import { hasErrorCode } from "@/lib/api/errors";
import {
  useCompetition,
  useListedCompetition,
} from "@/lib/competitions/queries";
import { MIN_TOUCH_SIZE, radii } from "@/lib/theme";
import CompetitionContent from "./CompetitionContent";

export default function CompetitionScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useCompetition(id);
  const listedSummary = useListedCompetition(id);
  const summary = query.data ?? listedSummary;
  if (hasErrorCode(query.error, "not_found")) {
    return (
      <Screen title="Competition">
        <ScrollContent onRefresh={query.refetch}>
          <EmptyState
            icon="search"
            title="This competition isn’t listed"
            message="The host may have removed it, or not published it yet."
          >
            <BrowseButton />
          </EmptyState>
        </ScrollContent>
      </Screen>
    );
  }
  if (summary) {
    // The key resets the tab and the search when a link opens another competition in this screen.
    return <CompetitionContent key={id} summary={summary} query={query} />;
  }

  return (
    <Screen title="Competition">
      <QueryBoundary
        query={query}
        skeleton={
          <>
            <Skeleton height={170} radius={radii.card} />
            <Skeleton height={12} width="40%" />
            <Skeleton height={26} width="80%" />
            <Skeleton height={MIN_TOUCH_SIZE} radius={radii.control} />
            <ListSkeleton />
          </>
        }
      >
        {() => null}
      </QueryBoundary>
    </Screen>
  );
}
