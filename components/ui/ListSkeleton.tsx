import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { radii, spacing } from "@/lib/theme";
import CardList from "./CardList";
import Skeleton from "./Skeleton";

export default function ListSkeleton({
  rowCount = 4,
}: {
  rowCount?: number;
}): ReactElement {
  return (
    <CardList>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={36} height={36} radius={radii.control} />
          <View style={styles.text}>
            <Skeleton width="70%" height={14} />
            <Skeleton width="45%" height={12} />
          </View>
        </View>
      ))}
    </CardList>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.lg,
  },
  text: { flex: 1, gap: spacing.sm },
});
