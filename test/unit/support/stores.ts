import { readFileSync } from "node:fs";
import path from "node:path";

import type { CompletedSession, Draft } from "@/domain/session";
import { encodeDocument } from "@/storage/documents";
import { DOCUMENT_KEYS, getSessionKey } from "@/storage/keys";
import { parseExportFile } from "@/storage/parse-export";
import { createStores, type Stores } from "@/store/create-stores";
import { shareExport } from "@/store/export-actions";
import { applyRestorePlan, planRestore } from "@/store/restore-actions";
import { loadStores } from "@/store/storage-actions";

import { createFakeServices, type FakeServices } from "../../fakes/create-fake-services";

import { completeAllScreens } from "./draft-actions";

export type TestStores = Stores & { services: FakeServices };
export type Entry = [key: string, value: string];

/** Loads what the first screen needs; the older sessions stay unread. */
export async function launchStores(services = createFakeServices()): Promise<TestStores> {
  const stores = { ...createStores(services), services };
  await loadStores(stores);
  return stores;
}

export async function launchWithHistory(entries: Iterable<Entry> = []): Promise<TestStores> {
  const stores = await launchStores(createFakeServices(entries));
  await stores.history.loadRemaining();
  return stores;
}

/** Launches on a copy of what is stored now, so that no pending write of `stores` reaches it. */
export function restartStores(stores: TestStores): Promise<TestStores> {
  return launchWithHistory(stores.services.storage.entries);
}

export async function waitForWrites(stores: Stores): Promise<void> {
  await stores.storageContext.writeQueue.run(async () => {});
}

/** Runs every pending promise callback, up to the first blocked read or write. */
export function flushPromises(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

export async function saveNewSession(stores: Stores): Promise<void> {
  stores.draft.start("individual");
  stores.draft.update(completeAllScreens);
  await stores.draft.save();
}

export function createSessionEntry(session: CompletedSession): Entry {
  return [getSessionKey(session), encodeDocument(session)];
}

export function createDraftEntry(draft: Draft): Entry {
  return [DOCUMENT_KEYS.draft, encodeDocument(draft)];
}

export function getUserData({ history, draft, pins }: Stores) {
  return {
    sessions: history.getState().sessions,
    draft: draft.getState().value,
    pins: pins.getState().value,
  };
}

export async function exportText(stores: TestStores): Promise<string> {
  await shareExport(stores);
  return stores.services.fileSharer.sharedFiles.at(-1)!.content;
}

export function parseText(text: string) {
  return parseExportFile({ sizeInBytes: Buffer.byteLength(text), readText: async () => text });
}

export async function restoreText(stores: Stores, text: string) {
  const plan = await planRestore(stores, await parseText(text));
  await applyRestorePlan(stores, plan, () => {});
  return plan;
}

export function readFixture(fileName: string): string {
  return readFileSync(path.join(__dirname, "../../fixtures", fileName), "utf8");
}
