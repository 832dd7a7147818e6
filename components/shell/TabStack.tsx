import { Stack } from "expo-router";
import type { ReactElement } from "react";
import { useColors } from "@/lib/theme";

export default function TabStack(): ReactElement {
  const colors = useColors();
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        contentStyle: { backgroundColor: colors.background },
      }}
    />
  );
}
