import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { AppState } from "react-native";
import { useAdapters } from "@/lib/adapters";

/** Keeps the screen at full brightness while the calling screen is focused and the app is active. */
export function useMaximumBrightness(): void {
  const { brightness } = useAdapters();
  useFocusEffect(
    useCallback(() => {
      void brightness.setMaximum();
      // iOS would keep full brightness in other apps, so restore as soon as the app is inactive.
      const subscription = AppState.addEventListener("change", (state) => {
        void (state === "active"
          ? brightness.setMaximum()
          : brightness.restore());
      });
      return () => {
        subscription.remove();
        void brightness.restore();
      };
    }, [brightness]),
  );
}
