import { DarkTheme, DefaultTheme, ThemeProvider } from "expo-router";
import { useMemo, type ReactElement, type ReactNode } from "react";
import { useColorScheme } from "react-native";
import { useColors } from "@/lib/theme";

/** The navigators paint their theme's background behind each screen, where a transition shows it. */
export default function NavigationTheme({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const baseTheme = useColorScheme() === "dark" ? DarkTheme : DefaultTheme;
  const { background } = useColors();
  const theme = useMemo(
    () => ({ ...baseTheme, colors: { ...baseTheme.colors, background } }),
    [baseTheme, background],
  );
  return <ThemeProvider value={theme}>{children}</ThemeProvider>;
}
