import type { ReactElement } from "react";
import { View } from "react-native";
import { useColors } from "@/lib/theme";

export default function Divider(): ReactElement {
  return <View style={{ height: 1, backgroundColor: useColors().divider }} />;
}
