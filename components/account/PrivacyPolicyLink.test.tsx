import { fireEvent, render, screen } from "@testing-library/react-native";
import Constants from "expo-constants";
import { openBrowserAsync } from "expo-web-browser";
import PrivacyPolicyLink from "./PrivacyPolicyLink";

jest.mock("expo-constants", () => ({ expoConfig: {} }));
jest.mock("expo-web-browser", () => ({
  openBrowserAsync: jest.fn(async () => ({ type: "opened" })),
}));

test("opens the configured page", () => {
  Constants.expoConfig.extra = {
    privacyPolicyUrl: "https://sidestage.example/privacy",
  };
  render(<PrivacyPolicyLink />);

  fireEvent.press(screen.getByRole("button", { name: "Privacy policy" }));

  expect(openBrowserAsync).toHaveBeenCalledWith(
    "https://sidestage.example/privacy",
  );
});

test("is absent from a build without a URL", () => {
  Constants.expoConfig.extra = {};

  render(<PrivacyPolicyLink />);

  expect(screen.queryByRole("button")).toBeNull();
});
