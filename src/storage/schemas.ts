import * as v from "valibot";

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

export const integerSchema = v.pipe(v.number(), v.safeInteger());
export const offsetTimestampSchema = v.pipe(v.string(), v.isoTimestamp(), v.check(isExistingDate));

const idSchema = v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/));
const timestampSchema = v.pipe(offsetTimestampSchema, v.regex(/T.+Z$/));

/** Valibot's ISO formats accept days up to 31 in every month. `text` starts with YYYY-MM-DD. */
function isExistingDate(text: string): boolean {
  const day = Number(text.slice(8, 10));
  return day <= 28 || new Date(text.slice(0, 10)).getUTCDate() === day;
}

function createTextSchema(maxLength: number): v.GenericSchema<unknown, string> {
  return v.pipe(v.string(), v.maxLength(maxLength));
}

/** Field schemas that the stored documents and the export file share. */
export const fieldSchemas = {
  id: idSchema,
  mode: v.picklist(SESSION_MODES),
  title: createTextSchema(MAX_TEXT_LENGTHS.title),
  description: createTextSchema(MAX_TEXT_LENGTHS.description),
  name: createTextSchema(MAX_TEXT_LENGTHS.name),
  note: createTextSchema(MAX_TEXT_LENGTHS.note),
  customText: createTextSchema(MAX_TEXT_LENGTHS.customText),
  colorIndex: v.pipe(integerSchema, v.minValue(0), v.ltValue(MAX_PARTICIPANT_COUNT)),
  cardStep: v.picklist(CARD_STEPS),
  step: v.picklist(STEPS),
  screen: v.picklist(DRAFT_SCREENS),
  localDate: v.pipe(v.string(), v.isoDate(), v.check(isExistingDate)),
};

const sessionShape = {
  id: idSchema,
  mode: fieldSchemas.mode,
  title: fieldSchemas.title,
  description: fieldSchemas.description,
  participants: v.array(
    v.object({ id: idSchema, name: fieldSchemas.name, colorIndex: fieldSchemas.colorIndex }),
  ),
  selections: v.array(
    v.object({
      id: idSchema,
      participantId: idSchema,
      step: fieldSchemas.cardStep,
      cardId: v.optional(idSchema),
      customText: v.optional(fieldSchemas.customText),
      note: v.optional(fieldSchemas.note),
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

export const completedSessionSchema: v.GenericSchema<unknown, CompletedSession> = v.pipe(
  v.object({ ...sessionShape, completedAt: timestampSchema, completedLocalDate: fieldSchemas.localDate }),
  v.check((session) => isSessionConsistent(session)),
);

export const draftSchema: v.GenericSchema<unknown, Draft> = v.pipe(
  v.object({
    ...sessionShape,
    screen: fieldSchemas.screen,
    currentStep: fieldSchemas.step,
    currentParticipantId: idSchema,
    hasSeenUrgentCareNotice: v.boolean(),
  }),
  v.check((session) => isSessionConsistent(session)),
);

export const pinsSchema: v.GenericSchema<unknown, Pin[]> = v.array(
  v.object({ cardId: idSchema, pinnedAt: timestampSchema, sessionId: v.optional(idSchema) }),
);

export const preferencesSchema: v.GenericSchema<unknown, Preferences> = v.object({
  language: v.nullable(v.picklist(LANGUAGES)),
  disclaimerAcknowledged: v.boolean(),
});

export const reminderSettingsSchema: v.GenericSchema<unknown, ReminderSettings> = v.object({
  enabled: v.boolean(),
  weekdays: v.array(v.pipe(integerSchema, v.minValue(1), v.maxValue(7))),
  time: v.pipe(v.string(), v.isoTime()),
  notificationIds: v.array(v.string()),
});
