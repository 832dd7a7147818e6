import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { createStore, Provider } from "jotai";
import { Text } from "react-native";
import { toastAtom } from "@/lib/toast";
import ActionBar from "./ActionBar";
import Toast from "./Toast";

jest.mock("expo-router", () => ({ useIsFocused: () => true }));
jest.mock("react-native-safe-area-context", () => ({
  useSafeAreaInsets: () => ({ top: 0, bottom: 34 }),
}));
jest.useFakeTimers();

function showToast(toast) {
  const store = createStore();
  store.set(toastAtom, toast);
  render(
    <Provider store={store}>
      <ActionBar>
        <Text>Enter</Text>
      </ActionBar>
      <Toast />
    </Provider>,
  );
}

test("a toast sits above the screen's action bar", () => {
  showToast({ message: "Saved" });

  fireEvent(screen.getByText("Enter"), "layout", {
    nativeEvent: { layout: { height: 75 } },
  });

  expect(screen.getByTestId("toast")).toHaveStyle({ bottom: 185 });
});

test("a message disappears after 5 seconds", () => {
  showToast({ message: "Saved" });

  act(() => jest.advanceTimersByTime(5000));

  expect(screen.queryByText("Saved")).not.toBeOnTheScreen();
});

test("an action is still offered after 9 seconds", () => {
  showToast({ message: "Deleted", action: { label: "Undo" } });

  act(() => jest.advanceTimersByTime(9000));

  expect(screen.getByRole("button", { name: "Undo" })).toBeOnTheScreen();
});
