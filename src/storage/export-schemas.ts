import * as z from "zod/mini";

import { fieldSchemas } from "./schemas";

/** Accepts any UTC offset and converts to UTC. */
const timestampSchema = z.pipe(
  z.iso.datetime({ offset: true }),
  z.transform((timestamp) => new Date(timestamp).toISOString()),
);

/** What every version of the format has. Other apps' files have a `schemaVersion` too. */
export const exportHeaderSchema = z.object({
  schemaVersion: z.int().check(z.gte(1)),
  sessions: z.array(z.unknown()),
});

export const exportCollectionsSchema = z.object({
  sessions: z.array(z.unknown()),
  participants: z.array(z.unknown()),
  selections: z.array(z.unknown()),
  pins: z.array(z.unknown()),
});

export const sessionRecordSchema = z.object({
  id: fieldSchemas.id,
  mode: fieldSchemas.mode,
  title: fieldSchemas.title,
  description: z.nullish(fieldSchemas.description),
  status: z.enum(["draft", "completed"]),
  currentStep: fieldSchemas.step,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  completedAt: z.nullish(timestampSchema),
  completedLocalDate: z.nullish(fieldSchemas.localDate),
  screen: z.nullish(fieldSchemas.screen),
  currentParticipantId: z.nullish(fieldSchemas.id),
  hasSeenUrgentCareNotice: z.nullish(z.boolean()),
});

export const participantRecordSchema = z.object({
  id: fieldSchemas.id,
  sessionId: fieldSchemas.id,
  name: fieldSchemas.name,
  order: z.int(),
  colorIndex: z.nullish(fieldSchemas.colorIndex),
});

export const selectionRecordSchema = z.object({
  id: fieldSchemas.id,
  sessionId: fieldSchemas.id,
  participantId: fieldSchemas.id,
  step: fieldSchemas.cardStep,
  cardId: z.nullish(fieldSchemas.id),
  customText: z.nullish(fieldSchemas.customText),
  note: z.nullish(fieldSchemas.note),
  createdAt: timestampSchema,
});

export const pinRecordSchema = z.object({
  cardId: fieldSchemas.id,
  pinnedAt: timestampSchema,
  sessionId: z.nullish(fieldSchemas.id),
});

export type SessionRecord = z.infer<typeof sessionRecordSchema>;
export type ParticipantRecord = z.infer<typeof participantRecordSchema>;
export type SelectionRecord = z.infer<typeof selectionRecordSchema>;
