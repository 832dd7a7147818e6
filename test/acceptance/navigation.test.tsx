import { screen, waitFor } from "@testing-library/react-native";
import { createUser } from "../support/factories";
import {
  launchApp,
  openTab,
  pressControl,
  restartApp,
  setUpServer,
} from "./support/app";
import { interceptRequests } from "./support/network";

const CONTENT_BY_TAB = {
  Browse: /^\d+ coming up$/,
  "My Comps": "Needs Your Attention",
  Schedule: "My Schedule Only",
  Inbox: /^\d+ unread$/,
  Account: "Mia Tane",
};

const server = setUpServer({ hasDemoData: true });

async function openCompetition() {
  await launchApp(server);
  await pressControl(/^Auckland Spotlight Championships ·/);
  await screen.findByText("About");
}

test("an unknown link offers the way back to Browse", async () => {
  await launchApp(server, { url: "/no-such-screen" });

  await pressControl("Browse competitions");

  expect(
    await screen.findByRole("heading", { name: "Browse" }),
  ).toBeOnTheScreen();
});

test("a tab keeps its screen while another tab is open", async () => {
  await openCompetition();

  await openTab("Inbox");
  await openTab("Browse");

  expect(await screen.findByText("About")).toBeOnTheScreen();
});

test("a second tap on a tab returns to its first screen", async () => {
  await openCompetition();

  await openTab("Browse");

  await waitFor(() => expect(screen.queryByText("About")).toBeNull());
});

test("with a warm cache, each tab shows its content while every request hangs", async () => {
  const adapters = await launchApp(server, {
    user: await createUser(server, "hana@example.com"),
  });
  for (const [label, content] of Object.entries(CONTENT_BY_TAB)) {
    await openTab(label);
    await screen.findByText(content);
  }

  interceptRequests(() => new Promise(jest.fn()));
  await restartApp(server, adapters);

  for (const [label, content] of Object.entries(CONTENT_BY_TAB)) {
    await openTab(label);
    expect(screen.getByText(content)).toBeOnTheScreen();
  }
});
