import * as fc from "fast-check";

import { addParticipant, moveParticipant, removeParticipant, renameParticipant } from "@/domain/participants";
import { getCurrentSelections, setCustomPhrase, setNote } from "@/domain/selections";
import type { Draft } from "@/domain/session";
import { type CardStep, DECK_BY_STEP } from "@/domain/steps";
import { moveToNextPosition, moveToPreviousPosition } from "@/domain/turns";

import { createTestId } from "../../support/sessions";

import { completeAllScreens, completeScreen, createIdentity, toggleCards } from "./draft-actions";

const CARD_SLUGS = ["a", "b", "c", "d", "e", "f", "default", "cannot-say"];

interface EditInput {
  index: number;
  text: string;
}

type Edit = (draft: Draft, input: EditInput) => Draft;

const getParticipantIndex = (draft: Draft, index: number) => index % draft.participants.length;
const getParticipantId = (draft: Draft, index: number) =>
  draft.participants[getParticipantIndex(draft, index)]!.id;

const PARTICIPANT_EDITS: Edit[] = [
  (draft) => addParticipant(draft, createTestId()),
  (draft, { index, text }) => renameParticipant(draft, getParticipantId(draft, index), text),
  (draft, { index }) => moveParticipant(draft, getParticipantIndex(draft, index), 0),
  (draft, { index }) => removeParticipant(draft, getParticipantId(draft, index)),
];
const SITUATION_EDITS: Edit[] = [
  (draft, { text }) => ({ ...draft, title: text }),
  (draft, { text }) => ({ ...draft, description: text }),
];
const CARD_EDITS: Edit[] = [
  (draft, { index }) =>
    toggleCards(draft, `${DECK_BY_STEP[draft.currentStep as CardStep]}-${CARD_SLUGS[index]}`),
  (draft, { text }) => setNote(draft, getCurrentSelections(draft)[0]?.id ?? "", text),
];
const PHRASE_EDITS: Edit[] = [
  ...CARD_EDITS,
  (draft, { text }) => setCustomPhrase(draft, text, createIdentity()),
];

function getScreenEdits({ screen, currentStep }: Draft): Edit[] {
  if (screen === "participants") return PARTICIPANT_EDITS;
  if (screen === "board") return [moveToPreviousPosition];
  if (currentStep === 1) return SITUATION_EDITS;
  return currentStep === 7 ? PHRASE_EDITS : CARD_EDITS;
}

const NAVIGATIONS = { moveToNextPosition, moveToPreviousPosition, completeScreen, completeAllScreens };

export type DraftEdit = keyof typeof NAVIGATIONS | (EditInput & { editIndex: number });

/** One thing that a user does inside a session: a navigation, or an edit that the current screen offers. */
export const draftEditArbitrary: fc.Arbitrary<DraftEdit> = fc.oneof(
  fc.constantFrom<DraftEdit>(
    "moveToNextPosition",
    "moveToPreviousPosition",
    "completeScreen",
    "completeScreen",
    "completeAllScreens",
  ),
  fc.record({
    editIndex: fc.nat(11),
    index: fc.nat(CARD_SLUGS.length - 1),
    text: fc.oneof(fc.constantFrom("", " ", "Ana"), fc.string({ unit: "binary", maxLength: 15 })),
  }),
);

export function applyDraftEdit(draft: Draft, edit: DraftEdit): Draft {
  if (typeof edit === "string") return NAVIGATIONS[edit](draft);
  const edits = getScreenEdits(draft);
  return edits[edit.editIndex % edits.length]!(draft, edit);
}
