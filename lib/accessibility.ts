import { useEffect } from "react";
import { AccessibilityInfo, useWindowDimensions } from "react-native";

const LARGE_FONT_SCALE = 1.5;

/** Has a screen reader speak `message` when it appears or changes. iOS ignores `aria-live`. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}

/** True when the system text size leaves no room for two columns of text. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
