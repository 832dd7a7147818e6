import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";
import { createThemedStyles, radii, spacing } from "@/lib/theme";

interface CardProps extends ViewProps {
  /** Adds the standard inner padding and the gap between children. */
  isPadded?: boolean;
}

export default function Card({
  isPadded,
  style,
  ...props
}: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View {...props} style={[styles.card, isPadded && styles.padded, style]} />
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    overflow: "hidden",
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: "0 4px 12px rgba(21, 36, 63, 0.04)",
  },
  padded: { padding: spacing.lg, gap: spacing.md },
}));
