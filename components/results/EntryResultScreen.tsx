import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import Button from "@/components/ui/Button";
import EmptyState from "@/components/ui/EmptyState";
import ListSkeleton from "@/components/ui/ListSkeleton";
import QueryBoundary from "@/components/ui/QueryBoundary";
import Screen from "@/components/ui/Screen";
import ScrollContent from "@/components/ui/ScrollContent";
import Skeleton from "@/components/ui/Skeleton";
import {
  useEntryResult,
  useLiveResults,
  type EntryResult,
} from "@/lib/results/queries";
import { formatList, joinParts } from "@/lib/text";
import { radii } from "@/lib/theme";
import ReleasedResult from "./ReleasedResult";
import ShareResultButton from "./ShareResultButton";
import UnreleasedResults from "./UnreleasedResults";

function EntryResultContent({
  entryResult,
}: {
  entryResult: EntryResult;
}): ReactElement {
  const { releasedAt, result, competitionId, sectionId, sectionName } =
    entryResult;
  if (!releasedAt) {
    return (
      <UnreleasedResults
        subject={`Placings, scores and feedback for ${sectionName}`}
      />
    );
  }
  return (
    <>
      {result ? (
        <ReleasedResult entryResult={entryResult} result={result} />
      ) : (
        <EmptyState
          icon="document"
          title="No result for this entry"
          message="The host has released this section without a placing or report for this entry. If they add one, it will appear here."
        />
      )}
      <Button
        label="See this section’s placings"
        icon="list"
        variant="secondary"
        onPress={() =>
          router.push(
            `/competitions/${competitionId}/results?sectionId=${sectionId}`,
          )
        }
      />
    </>
  );
}

export default function EntryResultScreen(): ReactElement {
  const { id: entryId } = useLocalSearchParams<{ id: string }>();
  const query = useEntryResult(entryId);
  const { data } = query;
  useLiveResults(data?.competitionId, query.refetch);

  return (
    <Screen
      title="Results"
      subtitle={data && joinParts(formatList(data.profileNames), data.title)}
      query={query}
      actions={data && <ShareResultButton entryResult={data} />}
    >
      <QueryBoundary
        query={query}
        skeleton={
          <>
            <Skeleton height={300} radius={radii.highlight} />
            <ListSkeleton rowCount={2} />
          </>
        }
      >
        {(entryResult) => (
          <ScrollContent onRefresh={query.refetch}>
            <EntryResultContent entryResult={entryResult} />
          </ScrollContent>
        )}
      </QueryBoundary>
    </Screen>
  );
}
