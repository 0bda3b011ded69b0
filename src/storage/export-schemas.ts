import * as v from "valibot";

import { fieldSchemas, integerSchema, offsetTimestampSchema } from "./schemas";

/** Accepts any UTC offset and converts to UTC. */
const timestampSchema = v.pipe(
  offsetTimestampSchema,
  v.check((timestamp) => !Number.isNaN(Date.parse(timestamp))),
  v.transform((timestamp) => new Date(timestamp).toISOString()),
);

/** What every version of the format has. Other apps' files have a `schemaVersion` too. */
export const exportHeaderSchema = v.object({
  schemaVersion: v.pipe(integerSchema, v.minValue(1)),
  sessions: v.array(v.unknown()),
});

export const exportCollectionsSchema = v.object({
  sessions: v.array(v.unknown()),
  participants: v.array(v.unknown()),
  selections: v.array(v.unknown()),
  pins: v.array(v.unknown()),
});

export const sessionRecordSchema = v.object({
  id: fieldSchemas.id,
  mode: fieldSchemas.mode,
  title: fieldSchemas.title,
  description: v.nullish(fieldSchemas.description),
  status: v.picklist(["draft", "completed"]),
  currentStep: fieldSchemas.step,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  completedAt: v.nullish(timestampSchema),
  completedLocalDate: v.nullish(fieldSchemas.localDate),
  screen: v.nullish(fieldSchemas.screen),
  currentParticipantId: v.nullish(fieldSchemas.id),
  hasSeenUrgentCareNotice: v.nullish(v.boolean()),
});

export const participantRecordSchema = v.object({
  id: fieldSchemas.id,
  sessionId: fieldSchemas.id,
  name: fieldSchemas.name,
  order: integerSchema,
  colorIndex: v.nullish(fieldSchemas.colorIndex),
});

export const selectionRecordSchema = v.object({
  id: fieldSchemas.id,
  sessionId: fieldSchemas.id,
  participantId: fieldSchemas.id,
  step: fieldSchemas.cardStep,
  cardId: v.nullish(fieldSchemas.id),
  customText: v.nullish(fieldSchemas.customText),
  note: v.nullish(fieldSchemas.note),
  createdAt: timestampSchema,
});

export const pinRecordSchema = v.object({
  cardId: fieldSchemas.id,
  pinnedAt: timestampSchema,
  sessionId: v.nullish(fieldSchemas.id),
});

export type SessionRecord = v.InferOutput<typeof sessionRecordSchema>;
export type ParticipantRecord = v.InferOutput<typeof participantRecordSchema>;
export type SelectionRecord = v.InferOutput<typeof selectionRecordSchema>;
