import type { Session } from "@/domain/session";
import { CARD_STEPS, DECK_BY_STEP, getSkipCardId, STEP_BY_DECK } from "@/domain/steps";

/** Every participant of `session` skips every step, so the board has no shared card and no phrase. */
export function replaceWithSkipCards(session: Session): Session {
  const selections = CARD_STEPS.flatMap((step) =>
    session.participants.map(({ id: participantId }) => ({
      id: `${participantId}-${step}`,
      participantId,
      step,
      cardId: getSkipCardId(DECK_BY_STEP[step]),
      createdAt: session.createdAt,
    })),
  );
  return { ...session, selections };
}

/** The feelings and phrases of `session` get card ids that this release does not bundle. */
export function replaceWithUnknownCards(session: Session): Session {
  const selections = session.selections.map((selection) =>
    selection.step === STEP_BY_DECK.feeling || selection.step === STEP_BY_DECK.phrase
      ? { ...selection, cardId: `${selection.cardId}-removed` }
      : selection,
  );
  return { ...session, selections };
}
