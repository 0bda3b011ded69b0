import { type Href, router, useFocusEffect } from "expo-router";
import { useCallback, useMemo, useState } from "react";
import { BackHandler, Keyboard } from "react-native";

import { triggerHaptic } from "@/design-system/haptics";
import { isDraftEmpty } from "@/domain/draft";
import type { CompletedSession } from "@/domain/session";
import { canGoBack, getPositionKey, moveToNextPosition, moveToPreviousPosition } from "@/domain/turns";
import { useDraft, useStores } from "@/store/stores-provider";

import { useDoubleTapGuard } from "./use-double-tap-guard";

export interface SessionNavigation {
  goForward: () => void;
  goBack: () => void;
  /** In a collective session both exits first open the exit dialog. */
  exitToHome: () => void;
  exitToHistory: (savedId: string) => void;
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
    function exitSession(destination: Href): void {
      Keyboard.dismiss();
      if (isCollective) setPendingExit({ destination });
      else router.dismissTo(destination);
    }
    function goToPreviousScreen(): void {
      const { value } = draft.getState();
      if (value !== null && canGoBack(value)) draft.update(moveToPreviousPosition);
      else if (value !== null && isDraftEmpty(value)) void draft.discard();
      else exitSession("/");
    }
    function goToNextScreen(): void {
      triggerHaptic();
      draft.update(moveToNextPosition);
    }
    return {
      exitToHome: () => exitSession("/"),
      exitToHistory: (savedId) => exitSession({ pathname: "/history", params: { savedId } }),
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
