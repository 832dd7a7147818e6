import { getInstant } from "../clock.ts";
import { MINUTES_PER_DAY } from "../common/time.ts";
import type { Context } from "../context.ts";
import { createId } from "../database/id.ts";
import { createToken, hashToken } from "../database/tokens.ts";
import { requireFound } from "../http/errors.ts";
import {
  anonymiseUser,
  deleteEmailCode,
  deleteSession,
  findActiveSession,
  findUser,
  findUserByEmail,
  insertSession,
  insertUser,
  listSessionIds,
  updateSessionExpiry,
  updateUser,
} from "./repository.ts";
import type { Session, User, UserChanges } from "./schemas.ts";

/** Months can pass between a family's competitions. */
const SESSION_IDLE_TIMEOUT_MINUTES = 180 * MINUTES_PER_DAY;
const SESSION_LIFETIME_MINUTES = 365 * MINUTES_PER_DAY;
/** Renewing on every request would add a disk write to each read. */
const SESSION_RENEWAL_INTERVAL_MINUTES = MINUTES_PER_DAY;

type SessionContext = Pick<Context, "database" | "clock" | "logger">;

export function getUser(context: Context, userId: string): User {
  return requireFound(findUser(context.database, userId), "User", userId);
}

export function getUserByEmail(context: Context, email: string): User {
  return requireFound(findUserByEmail(context.database, email), "User", email);
}

/** The caller has proved ownership of `email`. */
export function getOrCreateUser(context: Context, email: string): User {
  const user = findUserByEmail(context.database, email);
  if (user) return user;
  const id = createId();
  insertUser(context.database, {
    id,
    email,
    createdAt: getInstant(context.clock),
  });
  return getUser(context, id);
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

export function deleteUserData(context: Context, user: User): void {
  endSessionsOfUser(context, user.id, null);
  deleteEmailCode(context.database, user.email);
  anonymiseUser(context.database, user.id, getInstant(context.clock));
}

/** The caller has proved ownership of `email`. Creates the account on its first sign-in. */
export function startSessionForEmail(context: Context, email: string): Session {
  return context.database.transaction(() =>
    startSession(context, getOrCreateUser(context, email).id),
  );
}

export function startSession(context: Context, userId: string): Session {
  const token = createToken();
  insertSession(context.database, {
    id: createId(),
    userId,
    tokenHash: hashToken(token),
    renewedAt: getInstant(context.clock),
    expiresAt: getInstant(context.clock, SESSION_IDLE_TIMEOUT_MINUTES),
    absoluteExpiresAt: getInstant(context.clock, SESSION_LIFETIME_MINUTES),
  });
  return { token, user: getUser(context, userId) };
}

export function endSession(context: Context, sessionId: string): void {
  deleteSession(context.database, sessionId);
  context.realtime.disconnectSession(sessionId);
}

export function endSessionsOfUser(
  context: Context,
  userId: string,
  retainedSessionId: string | null,
): void {
  for (const sessionId of listSessionIds(context.database, userId)) {
    if (sessionId !== retainedSessionId) endSession(context, sessionId);
  }
}

export function authenticateUser(
  context: SessionContext,
  token: string,
): { userId: string; sessionId: string } | undefined {
  const now = getInstant(context.clock);
  const session = findActiveSession(context.database, hashToken(token), now);
  if (!session) return undefined;
  const renewalThreshold = getInstant(
    context.clock,
    -SESSION_RENEWAL_INTERVAL_MINUTES,
  );
  if (session.renewedAt <= renewalThreshold) renewSession(context, session.id);
  return { userId: session.userId, sessionId: session.id };
}

function renewSession(context: SessionContext, id: string): void {
  try {
    updateSessionExpiry(context.database, {
      id,
      renewedAt: getInstant(context.clock),
      expiresAt: getInstant(context.clock, SESSION_IDLE_TIMEOUT_MINUTES),
    });
  } catch (error) {
    // The session is still valid, so a full disk must not stop its owner from reading.
    context.logger.error({ err: error }, "session renewal failed");
  }
}
