import { router } from "expo-router";

/** A screen opened by a link can have no history, so Browse is the fallback. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}
