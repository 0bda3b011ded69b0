import type { ReactElement } from "react";

import { getSelectionLabel } from "@/components/card/card-appearance";
import { ScreenTitle } from "@/components/screen-title";
import { getSelections } from "@/domain/session";
import { type CardStep, isSkipCardId } from "@/domain/steps";
import type { StringKey } from "@/i18n/translator";
import { useTranslator } from "@/i18n/use-translator";
import { useDraft } from "@/store/stores-provider";

/** Steps that build on an earlier one repeat the participant's cards from it. */
const RECAPS: Partial<Record<CardStep, { sourceStep: CardStep; messageKey: StringKey }>> = {
  4: { sourceStep: 2, messageKey: "session.feelingsRecap" },
  6: { sourceStep: 5, messageKey: "session.needsRecap" },
};

/** The no-break space keeps the dot from starting a line. */
const LABEL_SEPARATOR = "\u00A0· ";

export function StepQuestion({ step }: { step: CardStep }): ReactElement {
  const translator = useTranslator();
  const recap = RECAPS[step];
  const recapText = useDraft((draft) => {
    if (recap === undefined) return undefined;
    const labels = getSelections(draft, recap.sourceStep, draft.currentParticipantId)
      .filter(({ cardId }) => !isSkipCardId(cardId))
      .map((selection) => getSelectionLabel(selection, translator));
    return labels.length === 0
      ? undefined
      : translator.t(recap.messageKey, { cards: labels.join(LABEL_SEPARATOR) });
  });
  return <ScreenTitle title={translator.t(`questions.${step}`)} body={recapText} isSmall />;
}
