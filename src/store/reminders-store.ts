import { createStore, type StoreApi } from "zustand/vanilla";

import { DEFAULT_REMINDER_SETTINGS, type ReminderSettings } from "@/domain/settings";
import { getTranslator } from "@/i18n/translator";
import type { Notifier } from "@/services/services";
import { DOCUMENT_KEYS } from "@/storage/keys";
import { reminderSettingsSchema } from "@/storage/schemas";
import { createTaskQueue } from "@/storage/task-queue";

import { createDocumentStore, type DocumentStore, type StorageContext } from "./document-store";
import type { PreferencesStore } from "./preferences-store";

export type ReminderProblem =
  "permissionDenied" | "scheduleFailed" | "cancelFailed" | "noWeekday" | "readFailed";

export interface RemindersStore extends DocumentStore<ReminderSettings> {
  /** Why the last change was refused or reverted. It is not stored. */
  problem: StoreApi<ReminderProblem | null>;
  update(changes: Partial<Omit<ReminderSettings, "notificationIds">>): Promise<void>;
  /** Applies the stored settings again, in the current language and time zone, without prompting. */
  reschedule(): Promise<void>;
  /** Turns reminders off and cancels every notification after the scheduling under way. Rejects if that fails. */
  cancelNotifications(): Promise<void>;
}

export function createRemindersStore(
  context: StorageContext,
  notifier: Notifier,
  preferences: PreferencesStore,
): RemindersStore {
  const store = createDocumentStore(context, {
    key: DOCUMENT_KEYS.reminders,
    schema: reminderSettingsSchema,
    defaultValue: DEFAULT_REMINDER_SETTINGS,
  });
  const problem = createStore<ReminderProblem | null>(() => null);
  const notifierQueue = createTaskQueue();
  /** Shared by the queued tasks, because one queued before the toggle can be the first to see it on. */
  let shouldPrompt = false;

  function setSettings(changes: Partial<ReminderSettings>): void {
    void store.setValue({ ...store.getState().value, ...changes });
  }

  function disableReminders(cause: ReminderProblem): void {
    setSettings({ enabled: false, notificationIds: [] });
    problem.setState(cause);
  }

  function clearProblem(resolvedProblem: ReminderProblem): void {
    if (problem.getState() === resolvedProblem) problem.setState(null);
  }

  /** Replaces the scheduled notifications. If one fails, cancels those before it and rejects. */
  async function scheduleNotifications(): Promise<void> {
    const { t } = getTranslator(preferences.getLanguage());
    await notifier.cancelAll();
    await notifier.setChannelName(t("reminders.title"));
    const permission = await (shouldPrompt ? notifier.requestPermission() : notifier.getPermission());
    shouldPrompt = false;
    if (permission === "denied") return disableReminders("permissionDenied");
    const { weekdays, time } = store.getState().value;
    const notificationIds: string[] = [];
    try {
      for (const weekday of weekdays) {
        notificationIds.push(await notifier.schedule(weekday, time, t("reminders.notification")));
      }
    } catch (error) {
      await Promise.allSettled(notificationIds.map((id) => notifier.cancel(id)));
      throw error;
    }
    setSettings({ notificationIds });
    clearProblem("scheduleFailed");
  }

  async function removeNotifications(): Promise<void> {
    const hasNotifications = store.getState().value.notificationIds.length > 0;
    try {
      await notifier.cancelAll();
      if (hasNotifications) setSettings({ notificationIds: [] });
      clearProblem("cancelFailed");
      if (problem.getState() === "permissionDenied" && (await notifier.getPermission()) === "granted") {
        clearProblem("permissionDenied");
      }
    } catch {
      if (hasNotifications) problem.setState("cancelFailed");
    }
  }

  function applySettings(onScheduleFailure: () => void): Promise<void> {
    return notifierQueue.run(() =>
      store.getState().value.enabled
        ? scheduleNotifications().catch(onScheduleFailure)
        : removeNotifications(),
    );
  }

  store.subscribe(({ readProblem }) => {
    if (readProblem !== "failed") clearProblem("readFailed");
  });

  return {
    ...store,
    problem,
    async update(changes) {
      // The screen shows the default settings, so a change based on them would overwrite the stored ones.
      if (store.getState().readProblem === "failed") return problem.setState("readFailed");
      const { enabled, weekdays } = { ...store.getState().value, ...changes };
      if (enabled && weekdays.length === 0) return problem.setState("noWeekday");
      problem.setState(null);
      setSettings(changes);
      if (changes.enabled === true) shouldPrompt = true;
      await applySettings(() => disableReminders("scheduleFailed"));
    },
    async reschedule() {
      // After a failed read the settings are unknown, so the scheduled notifications stay as they are.
      if (store.getState().readProblem === "failed") return;
      // Not user-initiated, so a failure keeps `enabled` and the next reschedule tries again.
      await applySettings(() => {
        if (store.getState().value.enabled) problem.setState("scheduleFailed");
      });
    },
    cancelNotifications() {
      setSettings({ enabled: false });
      return notifierQueue.run(() => notifier.cancelAll());
    },
  };
}
