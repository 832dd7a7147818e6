import { getInstant } from "../clock.ts";
import type { Context } from "../context.ts";
import { createId } from "../database/id.ts";
import { hashToken } from "../database/tokens.ts";
import { requireFound } from "../http/errors.ts";
import {
  findHost,
  findHostIdByKeyHash,
  insertHost,
  updateHost,
  updateKeyHash,
} from "./repository.ts";
import type { Host, HostInput } from "./schemas.ts";

export function createHost(
  context: Pick<Context, "database" | "clock">,
  input: HostInput,
  key: string,
): Host {
  const host = { ...input, id: createId() };
  insertHost(context.database, {
    ...host,
    keyHash: hashToken(key),
    createdAt: getInstant(context.clock),
  });
  return host;
}

/** The earlier key stops working at once. Returns false when no host has `hostId`. */
export function replaceHostKey(
  context: Pick<Context, "database">,
  hostId: string,
  key: string,
): boolean {
  return updateKeyHash(context.database, hostId, hashToken(key));
}

export function getHost(context: Context, hostId: string): Host {
  return requireFound(findHost(context.database, hostId), "Host", hostId);
}

export function editHost(
  context: Context,
  hostId: string,
  changes: Partial<HostInput>,
): Host {
  return context.database.transaction(() => {
    const host = { ...getHost(context, hostId), ...changes };
    updateHost(context.database, host);
    return host;
  });
}

export function authenticateHost(
  context: Context,
  key: string,
): { hostId: string } | undefined {
  return findHostIdByKeyHash(context.database, hashToken(key));
}
