import type { CompletedSession } from "@/domain/session";
import type { KeyValueStorage } from "@/services/services";

import {
  encodeDocument,
  readDocument,
  readDocuments,
  type UnreadableResult,
  writeRecoveryCopy,
} from "./documents";
import {
  DOCUMENT_KEYS,
  getCompletionFromKey,
  getRecoveryKeyPrefix,
  getSessionIdFromKey,
  getSessionKey,
  isSessionKey,
} from "./keys";
import { completedSessionSchema, draftSchema } from "./schemas";
import type { TaskQueue } from "./task-queue";

/** Reads and writes completed sessions, one document each, and caches what it has read. */
export class SessionRepository {
  private keysById = new Map<string, string>();
  private sessionsByKey = new Map<string, CompletedSession>();
  private unreadableByKey = new Map<string, UnreadableResult>();
  /** A rejected write may have been applied, so a retry uses the same key. */
  private attemptedKeysById = new Map<string, string>();

  constructor(
    private storage: KeyValueStorage,
    private writeQueue: TaskQueue,
  ) {}

  /** Replaces the known keys with the stored ones. Rejects if they cannot be listed. */
  readKeys(): Promise<void> {
    return this.writeQueue.run(async () => {
      const keys = (await this.storage.listKeys()).filter(isSessionKey);
      this.keysById = new Map(keys.map((key) => [getSessionIdFromKey(key), key]));
    });
  }

  /** Returns the known keys, newest first. */
  getKeys(): string[] {
    return [...this.keysById.values()].sort().reverse();
  }

  findKey(sessionId: string): string | undefined {
    return this.keysById.get(sessionId);
  }

  /** Returns the session of `key` if it has been read and is valid. */
  getSession(key: string): CompletedSession | undefined {
    return this.sessionsByKey.get(key);
  }

  getUnreadableCount(): number {
    return this.unreadableByKey.size;
  }

  /** Reads outside the write queue, so that loading history never delays an autosave. */
  async readSessions(keys: string[]): Promise<void> {
    for (const [key, result] of await readDocuments(this.storage, keys, completedSessionSchema)) {
      const wasDeletedOrWritten =
        this.findKey(getSessionIdFromKey(key)) !== key || this.sessionsByKey.has(key);
      if (wasDeletedOrWritten || result.status === "missing") continue;
      if (result.status === "valid") {
        this.sessionsByKey.set(key, result.value);
        this.unreadableByKey.delete(key);
      } else {
        this.unreadableByKey.set(key, result);
      }
    }
  }

  /** Writes `sessions`. A session that is already stored keeps its key and date, so no id is ever stored twice. */
  writeSessions(sessions: CompletedSession[]): Promise<void> {
    return this.writeQueue.run(async () => {
      const entries: [string, CompletedSession][] = [];
      for (const session of sessions) {
        const key =
          this.findKey(session.id) ?? this.attemptedKeysById.get(session.id) ?? getSessionKey(session);
        this.attemptedKeysById.set(session.id, key);
        const unreadable = this.unreadableByKey.get(key);
        if (unreadable?.status === "invalid") await writeRecoveryCopy(this.storage, key, unreadable.text);
        entries.push([key, { ...session, ...getCompletionFromKey(key) }]);
      }
      await this.storage.setMany(entries.map(([key, session]) => [key, encodeDocument(session)]));
      for (const [key, session] of entries) {
        this.keysById.set(session.id, key);
        this.attemptedKeysById.delete(session.id);
        this.sessionsByKey.set(key, session);
        this.unreadableByKey.delete(key);
      }
    });
  }

  deleteSession(sessionId: string): Promise<void> {
    return this.writeQueue.run(async () => {
      const key = this.findKey(sessionId);
      if (key === undefined) return;
      // A draft left over from an interrupted Save would bring the session back at the next launch.
      const storedDraft = await readDocument(this.storage, DOCUMENT_KEYS.draft, draftSchema);
      if (storedDraft.status === "failed") {
        throw new Error(
          `Cannot delete sessionId=${sessionId}: the draft could not be read and may be a copy of it.`,
        );
      }
      if (storedDraft.status === "valid" && storedDraft.value.id === sessionId) {
        await this.storage.remove(DOCUMENT_KEYS.draft);
      }
      const recoveryKeyPrefix = getRecoveryKeyPrefix(key);
      const recoveryKeys = (await this.storage.listKeys()).filter((storedKey) =>
        storedKey.startsWith(recoveryKeyPrefix),
      );
      await this.storage.removeMany([...recoveryKeys, key]);
      this.keysById.delete(sessionId);
      this.sessionsByKey.delete(key);
    });
  }

  clearCache(): void {
    this.keysById.clear();
    this.attemptedKeysById.clear();
    this.sessionsByKey.clear();
    this.unreadableByKey.clear();
  }
}
