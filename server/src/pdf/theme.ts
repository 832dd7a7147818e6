export const COLORS = {
  text: "#182334",
  muted: "#59667a",
  accent: "#2457b3",
  accentTint: "#e8effb",
  warning: "#8a4b00",
  border: "#dde4ed",
};

export const PAGE_MARGIN = 48;

export type FontWeight = "regular" | "bold";

export interface TextStyle {
  size: number;
  lineHeight: number;
  weight: FontWeight;
  color: string;
  isStruck?: boolean;
}

function createStyle(
  size: number,
  weight: FontWeight,
  color: string,
): TextStyle {
  return { size, lineHeight: Math.round(size * 1.42), weight, color };
}

export const TEXT_STYLES = {
  title: createStyle(24, "bold", COLORS.text),
  subtitle: createStyle(12, "regular", COLORS.muted),
  brand: createStyle(13, "bold", COLORS.text),
  heading: createStyle(13, "bold", COLORS.text),
  highlight: createStyle(22, "bold", COLORS.accent),
  label: createStyle(8, "bold", COLORS.muted),
  accent: createStyle(10, "bold", COLORS.accent),
  body: createStyle(10, "regular", COLORS.text),
  strong: createStyle(10, "bold", COLORS.text),
  muted: createStyle(10, "regular", COLORS.muted),
  struck: { ...createStyle(10, "regular", COLORS.muted), isStruck: true },
  warning: createStyle(10, "bold", COLORS.warning),
  caption: createStyle(8.5, "regular", COLORS.muted),
};
