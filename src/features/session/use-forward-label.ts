import { SITUATION_STEP, STEP_BY_DECK } from "@/domain/steps";
import { getCurrentParticipantIndex } from "@/domain/turns";
import { useTranslator } from "@/i18n/use-translator";
import { useDraft } from "@/store/stores-provider";

export function useForwardLabel(): string {
  const { t } = useTranslator();
  const labelKey = useDraft((draft) => {
    if (draft.currentStep === SITUATION_STEP) return "next";
    if (getCurrentParticipantIndex(draft) < draft.participants.length - 1) return "nextPerson";
    return draft.currentStep === STEP_BY_DECK.phrase ? "finish" : "nextStep";
  });
  return t(`session.forward.${labelKey ?? "next"}`);
}
