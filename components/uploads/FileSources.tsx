import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Button from "@/components/ui/Button";
import Divider from "@/components/ui/Divider";
import Text from "@/components/ui/Text";
import { useIsOnline } from "@/lib/api/connectivity";
import type { Entry } from "@/lib/entries/queries";
import { useRuntime } from "@/lib/runtime";
import { spacing } from "@/lib/theme";
import { formatMinutesAndSeconds } from "@/lib/time";
import { pickAndUpload } from "@/lib/uploads/entry-upload";
import {
  FILE_SLOTS,
  formatByteCount,
  type SlotPurpose,
} from "@/lib/uploads/slots";
import EarlierUploads from "./EarlierUploads";
import PairingPanel from "./PairingPanel";

export default function FileSources({
  entry,
  purpose,
}: {
  entry: Entry;
  purpose: SlotPurpose;
}): ReactElement {
  const runtime = useRuntime();
  const isOnline = useIsOnline();
  const [isPicking, setIsPicking] = useState(false);
  const { kinds, maxByteCount, fileField } = FILE_SLOTS[purpose];
  const timeLimitSeconds =
    purpose === "music" && entry.section.timeLimitSeconds;

  // The picker refuses a second call while it is open, and copying a large file takes a moment.
  async function chooseFile(): Promise<void> {
    setIsPicking(true);
    await pickAndUpload(runtime, { entryId: entry.id, purpose });
    setIsPicking(false);
  }

  return (
    <>
      {entry[fileField] && <Divider />}
      <View style={styles.phone}>
        <Text variant="caption" color="muted">
          {kinds} up to {formatByteCount(maxByteCount)}.
          {timeLimitSeconds
            ? ` The time limit is ${formatMinutesAndSeconds(timeLimitSeconds)}.`
            : ""}
        </Text>
        <Button
          label="Choose from this phone"
          icon="upload"
          isLoading={isPicking}
          disabledReason={
            isOnline ? null : "You’re offline. Connect to upload."
          }
          onPress={chooseFile}
        />
      </View>
      <Divider />
      <PairingPanel entryId={entry.id} />
      {isOnline && <EarlierUploads entry={entry} purpose={purpose} />}
    </>
  );
}

const styles = StyleSheet.create({
  phone: { gap: spacing.md, padding: spacing.lg },
});
