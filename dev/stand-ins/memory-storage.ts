import type { KeyValueStorage } from "@/services/services";

export function createMemoryStorage(entries: Iterable<[string, string]> = []): KeyValueStorage {
  const values = new Map(entries);
  return {
    get: async (key) => values.get(key) ?? null,
    getMany: async (keys) => keys.map((key) => values.get(key) ?? null),
    listKeys: async () => [...values.keys()],
    set: async (key, value) => void values.set(key, value),
    setMany: async (newEntries) => newEntries.forEach(([key, value]) => values.set(key, value)),
    remove: async (key) => void values.delete(key),
    removeMany: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}
