export interface KeyValueStorage {
  get(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
  listKeys(): string[];
}

/** Returns undefined for a missing value, and removes one that is not valid JSON. */
export function readJson<Value>(
  storage: KeyValueStorage,
  key: string,
): Value | undefined {
  const text = storage.get(key);
  if (text === undefined) return undefined;
  try {
    return JSON.parse(text) as Value;
  } catch {
    storage.remove(key);
    return undefined;
  }
}

export function listKeysWithPrefix(
  storage: KeyValueStorage,
  prefix: string,
): string[] {
  return storage.listKeys().filter((key) => key.startsWith(prefix));
}
