import { atom, type PrimitiveAtom, type SetStateAction } from "jotai";
import {
  listKeysWithPrefix,
  readJson,
  type KeyValueStorage,
} from "./key-value-storage";

/** `user` values are erased at sign-out and when another user signs in. `device` values stay. */
type StorageScope = "user" | "device";

export const storageAtom = atom<KeyValueStorage | null>(null);
const userScopeVersionAtom = atom(0);

export const clearUserScopeAtom = atom(null, (get, set) => {
  const storage = get(storageAtom);
  if (storage)
    listKeysWithPrefix(storage, "user:").forEach((key) => storage.remove(key));
  set(userScopeVersionAtom, (version) => version + 1);
});

/** An atom whose JSON value survives a restart. Each write reaches storage synchronously. */
export function createStoredAtom<Value>(
  scope: StorageScope,
  name: string,
  initialValue: Value,
): PrimitiveAtom<Value> {
  const key = `${scope}:${name}`;
  const valueAtomAtom = atom((get) => {
    if (scope === "user") get(userScopeVersionAtom);
    const storage = get(storageAtom);
    const storedValue = storage ? readJson<Value>(storage, key) : undefined;
    return atom(storedValue === undefined ? initialValue : storedValue);
  });
  return atom(
    (get) => get(get(valueAtomAtom)),
    (get, set, update: SetStateAction<Value>) => {
      const valueAtom = get(valueAtomAtom);
      set(valueAtom, update);
      get(storageAtom)?.set(key, JSON.stringify(get(valueAtom)));
    },
  );
}
