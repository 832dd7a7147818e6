import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useNavigation } from "expo-router";
import { CommonActions } from "expo-router/react-navigation";
import { readResponse } from "@/lib/api/client";
import { useRuntime } from "@/lib/runtime";
import { useSession } from "@/lib/session/hooks";
import { endSession } from "@/lib/session/session";
import { useShowToast } from "@/lib/toast";

/** Signs out at once, also offline. The server is told in the background. */
export function useSignOut(): () => void {
  const { api } = useRuntime();
  const token = useSession()?.token;
  const clearDevice = useClearDevice();
  return () => {
    clearDevice("You’re signed out");
    // The client no longer holds the token. Unrevoked, it expires on the server when idle.
    readResponse(
      api.DELETE("/auth/sessions/current", {
        headers: { Authorization: `Bearer ${token}` },
      }),
    ).catch((error) => console.warn("Revoking the session failed", error));
  };
}

export function useDeleteAccount(): UseMutationResult<unknown, Error, void> {
  const { api } = useRuntime();
  const clearDevice = useClearDevice();
  return useMutation({
    mutationFn: () => readResponse(api.DELETE("/me")),
    onSuccess: () => clearDevice("Your account has been deleted"),
  });
}

/** For a screen in a tab's stack. Also resets every tab, whose screens can show the user's details. */
function useClearDevice(): (message: string) => void {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const showToast = useShowToast();
  return (message) => {
    endSession(runtime);
    navigation
      .getParent()
      ?.dispatch(CommonActions.reset({ routes: [{ name: "(account)" }] }));
    showToast({ message });
  };
}
