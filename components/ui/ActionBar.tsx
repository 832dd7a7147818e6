import { useState, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { useRegisterActionBar } from "@/lib/action-bars";
import { createThemedStyles, spacing } from "@/lib/theme";

/** The main action, fixed under the scrolling content of a screen or a sheet. */
export default function ActionBar({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  const [height, setHeight] = useState(0);
  useRegisterActionBar(height);
  return (
    <View
      style={styles.bar}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
    >
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
