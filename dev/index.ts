import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { createElement } from "react";
import { Platform } from "react-native";
import App from "@/App";
import type { Adapters } from "@/lib/adapters";

/* eslint-disable @typescript-eslint/no-require-imports -- each module throws on the other platform */
const adapters: Adapters =
  Platform.OS === "web"
    ? require("./browser/adapters").createBrowserAdapters()
    : require("./phone-adapters").createPhoneAdapters();

registerRootComponent(() => createElement(App, { adapters }));
