export function createMemoryStorage(initialEntries = {}) {
  const entries = new Map(Object.entries(initialEntries));
  return {
    entries,
    getItem: async (key) => entries.get(key) ?? null,
    setItem: async (key, value) => void entries.set(key, value),
    removeItem: async (key) => void entries.delete(key),
    getAllKeys: async () => [...entries.keys()],
  };
}

/** Returns the storage entry that holds `state` for the store `definition`. */
export function serializeStore(definition, state) {
  return { [definition.key]: JSON.stringify({ version: definition.version, state }) };
}
