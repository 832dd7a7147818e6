import { render, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import TextField from "./TextField";

test("an error is announced when it appears", () => {
  render(<TextField label="Email" />);

  screen.rerender(<TextField label="Email" error="Enter your email." />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    "Enter your email.",
  );
});

test("a screen reader reads the hint with its field", () => {
  render(<TextField label="Code" hint="From the host." />);

  expect(screen.getByHintText("From the host.")).toBe(
    screen.getByLabelText("Code"),
  );
});
