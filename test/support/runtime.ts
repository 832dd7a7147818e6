import { getRuntime } from "@/lib/runtime";
import { startSession } from "@/lib/session/session";
import {
  createMemoryStorage,
  createMemoryTokenStore,
} from "../acceptance/support/memory-storage";

/** A runtime with the token `test-token` and no server, for tests that stub every request. */
export function createSignedInRuntime(adapters: object = {}) {
  const runtime = getRuntime({
    serverUrl: "https://sidestage.example",
    storage: createMemoryStorage(),
    tokenStore: createMemoryTokenStore(),
    ...adapters,
  });
  startSession(runtime, { token: "test-token", user: { id: "user" } });
  runtime.flushQueries();
  return runtime;
}
