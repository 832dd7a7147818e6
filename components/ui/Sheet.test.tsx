import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { BackHandler, Keyboard } from "react-native";
import { Host } from "react-native-portalize";
import Sheet from "./Sheet";

jest.mock("expo-router", () => ({ useIsFocused: () => true }));
jest.mock("expo-symbols", () => ({ SymbolView: () => null }));
jest.mock("react-native-safe-area-context", () => ({
  useSafeAreaInsets: () => ({ top: 0, bottom: 0 }),
}));

const addBackListener = jest.spyOn(BackHandler, "addEventListener");

async function openSheet(props = {}) {
  const onClose = jest.fn();
  render(
    <Host>
      <Sheet title="Enter" onClose={onClose} {...props}>
        {null}
      </Sheet>
    </Host>,
  );
  await screen.findByRole("heading", { name: "Enter" });
  return onClose;
}

function pressAndroidBack() {
  const [, listener] = addBackListener.mock.lastCall;
  return act(async () => listener());
}

test("Android's Back closes a sheet", async () => {
  const onClose = await openSheet();

  await pressAndroidBack();

  expect(onClose).toHaveBeenCalledTimes(1);
});

test("Android's Back returns to the previous step in place of closing", async () => {
  const onBack = jest.fn();
  const onClose = await openSheet({ onBack });

  await pressAndroidBack();

  expect(onBack).toHaveBeenCalledTimes(1);
  expect(onClose).not.toHaveBeenCalled();
});

test("VoiceOver's escape gesture closes a sheet", async () => {
  const onClose = await openSheet();

  await act(async () =>
    fireEvent(screen.getByLabelText("Enter"), "accessibilityEscape"),
  );

  expect(onClose).toHaveBeenCalledTimes(1);
});

test("opening a sheet dismisses the keyboard", async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, "dismiss");

  await openSheet();

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test("a sheet under another is hidden from screen readers", async () => {
  render(
    <Host>
      <Sheet title="Enter" />
      <Sheet title="Add performer" />
    </Host>,
  );

  await screen.findByRole("heading", { name: "Add performer" });

  expect(screen.queryByText("Enter")).not.toBeOnTheScreen();
});
