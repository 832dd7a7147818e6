import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Badge from "@/components/ui/Badge";
import Icon from "@/components/ui/Icon";
import IconTile from "@/components/ui/IconTile";
import Text from "@/components/ui/Text";
import Touchable from "@/components/ui/Touchable";
import {
  formatPlacing,
  formatStanding,
  type Standing,
} from "@/lib/results/labels";
import { joinParts } from "@/lib/text";
import { spacing } from "@/lib/theme";
import Medal from "./Medal";

interface StandingRowProps {
  standing: Standing;
  title: string;
  subtitle: string | null;
  isTied?: boolean;
  isOwn?: boolean;
  onPress?(): void;
}

/** A medal, two lines of text, and a badge for each label and award. */
export default function StandingRow({
  standing,
  title,
  subtitle,
  isTied,
  isOwn,
  onPress,
}: StandingRowProps): ReactElement {
  const { placing, placingLabel, awards } = standing;
  const awardLabels = awards.map(({ name, special }) =>
    special ? `Special award: ${name}` : name,
  );
  const label = joinParts(
    formatPlacing({ ...standing, isTied }),
    title,
    subtitle,
    ...awardLabels,
    isOwn && "Yours",
  );
  const hasBadges = isTied || placingLabel !== null || awards.length > 0;

  const content = (
    <>
      {formatStanding(standing) ? (
        <Medal placing={placing} />
      ) : (
        <IconTile icon="document" size={40} tone="neutral" />
      )}
      <View style={styles.text}>
        <Text variant="bodyStrong">{title}</Text>
        {subtitle ? (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        ) : null}
        {hasBadges && (
          <View style={styles.badges}>
            {isTied && <Badge label="Equal" tone="neutral" />}
            {placingLabel !== null && (
              <Badge label={placingLabel} tone="success" />
            )}
            {awards.map(({ name, special }, index) => (
              <Badge
                key={index}
                label={name}
                icon={special ? "award" : "trophy"}
                tone={special ? "warning" : "accent"}
              />
            ))}
          </View>
        )}
      </View>
      {isOwn && <Badge label="Yours" tone="solid" />}
      {onPress && <Icon name="chevronRight" color="muted" size={18} />}
    </>
  );

  if (!onPress) {
    return (
      <View
        accessible
        accessibilityLabel={label}
        role="group"
        style={styles.row}
      >
        {content}
      </View>
    );
  }
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: 1 },
  badges: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: spacing.xs,
    paddingTop: spacing.xs,
  },
});
