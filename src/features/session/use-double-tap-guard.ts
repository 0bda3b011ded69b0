import { useIsFocused } from "expo-router";
import { useCallback, useEffect, useRef } from "react";

import { DOUBLE_TAP_INTERVAL_MS } from "@/design-system/motion";

/** Returns a function that runs its `action` unless `positionKey` changed within the double-tap interval. */
export function useDoubleTapGuard(positionKey: string | undefined): (action: () => void) => void {
  const lastChangeTime = useRef(0);
  // The interval restarts once a new position has rendered, which on a slow phone is well after the tap,
  // and when a screen above this one closes.
  const isFocused = useIsFocused();
  useEffect(() => {
    lastChangeTime.current = performance.now();
  }, [positionKey, isFocused]);
  return useCallback((action) => {
    if (performance.now() - lastChangeTime.current < DOUBLE_TAP_INTERVAL_MS) return;
    lastChangeTime.current = performance.now();
    action();
  }, []);
}
