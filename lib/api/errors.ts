import type { Schemas } from "./types";

/** `server_unreachable` covers no network, a timeout, and an answer that is not the server's. */
export type ErrorCode = Schemas["ErrorCode"] | "server_unreachable";

export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: Record<string, unknown> = {},
  ) {
    super(message);
  }
}

export function hasErrorCode(
  error: unknown,
  ...codes: ErrorCode[]
): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** A proxy or a Wi-Fi login page can answer in place of the server, with a body of its own. */
export function createResponseError(
  status: number,
  bodyText: string,
): ApiError {
  const foreignResponseError = new ApiError(
    "server_unreachable",
    `Received status ${status} without an API error body`,
  );
  try {
    const { code, message, details } = JSON.parse(bodyText) as Schemas["Error"];
    return typeof code === "string"
      ? new ApiError(code, message, details)
      : foreignResponseError;
  } catch {
    return foreignResponseError;
  }
}
