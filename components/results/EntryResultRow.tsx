import { router } from "expo-router";
import type { ReactElement } from "react";
import IconTile from "@/components/ui/IconTile";
import ListRow from "@/components/ui/ListRow";
import { formatStanding } from "@/lib/results/labels";
import { useEntryResult, type EntryResult } from "@/lib/results/queries";
import Medal from "./Medal";

function describeResult({ releasedAt, result }: EntryResult): string {
  if (!releasedAt) return "Results not yet released";
  if (!result) return "No result for this entry";
  return formatStanding(result) || "Your report sheet is ready";
}

export default function EntryResultRow({
  entryId,
}: {
  entryId: string;
}): ReactElement {
  const entryResult = useEntryResult(entryId).data;
  const result = entryResult?.result;
  return (
    <ListRow
      title="Results"
      subtitle={
        entryResult
          ? describeResult(entryResult)
          : "Placing, scores and feedback"
      }
      leading={
        result ? (
          <Medal placing={result.placing} size={36} />
        ) : (
          <IconTile icon="trophy" tone="neutral" />
        )
      }
      onPress={() => router.push(`/entries/${entryId}/results`)}
    />
  );
}
