import * as z from "zod/mini";

import { LANGUAGES } from "@/domain/language";
import type { Pin } from "@/domain/pins";
import {
  type CompletedSession,
  type Draft,
  DRAFT_SCREENS,
  MAX_PARTICIPANT_COUNT,
  MAX_SELECTION_COUNT,
  MAX_TEXT_LENGTHS,
  type Session,
  SESSION_MODES,
} from "@/domain/session";
import type { Preferences, ReminderSettings } from "@/domain/settings";
import { CARD_STEPS, STEPS } from "@/domain/steps";

/** Version of both the stored documents and the export file. */
export const SCHEMA_VERSION = 1;

/** Bounds a session document far below the 2 MB that Android can read back. */
const MAX_SESSION_SELECTION_COUNT = MAX_PARTICIPANT_COUNT * CARD_STEPS.length * MAX_SELECTION_COUNT;

const idSchema = z.string().check(z.regex(/^[\w-]{1,64}$/));
const timestampSchema = z.iso.datetime();

function createTextSchema(maxLength: number): z.ZodMiniString<string> {
  return z.string().check(z.maxLength(maxLength));
}

/** Field schemas that the stored documents and the export file share. */
export const fieldSchemas = {
  id: idSchema,
  mode: z.enum(SESSION_MODES),
  title: createTextSchema(MAX_TEXT_LENGTHS.title),
  description: createTextSchema(MAX_TEXT_LENGTHS.description),
  name: createTextSchema(MAX_TEXT_LENGTHS.name),
  note: createTextSchema(MAX_TEXT_LENGTHS.note),
  customText: createTextSchema(MAX_TEXT_LENGTHS.customText),
  colorIndex: z.int().check(z.gte(0), z.lt(MAX_PARTICIPANT_COUNT)),
  cardStep: z.literal(CARD_STEPS),
  step: z.literal(STEPS),
  screen: z.enum(DRAFT_SCREENS),
  localDate: z.iso.date(),
};

const sessionShape = {
  id: idSchema,
  mode: fieldSchemas.mode,
  title: fieldSchemas.title,
  description: fieldSchemas.description,
  participants: z.array(
    z.object({ id: idSchema, name: fieldSchemas.name, colorIndex: fieldSchemas.colorIndex }),
  ),
  selections: z.array(
    z.object({
      id: idSchema,
      participantId: idSchema,
      step: fieldSchemas.cardStep,
      cardId: z.optional(idSchema),
      customText: z.optional(fieldSchemas.customText),
      note: z.optional(fieldSchemas.note),
      createdAt: timestampSchema,
    }),
  ),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
};

/** Checks the counts and references that the field schemas cannot. */
export function isSessionConsistent({ mode, participants, selections }: Session): boolean {
  const participantIds = new Set(participants.map(({ id }) => id));
  return (
    participants.length >= 1 &&
    participants.length <= (mode === "individual" ? 1 : MAX_PARTICIPANT_COUNT) &&
    selections.length <= MAX_SESSION_SELECTION_COUNT &&
    selections.every(
      ({ participantId, cardId, customText }) =>
        participantIds.has(participantId) && (cardId !== undefined || customText !== undefined),
    )
  );
}

export const completedSessionSchema: z.ZodMiniType<CompletedSession> = z
  .object({ ...sessionShape, completedAt: timestampSchema, completedLocalDate: fieldSchemas.localDate })
  .check(z.refine(isSessionConsistent));

export const draftSchema: z.ZodMiniType<Draft> = z
  .object({
    ...sessionShape,
    screen: fieldSchemas.screen,
    currentStep: fieldSchemas.step,
    currentParticipantId: idSchema,
    hasSeenUrgentCareNotice: z.boolean(),
  })
  .check(z.refine(isSessionConsistent));

export const pinsSchema: z.ZodMiniType<Pin[]> = z.array(
  z.object({ cardId: idSchema, pinnedAt: timestampSchema, sessionId: z.optional(idSchema) }),
);

export const preferencesSchema: z.ZodMiniType<Preferences> = z.object({
  language: z.nullable(z.enum(LANGUAGES)),
  disclaimerAcknowledged: z.boolean(),
});

export const reminderSettingsSchema: z.ZodMiniType<ReminderSettings> = z.object({
  enabled: z.boolean(),
  weekdays: z.array(z.int().check(z.gte(1), z.lte(7))),
  time: z.iso.time({ precision: -1 }),
  notificationIds: z.array(z.string()),
});
