import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Card from "@/components/ui/Card";
import Text from "@/components/ui/Text";
import { useNow } from "@/lib/clock";
import type { Entry } from "@/lib/entries/queries";
import { canPrepare } from "@/lib/entries/readiness";
import { spacing } from "@/lib/theme";
import { useFileSlot } from "@/lib/uploads/queries";
import { FILE_SLOTS, type SlotPurpose } from "@/lib/uploads/slots";
import AttachedFile from "./AttachedFile";
import FileActions from "./FileActions";
import FileSources from "./FileSources";
import UploadStatus from "./UploadStatus";

/** An entry's music or sheet music: the stored file, an upload in progress, and the ways to add one. */
export default function FileCard({
  entry,
  purpose,
}: {
  entry: Entry;
  purpose: SlotPurpose;
}): ReactElement {
  const { file, upload } = useFileSlot({ entryId: entry.id, purpose });
  const canChange = canPrepare(entry, useNow());
  // Holding the id closes the sources when the replacement arrives, from wherever it comes.
  const [replacedFileId, setReplacedFileId] = useState<string | null>(null);
  const isReplacing = file !== null && file.id === replacedFileId;

  if (!file && !canChange) {
    return (
      <Card isPadded>
        <Text color="muted">No {FILE_SLOTS[purpose].label} was added.</Text>
      </Card>
    );
  }

  return (
    <Card>
      {file && (
        <View style={styles.file}>
          <AttachedFile entry={entry} purpose={purpose} file={file} />
          {canChange && !upload && (
            <FileActions
              entryId={entry.id}
              purpose={purpose}
              fileId={file.id}
              isReplacing={isReplacing}
              onToggleReplacing={() =>
                setReplacedFileId(isReplacing ? null : file.id)
              }
            />
          )}
        </View>
      )}
      {upload && (
        <UploadStatus target={{ entryId: entry.id, purpose }} upload={upload} />
      )}
      {canChange && !upload && (!file || isReplacing) && (
        <FileSources entry={entry} purpose={purpose} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  file: { gap: spacing.md, padding: spacing.lg },
});
