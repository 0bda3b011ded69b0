import type { KeyValueStorage } from "@/services/services";

export function createBrowserStorage(): KeyValueStorage {
  return {
    get: async (key) => localStorage.getItem(key),
    getMany: async (keys) => keys.map((key) => localStorage.getItem(key)),
    listKeys: async () => Object.keys(localStorage),
    set: async (key, value) => localStorage.setItem(key, value),
    setMany: async (entries) => entries.forEach(([key, value]) => localStorage.setItem(key, value)),
    remove: async (key) => localStorage.removeItem(key),
    removeMany: async (keys) => keys.forEach((key) => localStorage.removeItem(key)),
  };
}
