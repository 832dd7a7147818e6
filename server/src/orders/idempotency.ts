import { hash } from "node:crypto";
import type { Context } from "../context.ts";
import { ApiError } from "../http/errors.ts";
import {
  findIdempotencyRecord,
  upsertIdempotencyRecord,
} from "./idempotency-repository.ts";

/** Null when the request carries no `Idempotency-Key`. */
export type IdempotentRequest = {
  callerId: string;
  key: string;
  requestHash: string;
} | null;

/** The parts of a route handler's input that identify a request. */
interface RequestInput {
  headers: { "idempotency-key"?: string };
  request: { path: string };
  body: unknown;
}

export function describeRequest(
  callerId: string,
  { headers, request, body }: RequestInput,
): IdempotentRequest {
  const key = headers["idempotency-key"];
  if (!key) return null;
  const requestText = JSON.stringify([request.path, body]);
  return {
    callerId,
    key,
    requestHash: hash("sha256", requestText, "base64url"),
  };
}

/** Returns the id that an earlier, equal request stored. Refuses a different one with its key. */
export function findEarlierResultId(
  context: Context,
  request: IdempotentRequest,
): string | undefined {
  if (!request) return undefined;
  const { callerId, key, requestHash } = request;
  const record = findIdempotencyRecord(context.database, callerId, key);
  if (record && record.requestHash !== requestHash) {
    throw new ApiError(
      "idempotency_key_reused",
      `Idempotency-Key ${key} was already used with a different path or body`,
    );
  }
  return record?.resultId;
}

export function saveResultId(
  context: Context,
  request: IdempotentRequest,
  resultId: string,
): void {
  if (!request) return;
  upsertIdempotencyRecord(context.database, { ...request, resultId });
}
