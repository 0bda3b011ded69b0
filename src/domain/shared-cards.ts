import type { Participant, Session } from "./session";
import { type CardStep, isSkipCardId, STEP_BY_DECK } from "./steps";

export interface SharedCard {
  cardId: string;
  step: CardStep;
  participants: Participant[];
}

/** Returns the cards that two or more participants chose: needs first, then by participant count, then by step. */
export function findSharedCards(session: Session): SharedCard[] {
  const cardsById = new Map<string, SharedCard>();
  for (const participant of session.participants) {
    for (const { cardId, step, participantId } of session.selections) {
      if (participantId !== participant.id || cardId === undefined || isSkipCardId(cardId)) continue;
      const card = cardsById.get(cardId) ?? { cardId, step, participants: [] };
      if (!card.participants.includes(participant)) card.participants.push(participant);
      cardsById.set(cardId, card);
    }
  }
  return [...cardsById.values()]
    .filter(({ participants }) => participants.length > 1)
    .sort(compareSharedCards);
}

function compareSharedCards(first: SharedCard, second: SharedCard): number {
  return (
    Number(second.step === STEP_BY_DECK.need) - Number(first.step === STEP_BY_DECK.need) ||
    second.participants.length - first.participants.length ||
    first.step - second.step
  );
}
