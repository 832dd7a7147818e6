import { screen, waitFor } from "@testing-library/react-native";
import {
  createEmailAddress,
  createPublishedCompetition,
  createUser,
  waitForEmailCode,
} from "../support/factories";
import {
  createTestAdapters,
  enterText,
  launchApp,
  openTab,
  pressControl,
  setUpServer,
} from "./support/app";

const PASSWORD = "second act finale";

const server = setUpServer();

async function openSignIn(adapters = createTestAdapters(server)) {
  await launchApp(server, { adapters });
  await openTab("Account");
  await pressControl("Sign in");
}

async function requestCode(email: string) {
  await enterText("Email", email);
  await pressControl("Email me a code");
  return waitForEmailCode(server, email.trim());
}

test("a new user signs in with an emailed code", async () => {
  const email = createEmailAddress();
  await openSignIn();

  await enterText(
    "6-digit code",
    await requestCode(` ${email.toUpperCase()} `),
  );

  expect(await screen.findByText(email)).toBeOnTheScreen();
});

test("a wrong code says how many tries are left", async () => {
  await openSignIn();
  const code = await requestCode(createEmailAddress());

  await enterText("6-digit code", code === "000000" ? "000001" : "000000");

  expect(
    await screen.findByText("That code isn’t right. You have 4 tries left."),
  ).toBeOnTheScreen();
});

test("a guest who taps a heart signs in, and the heart is set", async () => {
  await createPublishedCompetition(server);
  await launchApp(server);
  await pressControl("Favourite Harbour Dance Festival", "checkbox");

  await enterText("6-digit code", await requestCode(createEmailAddress()));

  expect(
    await screen.findByRole("checkbox", {
      name: "Favourite Harbour Dance Festival",
      checked: true,
    }),
  ).toBeOnTheScreen();
});

test("a guest's choice of miles carries over to the account", async () => {
  await launchApp(server, { url: "/account" });
  await pressControl("miles", "radio");
  await pressControl("Sign in");

  await enterText("6-digit code", await requestCode(createEmailAddress()));

  await screen.findByText("Who’s performing?");
  expect(
    await screen.findByRole("radio", { name: "miles", checked: true }),
  ).toBeOnTheScreen();
});

test("a user signs in with a password", async () => {
  const user = await createUser(server);
  await user.client.put("/me/password", { password: PASSWORD });
  await openSignIn();
  await pressControl("Use a password instead");

  await enterText("Email", user.email);
  await enterText("Password", PASSWORD);
  await pressControl("Sign in");

  expect(await screen.findByText(user.email)).toBeOnTheScreen();
});

test("a forgotten password is replaced with an emailed code", async () => {
  const email = createEmailAddress();
  await openSignIn();
  await pressControl("Use a password instead");
  await enterText("Email", email);
  await pressControl("Forgot password?");

  await enterText("6-digit code", await waitForEmailCode(server, email));
  await enterText("New password", PASSWORD);
  await pressControl("Save password");

  expect(await screen.findByText("Change password")).toBeOnTheScreen();
});

test("a Facebook user without an address confirms one by code", async () => {
  const email = createEmailAddress();
  const adapters = createTestAdapters(server);
  adapters.socialSignIn.tokens.facebook = "subject=1&name=Rewi Tane";
  await openSignIn(adapters);
  await pressControl("Continue with Facebook");
  await screen.findByText("Confirm your email");

  await enterText("6-digit code", await requestCode(email));

  expect(await screen.findByText("Rewi Tane")).toBeOnTheScreen();
});

test("cancelling at a provider returns to Sign In without an error", async () => {
  const adapters = createTestAdapters(server);
  adapters.socialSignIn.tokens.google = null;
  const requestToken = jest.spyOn(adapters.socialSignIn, "requestToken");
  await openSignIn(adapters);

  await pressControl("Continue with Google");

  await waitFor(() => expect(requestToken).toHaveBeenCalled());
  expect(await screen.findByText("or")).toBeOnTheScreen();
  expect(screen.queryByRole("alert")).toBeNull();
});
