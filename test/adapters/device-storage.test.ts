import AsyncStorage from "@react-native-async-storage/async-storage";

import { createDeviceStorage } from "@/services/device/device-storage";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

const storage = createDeviceStorage();

beforeEach(async () => {
  await AsyncStorage.clear();
  await AsyncStorage.multiSet([
    ["a", "1"],
    ["b", "2"],
  ]);
  jest.clearAllMocks();
});

test("get resolves to the stored value", async () => {
  expect(await storage.get("a")).toBe("1");
});

test("getMany resolves to the values in key order, with null for an absent key", async () => {
  expect(await storage.getMany(["b", "absent", "a"])).toEqual(["2", null, "1"]);
});

test("listKeys resolves to every stored key", async () => {
  expect(await storage.listKeys()).toEqual(["a", "b"]);
});

test("set stores the value", async () => {
  await storage.set("c", "3");

  expect(await AsyncStorage.getItem("c")).toBe("3");
});

test("setMany passes all entries to one multiSet call", async () => {
  const entries: [string, string][] = [
    ["c", "3"],
    ["d", "4"],
  ];

  await storage.setMany(entries);

  expect(jest.mocked(AsyncStorage.multiSet).mock.calls).toEqual([[entries]]);
});

test("setMany does not pass an empty array to multiSet, which would throw", async () => {
  await storage.setMany([]);

  expect(AsyncStorage.multiSet).not.toHaveBeenCalled();
});

test("remove deletes only the given key", async () => {
  await storage.remove("a");

  expect(await AsyncStorage.getAllKeys()).toEqual(["b"]);
});

test("removeMany deletes every given key", async () => {
  await storage.removeMany(["a", "b"]);

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
