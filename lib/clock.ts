import { useAtomValue, type createStore } from "jotai";
import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { createStoredAtom } from "./storage/stored-atom";

type Store = ReturnType<typeof createStore>;

/** The Date header has one-second precision and arrives late, so a smaller change is noise. */
const OFFSET_TOLERANCE_MS = 5000;

const serverOffsetAtom = createStoredAtom("device", "server-offset-ms", 0);

export function recordServerTime(store: Store, serverTime: number): void {
  const offsetMs = serverTime - Date.now();
  if (Math.abs(offsetMs - store.get(serverOffsetAtom)) > OFFSET_TOLERANCE_MS) {
    store.set(serverOffsetAtom, offsetMs);
  }
}

/** Epoch milliseconds on the server's clock, which sets every deadline. */
export function getNow(store: Store): number {
  return Date.now() + store.get(serverOffsetAtom);
}

/** Like `getNow`, rendering again every `intervalMs` and on a return to the foreground. */
export function useNow(intervalMs = 30_000): number {
  const [deviceTime, setDeviceTime] = useState(Date.now);

  useEffect(() => {
    const updateTime = (): void => setDeviceTime(Date.now());
    const timer = setInterval(updateTime, intervalMs);
    const subscription = AppState.addEventListener("change", updateTime);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [intervalMs]);

  return deviceTime + useAtomValue(serverOffsetAtom);
}
