import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";
import { createThemedStyles, radii } from "@/lib/theme";

interface CardSegmentProps extends ViewProps {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a virtualised list. Consecutive segments look like a single CardList. */
export default function CardSegment({
  isFirst,
  isLast,
  style,
  ...props
}: CardSegmentProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      {...props}
      style={[
        styles.segment,
        isFirst && styles.first,
        isLast && styles.last,
        style,
      ]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  segment: {
    overflow: "hidden",
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  first: {
    borderTopColor: colors.border,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
