import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import AudioPlayer from "@/components/audio/AudioPlayer";
import Text from "@/components/ui/Text";
import type { Result } from "@/lib/results/queries";
import { spacing } from "@/lib/theme";

interface FeedbackBlockProps {
  /** Omitted for feedback that belongs to no one judge. */
  judgeName?: string;
  score?: string | null;
  feedback: Pick<
    Result,
    "feedbackText" | "audioFileId" | "audioDurationSeconds"
  >;
}

export default function FeedbackBlock({
  judgeName,
  score,
  feedback,
}: FeedbackBlockProps): ReactElement {
  return (
    <View style={styles.block}>
      {judgeName ? (
        <View style={styles.judge}>
          <Text variant="subheading" style={styles.name}>
            {judgeName}
          </Text>
          {score ? (
            <Text
              variant="title"
              isTabular
              accessibilityLabel={`Score ${score}`}
            >
              {score}
            </Text>
          ) : null}
        </View>
      ) : null}
      {feedback.feedbackText ? (
        <Text selectable>{feedback.feedbackText}</Text>
      ) : null}
      {feedback.audioFileId ? (
        <AudioPlayer
          fileId={feedback.audioFileId}
          label={judgeName ? `${judgeName}’s feedback` : "recorded feedback"}
          durationSeconds={feedback.audioDurationSeconds}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: spacing.sm, padding: spacing.lg },
  judge: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  name: { flex: 1 },
});
