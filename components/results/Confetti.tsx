import { useEffect, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";
import { MEDAL_PALETTES } from "./Medal";

const PIECE_COUNT = 36;
const DURATION_MS = 2600;
const FALL_DISTANCE = 170;
/** Spreads any number of pieces evenly around a circle, with no random source. */
const GOLDEN_ANGLE = 2.39996;
const PIECE_COLORS = [
  MEDAL_PALETTES.gold.dark,
  MEDAL_PALETTES.silver.light,
  MEDAL_PALETTES.blue.dark,
  MEDAL_PALETTES.gold.light,
];

function ConfettiPiece({
  index,
  progress,
}: {
  index: number;
  progress: SharedValue<number>;
}): ReactElement {
  const angle = index * GOLDEN_ANGLE;
  const distance = 70 + (index / PIECE_COUNT) * 130;
  const animatedStyle = useAnimatedStyle(() => {
    const time = progress.get();
    const spread = distance * (1 - (1 - time) ** 5);
    return {
      opacity: 1 - time ** 4,
      transform: [
        { translateX: Math.cos(angle) * spread },
        {
          translateY:
            Math.sin(angle) * spread * 0.7 + FALL_DISTANCE * time ** 2,
        },
        { rotate: `${angle + time * ((index % 7) - 3) * 4}rad` },
      ],
    };
  });
  return (
    <Animated.View
      style={[
        styles.piece,
        { backgroundColor: PIECE_COLORS[index % PIECE_COLORS.length] },
        animatedStyle,
      ]}
    />
  );
}

/** Bursts once from the centre of its parent. Under reduced motion, Reanimated skips to the invisible end. */
export default function Confetti(): ReactElement {
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(
      withTiming(1, { duration: DURATION_MS, easing: Easing.linear }),
    );
  }, [progress]);

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.origin]}>
      {Array.from({ length: PIECE_COUNT }, (_, index) => (
        <ConfettiPiece key={index} index={index} progress={progress} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  origin: {
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "none",
  },
  piece: { position: "absolute", width: 6, height: 11, borderRadius: 2 },
});
