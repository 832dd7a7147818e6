import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import AudioPlayer from "@/components/audio/AudioPlayer";
import IconButton from "@/components/ui/IconButton";
import IconTile from "@/components/ui/IconTile";
import Notice from "@/components/ui/Notice";
import Text from "@/components/ui/Text";
import type { Schemas } from "@/lib/api/types";
import type { Entry } from "@/lib/entries/queries";
import { useShareDocument } from "@/lib/files/share-document";
import { joinParts } from "@/lib/text";
import { spacing } from "@/lib/theme";
import { formatMinutesAndSeconds } from "@/lib/time";
import { formatByteCount, type SlotPurpose } from "@/lib/uploads/slots";

interface AttachedFileProps {
  entry: Entry;
  purpose: SlotPurpose;
  file: Schemas["EntryFile"];
}

export default function AttachedFile({
  entry,
  purpose,
  file,
}: AttachedFileProps): ReactElement {
  const { shareDocument, isSharing } = useShareDocument();
  const isMusic = purpose === "music";
  const durationSeconds = file.durationSeconds ?? 0;
  const { timeLimitSeconds } = entry.section;
  const length =
    formatMinutesAndSeconds(durationSeconds) +
    (timeLimitSeconds
      ? ` of ${formatMinutesAndSeconds(timeLimitSeconds)} allowed`
      : "");

  return (
    <>
      <View style={styles.summary}>
        <IconTile icon="check" tone="success" />
        <View style={styles.text}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {file.name}
          </Text>
          <Text variant="caption" color="muted" isTabular>
            {joinParts(isMusic && length, formatByteCount(file.byteCount))}
          </Text>
        </View>
        {!isMusic && (
          <IconButton
            icon="share"
            label="Open sheet music"
            isLoading={isSharing}
            onPress={() =>
              shareDocument({ path: `/files/${file.id}`, fileName: file.name })
            }
          />
        )}
      </View>
      {isMusic && (
        <AudioPlayer
          fileId={file.id}
          label="music"
          durationSeconds={durationSeconds}
        />
      )}
      {isMusic && entry.isMusicOverTimeLimit && (
        <Notice
          tone="warning"
          icon="timer"
          message={`This track is ${formatMinutesAndSeconds(durationSeconds - (timeLimitSeconds ?? 0))} over the time limit. It’s saved, and the host can see its length.`}
        />
      )}
      {isMusic && entry.isMusicLate && (
        <Notice
          tone="warning"
          icon="deadline"
          message="Added after the due date. The host sees it marked as late."
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  text: { flex: 1 },
});
