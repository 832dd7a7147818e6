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
  if (useIsLargeText()) {
    return (
      <View style={styles.text}>
        <View style={styles.topLine}>
          {time}
          {badge}
        </View>
        {children}
      </View>
    );
  }
  return (
    <>
      {time}
      <View style={styles.text}>{children}</View>
      {badge}
    </>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
  topLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
});
