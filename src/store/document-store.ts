import type * as v from "valibot";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { KeyValueStorage } from "@/services/services";
import { encodeDocument, readDocument, type UnreadableResult, writeRecoveryCopy } from "@/storage/documents";
import type { TaskQueue } from "@/storage/task-queue";

export interface StorageContext {
  storage: KeyValueStorage;
  writeQueue: TaskQueue;
}

export interface DocumentState<Value> {
  value: Value;
  readProblem: UnreadableResult["status"] | null;
  hasUnsavedValue: boolean;
}

export interface DocumentStore<Value> extends StoreApi<DocumentState<Value>> {
  /** Reads the key. Call it once at launch; `retry` calls it again after a read problem. */
  load(): Promise<void>;
  /** Sets the value at once and autosaves it; `null` removes the key. Resolves when the write has been tried. */
  setValue(value: Value): Promise<void>;
  retry(): Promise<void>;
  /** Overwrites a stored value whose read failed with the current value. */
  discardUnreadableValue(): Promise<void>;
  /** Forgets the value and every unsaved change without writing. */
  reset(): void;
}

interface DocumentOptions<Value> {
  key: string;
  schema: v.GenericSchema<unknown, Value>;
  defaultValue: Value;
  /** Combines a value that was read late with the changes made meanwhile. By default the changes win. */
  merge?: (storedValue: Value, changedValue: Value) => Value;
}

/** Creates a store for one storage key. Unlike zustand's `persist`, it never overwrites a value that it could not read. */
export function createDocumentStore<Value>(
  { storage, writeQueue }: StorageContext,
  { key, schema, defaultValue, merge = (_, changedValue) => changedValue }: DocumentOptions<Value>,
): DocumentStore<Value> {
  const store = createStore<DocumentState<Value>>(() => ({
    value: defaultValue,
    readProblem: null,
    hasUnsavedValue: false,
  }));
  /** The value has changed since its last successful write. */
  let isDirty = false;
  /** False until the key has been read, and after a failed read. */
  let isWritable = false;
  /** A stored value that failed validation and has no recovery copy yet. */
  let invalidText: string | undefined;

  async function readValue(): Promise<void> {
    const result = await readDocument(storage, key, schema);
    isWritable = result.status !== "failed";
    invalidText = result.status === "invalid" ? result.text : undefined;
    if (result.status === "valid") {
      const value = isDirty ? merge(result.value, store.getState().value) : result.value;
      store.setState({ value, readProblem: null });
    } else {
      store.setState({ readProblem: result.status === "missing" ? null : result.status });
    }
  }

  async function retryRead(): Promise<void> {
    // Once an invalid value has moved to its recovery key, reading would only bring back superseded changes.
    if (isWritable && invalidText === undefined) store.setState({ readProblem: null });
    else await readValue();
  }

  /** Writes the latest value, so changes queued behind a slow write collapse into one. */
  async function writeValue(): Promise<void> {
    if (!isDirty) return;
    if (!isWritable) return setHasUnsavedValue(true);
    const { value } = store.getState();
    isDirty = false;
    try {
      if (invalidText !== undefined) await writeRecoveryCopy(storage, key, invalidText);
      invalidText = undefined;
      await (value === null ? storage.remove(key) : storage.set(key, encodeDocument(value)));
      setHasUnsavedValue(false);
    } catch {
      isDirty = true;
      setHasUnsavedValue(true);
    }
  }

  function setHasUnsavedValue(hasUnsavedValue: boolean): void {
    if (store.getState().hasUnsavedValue !== hasUnsavedValue) store.setState({ hasUnsavedValue });
  }

  function setValue(value: Value): Promise<void> {
    isDirty = true;
    store.setState({ value });
    return writeQueue.run(writeValue);
  }

  return {
    ...store,
    setValue,
    load: () => writeQueue.run(readValue),
    async retry() {
      if (store.getState().readProblem !== null) await writeQueue.run(retryRead);
      await writeQueue.run(writeValue);
    },
    async discardUnreadableValue() {
      if (store.getState().readProblem !== "failed") return;
      isWritable = true;
      store.setState({ readProblem: null });
      await setValue(store.getState().value);
    },
    reset() {
      isDirty = false;
      isWritable = true;
      invalidText = undefined;
      store.setState(store.getInitialState());
    },
  };
}
