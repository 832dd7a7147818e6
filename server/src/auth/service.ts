import { getInstant } from "../clock.ts";
import type { Context } from "../context.ts";
import { createId } from "../database/id.ts";
import { createToken, hashToken } from "../database/tokens.ts";
import { requireFound } from "../http/errors.ts";
import {
  deleteSession,
  findActiveSession,
  findUser,
  findUserByEmail,
  insertSession,
  insertUser,
  updateUser,
} from "./repository.ts";
import type { Session, User, UserChanges } from "./schemas.ts";

const SESSION_LIFETIME_MINUTES = 180 * 24 * 60;

export function getUser(context: Context, userId: string): User {
  return requireFound(findUser(context.database, userId), "User", userId);
}

export function editUser(
  context: Context,
  userId: string,
  changes: UserChanges,
): User {
  return context.database.transaction(() => {
    const user = { ...getUser(context, userId), ...changes };
    updateUser(context.database, user);
    context.realtime.invalidateUser(userId, ["account"]);
    return user;
  });
}

/** The caller has proved ownership of `email`. Creates the account on its first sign-in. */
export function startSessionForEmail(context: Context, email: string): Session {
  return context.database.transaction(() => {
    const user =
      findUserByEmail(context.database, email) ?? createUser(context, email);
    const token = createToken();
    insertSession(context.database, {
      id: createId(),
      userId: user.id,
      tokenHash: hashToken(token),
      createdAt: getInstant(context.clock),
      expiresAt: getInstant(context.clock, SESSION_LIFETIME_MINUTES),
    });
    return { token, user };
  });
}

function createUser(context: Context, email: string): User {
  const id = createId();
  insertUser(context.database, {
    id,
    email,
    createdAt: getInstant(context.clock),
  });
  return getUser(context, id);
}

export function endSession(context: Context, sessionId: string): void {
  deleteSession(context.database, sessionId);
  context.realtime.disconnectSession(sessionId);
}

export function authenticateUser(
  context: Pick<Context, "database" | "clock">,
  token: string,
): { userId: string; sessionId: string } | undefined {
  return findActiveSession(
    context.database,
    hashToken(token),
    getInstant(context.clock),
  );
}
