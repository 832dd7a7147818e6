import { useEffect, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from "react-native-reanimated";
import Svg, { Circle, Path } from "react-native-svg";
import { useFirstReveal } from "@/lib/results/first-reveal";
import { useColors } from "@/lib/theme";
import Confetti from "./Confetti";
import Medal, { MEDAL_PALETTES } from "./Medal";

const WIDTH = 240;
const HEIGHT = 152;
const MEDAL_SIZE = 108;
const SPARKLES = [
  { x: 28, y: 44, radius: 9 },
  { x: 40, y: 116, radius: 5 },
  { x: 200, y: 24, radius: 6 },
  { x: 214, y: 102, radius: 10 },
];

function getSparklePath({ x, y, radius }: (typeof SPARKLES)[number]): string {
  const control = `Q${x} ${y}`;
  return `M${x} ${y - radius}${control} ${x + radius} ${y}${control} ${x} ${y + radius}${control} ${x - radius} ${y}${control} ${x} ${y - radius}Z`;
}

/** The large medal. It springs in with confetti the first time that the result is shown. */
export default function MedalSpotlight({
  entryId,
  placing,
}: {
  entryId: string;
  placing: number | null;
}): ReactElement {
  const colors = useColors();
  const isFirstReveal = useFirstReveal(entryId);
  const scale = useSharedValue(isFirstReveal ? 0.3 : 1);
  const medalStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));

  useEffect(() => {
    scale.set(withSpring(1, { duration: 700, dampingRatio: 0.5 }));
  }, [scale]);

  return (
    <View aria-hidden style={styles.spotlight}>
      <Svg width={WIDTH} height={HEIGHT} style={StyleSheet.absoluteFill}>
        <Circle
          cx={WIDTH / 2}
          cy={HEIGHT / 2}
          r={76}
          fill={colors.white}
          fillOpacity={0.06}
        />
        <Circle
          cx={WIDTH / 2}
          cy={HEIGHT / 2}
          r={64}
          fill={colors.white}
          fillOpacity={0.1}
        />
        <Path
          d={SPARKLES.map(getSparklePath).join("")}
          fill={MEDAL_PALETTES.gold.light}
        />
      </Svg>
      {isFirstReveal && <Confetti />}
      <Animated.View style={medalStyle}>
        <Medal placing={placing} size={MEDAL_SIZE} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  spotlight: {
    width: WIDTH,
    height: HEIGHT,
    alignItems: "center",
    justifyContent: "center",
  },
});
