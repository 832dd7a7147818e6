import type { QueryClient } from "@tanstack/react-query";
import { createStore } from "jotai";
import { useAdapters, type Adapters } from "./adapters";
import { createApi, type Api } from "./api/client";
import { createQueryClient } from "./api/query-client";
import { persistQueries } from "./api/query-persistence";
import { createLiveConnection, type LiveConnection } from "./api/socket";
import { recordServerTime } from "./clock";
import { expireSession, restoreSession, sessionAtom } from "./session/session";
import { storageAtom } from "./storage/stored-atom";

/** The app's long-lived objects, usable with no component mounted, as in a background task. */
export interface Runtime {
  adapters: Adapters;
  store: ReturnType<typeof createStore>;
  queryClient: QueryClient;
  api: Api;
  liveConnection: LiveConnection;
  /** Writes changed queries to storage now. Call it before the process can be suspended. */
  flushQueries(): void;
}

const runtimes = new WeakMap<Adapters, Runtime>();

/** Returns one runtime per `adapters`, so the screens and a background task share one cache. */
export function getRuntime(adapters: Adapters): Runtime {
  const runtime = runtimes.get(adapters) ?? createRuntime(adapters);
  runtimes.set(adapters, runtime);
  return runtime;
}

export function useRuntime(): Runtime {
  return getRuntime(useAdapters());
}

export function useApi(): Api {
  return useRuntime().api;
}

function createRuntime(adapters: Adapters): Runtime {
  const store = createStore();
  store.set(storageAtom, adapters.storage);
  const queryClient = createQueryClient();
  const getToken = (): string | undefined => store.get(sessionAtom)?.token;

  const runtime: Runtime = {
    adapters,
    store,
    queryClient,
    flushQueries: persistQueries(queryClient, adapters.storage),
    liveConnection: createLiveConnection(adapters.serverUrl, getToken),
    api: createApi({
      serverUrl: adapters.serverUrl,
      getToken,
      onTokenRefused: (token) => expireSession(runtime, token),
      onServerTime: (serverTime) => recordServerTime(store, serverTime),
    }),
  };
  restoreSession(runtime);
  return runtime;
}
