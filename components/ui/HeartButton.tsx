import type { ReactElement } from "react";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";
import { useColors } from "@/lib/theme";
import { useIconButtonStyles } from "./IconButton";
import Touchable from "./Touchable";

const HEART_PATH =
  "M12 20.3 4.6 13a5.1 5.1 0 0 1 0-7.3 4.9 4.9 0 0 1 7 0l.4.4.4-.4a4.9 4.9 0 0 1 7 0 5.1 5.1 0 0 1 0 7.3Z";

interface HeartButtonProps {
  /** What the heart refers to; read as "Favourite <subject>". */
  subject: string;
  isSelected: boolean;
  onPress(): void;
  isPlain?: boolean;
}

/** Drawn in SVG because Android's symbols have no filled form. */
export default function HeartButton({
  subject,
  isSelected,
  onPress,
  isPlain,
}: HeartButtonProps): ReactElement {
  const styles = useIconButtonStyles();
  const colors = useColors();
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));

  function handlePress(): void {
    scale.set(
      withSequence(
        withTiming(0.7, { duration: 80 }),
        withSpring(1, { damping: 30 }),
      ),
    );
    onPress();
  }

  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={`Favourite ${subject}`}
      onPress={handlePress}
      style={[styles.button, !isPlain && styles.outlined]}
    >
      <Animated.View style={animatedStyle}>
        <Svg width={24} height={24} viewBox="0 0 24 24">
          <Path
            d={HEART_PATH}
            fill={isSelected ? colors.danger : "none"}
            stroke={isSelected ? colors.danger : colors.muted}
            strokeWidth={1.8}
            strokeLinejoin="round"
          />
        </Svg>
      </Animated.View>
    </Touchable>
  );
}
