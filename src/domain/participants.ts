import {
  type Draft,
  hasSelections,
  MAX_PARTICIPANT_COUNT,
  MIN_PARTICIPANT_COUNT,
  type Participant,
} from "./session";
import { isBlank, normalizeForSearch } from "./text";

export function addParticipant(draft: Draft, participantId: string): Draft {
  if (draft.participants.length >= MAX_PARTICIPANT_COUNT) return draft;
  const usedColorIndexes = new Set(draft.participants.map(({ colorIndex }) => colorIndex));
  let colorIndex = 0;
  while (usedColorIndexes.has(colorIndex)) colorIndex += 1;
  return { ...draft, participants: [...draft.participants, { id: participantId, name: "", colorIndex }] };
}

export function renameParticipant(draft: Draft, participantId: string, name: string): Draft {
  return {
    ...draft,
    participants: draft.participants.map((participant) =>
      participant.id === participantId ? { ...participant, name } : participant,
    ),
  };
}

export function moveParticipant(draft: Draft, fromIndex: number, toIndex: number): Draft {
  if (toIndex < 0 || toIndex >= draft.participants.length) return draft;
  const participants = [...draft.participants];
  participants.splice(toIndex, 0, ...participants.splice(fromIndex, 1));
  return setParticipants(draft, participants);
}

export function removeParticipant(draft: Draft, participantId: string): Draft {
  if (draft.participants.length <= MIN_PARTICIPANT_COUNT) return draft;
  const participants = draft.participants.filter(({ id }) => id !== participantId);
  return {
    ...setParticipants(draft, participants),
    selections: draft.selections.filter((selection) => selection.participantId !== participantId),
  };
}

/** Removes the rows that have neither a name nor a selection. */
export function removeUnusedParticipants(draft: Draft): Draft {
  return {
    ...draft,
    participants: draft.participants.filter(({ id, name }) => !isBlank(name) || hasSelections(draft, id)),
  };
}

export function isParticipantListValid(participants: Participant[]): boolean {
  return participants.length >= MIN_PARTICIPANT_COUNT && participants.every(({ name }) => !isBlank(name));
}

/** Returns the name as typed, numbered if another participant has the same one. */
export function getDistinctName(participant: Participant, participants: Participant[]): string {
  const normalizedName = normalizeForSearch(participant.name);
  const sameNameParticipants = participants.filter(({ name }) => normalizeForSearch(name) === normalizedName);
  if (sameNameParticipants.length < 2) return participant.name;
  const ordinal = sameNameParticipants.filter(
    ({ colorIndex }) => colorIndex <= participant.colorIndex,
  ).length;
  return `${participant.name} (${ordinal})`;
}

/** The list is edited before any turn, when the current participant is the first one. */
function setParticipants(draft: Draft, participants: Participant[]): Draft {
  return { ...draft, participants, currentParticipantId: participants[0]?.id ?? draft.currentParticipantId };
}
