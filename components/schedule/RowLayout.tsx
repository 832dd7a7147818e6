import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Badge from "@/components/ui/Badge";
import { useIsLargeText } from "@/lib/accessibility";
import { spacing } from "@/lib/theme";

interface RowLayoutProps {
  time: ReactNode;
  isOwn: boolean;
  /** The row's lines of text. */
  children: ReactNode;
}

/** Time, text and badge side by side. Large text gets the full width, under the other two. */
export default function RowLayout({
  time,
  isOwn,
  children,
}: RowLayoutProps): ReactElement {
  const badge = isOwn && <Badge label="Yours" tone="solid" />;
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.row, isLargeText && styles.wrappingRow]}>
      {time}
      {isLargeText && badge}
      <View style={isLargeText ? styles.fullWidthText : styles.text}>
        {children}
      </View>
      {!isLargeText && badge}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    columnGap: spacing.sm,
  },
  wrappingRow: { flexWrap: "wrap", justifyContent: "space-between" },
  text: { flex: 1 },
  fullWidthText: { width: "100%" },
});
