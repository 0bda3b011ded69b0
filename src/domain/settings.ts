import type { Language } from "./language";

export interface Preferences {
  /** `null` follows the device. */
  language: Language | null;
  disclaimerAcknowledged: boolean;
}

export interface ReminderSettings {
  enabled: boolean;
  /** ISO weekdays (1 = Monday). */
  weekdays: number[];
  /** "HH:mm". */
  time: string;
  notificationIds: string[];
}

export const DEFAULT_PREFERENCES: Preferences = { language: null, disclaimerAcknowledged: false };

export const DEFAULT_REMINDER_SETTINGS: ReminderSettings = {
  enabled: false,
  weekdays: [1],
  time: "09:00",
  notificationIds: [],
};
