import { createStore } from "jotai";
import { createQueryClient } from "@/lib/api/query-client";
import { createStoredAtom, storageAtom } from "@/lib/storage/stored-atom";
import {
  createMemoryStorage,
  createMemoryTokenStore,
} from "@/test/acceptance/support/memory-storage";
import {
  endSession,
  expireSession,
  restoreSession,
  sessionAtom,
  startSession,
} from "./session";

const draftAtom = createStoredAtom("user", "draft", "");
const HANA = { token: "first-token", user: { id: "hana" } };

function openDevice(
  adapters = {
    storage: createMemoryStorage(),
    tokenStore: createMemoryTokenStore(),
  },
) {
  const device = {
    adapters,
    store: createStore(),
    queryClient: createQueryClient(),
  };
  device.store.set(storageAtom, adapters.storage);
  restoreSession(device);
  return device;
}

function arrangeDraft() {
  const device = openDevice();
  startSession(device, HANA);
  device.store.set(draftAtom, "17 entries");
  return device;
}

test("a session survives a restart", () => {
  const { adapters } = arrangeDraft();

  expect(openDevice(adapters).store.get(sessionAtom)).toEqual({
    token: "first-token",
    userId: "hana",
  });
});

test("a token that outlived a reinstall is not used", () => {
  const { tokenStore } = arrangeDraft().adapters;

  const device = openDevice({ tokenStore, storage: createMemoryStorage() });

  expect(device.store.get(sessionAtom)).toBeNull();
});

test("a locked keychain does not erase the session", () => {
  const { adapters } = arrangeDraft();
  jest.spyOn(console, "warn").mockImplementationOnce(jest.fn());
  jest.spyOn(adapters.tokenStore, "read").mockImplementationOnce(() => {
    throw new Error("User interaction is not allowed");
  });
  const device = openDevice(adapters);

  restoreSession(device);

  expect(device.store.get(sessionAtom)?.token).toBe("first-token");
});

test("the refusal of a superseded token is ignored", () => {
  const device = arrangeDraft();
  startSession(device, { ...HANA, token: "second-token" });

  expireSession(device, "first-token");

  expect(device.store.get(sessionAtom)?.token).toBe("second-token");
});

test("a draft survives an expired token", () => {
  const device = arrangeDraft();
  expireSession(device, "first-token");

  startSession(device, { ...HANA, token: "second-token" });

  expect(device.store.get(draftAtom)).toBe("17 entries");
});

test("a different user does not inherit a draft after an expired token", () => {
  const device = arrangeDraft();
  expireSession(device, "first-token");

  startSession(device, { token: "second-token", user: { id: "wiremu" } });

  expect(device.store.get(draftAtom)).toBe("");
});

test("signing out leaves nothing in storage", () => {
  const device = arrangeDraft();

  endSession(device);

  expect(device.adapters.storage.listKeys()).toEqual([]);
});
