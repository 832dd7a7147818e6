import { screen, waitFor } from "@testing-library/react-native";
import { getRuntime } from "@/lib/runtime";
import {
  createEmailAddress,
  createPerformer,
  createUser,
  waitForEmailCode,
} from "../support/factories";
import {
  enterText,
  launchApp,
  openTab,
  pressControl,
  restartApp,
  setUpServer,
} from "./support/app";
import { interceptRequests, setAirplaneMode } from "./support/network";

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

  await waitFor(() =>
    expect(screen.queryByText("About")).not.toBeOnTheScreen(),
  );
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

test("an action resumed after Sign In stays in its tab", async () => {
  const email = createEmailAddress();
  await launchApp(server);
  await pressControl("Alerts off");

  await enterText("Email", email);
  await pressControl("Email me a code");
  await enterText("6-digit code", await waitForEmailCode(server, email));

  await screen.findByRole("heading", { name: "Alert Setup" });
  expect(screen.getByRole("tab", { name: "Browse" })).toBeSelected();
});

test("a link to a tab that is in use returns to its first screen", async () => {
  await launchApp(server, { user: await createUser(server) });
  await pressControl(/^Auckland Spotlight Championships ·/);
  await openTab("Inbox");

  await pressControl("Browse competitions");

  await screen.findByRole("heading", { name: "Browse" });
  expect(
    screen.queryByText("About", { includeHiddenElements: true }),
  ).toBeNull();
});

test("performers show offline before Account was ever opened", async () => {
  const user = await createUser(server);
  await createPerformer(user);
  const adapters = await launchApp(server, { user, url: "/inbox" });
  await screen.findByText("No messages");
  await waitFor(() =>
    expect(getRuntime(adapters).queryClient.isFetching()).toBe(0),
  );

  setAirplaneMode(true);
  await openTab("Account");

  expect(await screen.findByText("Mia Tane")).toBeOnTheScreen();
});
