import { useCalendars } from "expo-localization";
import { type ReactElement, useEffect, useState } from "react";
import { AppState } from "react-native";

import { useTranslator } from "@/i18n/use-translator";
import { useStores } from "@/store/stores-provider";

/** Lets the first screen paint before the tasks load their modules, call the system and read history. */
const START_DELAY_MS = 250;

/** Starts the work that no screen waits for. */
export function BackgroundTasks(): ReactElement | null {
  const [isStarted, setIsStarted] = useState(false);
  useEffect(() => {
    const timeout = setTimeout(() => setIsStarted(true), START_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);
  return isStarted ? <StartedTasks /> : null;
}

function StartedTasks(): null {
  const { history, reminders, services } = useStores();
  const { language } = useTranslator();
  const [{ timeZone }] = useCalendars();

  useEffect(() => {
    // A receiving app may read a shared file long after the share call resolves, so files stay until now.
    // After a failure the next launch purges them.
    services.fileSharer.purgeCache().catch(() => undefined);
    void history.loadRemaining();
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
