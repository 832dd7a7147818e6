import { router, useNavigationContainerRef } from "expo-router";
import { CommonActions } from "expo-router/react-navigation";

const FIRST_SCREEN_BY_TAB = { "(browse)": "index", "(my-comps)": "my-comps" };

/** A screen opened by a link can have no history, so Browse is the fallback. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

/**
 * Returns a function that selects `tab` and pops its stack to the first screen. `router.navigate`
 * would push a second copy of that screen, with no Back button, onto a stack that is in use.
 */
export function useOpenTab(tab: keyof typeof FIRST_SCREEN_BY_TAB): () => void {
  const navigation = useNavigationContainerRef();
  return () =>
    navigation.dispatch(
      CommonActions.navigate(tab, {
        screen: FIRST_SCREEN_BY_TAB[tab],
        pop: true,
      }),
    );
}
