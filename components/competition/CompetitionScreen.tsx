import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import ListSkeleton from "@/components/ui/ListSkeleton";
import QueryBoundary from "@/components/ui/QueryBoundary";
import Screen from "@/components/ui/Screen";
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
  if (summary && !hasErrorCode(query.error, "not_found")) {
    // The key resets the tab and the search when a link opens another competition in this screen.
    return <CompetitionContent key={id} summary={summary} query={query} />;
  }

  return (
    <Screen title="Competition">
      <QueryBoundary
        query={{ ...query, data: undefined }}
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
