import { Platform } from "react-native";

// Babel inlines this variable, but not in the packages that jest.config.js leaves untransformed.
Object.assign(process.env, { EXPO_OS: Platform.OS });

jest.mock("react-native-reanimated", () =>
  jest.requireActual("react-native-reanimated/mock"),
);
jest.mock("react-native-worklets", () =>
  jest.requireActual("react-native-worklets/src/mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);

jest.mock("expo-network", () => jest.requireActual("./network").expoNetwork);

// Jest has no layout engine. These sizes give a list a phone-sized viewport and 64-point rows.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const viewport = { x: 0, y: 0, width: 390, height: 700 };
  return {
    ...jest.requireActual(
      "@shopify/flash-list/dist/recyclerview/utils/measureLayout",
    ),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 64 }),
  };
});

jest.mock("expo-crypto", () => ({
  randomUUID: jest.requireActual("node:crypto").randomUUID,
}));
