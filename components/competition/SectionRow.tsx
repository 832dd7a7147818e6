import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Badge, { type BadgeProps } from "@/components/ui/Badge";
import ListRow from "@/components/ui/ListRow";
import Text from "@/components/ui/Text";
import { useIsLargeText } from "@/lib/accessibility";
import type { Schemas } from "@/lib/api/types";
import {
  describeAvailability,
  describeSection,
  formatPrice,
} from "@/lib/competitions/labels";
import type { Competition } from "@/lib/competitions/queries";
import { spacing } from "@/lib/theme";

/** At or below this many places, the count is highlighted. */
const LOW_CAPACITY = 3;

interface SectionRowProps {
  section: Schemas["Section"];
  competition: Pick<Competition, "currency" | "entryWindowState">;
  badge?: BadgeProps;
  onPress?(): void;
}

export default function SectionRow({
  section,
  competition,
  badge,
  onPress,
}: SectionRowProps): ReactElement {
  const { sectionNumber, name, remainingCapacity } = section;
  const isLargeText = useIsLargeText();
  return (
    <ListRow
      title={sectionNumber ? `${sectionNumber}. ${name}` : name}
      subtitle={describeSection(section)}
      onPress={onPress}
      trailing={
        <View style={isLargeText ? styles.termsRow : styles.termsColumn}>
          <Text variant="bodyStrong" isTabular>
            {formatPrice(section.feeMinor, competition.currency)}
          </Text>
          {competition.entryWindowState !== "closed" && (
            <Text
              variant="badge"
              color={remainingCapacity <= LOW_CAPACITY ? "warning" : "success"}
            >
              {describeAvailability(section)}
            </Text>
          )}
          {badge && <Badge {...badge} />}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  termsColumn: { alignItems: "flex-end", gap: 2 },
  termsRow: {
    width: "100%",
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.md,
  },
});
