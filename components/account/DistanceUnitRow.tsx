import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import IconTile from "@/components/ui/IconTile";
import SegmentedControl from "@/components/ui/SegmentedControl";
import Text from "@/components/ui/Text";
import { useIsLargeText } from "@/lib/accessibility";
import { useDistanceUnitSetting } from "@/lib/account/distance-unit";
import type { DistanceUnit } from "@/lib/location/distance";
import { spacing } from "@/lib/theme";

const OPTIONS: { value: DistanceUnit; label: string }[] = [
  { value: "km", label: "km" },
  { value: "mi", label: "miles" },
];

/** Unlike a ListRow, it wraps the control onto a second line when large text needs the width. */
export default function DistanceUnitRow(): ReactElement {
  const [unit, changeUnit] = useDistanceUnitSetting();
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.row}>
      <IconTile icon="ruler" />
      <Text variant="bodyStrong">Distance</Text>
      <View style={[styles.control, isLargeText && styles.wideControl]}>
        <SegmentedControl
          label="Distance unit"
          options={OPTIONS}
          value={unit}
          onChange={changeUnit}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
  },
  control: { flexBasis: 124, marginLeft: "auto" },
  wideControl: { flexBasis: "100%" },
});
