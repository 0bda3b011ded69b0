import type { CardStep, Step } from "./steps";

export const SESSION_MODES = ["individual", "collective"] as const;
export const DRAFT_SCREENS = ["participants", "step", "board"] as const;

/** Lengths are in UTF-16 code units, the unit of `TextInput.maxLength`. */
export const MAX_TEXT_LENGTHS = {
  name: 30,
  title: 80,
  description: 1000,
  note: 280,
  customText: 200,
} as const;
export const MIN_PARTICIPANT_COUNT = 2;
export const MAX_PARTICIPANT_COUNT = 8;
export const MAX_SELECTION_COUNT = 5;

export type SessionMode = (typeof SESSION_MODES)[number];

export interface Participant {
  id: string;
  name: string;
  /** Unique within the session and independent of the turn order. */
  colorIndex: number;
}

export interface Selection {
  id: string;
  participantId: string;
  step: CardStep;
  cardId?: string;
  customText?: string;
  note?: string;
  createdAt: string;
}

/** Timestamps are ISO 8601 in UTC. `participants` is in turn order. */
export interface Session {
  id: string;
  mode: SessionMode;
  title: string;
  description: string;
  participants: Participant[];
  selections: Selection[];
  createdAt: string;
  updatedAt: string;
}

export interface Draft extends Session {
  screen: (typeof DRAFT_SCREENS)[number];
  currentStep: Step;
  currentParticipantId: string;
  hasSeenUrgentCareNotice: boolean;
}

export interface Completion {
  completedAt: string;
  /** The device's calendar date at `completedAt`, as YYYY-MM-DD. */
  completedLocalDate: string;
}

export type CompletedSession = Session & Completion;

export function completeDraft(draft: Draft, completion: Completion): CompletedSession {
  const { id, mode, title, description, participants, selections, createdAt, updatedAt } = draft;
  return { id, mode, title, description, participants, selections, createdAt, updatedAt, ...completion };
}

export function getSelections(session: Session, step: Step, participantId: string): Selection[] {
  return session.selections.filter(
    (selection) => selection.step === step && selection.participantId === participantId,
  );
}

export function hasSelections(session: Session, participantId: string): boolean {
  return session.selections.some((selection) => selection.participantId === participantId);
}

/** Returns `session` reduced to one participant and that participant's selections. */
export function filterByParticipant(session: Session, participantId: string): Session {
  return {
    ...session,
    participants: session.participants.filter((participant) => participant.id === participantId),
    selections: session.selections.filter((selection) => selection.participantId === participantId),
  };
}

export function omitNotesAndDescription(session: Session): Session {
  return {
    ...session,
    description: "",
    selections: session.selections.map((selection) => ({ ...selection, note: undefined })),
  };
}
