import type { ReactElement } from "react";
import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from "react-native";
import { typography, useColors, type ColorName } from "@/lib/theme";

type Variant = keyof typeof typography;

/** Large type grows less than body text, as it does in both platforms' own type scales. */
const MAX_SCALE_BY_VARIANT: Partial<Record<Variant, number>> = {
  display: 1.3,
  headline: 1.4,
  title: 1.6,
  heading: 1.8,
};

interface TextProps extends NativeTextProps {
  variant?: Variant;
  color?: ColorName;
  /** Equal-width digits, for times and money. */
  isTabular?: boolean;
  isCentered?: boolean;
}

export default function Text({
  variant = "body",
  color = "text",
  isTabular,
  isCentered,
  maxFontSizeMultiplier = MAX_SCALE_BY_VARIANT[variant] ?? 2,
  style,
  ...props
}: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      {...props}
      style={[
        typography[variant],
        { color: colors[color] },
        isTabular && styles.tabular,
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ["tabular-nums"] },
  centered: { textAlign: "center" },
});
