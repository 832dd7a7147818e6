import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import ListSkeleton from "@/components/ui/ListSkeleton";
import QueryBoundary from "@/components/ui/QueryBoundary";
import Screen from "@/components/ui/Screen";
import Skeleton from "@/components/ui/Skeleton";
import { useCompetition } from "@/lib/competitions/queries";
import { MIN_TOUCH_SIZE, radii } from "@/lib/theme";
import CompetitionContent from "./CompetitionContent";

export default function CompetitionScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useCompetition(id);
  // The key resets the tab and the search when a link opens another competition in this screen.
  if (query.data)
    return (
      <CompetitionContent key={id} competition={query.data} query={query} />
    );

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
