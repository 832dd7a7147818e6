import type { Context } from "../context.ts";
import { ApiError } from "../http/errors.ts";
import { enqueueMail } from "../mail/outbox.ts";
import { consumeEmailCode } from "./email-codes.ts";
import { hashNewPassword, verifyPassword } from "./password-hash.ts";
import { findPasswordHash, updatePasswordHash } from "./repository.ts";
import type {
  PasswordChange,
  PasswordReset,
  Session,
  User,
} from "./schemas.ts";
import {
  endSessionsOfUser,
  getOrCreateUser,
  getUser,
  startSession,
  startSessionForEmail,
} from "./service.ts";

/** Sets the password without proof of ownership, so no route calls it. */
export async function setPassword(
  context: Context,
  userId: string,
  password: string,
): Promise<void> {
  updatePasswordHash(context.database, userId, await hashNewPassword(password));
}

export async function startSessionWithPassword(
  context: Context,
  email: string,
  password: string,
): Promise<Session> {
  await assertPasswordMatches(context, email, password);
  return startSessionForEmail(context, email);
}

/** Replacing a password takes the current one or an emailed code. Other sessions end. */
export async function changePassword(
  context: Context,
  caller: { userId: string; sessionId: string },
  change: PasswordChange,
): Promise<User> {
  const passwordHash = await hashNewPassword(change.password);
  const { email, hasPassword } = getUser(context, caller.userId);
  if (change.code) {
    consumeEmailCode(context, email, change.code);
  } else if (hasPassword) {
    await assertPasswordMatches(context, email, change.currentPassword ?? "");
  }
  return context.database.transaction(() => {
    const user = getUser(context, caller.userId);
    replacePassword(context, user, passwordHash, caller.sessionId);
    return getUser(context, user.id);
  });
}

/** Proves the address with an emailed code, replaces any password, and signs in. */
export async function resetPassword(
  context: Context,
  reset: PasswordReset,
): Promise<Session> {
  // Hashing comes first, so that a refused password does not consume the code.
  const passwordHash = await hashNewPassword(reset.password);
  consumeEmailCode(context, reset.email, reset.code);
  return context.database.transaction(() => {
    const user = getOrCreateUser(context, reset.email);
    replacePassword(context, user, passwordHash, null);
    return startSession(context, user.id);
  });
}

async function assertPasswordMatches(
  context: Context,
  email: string,
  password: string,
): Promise<void> {
  const passwordHash = findPasswordHash(context.database, email);
  const isMatch = await verifyPassword(passwordHash, password);
  // A reset or an account deletion can commit while verifyPassword runs.
  if (!isMatch || passwordHash !== findPasswordHash(context.database, email)) {
    throw new ApiError(
      "credentials_incorrect",
      "email and password do not match an account",
    );
  }
}

function replacePassword(
  context: Context,
  user: User,
  passwordHash: string,
  retainedSessionId: string | null,
): void {
  updatePasswordHash(context.database, user.id, passwordHash);
  context.realtime.invalidateUser(user.id, ["account"]);
  if (!user.hasPassword) return;
  endSessionsOfUser(context, user.id, retainedSessionId);
  enqueueMail(context, {
    to: user.email,
    subject: "Your Sidestage password was changed",
    content: {
      heading: "Your password was changed",
      paragraphs: [
        "We’ve signed you out on your other devices.",
        "If this wasn’t you, open Sidestage, choose “Forgot password?” and set a new one.",
      ],
    },
  });
}
