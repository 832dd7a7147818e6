export function createMemoryStorage() {
  const values = new Map<string, string>();
  return {
    get: (key: string) => values.get(key),
    set: (key: string, value: string) => void values.set(key, value),
    remove: (key: string) => void values.delete(key),
    listKeys: () => [...values.keys()],
  };
}

export function createMemoryTokenStore() {
  let storedToken: string | null = null;
  return {
    read: () => storedToken,
    write(token: string) {
      storedToken = token;
    },
    async clear() {
      storedToken = null;
    },
  };
}
