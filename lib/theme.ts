import { StyleSheet, useColorScheme, type TextStyle } from "react-native";

/** Colours that are the same in both schemes. */
const fixedColors = {
  highlightStart: "#12264d",
  highlightEnd: "#2457b3",
  onHighlight: "#ffffff",
  onHighlightMuted: "#dbe6fb",
  tabBadge: "#c22636",
  black: "#000000",
  white: "#ffffff",
};

const lightColors = {
  ...fixedColors,
  background: "#f4f6f8",
  header: "#f4f7fb",
  surface: "#ffffff",
  border: "#dde4ed",
  divider: "#edf1f6",
  inputBorder: "#7f8795",
  text: "#182334",
  muted: "#59667a",
  accent: "#2457b3",
  onAccent: "#ffffff",
  accentTint: "#e8effb",
  success: "#17703f",
  successTint: "#e4f5ea",
  warning: "#8a4b00",
  warningTint: "#fff1dc",
  danger: "#c22636",
  dangerTint: "#fdebed",
  calendarCap: "#171b22",
  toast: "#182334",
  backdrop: "rgba(13, 19, 29, 0.6)",
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  ...fixedColors,
  background: "#0d131d",
  header: "#111926",
  surface: "#172131",
  border: "#283548",
  divider: "#212d3f",
  inputBorder: "#7f8795",
  text: "#eef2f8",
  muted: "#9fadc2",
  accent: "#8db4ff",
  onAccent: "#0d131d",
  accentTint: "#1d2f4f",
  success: "#74d69c",
  successTint: "#143323",
  warning: "#ffc46b",
  warningTint: "#3a2a0e",
  danger: "#ff8f9a",
  dangerTint: "#401a20",
  calendarCap: "#2f3f57",
  // The usual inverse colour would light up an auditorium.
  toast: "#3a4d6b",
  backdrop: "rgba(0, 0, 0, 0.7)",
};

export const tones = {
  neutral: { color: "muted", tint: "divider" },
  accent: { color: "accent", tint: "accentTint" },
  success: { color: "success", tint: "successTint" },
  warning: { color: "warning", tint: "warningTint" },
  danger: { color: "danger", tint: "dangerTint" },
  solid: { color: "onAccent", tint: "accent" },
} as const satisfies Record<string, { color: ColorName; tint: ColorName }>;
export type Tone = keyof typeof tones;

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;
export const radii = {
  control: 12,
  card: 16,
  highlight: 20,
  sheet: 24,
  pill: 999,
} as const;
export const MIN_TOUCH_SIZE = 44;
/** The `maxFontSizeMultiplier` of text that cannot wrap or scroll away, such as a header or a chip. */
export const MAX_FIXED_TEXT_SCALE = 1.4;

export const fonts = {
  regular: "Inter_400Regular",
  semiBold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
  extraBold: "Inter_800ExtraBold",
} as const;

export const typography = {
  display: {
    fontFamily: fonts.extraBold,
    fontSize: 48,
    lineHeight: 54,
    letterSpacing: -1.5,
  },
  headline: {
    fontFamily: fonts.extraBold,
    fontSize: 26,
    lineHeight: 32,
    letterSpacing: -0.6,
  },
  title: {
    fontFamily: fonts.extraBold,
    fontSize: 21,
    lineHeight: 26,
    letterSpacing: -0.4,
  },
  heading: {
    fontFamily: fonts.extraBold,
    fontSize: 18,
    lineHeight: 23,
    letterSpacing: -0.3,
  },
  subheading: {
    fontFamily: fonts.bold,
    fontSize: 16,
    lineHeight: 22,
    letterSpacing: -0.1,
  },
  bodyStrong: {
    fontFamily: fonts.bold,
    fontSize: 15,
    lineHeight: 21,
    letterSpacing: -0.1,
  },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fonts.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: "uppercase",
  },
  tabLabel: { fontFamily: fonts.bold, fontSize: 11, lineHeight: 14 },
} as const satisfies Record<string, TextStyle>;

export function useColors(): Colors {
  return useColorScheme() === "dark" ? darkColors : lightColors;
}

/** Builds the stylesheet once per colour scheme, and returns the hook that selects it. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(buildStyles: (colors: Colors) => Styles): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightColors));
  const darkStyles = StyleSheet.create(buildStyles(darkColors));
  return function useStyles(): Styles {
    return useColorScheme() === "dark" ? darkStyles : lightStyles;
  };
}
