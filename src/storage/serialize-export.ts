import type { Pin } from "@/domain/pins";
import type { CompletedSession, Draft, Session } from "@/domain/session";
import { STEP_BY_DECK } from "@/domain/steps";

import { SCHEMA_VERSION } from "./schemas";

export interface ExportContent {
  sessions: CompletedSession[];
  draft: Draft | null;
  pins: Pin[];
}

/** Returns the export file's JSON: flat collections that refer to each other by id. */
export function serializeExport({ sessions, draft, pins }: ExportContent, exportedAt: string): string {
  const allSessions: Session[] = draft ? [...sessions, draft] : sessions;
  return JSON.stringify({
    schemaVersion: SCHEMA_VERSION,
    exportedAt,
    sessions: [...sessions.map(toCompletedRecord), ...(draft ? [toDraftRecord(draft)] : [])],
    participants: allSessions.flatMap(({ id: sessionId, participants }) =>
      participants.map(({ id, name, colorIndex }, order) => ({ id, sessionId, name, order, colorIndex })),
    ),
    selections: allSessions.flatMap(({ id: sessionId, selections }) =>
      selections.map(({ id, participantId, step, cardId, customText, note, createdAt }) => ({
        id,
        sessionId,
        participantId,
        step,
        cardId,
        customText,
        note,
        createdAt,
      })),
    ),
    pins,
  });
}

function toSessionRecord({ id, mode, title, description, createdAt, updatedAt }: Session): object {
  return { id, mode, title, description: description || undefined, createdAt, updatedAt };
}

function toCompletedRecord(session: CompletedSession): object {
  const { completedAt, completedLocalDate } = session;
  return {
    ...toSessionRecord(session),
    status: "completed",
    currentStep: STEP_BY_DECK.phrase,
    completedAt,
    completedLocalDate,
  };
}

function toDraftRecord(draft: Draft): object {
  const { currentStep, screen, currentParticipantId, hasSeenUrgentCareNotice } = draft;
  return {
    ...toSessionRecord(draft),
    status: "draft",
    currentStep,
    screen,
    currentParticipantId,
    hasSeenUrgentCareNotice,
  };
}
