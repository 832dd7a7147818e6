import type { QueryClient } from "@tanstack/react-query";
import { atom, type createStore } from "jotai";
import type { Adapters } from "@/lib/adapters";
import { readResponse, type Api } from "@/lib/api/client";
import type { Schemas } from "@/lib/api/types";
import {
  clearUserScopeAtom,
  createStoredAtom,
} from "@/lib/storage/stored-atom";

export interface Session {
  token: string;
  userId: string;
}

interface SessionDependencies {
  adapters: Adapters;
  store: ReturnType<typeof createStore>;
  queryClient: QueryClient;
}

export const USER_QUERY_KEY = ["user", "account"] as const;

export function createUserQuery(api: Api): {
  queryKey: typeof USER_QUERY_KEY;
  queryFn(): Promise<Schemas["User"]>;
} {
  return {
    queryKey: USER_QUERY_KEY,
    queryFn: () => readResponse(api.GET("/me")),
  };
}

export const sessionAtom = atom<Session | null>(null);

/** True from a refused token until the next sign-in or sign-out. */
export const isSessionExpiredAtom = atom(false);

/** The user whose drafts are on this device. It outlives an expired token, but not a sign-out. */
export const dataOwnerIdAtom = createStoredAtom<string | null>(
  "user",
  "owner-id",
  null,
);

export function restoreSession({ adapters, store }: SessionDependencies): void {
  if (store.get(sessionAtom) || store.get(isSessionExpiredAtom)) return;
  const userId = store.get(dataOwnerIdAtom);
  // The iOS keychain survives a reinstall, so a token without an owner is never used.
  if (!userId) return void adapters.tokenStore.clear();
  try {
    const token = adapters.tokenStore.read();
    if (token) store.set(sessionAtom, { token, userId });
  } catch (error) {
    console.warn(
      "tokenStore.read failed; retrying on the next foreground",
      error,
    );
  }
}

export function startSession(
  dependencies: SessionDependencies,
  { token, user }: Schemas["Session"],
): void {
  const { adapters, store, queryClient } = dependencies;
  if (store.get(dataOwnerIdAtom) !== user.id) {
    queryClient.removeQueries({ queryKey: ["user"] });
    store.set(clearUserScopeAtom);
  }
  adapters.tokenStore.write(token);
  queryClient.setQueryData(USER_QUERY_KEY, user);
  store.set(dataOwnerIdAtom, user.id);
  store.set(isSessionExpiredAtom, false);
  store.set(sessionAtom, { token, userId: user.id });
}

/** Ends the session but keeps the drafts. A refusal of a superseded token is ignored. */
export function expireSession(
  dependencies: SessionDependencies,
  refusedToken: string,
): void {
  if (dependencies.store.get(sessionAtom)?.token !== refusedToken) return;
  removeSession(dependencies);
  dependencies.store.set(isSessionExpiredAtom, true);
}

/** Removes the session and everything of its user from this device. */
export function endSession(dependencies: SessionDependencies): void {
  removeSession(dependencies);
  dependencies.store.set(clearUserScopeAtom);
  dependencies.store.set(isSessionExpiredAtom, false);
}

function removeSession({
  adapters,
  store,
  queryClient,
}: SessionDependencies): void {
  store.set(sessionAtom, null);
  queryClient.removeQueries({ queryKey: ["user"] });
  void adapters.tokenStore.clear();
}
