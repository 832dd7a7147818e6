import type { ReactElement } from "react";
import Button from "@/components/ui/Button";
import { useIsOnline } from "@/lib/api/connectivity";
import { useShareDocument } from "@/lib/files/share-document";
import type { EntryResult } from "@/lib/results/queries";

/** Downloads on every press, so that a corrected report replaces an earlier copy. */
export default function ReportButton({
  entryResult,
}: {
  entryResult: EntryResult;
}): ReactElement {
  const { shareDocument, isSharing } = useShareDocument();
  const isOnline = useIsOnline();
  const { entryId, profileNames, sectionName } = entryResult;

  return (
    <Button
      label="Open report sheet"
      icon="pdf"
      isLoading={isSharing}
      disabledReason={
        isOnline
          ? null
          : "You’re offline. Connect to get the latest report sheet."
      }
      onPress={() =>
        shareDocument({
          path: `/results/${entryId}/report`,
          fileName: `Report - ${profileNames[0]} - ${sectionName}.pdf`,
        })
      }
    />
  );
}
