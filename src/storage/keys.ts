import type { CompletedSession, Completion } from "@/domain/session";

export const DOCUMENT_KEYS = {
  draft: "draft",
  pins: "pins",
  preferences: "preferences",
  reminders: "reminders",
} as const;

const SESSION_KEY_PREFIX = "session/";
/** The fields have fixed widths. Slicing them avoids an array per key, and launch reads every key. */
const LOCAL_DATE_OFFSET = "session/2027-01-08T20:15:00.000Z/".length;
const SESSION_ID_OFFSET = LOCAL_DATE_OFFSET + "2027-01-08/".length;

/** Session keys sort by completion time and contain all that the count and the streak need. */
export function getSessionKey({ completedAt, completedLocalDate, id }: CompletedSession): string {
  return `${SESSION_KEY_PREFIX}${completedAt}/${completedLocalDate}/${id}`;
}

export function isSessionKey(key: string): boolean {
  return key.startsWith(SESSION_KEY_PREFIX);
}

export function getCompletionFromKey(sessionKey: string): Completion {
  return {
    completedAt: sessionKey.slice(SESSION_KEY_PREFIX.length, LOCAL_DATE_OFFSET - 1),
    completedLocalDate: sessionKey.slice(LOCAL_DATE_OFFSET, SESSION_ID_OFFSET - 1),
  };
}

/** Returns the prefix of the keys that keep invalid values of `key`. */
export function getRecoveryKeyPrefix(key: string): string {
  return `recovery/${key}/`;
}

export function getSessionIdFromKey(sessionKey: string): string {
  return sessionKey.slice(SESSION_ID_OFFSET);
}
