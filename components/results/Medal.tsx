import { useId, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Path,
  Stop,
} from "react-native-svg";
import Text from "@/components/ui/Text";
import { formatOrdinal } from "@/lib/text";

/** Artwork, so the colours are the same in both schemes. */
export const MEDAL_PALETTES = {
  gold: { light: "#ffe9a3", dark: "#e0a422", text: "#4a3000" },
  silver: { light: "#f7f9fc", dark: "#a9b5c7", text: "#263244" },
  bronze: { light: "#f9d3ae", dark: "#cf8a4e", text: "#3d1d04" },
  blue: { light: "#e8effb", dark: "#9dbcf5", text: "#12264d" },
};
const PODIUM_PALETTES = [
  MEDAL_PALETTES.gold,
  MEDAL_PALETTES.silver,
  MEDAL_PALETTES.bronze,
];
const STAR_PATH =
  "M50 26l7.1 15.6 17 1.9-12.6 11.6 3.4 16.8L50 63.4 35.1 71.9l3.4-16.8L25.9 43.5l17-1.9Z";

/** Decorative: the text beside it states the placing. Without a placing it shows a star. */
export default function Medal({
  placing,
  size = 40,
}: {
  placing: number | null;
  size?: number;
}): ReactElement {
  const gradientId = useId();
  const palette =
    (placing && PODIUM_PALETTES[placing - 1]) || MEDAL_PALETTES.blue;
  const label = placing === null ? null : formatOrdinal(placing);
  const fontSize = size * Math.min(0.32, 1 / (label?.length ?? 1));

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Defs>
          <LinearGradient id={gradientId} x1="0.1" y1="0" x2="0.9" y2="1">
            <Stop offset="0" stopColor={palette.light} />
            <Stop offset="1" stopColor={palette.dark} />
          </LinearGradient>
        </Defs>
        <Circle cx={50} cy={50} r={50} fill={`url(#${gradientId})`} />
        <Circle
          cx={50}
          cy={50}
          r={42}
          fill="none"
          stroke={palette.text}
          strokeOpacity={0.2}
          strokeWidth={1.5}
        />
        {label === null && (
          <Path
            d={STAR_PATH}
            fill={palette.text}
            stroke={palette.text}
            strokeWidth={3}
            strokeLinejoin="round"
          />
        )}
      </Svg>
      {label !== null && (
        <View style={[StyleSheet.absoluteFill, styles.face]}>
          <Text
            variant="title"
            allowFontScaling={false}
            style={{
              color: palette.text,
              fontSize,
              lineHeight: fontSize * 1.25,
            }}
          >
            {label}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  face: { alignItems: "center", justifyContent: "center" },
});
