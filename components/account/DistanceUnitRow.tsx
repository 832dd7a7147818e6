import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import IconTile from "@/components/ui/IconTile";
import ListRow from "@/components/ui/ListRow";
import SegmentedControl from "@/components/ui/SegmentedControl";
import {
  useDistanceUnitSetting,
  type DistanceUnit,
} from "@/lib/account/distance-unit";
import { spacing } from "@/lib/theme";

const OPTIONS: { value: DistanceUnit; label: string }[] = [
  { value: "km", label: "km" },
  { value: "mi", label: "miles" },
];

export default function DistanceUnitRow(): ReactElement {
  const [unit, changeUnit] = useDistanceUnitSetting();
  return (
    <ListRow
      title="Distance"
      leading={<IconTile icon="ruler" />}
      action={
        <View style={styles.control}>
          <SegmentedControl
            label="Distance unit"
            options={OPTIONS}
            value={unit}
            onChange={changeUnit}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  control: { width: 124, marginRight: spacing.xs },
});
