import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from "expo-apple-authentication";
import type { ReactElement } from "react";
import { StyleSheet, useColorScheme } from "react-native";
import { radii } from "@/lib/theme";

export default function AppleButton({
  onPress,
}: {
  onPress(): void;
}): ReactElement {
  const isDark = useColorScheme() === "dark";
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={
        isDark
          ? AppleAuthenticationButtonStyle.WHITE
          : AppleAuthenticationButtonStyle.BLACK
      }
      cornerRadius={radii.control}
      onPress={onPress}
      style={StyleSheet.absoluteFill}
    />
  );
}
