import uuid from "react-native-uuid";
import * as v from "valibot";

import type { KeyValueStorage } from "@/services/services";

import { getRecoveryKeyPrefix } from "./keys";
import { SCHEMA_VERSION } from "./schemas";
import { forEachInTimeSlices } from "./time-slices";

/** "invalid": the text was read but fails to parse or validate. "failed": the read itself was rejected. */
export type UnreadableResult = { status: "invalid"; text: string } | { status: "failed" };

export type ReadResult<Value> = { status: "valid"; value: Value } | { status: "missing" } | UnreadableResult;

export function encodeDocument(value: unknown): string {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, value });
}

export async function readDocument<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: v.GenericSchema<unknown, Value>,
): Promise<ReadResult<Value>> {
  try {
    return decodeDocument(await storage.get(key), schema);
  } catch {
    return { status: "failed" };
  }
}

export async function readDocuments<Value>(
  storage: KeyValueStorage,
  keys: string[],
  schema: v.GenericSchema<unknown, Value>,
): Promise<Map<string, ReadResult<Value>>> {
  const results = new Map<string, ReadResult<Value>>();
  const texts = await storage.getMany(keys).catch(() => null);
  if (texts === null) {
    // On Android one unreadable row rejects the whole batch.
    for (const key of keys) results.set(key, await readDocument(storage, key, schema));
  } else {
    await forEachInTimeSlices(keys, (key, index) =>
      results.set(key, decodeDocument(texts[index] ?? null, schema)),
    );
  }
  return results;
}

/** Keeps the invalid `text` of `key` under a key of its own, so that `key` can be written again. */
export function writeRecoveryCopy(storage: KeyValueStorage, key: string, text: string): Promise<void> {
  return storage.set(getRecoveryKeyPrefix(key) + uuid.v4(), text);
}

function decodeDocument<Value>(
  text: string | null,
  schema: v.GenericSchema<unknown, Value>,
): ReadResult<Value> {
  if (text === null) return { status: "missing" };
  try {
    const { schemaVersion, value } = JSON.parse(text);
    return schemaVersion === SCHEMA_VERSION
      ? { status: "valid", value: v.parse(schema, value) }
      : { status: "invalid", text };
  } catch {
    return { status: "invalid", text };
  }
}
