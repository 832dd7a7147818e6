import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/lib/theme";
import Text from "./Text";

export default function SectionHeading({
  title,
  trailing,
}: {
  title: string;
  trailing?: ReactNode;
}): ReactElement {
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="subheading" style={styles.title}>
        {title}
      </Text>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.md,
    paddingTop: spacing.sm,
    paddingHorizontal: 2,
  },
  title: { flexGrow: 1, flexShrink: 1 },
});
