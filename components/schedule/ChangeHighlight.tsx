import { useEffect, useRef, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";
import { createThemedStyles, spacing } from "@/lib/theme";

interface ChangeHighlightProps {
  itemId: string;
  value: string;
}

/** Flashes behind its siblings when `value` changes, but not when a recycled row gets another item. */
export default function ChangeHighlight({
  itemId,
  value,
}: ChangeHighlightProps): ReactElement {
  const styles = useStyles();
  const opacity = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const previous = useRef({ itemId, value });

  useEffect(() => {
    if (previous.current.itemId !== itemId) opacity.set(0);
    else if (previous.current.value !== value) {
      opacity.set(
        withSequence(
          withTiming(1, { duration: 150 }),
          withTiming(0, { duration: 2500 }),
        ),
      );
    }
    previous.current = { itemId, value };
  }, [itemId, value, opacity]);

  return <Animated.View style={[styles.highlight, animatedStyle]} />;
}

const useStyles = createThemedStyles((colors) => ({
  highlight: {
    ...StyleSheet.absoluteFill,
    margin: -spacing.xs,
    opacity: 0,
    borderRadius: spacing.sm,
    backgroundColor: colors.warningTint,
  },
}));
