import { addParticipant } from "./participants";
import type { Draft, SessionMode } from "./session";
import { SITUATION_STEP } from "./steps";
import { isBlank } from "./text";

/** Stored name of an individual session's implicit participant. It is exported but never displayed. */
const INDIVIDUAL_PARTICIPANT_NAME = "Me";

export function createDraft(mode: SessionMode, createdAt: string, createId: () => string): Draft {
  const isIndividual = mode === "individual";
  const firstParticipant = {
    id: createId(),
    name: isIndividual ? INDIVIDUAL_PARTICIPANT_NAME : "",
    colorIndex: 0,
  };
  const draft: Draft = {
    id: createId(),
    mode,
    title: "",
    description: "",
    participants: [firstParticipant],
    selections: [],
    createdAt,
    updatedAt: createdAt,
    screen: isIndividual ? "step" : "participants",
    currentStep: SITUATION_STEP,
    currentParticipantId: firstParticipant.id,
    hasSeenUrgentCareNotice: false,
  };
  return isIndividual ? draft : addParticipant(draft, createId());
}

export function isDraftEmpty(draft: Draft): boolean {
  const hasNames = draft.mode === "collective" && draft.participants.some(({ name }) => !isBlank(name));
  return !hasNames && isBlank(draft.title) && isBlank(draft.description) && draft.selections.length === 0;
}

/** Returns a copy of `draft` that shares no session, participant or selection id with it. */
export function copyDraft(draft: Draft, createId: () => string): Draft {
  const copiedIds = new Map(draft.participants.map(({ id }) => [id, createId()]));
  const getCopiedId = (participantId: string): string => copiedIds.get(participantId) ?? participantId;
  return {
    ...draft,
    id: createId(),
    currentParticipantId: getCopiedId(draft.currentParticipantId),
    participants: draft.participants.map((participant) => ({
      ...participant,
      id: getCopiedId(participant.id),
    })),
    selections: draft.selections.map((selection) => ({
      ...selection,
      id: createId(),
      participantId: getCopiedId(selection.participantId),
    })),
  };
}
