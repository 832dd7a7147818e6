import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import UpNextCheckIn from "@/components/check-in/UpNextCheckIn";
import HighlightCard from "@/components/ui/HighlightCard";
import Text from "@/components/ui/Text";
import Touchable from "@/components/ui/Touchable";
import {
  getUpNextDetail,
  getUpNextHeadline,
  getUpNextSubject,
  type UpNext,
} from "@/lib/schedule/up-next";
import { joinParts } from "@/lib/text";
import { spacing } from "@/lib/theme";

interface UpNextCardProps {
  upNext: UpNext;
  timeZone: string;
  now: number;
  hasSeveralStages: boolean;
  onPress(): void;
}

export default function UpNextCard({
  upNext,
  timeZone,
  now,
  hasSeveralStages,
  onPress,
}: UpNextCardProps): ReactElement {
  const { item, entry } = upNext;
  const overline = joinParts(
    "Up next for you",
    hasSeveralStages && item.stageName,
  );
  const headline = getUpNextHeadline(upNext, timeZone);
  const subject = getUpNextSubject(upNext);
  const detail = getUpNextDetail(upNext, timeZone, now);

  return (
    <HighlightCard style={styles.card}>
      <Touchable
        aria-label={`${overline}: ${headline}, ${subject}, ${detail}`}
        aria-live="polite"
        onPress={() => onPress()}
        style={styles.summary}
      >
        <Text variant="overline" color="onHighlightMuted">
          {overline}
        </Text>
        <Text variant="title" color="onHighlight">
          {headline}
        </Text>
        <Text variant="label" color="onHighlight" numberOfLines={2}>
          {subject}
        </Text>
        <Text variant="caption" color="onHighlightMuted">
          {detail}
        </Text>
      </Touchable>
      <UpNextCheckIn entry={entry} />
    </HighlightCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  summary: { flexGrow: 1, flexShrink: 1, flexBasis: 190, gap: 2 },
});
