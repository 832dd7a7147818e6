import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Badge from "@/components/ui/Badge";
import Icon, { type IconName } from "@/components/ui/Icon";
import IconTile from "@/components/ui/IconTile";
import Text from "@/components/ui/Text";
import Touchable from "@/components/ui/Touchable";
import { useIsLargeText } from "@/lib/accessibility";
import {
  formatPlacing,
  formatStanding,
  type Standing,
} from "@/lib/results/labels";
import { joinParts } from "@/lib/text";
import { spacing, type ColorName } from "@/lib/theme";
import Medal from "./Medal";

interface StandingRowProps {
  standing: Standing;
  title: string;
  subtitle: string | null;
  isTied?: boolean;
  isOwn?: boolean;
  onPress?(): void;
}

function DetailLine({
  icon,
  color,
  label,
}: {
  icon: IconName;
  color: ColorName;
  label: string;
}): ReactElement {
  return (
    <View style={styles.detailLine}>
      <View style={styles.detailIcon}>
        <Icon name={icon} color={color} size={16} />
      </View>
      <Text variant="label" color={color} style={styles.text}>
        {label}
      </Text>
    </View>
  );
}

/** A medal, two lines of text, and a line for a tie, a label and each award. */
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

  const isLargeText = useIsLargeText();
  const badge = isOwn && <Badge label="Yours" tone="solid" />;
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
        {isTied && (
          <DetailLine
            icon="group"
            color="muted"
            label={formatPlacing({ placing, placingLabel: null, isTied })}
          />
        )}
        {placingLabel !== null && (
          <DetailLine icon="star" color="success" label={placingLabel} />
        )}
        {awards.map(({ name, special }, index) => (
          <DetailLine
            key={index}
            label={name}
            icon={special ? "award" : "trophy"}
            color={special ? "warning" : "accent"}
          />
        ))}
        {isLargeText && <View style={styles.detailLine}>{badge}</View>}
      </View>
      {!isLargeText && badge}
      {onPress && !isOwn && (
        <Icon name="chevronRight" color="muted" size={18} />
      )}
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
  detailLine: { flexDirection: "row", gap: spacing.xs, paddingTop: 2 },
  detailIcon: { paddingTop: 1 },
});
