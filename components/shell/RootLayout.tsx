import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { Inter_800ExtraBold } from "@expo-google-fonts/inter/800ExtraBold";
import { QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import { SplashScreen, Stack } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { Provider } from "jotai";
import { useEffect, type ReactElement } from "react";
import { View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { Host } from "react-native-portalize";
import Toast from "@/components/ui/Toast";
import { useIsSheetOpen } from "@/lib/open-sheets";
import { useRuntime } from "@/lib/runtime";
import { createThemedStyles } from "@/lib/theme";
import AppSync from "./AppSync";
import NavigationTheme from "./NavigationTheme";

void SplashScreen.preventAutoHideAsync();

const FONT_SOURCES = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
};

export default function RootLayout(): ReactElement | null {
  const styles = useStyles();
  const { store, queryClient } = useRuntime();
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) void SplashScreen.hideAsync();
  }, [isReady]);

  if (!isReady) return null;

  // A portal loses every context below Host, so all providers are above it.
  return (
    <Provider store={store}>
      <QueryClientProvider client={queryClient}>
        <GestureHandlerRootView style={styles.page}>
          <KeyboardProvider>
            <StatusBar style="auto" />
            <Host>
              <NavigationTheme>
                <RootStack />
              </NavigationTheme>
            </Host>
            <Toast />
            <AppSync />
          </KeyboardProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </Provider>
  );
}

function RootStack(): ReactElement {
  const styles = useStyles();
  // Without `collapsable`, each change of `aria-hidden` would detach and reattach the native screens.
  return (
    <View
      collapsable={false}
      aria-hidden={useIsSheetOpen()}
      style={styles.page}
    >
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen
          name="sign-in"
          options={{ animation: "slide_from_bottom" }}
        />
      </Stack>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.background },
}));
