import { SymbolView } from "expo-symbols";
import type { ReactElement } from "react";
import { PixelRatio, Platform, View } from "react-native";
import { useColors, type ColorName } from "@/lib/theme";
import { ICON_SYMBOLS } from "./icon-symbols";

export type IconName = keyof typeof ICON_SYMBOLS;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control around it carries the accessible label. */
export default function Icon({
  name,
  size = 20,
  color = "accent",
}: IconProps): ReactElement {
  const colors = useColors();
  const [ios, material] = ICON_SYMBOLS[name];
  // Android draws the symbol as text, which the system font scale would push out of its box.
  const glyphSize =
    Platform.OS === "android" ? size / PixelRatio.getFontScale() : size;
  return (
    <View aria-hidden>
      <SymbolView
        name={{ ios, android: material, web: material }}
        size={glyphSize}
        tintColor={colors[color]}
        style={{ width: size, height: size }}
      />
    </View>
  );
}
