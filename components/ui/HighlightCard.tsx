import { useId, type ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from "react-native-svg";
import { createThemedStyles, radii, spacing, useColors } from "@/lib/theme";

/** The spotlight card. Text on it uses the `onHighlight` and `onHighlightMuted` colours. */
export default function HighlightCard({
  children,
  style,
  ...props
}: ViewProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const gradientId = useId();
  return (
    <View {...props} style={[styles.card, style]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 100 100"
          preserveAspectRatio="none"
        >
          <Defs>
            <LinearGradient
              id={`${gradientId}page`}
              x1="0"
              y1="0"
              x2="1"
              y2="1"
            >
              <Stop offset="0" stopColor={colors.highlightStart} />
              <Stop offset="1" stopColor={colors.highlightEnd} />
            </LinearGradient>
            <LinearGradient
              id={`${gradientId}beam`}
              x1="0"
              y1="0"
              x2="0"
              y2="1"
            >
              <Stop offset="0" stopColor={colors.white} stopOpacity={0.22} />
              <Stop offset="1" stopColor={colors.white} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Rect width={100} height={100} fill={`url(#${gradientId}page)`} />
          <Path d="M87 0h6l11 100H50Z" fill={`url(#${gradientId}beam)`} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    overflow: "hidden",
    gap: 2,
    padding: spacing.lg,
    borderRadius: radii.highlight,
    backgroundColor: colors.highlightStart,
  },
}));
