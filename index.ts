import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { createElement } from "react";
import App from "@/App";
import { createNativeAdapters } from "@/native/adapters";
import { defineBackgroundSync } from "@/native/background-sync";
import { getServerUrl } from "@/native/server-url";

const adapters = createNativeAdapters(getServerUrl());

defineBackgroundSync(adapters);
registerRootComponent(() => createElement(App, { adapters }));
