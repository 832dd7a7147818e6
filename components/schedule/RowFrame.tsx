import type { ReactElement, ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import CardSegment from "@/components/ui/CardSegment";
import { createThemedStyles, spacing } from "@/lib/theme";

export const MIN_ROW_HEIGHT = 60;

export interface RowPosition {
  isFirst: boolean;
  isLast: boolean;
  /** Marks the row that a reminder, a message or Up next led to. */
  isTarget: boolean;
}

interface RowFrameProps extends RowPosition {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export default function RowFrame({
  isFirst,
  isLast,
  isTarget,
  style,
  children,
}: RowFrameProps): ReactElement {
  const styles = useStyles();
  return (
    <CardSegment
      testID={isTarget ? "target-row" : "schedule-row"}
      isFirst={isFirst}
      isLast={isLast}
      style={[styles.row, isLast && styles.last, style]}
    >
      {children}
      {isTarget && <View style={styles.targetMarker} />}
    </CardSegment>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: MIN_ROW_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
  },
  last: { marginBottom: spacing.md },
  targetMarker: {
    position: "absolute",
    top: 0,
    bottom: 0,
    left: 0,
    width: spacing.xs,
    backgroundColor: colors.accent,
  },
}));
