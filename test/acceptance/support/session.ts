import {
  createEmailAddress,
  waitForEmailCode,
  waitForMailMatch,
} from "../../support/factories";
import { enterText, pressControl } from "./app";

/** Creates an account on the open Sign In screen. */
export async function signUp(server) {
  const email = createEmailAddress();
  await enterText("Email", email);
  await pressControl("Email me a code");
  await enterText("6-digit code", await waitForEmailCode(server, email));
}

/** Revokes the user's token, then signs in again on the Sign In screen that the app opens. */
export async function expireSessionAndSignIn(server, user) {
  const previousCode = await waitForEmailCode(server, user.email);
  await user.client.delete("/auth/sessions/current");
  await enterText("Email", user.email);
  await pressControl("Email me a code");
  await enterText(
    "6-digit code",
    await waitForMailMatch(
      server,
      user.email,
      new RegExp(`^(?!${previousCode})\\d{6}$`, "m"),
    ),
  );
}
