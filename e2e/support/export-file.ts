import { CARD_STEPS } from "@/domain/steps";

const CARD_IDS = {
  2: "feeling-overwhelmed",
  3: "sensation-tight-chest",
  4: "emotion-fear",
  5: "need-rest",
  6: "resource-short-walk",
  7: "phrase-one-step",
};

/** Returns an export file with one pin and `sessionCount` daily sessions titled "Restored 1", "Restored 2", etc. */
export function createExportFile(sessionCount: number): string {
  const sessions = Array.from({ length: sessionCount }, (_, index) => {
    const timestamp = new Date(Date.UTC(2025, 0, 1 + index, 12)).toISOString();
    return {
      id: `session-${index}`,
      mode: "individual",
      title: `Restored ${index + 1}`,
      status: "completed",
      currentStep: 7,
      createdAt: timestamp,
      updatedAt: timestamp,
      completedAt: timestamp,
    };
  });
  const exportedAt = "2026-01-01T12:00:00.000Z";
  return JSON.stringify({
    schemaVersion: 1,
    exportedAt,
    sessions,
    participants: sessions.map(({ id }) => ({ id: `${id}-me`, sessionId: id, name: "Me", order: 0 })),
    selections: sessions.flatMap(({ id, createdAt }) =>
      CARD_STEPS.map((step) => ({
        id: `${id}-step-${step}`,
        sessionId: id,
        participantId: `${id}-me`,
        step,
        cardId: CARD_IDS[step],
        createdAt,
      })),
    ),
    pins: [{ cardId: "need-sleep", pinnedAt: exportedAt }],
  });
}
