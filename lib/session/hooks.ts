import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { router } from "expo-router";
import { atom, useAtomValue, useStore } from "jotai";
import { useCallback, useEffect } from "react";
import type { Schemas } from "@/lib/api/types";
import { navigateBack } from "@/lib/navigation";
import { useApi, useRuntime } from "@/lib/runtime";
import {
  createUserQuery,
  isSessionExpiredAtom,
  sessionAtom,
  startSession,
  type Session,
} from "./session";

/** What a guest was trying to do when Sign In opened. */
const pendingActionAtom = atom<{ run?: () => void }>({});

export function useSession(): Session | null {
  return useAtomValue(sessionAtom);
}

export function useIsSignedIn(): boolean {
  return useSession() !== null;
}

export function useUser(): UseQueryResult<Schemas["User"]> {
  return useQuery({ ...createUserQuery(useApi()), enabled: useIsSignedIn() });
}

/** Returns a function that runs `action` now for a signed-in user, and after Sign In for a guest. */
export function useRequireSession(): (action?: () => void) => void {
  const store = useStore();
  return useCallback(
    (action) => {
      if (store.get(sessionAtom)) return action?.();
      store.set(pendingActionAtom, { run: action });
      router.navigate("/sign-in");
    },
    [store],
  );
}

/** For the Sign In screen: returns a function that starts the session and resumes the guest's action. */
export function useCompleteSignIn(): (session: Schemas["Session"]) => void {
  const runtime = useRuntime();
  const store = useStore();
  // Waits for Sign In to close: a link resolves against the open screen, and so finds its tab.
  useEffect(
    () => () => {
      const pendingAction = store.get(pendingActionAtom);
      store.set(pendingActionAtom, {});
      if (store.get(sessionAtom)) pendingAction.run?.();
    },
    [store],
  );

  return (session) => {
    startSession(runtime, session);
    navigateBack();
  };
}

/** Opens Sign In above the current screen when the server refuses the token. Mount it once. */
export function useSignInOnExpiry(): void {
  const isSessionExpired = useAtomValue(isSessionExpiredAtom);
  useEffect(() => {
    if (isSessionExpired) router.navigate("/sign-in");
  }, [isSessionExpired]);
}
