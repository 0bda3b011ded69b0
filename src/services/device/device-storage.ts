import AsyncStorage from "@react-native-async-storage/async-storage";

import type { KeyValueStorage } from "@/services/services";

export function createDeviceStorage(): KeyValueStorage {
  return {
    get: (key) => AsyncStorage.getItem(key),
    async getMany(keys) {
      const entries = await AsyncStorage.multiGet(keys);
      return entries.map(([, value]) => value);
    },
    listKeys: () => AsyncStorage.getAllKeys(),
    set: (key, value) => AsyncStorage.setItem(key, value),
    async setMany(entries) {
      // `multiSet` throws on an empty array.
      if (entries.length > 0) await AsyncStorage.multiSet(entries);
    },
    remove: (key) => AsyncStorage.removeItem(key),
    removeMany: (keys) => AsyncStorage.multiRemove(keys),
  };
}
