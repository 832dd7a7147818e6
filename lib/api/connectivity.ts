import { focusManager, onlineManager } from "@tanstack/react-query";
import {
  addNetworkStateListener,
  getNetworkStateAsync,
  type NetworkState,
} from "expo-network";
import { useEffect, useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { useRuntime } from "@/lib/runtime";
import { useSession } from "@/lib/session/hooks";
import { restoreSession } from "@/lib/session/session";
import type { Schemas } from "./types";

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () =>
    onlineManager.isOnline(),
  );
}

function applyNetworkState({ isConnected }: NetworkState): void {
  onlineManager.setOnline(isConnected !== false);
}

/** Tells TanStack Query when the network or the foreground state changes. Mount it once. */
export function useDeviceStateSync(): void {
  const runtime = useRuntime();

  useEffect(() => {
    void getNetworkStateAsync().then(applyNetworkState);
    const networkSubscription = addNetworkStateListener(applyNetworkState);
    const appStateSubscription = AppState.addEventListener(
      "change",
      (state) => {
        if (state === "active") {
          restoreSession(runtime);
          void getNetworkStateAsync().then(applyNetworkState);
        } else {
          runtime.flushQueries();
        }
        focusManager.setFocused(state === "active");
      },
    );
    return () => {
      networkSubscription.remove();
      appStateSubscription.remove();
      runtime.flushQueries();
    };
  }, [runtime]);
}

/** Keeps the socket connected as the current user, and refetches what it reports. Mount it once. */
export function useSocketSync(): void {
  const { liveConnection, queryClient } = useRuntime();
  const token = useSession()?.token;
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline) return;
    const { socket } = liveConnection;

    function invalidateResources({
      resources,
    }: Schemas["UserInvalidateEvent"]): void {
      for (const resource of resources)
        void queryClient.invalidateQueries({ queryKey: ["user", resource] });
    }
    // Events are not replayed, so anything could have changed before this connection.
    function invalidateUserQueries(): void {
      void queryClient.invalidateQueries(
        { queryKey: ["user"] },
        { cancelRefetch: false },
      );
    }
    // The server disconnects a revoked session; the refetch then gets the 401 that ends it here.
    function handleDisconnect(reason: string): void {
      if (reason === "io server disconnect") socket.connect();
    }

    socket.on("user:invalidate", invalidateResources);
    socket.on("connect", invalidateUserQueries);
    socket.on("disconnect", handleDisconnect);
    socket.connect();
    return () => {
      socket.off("user:invalidate", invalidateResources);
      socket.off("connect", invalidateUserQueries);
      socket.off("disconnect", handleDisconnect);
      socket.disconnect();
    };
  }, [liveConnection, queryClient, token, isOnline]);
}
