import { screen } from "@testing-library/react-native";
import { launchApp, pressControl, setUpServer } from "./support/app";

const server = setUpServer();

test("an unknown link offers the way back to Browse", async () => {
  await launchApp(server, { url: "/no-such-screen" });

  await pressControl("Browse competitions");

  expect(
    await screen.findByRole("heading", { name: "Browse" }),
  ).toBeOnTheScreen();
});
