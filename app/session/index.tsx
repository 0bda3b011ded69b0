import { useFocusEffect } from "expo-router";
import { type ReactElement, useCallback, useState } from "react";

import type { CompletedSession } from "@/domain/session";
import { DraftBoard } from "@/features/session/draft-board";
import { ExitDialog } from "@/features/session/exit-dialog";
import { ModeChoice } from "@/features/session/mode-choice";
import { ParticipantList } from "@/features/session/participant-list";
import { SaveConfirmation } from "@/features/session/save-confirmation";
import { StepScreen } from "@/features/session/step-screen";
import { useSessionNavigation } from "@/features/session/use-session-navigation";
import { useDraft, useStores } from "@/store/stores-provider";

/** The draft alone decides what this route shows, so no link or gesture can open a step out of order. */
export default function SessionScreen(): ReactElement {
  const { history } = useStores();
  const screen = useDraft((draft) => draft.screen);
  const hasDraft = screen !== undefined;
  const [savedSession, setSavedSession] = useState<CompletedSession>();
  const navigation = useSessionNavigation(savedSession);
  // Reading history in the background would compete with card taps.
  useFocusEffect(useCallback(() => (hasDraft ? history.pauseLoading() : undefined), [hasDraft, history]));

  function renderScreen(): ReactElement {
    if (savedSession) return <SaveConfirmation session={savedSession} navigation={navigation} />;
    if (screen === "participants") return <ParticipantList navigation={navigation} />;
    if (screen === "step") return <StepScreen navigation={navigation} />;
    if (screen === "board") return <DraftBoard navigation={navigation} onSaved={setSavedSession} />;
    return <ModeChoice navigation={navigation} />;
  }

  return (
    <>
      {renderScreen()}
      {navigation.exitConfirmation && <ExitDialog {...navigation.exitConfirmation} />}
    </>
  );
}
