import { type Href, router, useFocusEffect, useIsFocused } from "expo-router";
import { useCallback, useEffect, useMemo, useRef, useState } from "react";
import { BackHandler, Keyboard } from "react-native";

import { triggerHaptic } from "@/design-system/haptics";
import { isDraftEmpty } from "@/domain/draft";
import type { CompletedSession } from "@/domain/session";
import { canGoBack, getPositionKey, moveToNextPosition, moveToPreviousPosition } from "@/domain/turns";
import { useDraft, useStores } from "@/store/stores-provider";

/** The main button keeps its position from screen to screen, so the second tap of a double tap would hit the next one. */
const DOUBLE_TAP_INTERVAL_MS = 400;

export interface SessionNavigation {
  goForward: () => void;
  goBack: () => void;
  /** Leaves the flow, by default to Home. A collective session first asks for the phone to be handed back. */
  exitSession: (destination?: Href) => void;
  /** Runs `action` unless the screen has only just changed. */
  runUnlessDoubleTap: (action: () => void) => void;
  /** Set while the exit dialog is open. */
  exitConfirmation?: { onConfirm: () => void; onCancel: () => void };
}

export function useSessionNavigation(savedSession: CompletedSession | undefined): SessionNavigation {
  const { draft } = useStores();
  const runUnlessDoubleTap = useDoubleTapGuard(useDraft(getPositionKey));
  const draftMode = useDraft(({ mode }) => mode);
  const isCollective = (savedSession?.mode ?? draftMode) === "collective";
  const [pendingExit, setPendingExit] = useState<{ destination: Href }>();

  const navigation = useMemo<SessionNavigation>(() => {
    function exitSession(destination: Href = "/"): void {
      Keyboard.dismiss();
      if (isCollective) setPendingExit({ destination });
      else router.dismissTo(destination);
    }
    function goToPreviousScreen(): void {
      const { value } = draft.getState();
      if (value !== null && canGoBack(value)) draft.update(moveToPreviousPosition);
      else if (value !== null && isDraftEmpty(value)) void draft.discard();
      else exitSession();
    }
    function goToNextScreen(): void {
      triggerHaptic();
      draft.update(moveToNextPosition);
    }
    return {
      exitSession,
      runUnlessDoubleTap,
      goBack: () => runUnlessDoubleTap(goToPreviousScreen),
      goForward: () => runUnlessDoubleTap(goToNextScreen),
      exitConfirmation: pendingExit && {
        onCancel: () => setPendingExit(undefined),
        onConfirm() {
          setPendingExit(undefined);
          router.dismissTo(pendingExit.destination);
        },
      },
    };
  }, [draft, isCollective, pendingExit, runUnlessDoubleTap]);

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
        navigation.goBack();
        return true;
      });
      return () => subscription.remove();
    }, [navigation]),
  );
  return navigation;
}

function useDoubleTapGuard(positionKey: string | undefined): (action: () => void) => void {
  const lastChangeTime = useRef(0);
  // The interval restarts once a new position has rendered, which on a slow phone is well after the tap,
  // and when a screen above this one closes.
  const isFocused = useIsFocused();
  useEffect(() => {
    lastChangeTime.current = Date.now();
  }, [positionKey, isFocused]);
  return useCallback((action) => {
    if (Math.abs(Date.now() - lastChangeTime.current) < DOUBLE_TAP_INTERVAL_MS) return;
    lastChangeTime.current = Date.now();
    action();
  }, []);
}
