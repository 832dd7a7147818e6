import createClient, { type Client } from "openapi-fetch";
import { ApiError, createResponseError } from "./errors";
import type { paths } from "./schema";

/** fetch has no timeout of its own, and venue Wi-Fi can hold a request open indefinitely. */
const REQUEST_TIMEOUT_MS = 20_000;

export type Api = Client<paths>;

interface ApiOptions {
  serverUrl: string;
  getToken(): string | undefined;
  onTokenRefused(token: string): void;
  onServerTime(serverTime: number): void;
}

export function createApi({
  serverUrl,
  getToken,
  onTokenRefused,
  onServerTime,
}: ApiOptions): Api {
  async function sendRequest(request: Request): Promise<Response> {
    const token = getToken();
    if (token) request.headers.set("Authorization", `Bearer ${token}`);
    const response = await fetch(request, {
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });

    if (response.headers.get("Content-Type")?.startsWith("application/json")) {
      onServerTime(Date.parse(response.headers.get("Date") ?? ""));
    }
    if (response.ok) return response;

    const error = createResponseError(response.status, await response.text());
    if (token && error.code === "unauthenticated") onTokenRefused(token);
    throw error;
  }

  return createClient<paths>({ baseUrl: serverUrl, fetch: sendRequest });
}

/** Resolves to the response body, or rejects with an ApiError. Wrap every `api` call in it. */
export async function readResponse<Result extends { data?: unknown }>(
  request: Promise<Result>,
): Promise<NonNullable<Result["data"]>> {
  try {
    const { data } = await request;
    return data as NonNullable<Result["data"]>;
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw new ApiError(
      "server_unreachable",
      `Request failed: ${String(error)}`,
    );
  }
}
