import { router, type Href } from "expo-router";
import { useAtomValue } from "jotai";
import { useEffect } from "react";
import { AppState } from "react-native";
import type { Schemas } from "@/lib/api/types";
import { useReminderSync } from "@/lib/reminders/sync";
import { useRuntime } from "@/lib/runtime";
import { useSession } from "@/lib/session/hooks";
import { dataOwnerIdAtom, isSessionExpiredAtom } from "@/lib/session/session";
import { enqueueGatewayTask } from "./gateway-queue";
import { presentNewMessages } from "./push-feed";

/** Keeps the device's notifications current whichever screen is open. Mount it once. */
export function useNotificationSync(): void {
  useDeviceRegistration();
  useReminderSync();
  usePushFeedSync();
  useTapNavigation();
}

function useDeviceRegistration(): void {
  const runtime = useRuntime();
  const token = useSession()?.token;
  const hasDataOwner = useAtomValue(dataOwnerIdAtom) !== null;
  const isSessionExpired = useAtomValue(isSessionExpiredAtom);
  // A missing token alone can mean a locked keychain, which must not cancel the reminders.
  const isSignedOut = !hasDataOwner || isSessionExpired;

  useEffect(() => {
    if (token)
      void enqueueGatewayTask(runtime, (gateway) => gateway.register(token));
    else if (isSignedOut)
      void enqueueGatewayTask(runtime, (gateway) => gateway.unregister());
  }, [runtime, token, isSignedOut]);
}

function usePushFeedSync(): void {
  const runtime = useRuntime();

  useEffect(() => {
    const { socket } = runtime.liveConnection;

    function syncFeed(): void {
      void presentNewMessages(runtime);
    }
    function handleInvalidation({
      resources,
    }: Schemas["UserInvalidateEvent"]): void {
      if (resources.includes("notifications")) syncFeed();
    }

    socket.on("connect", syncFeed);
    socket.on("user:invalidate", handleInvalidation);
    const appStateSubscription = AppState.addEventListener(
      "change",
      (state) => {
        if (state === "active") syncFeed();
      },
    );
    return () => {
      socket.off("connect", syncFeed);
      socket.off("user:invalidate", handleInvalidation);
      appStateSubscription.remove();
    };
  }, [runtime]);
}

function useTapNavigation(): void {
  const { pushGateway } = useRuntime().adapters;
  useEffect(
    // The anchor puts the tab's first screen under the opened one, so that Back leads there.
    () =>
      pushGateway.subscribeToTaps((url) =>
        router.navigate(url as Href, { withAnchor: true }),
      ),
    [pushGateway],
  );
}
