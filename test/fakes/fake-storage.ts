import type { KeyValueStorage } from "@/services/services";

/** The size of Android's cursor window. A larger value can be written, but not read. */
export const MAX_READABLE_BYTE_COUNT = 2 * 1024 * 1024;

type KeyPredicate = (key: string) => boolean;

export type StorageWrite = { type: "set"; key: string; value: string } | { type: "remove"; key: string };

/** Each `predicate` defaults to every key. "Write" covers both setting and removing a key. */
export interface FakeStorage extends KeyValueStorage {
  entries: Map<string, string>;
  /** Every key that a read requested, in order. */
  readKeys: string[];
  /** Every applied write, in order. */
  writes: StorageWrite[];
  failReads(predicate?: KeyPredicate): void;
  /** A batch applies its keys up to the first one that matches `predicate`, then rejects. */
  failWrites(predicate?: KeyPredicate): void;
  /** Like `failWrites`, but the matching key is applied before the call rejects. */
  failAppliedWrites(predicate?: KeyPredicate): void;
  failListKeys(): void;
  clearFailures(): void;
  /** Keeps matching reads pending until the returned function is called. Each resolves to the value at its start. */
  blockReads(predicate?: KeyPredicate): () => void;
  /** Keeps matching writes pending and unapplied until the returned function is called. */
  blockWrites(predicate?: KeyPredicate): () => void;
}

const matchAllKeys: KeyPredicate = () => true;
const matchNoKeys: KeyPredicate = () => false;

export function createFakeStorage(initialEntries: Iterable<[string, string]> = []): FakeStorage {
  const entries = new Map(initialEntries);
  const readKeys: string[] = [];
  const writes: StorageWrite[] = [];
  const readBarrier = createBarrier();
  const writeBarrier = createBarrier();
  let shouldFailRead = matchNoKeys;
  let shouldFailWrite = matchNoKeys;
  let shouldFailAppliedWrite = matchNoKeys;
  let shouldFailListKeys = false;

  function getValue(key: string): string | null {
    if (shouldFailRead(key)) throw new Error(`Simulated read failure for key "${key}".`);
    const value = entries.get(key) ?? null;
    if (value !== null && Buffer.byteLength(value) > MAX_READABLE_BYTE_COUNT) {
      throw new Error(`The value of key "${key}" exceeds ${MAX_READABLE_BYTE_COUNT} bytes.`);
    }
    return value;
  }

  async function readValues(keys: string[]): Promise<(string | null)[]> {
    readKeys.push(...keys);
    const values = keys.map(getValue);
    await readBarrier.waitForRelease(keys);
    return values;
  }

  async function applyWrites(batch: StorageWrite[]): Promise<void> {
    await writeBarrier.waitForRelease(batch.map((write) => write.key));
    for (const write of batch) {
      if (shouldFailWrite(write.key)) throw new Error(`Simulated write failure for key "${write.key}".`);
      if (write.type === "set") entries.set(write.key, write.value);
      else entries.delete(write.key);
      writes.push(write);
      if (shouldFailAppliedWrite(write.key))
        throw new Error(`Simulated failure after writing key "${write.key}".`);
    }
  }

  return {
    async get(key) {
      const [value = null] = await readValues([key]);
      return value;
    },
    getMany: readValues,
    async listKeys() {
      if (shouldFailListKeys) throw new Error("Simulated listKeys failure.");
      return [...entries.keys()];
    },
    set: (key, value) => applyWrites([{ type: "set", key, value }]),
    setMany: (newEntries) => applyWrites(newEntries.map(([key, value]) => ({ type: "set", key, value }))),
    remove: (key) => applyWrites([{ type: "remove", key }]),
    removeMany: (keys) => applyWrites(keys.map((key) => ({ type: "remove", key }))),

    entries,
    readKeys,
    writes,
    failReads(predicate = matchAllKeys) {
      shouldFailRead = predicate;
    },
    failWrites(predicate = matchAllKeys) {
      shouldFailWrite = predicate;
    },
    failAppliedWrites(predicate = matchAllKeys) {
      shouldFailAppliedWrite = predicate;
    },
    failListKeys() {
      shouldFailListKeys = true;
    },
    clearFailures() {
      shouldFailRead = matchNoKeys;
      shouldFailWrite = matchNoKeys;
      shouldFailAppliedWrite = matchNoKeys;
      shouldFailListKeys = false;
    },
    blockReads: readBarrier.blockKeys,
    blockWrites: writeBarrier.blockKeys,
  };
}

interface Barrier {
  blockKeys(predicate?: KeyPredicate): () => void;
  waitForRelease(keys: string[]): Promise<unknown>;
}

function createBarrier(): Barrier {
  const blocks: { predicate: KeyPredicate; released: Promise<void> }[] = [];
  return {
    blockKeys(predicate = matchAllKeys) {
      let release = (): void => {};
      const released = new Promise<void>((resolve) => {
        release = resolve;
      });
      blocks.push({ predicate, released });
      return release;
    },
    waitForRelease: (keys) =>
      Promise.all(blocks.filter((block) => keys.some(block.predicate)).map((block) => block.released)),
  };
}
