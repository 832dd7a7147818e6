import { useEffect, type ReactElement } from "react";
import type { DimensionValue } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { useColors } from "@/lib/theme";

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
}

export default function Skeleton({
  height,
  width = "100%",
  radius = 6,
}: SkeletonProps): ReactElement {
  const colors = useColors();
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      style={[
        { height, width, borderRadius: radius, backgroundColor: colors.border },
        animatedStyle,
      ]}
    />
  );
}
