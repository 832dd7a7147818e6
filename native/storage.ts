import { createMMKV } from "react-native-mmkv";
import type { KeyValueStorage } from "@/lib/storage/key-value-storage";

export function createStorage(): KeyValueStorage {
  const mmkv = createMMKV({ id: "sidestage" });
  return {
    get: (key) => mmkv.getString(key),
    set: (key, value) => mmkv.set(key, value),
    remove: (key) => void mmkv.remove(key),
    listKeys: () => mmkv.getAllKeys(),
  };
}
