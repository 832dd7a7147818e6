import { screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { getRuntime } from "@/lib/runtime";
import {
  createPaidEntry,
  createPerformer,
  createPublishedCompetition,
  createSection,
  createUser,
} from "../support/factories";
import {
  enterText,
  launchApp,
  openTab,
  pressControl,
  setUpServer,
  type TestAdapters,
} from "./support/app";
import { expireSessionAndSignIn, signUp } from "./support/session";

const server = setUpServer();

async function createEntrant() {
  const user = await createUser(server);
  const performer = await createPerformer(user);
  const competition = await createPublishedCompetition(server);
  const section = await createSection(server, competition.id);
  const entry = await createPaidEntry(user, section, {
    profileIds: [performer.id],
    title: "River Song",
  });
  return { user, entry };
}

function readDeviceStorage(adapters: TestAdapters) {
  getRuntime(adapters).flushQueries();
  return adapters.storage.listKeys().map(adapters.storage.get).join("\n");
}

test("a performer added in Account appears in My Comps with no entries", async () => {
  await launchApp(server, { user: await createUser(server), url: "/account" });

  await pressControl("Add performer");
  await enterText("Full name", "Mia Tane");
  await pressControl("Save performer");
  await screen.findByRole("button", { name: /Mia Tane/ });
  await openTab("My Comps");

  expect(await screen.findByText(/no entries/i)).toBeOnTheScreen();
  expect(screen.getByText("Mia Tane")).toBeOnTheScreen();
});

test("deleting a performer with a paid entry gives the reason", async () => {
  const { user } = await createEntrant();
  await launchApp(server, { user, url: "/account" });
  await pressControl(/Mia Tane/);

  await pressControl("Delete performer");
  await pressControl("Delete");

  expect(
    await screen.findByText(/^Mia Tane has paid entries/),
  ).toBeOnTheScreen();
});

test("leaving a profile asks before discarding what was typed", async () => {
  await launchApp(server, { user: await createUser(server), url: "/account" });
  await pressControl("Add performer");
  await enterText("Full name", "Mia");

  await pressControl("Back");
  await pressControl("Keep editing");

  expect(await screen.findByLabelText("Full name")).toHaveDisplayValue("Mia");
});

test("a half-typed profile survives an expired session", async () => {
  const user = await createUser(server);
  await launchApp(server, { user, url: "/account" });
  await pressControl("Add performer");
  await enterText("Full name", "Mia");

  await expireSessionAndSignIn(server, user);

  expect(await screen.findByLabelText("Full name")).toHaveDisplayValue("Mia");
});

test("a discarded profile does not return in the next form", async () => {
  await launchApp(server, { user: await createUser(server), url: "/account" });
  await pressControl("Add performer");
  await enterText("Full name", "Mia");
  await pressControl("Back");

  await pressControl("Discard");
  await pressControl("Add performer");

  expect(await screen.findByLabelText("Full name")).toHaveDisplayValue("");
});

test("Save and add another clears the name and keeps the school", async () => {
  await launchApp(server, {
    user: await createUser(server),
    url: "/profiles/new",
  });
  await enterText("Full name", "Mia Tane");
  await enterText(/^School/, "Bay Ballet");

  await pressControl("Save and add another");

  await screen.findByText("Mia Tane saved");
  expect(screen.getByLabelText("Full name")).toHaveDisplayValue("");
  expect(await screen.findByDisplayValue("Bay Ballet")).toBeOnTheScreen();
});

test("the next user of the phone sees nothing of the last", async () => {
  const { user, entry } = await createEntrant();
  const adapters = await launchApp(server, { user, url: "/my-comps" });
  router.push(`/entries/${entry.id}`);
  await screen.findAllByText(/River Song/);
  await openTab("Account");
  await screen.findByRole("button", { name: /Mia Tane/ });
  const privateText = new RegExp(`Mia|River Song|${user.email}|${user.id}`);
  expect(readDeviceStorage(adapters)).toMatch(privateText);

  await pressControl("Sign out");
  await screen.findByText("Sign out of this phone?");
  await pressControl("Sign out");
  await pressControl("Sign in");
  await signUp(server);
  await screen.findByText("Who’s performing?");
  await openTab("My Comps");

  expect(
    await screen.findByRole("heading", { name: "My Comps" }),
  ).toBeOnTheScreen();
  expect(
    screen.queryAllByText(privateText, { includeHiddenElements: true }),
  ).toEqual([]);
  expect(readDeviceStorage(adapters)).not.toMatch(privateText);
});

test("signing out revokes the session on the server", async () => {
  const user = await createUser(server);
  await launchApp(server, { user, url: "/account" });

  await pressControl("Sign out");
  await screen.findByText("Sign out of this phone?");
  await pressControl("Sign out");

  await waitFor(() => expect(user.client.get("/me")).rejects.toThrow("401"));
});

test("deleting the account returns to Account as a guest", async () => {
  const { user } = await createEntrant();
  await launchApp(server, { user, url: "/account" });

  await pressControl("Delete account");
  await pressControl("Delete my account");
  await pressControl("Delete for good");

  expect(await screen.findByText("Browsing as a guest")).toBeOnTheScreen();
  await expect(user.client.get("/me")).rejects.toThrow("401");
});
