import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

import { getLocalDate } from "@/domain/local-date";

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener("change", onChange);
  return () => subscription.remove();
}

/** Returns the device's calendar date, read again on every render and on return to the foreground. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToAppState, () => getLocalDate(new Date()));
}
