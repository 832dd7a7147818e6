import type { ReactNode } from "react";
import Badge from "@/components/ui/Badge";
import { useResultSummaries } from "@/lib/results/queries";
import { formatOrdinal } from "@/lib/text";

interface PlacingBadgeProps {
  entryIds: string[];
  /** Shown until one of the entries has a released result. */
  fallback?: ReactNode;
}

/** The best placing among the entries. */
export default function PlacingBadge({
  entryIds,
  fallback,
}: PlacingBadgeProps): ReactNode {
  const entryIdSet = new Set(entryIds);
  const summaries =
    useResultSummaries().data?.filter(({ entryId }) =>
      entryIdSet.has(entryId),
    ) ?? [];
  if (summaries.length === 0) return fallback;
  const placings = summaries.flatMap(({ placing }) => placing ?? []);
  if (placings.length === 0) return <Badge label="Results in" />;
  return (
    <Badge
      icon="trophy"
      tone="warning"
      label={formatOrdinal(Math.min(...placings))}
    />
  );
}
