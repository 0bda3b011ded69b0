import { useCalendars } from "expo-localization";
import { useEffect } from "react";
import { AppState } from "react-native";

import { useTranslator } from "@/i18n/use-translator";
import { useStores } from "@/store/stores-provider";

/** Lets the first screen paint before history is read. */
const HISTORY_LOAD_DELAY_MS = 250;

/** Starts the work that no screen waits for. */
export function BackgroundTasks(): null {
  const { history, reminders, services } = useStores();
  const { language } = useTranslator();
  const [{ timeZone }] = useCalendars();

  useEffect(() => {
    // A receiving app may read a shared file long after the share call resolves, so files stay until now.
    // After a failure the next launch purges them.
    services.fileSharer.purgeCache().catch(() => undefined);
    const timeout = setTimeout(() => void history.loadRemaining(), HISTORY_LOAD_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [history, services]);

  // A notification's text and time zone are fixed when it is scheduled, and the permission can be revoked.
  useEffect(() => {
    void reminders.reschedule();
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") void reminders.reschedule();
    });
    return () => subscription.remove();
  }, [reminders, language, timeZone]);

  return null;
}
