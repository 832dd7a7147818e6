import { ApiError } from "../http/errors.ts";

const REQUEST_TIMEOUT_MS = 5000;

/** Names the URL without its query, which can hold tokens and secrets. */
export function createUnavailableError(url: string, reason: string): ApiError {
  const { origin, pathname } = new URL(url);
  return new ApiError(
    "identity_provider_unavailable",
    `Request to ${origin}${pathname} failed: ${reason}`,
  );
}

/** Rejects on a network error, a timeout or a 5xx. The caller interprets any other status. */
export async function fetchFromProvider(
  url: string,
  init: RequestInit = {},
): Promise<{ status: number; body: string }> {
  try {
    const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
    const response = await fetch(url, { ...init, signal });
    const body = await response.text();
    if (response.status >= 500) throw new Error(`status ${response.status}`);
    return { status: response.status, body };
  } catch (error) {
    throw createUnavailableError(url, (error as Error).message);
  }
}
