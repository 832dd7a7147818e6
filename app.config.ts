import type { ExpoConfig } from "expo/config";

const config: ExpoConfig = {
  name: "Sidestage",
  slug: "sidestage",
  scheme: "sidestage",
  version: "1.0.0",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/images/icon.png",
  plugins: ["expo-router"],
  experiments: { typedRoutes: true },
};

export default config;
