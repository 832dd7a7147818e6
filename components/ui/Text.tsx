import type { ReactElement } from "react";
import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from "react-native";
import { typography, useColors, type ColorName } from "@/lib/theme";

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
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
  style,
  ...props
}: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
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
