import * as v from "valibot";

import { getLocalDate } from "@/domain/local-date";
import { areSelectionsAllowed } from "@/domain/selections";
import type { CompletedSession, Draft, Participant, Session } from "@/domain/session";
import { isBlank } from "@/domain/text";
import { clampPosition } from "@/domain/turns";
import type { PickedFile } from "@/services/services";

import { ExportFileError } from "./export-file-error";
import {
  exportCollectionsSchema,
  exportHeaderSchema,
  type ParticipantRecord,
  participantRecordSchema,
  pinRecordSchema,
  type SelectionRecord,
  selectionRecordSchema,
  type SessionRecord,
  sessionRecordSchema,
} from "./export-schemas";
import { isSessionConsistent, SCHEMA_VERSION } from "./schemas";
import type { ExportContent } from "./serialize-export";
import { forEachInTimeSlices } from "./time-slices";

export const MAX_EXPORT_FILE_BYTES = 100 * 1024 * 1024;

/** Validates the whole file. Rejects with an `ExportFileError` at the first problem. */
export async function parseExportFile(file: PickedFile): Promise<ExportContent> {
  if (file.sizeInBytes > MAX_EXPORT_FILE_BYTES) throw new ExportFileError("tooLarge");
  const collections = parseCollections(await file.readText());
  const sessionRecords = await parseRecords("sessions", collections.sessions, sessionRecordSchema, "id");
  const participants = await parseRecords(
    "participants",
    collections.participants,
    participantRecordSchema,
    "id",
  );
  const selections = await parseRecords("selections", collections.selections, selectionRecordSchema, "id");
  const pins = await parseRecords("pins", collections.pins, pinRecordSchema, "cardId");
  const selectionsBySessionId = groupBySession("selections", selections, sessionRecords);
  const participantsBySessionId = groupBySession("participants", participants, sessionRecords);

  const content: ExportContent = {
    sessions: [],
    draft: null,
    pins: pins.map((pin) => ({ ...pin, sessionId: pin.sessionId ?? undefined })),
  };
  await forEachInTimeSlices(sessionRecords, (record, index) => {
    const location = `sessions[${index}]`;
    const session = toSession(
      record,
      participantsBySessionId.get(record.id),
      selectionsBySessionId.get(record.id),
    );
    if (!isSessionConsistent(session) || !areSelectionsAllowed(session))
      throw new ExportFileError("inconsistentSession", location);
    if (record.status === "completed") content.sessions.push(toCompletedSession(session, record, location));
    else if (content.draft === null) content.draft = toDraft(session, record);
    else throw new ExportFileError("multipleDrafts", location);
  });
  return content;
}

function parseCollections(text: string): v.InferOutput<typeof exportCollectionsSchema> {
  // `trim` also removes a byte order mark.
  const json = parseJson(text.trim());
  const header = v.safeParse(exportHeaderSchema, json);
  if (header.success && header.output.schemaVersion > SCHEMA_VERSION)
    throw new ExportFileError("newerVersion");
  const collections = v.safeParse(exportCollectionsSchema, json);
  if (!collections.success) throw new ExportFileError("notAnExport");
  if (!header.success) throw new ExportFileError("invalidField", "schemaVersion");
  return collections.output;
}

function parseJson(text: string): unknown {
  if (text === "") throw new ExportFileError("empty");
  try {
    return JSON.parse(text);
  } catch {
    throw new ExportFileError(text.startsWith("{") ? "truncated" : "notAnExport");
  }
}

async function parseRecords<Parsed>(
  collectionName: string,
  values: unknown[],
  schema: v.GenericSchema<unknown, Parsed>,
  idField: keyof Parsed,
): Promise<Parsed[]> {
  const recordsById = new Map<unknown, Parsed>();
  await forEachInTimeSlices(values, (value, index) => {
    const result = v.safeParse(schema, value);
    if (!result.success) {
      const fieldPath = result.issues[0].path?.map(({ key }) => key) ?? [];
      throw new ExportFileError("invalidField", [`${collectionName}[${index}]`, ...fieldPath].join("."));
    }
    if (recordsById.has(result.output[idField]))
      throw new ExportFileError("repeatedId", `${collectionName}[${index}]`);
    recordsById.set(result.output[idField], result.output);
  });
  return [...recordsById.values()];
}

function groupBySession<Child extends { sessionId: string }>(
  collectionName: string,
  children: Child[],
  sessions: SessionRecord[],
): Map<string, Child[]> {
  const groups = new Map<string, Child[]>(sessions.map(({ id }) => [id, []]));
  children.forEach((child, index) => {
    const group = groups.get(child.sessionId);
    if (group === undefined) throw new ExportFileError("missingSession", `${collectionName}[${index}]`);
    group.push(child);
  });
  return groups;
}

function toSession(
  { id, mode, title, description, createdAt, updatedAt }: SessionRecord,
  participants: ParticipantRecord[] = [],
  selections: SelectionRecord[] = [],
): Session {
  return {
    id,
    mode,
    title,
    description: description ?? "",
    participants: toParticipants(participants),
    selections: selections.map((record) => ({
      id: record.id,
      participantId: record.participantId,
      step: record.step,
      cardId: record.cardId ?? undefined,
      customText: record.customText ?? undefined,
      note: record.note ?? undefined,
      createdAt: record.createdAt,
    })),
    createdAt,
    updatedAt,
  };
}

/** Colours follow the turn order unless the file gives every participant a distinct one. */
function toParticipants(records: ParticipantRecord[]): Participant[] {
  const colorIndexes = new Set(records.flatMap(({ colorIndex }) => colorIndex ?? []));
  const hasDistinctColors = colorIndexes.size === records.length;
  return records
    .sort((first, second) => first.order - second.order)
    .map(({ id, name, colorIndex }, index) => ({
      id,
      name,
      colorIndex: hasDistinctColors ? (colorIndex ?? index) : index,
    }));
}

function toCompletedSession(session: Session, record: SessionRecord, location: string): CompletedSession {
  const { completedAt, completedLocalDate } = record;
  if (!completedAt) throw new ExportFileError("invalidField", `${location}.completedAt`);
  if (isBlank(session.title)) throw new ExportFileError("invalidField", `${location}.title`);
  return {
    ...session,
    completedAt,
    completedLocalDate: completedLocalDate ?? getLocalDate(new Date(completedAt)),
  };
}

function toDraft(session: Session, record: SessionRecord): Draft {
  return clampPosition({
    ...session,
    screen: record.screen ?? "step",
    currentStep: record.currentStep,
    currentParticipantId: record.currentParticipantId ?? session.participants[0]?.id ?? "",
    hasSeenUrgentCareNotice: record.hasSeenUrgentCareNotice ?? false,
  });
}
