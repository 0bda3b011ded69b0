import * as fc from "fast-check";

import { type CompletedSession, type Draft, getSelections, type Session } from "@/domain/session";
import { CARD_STEPS } from "@/domain/steps";
import { isSessionKey } from "@/storage/keys";
import { deleteAllData, retryDocuments } from "@/store/storage-actions";

import type { FakeStorage } from "../../fakes/fake-storage";
import { resetClock, setTime } from "../support/clock";
import { completeAllScreens, TIMESTAMP } from "../support/draft-actions";
import { applyDraftEdit, type DraftEdit, draftEditArbitrary } from "../support/draft-edits";
import {
  exportText,
  getUserData,
  launchStores,
  parseText,
  restartStores,
  restoreText,
  type TestStores,
  waitForWrites,
} from "../support/stores";

const SEQUENCE_COUNT = 1000;
const SEED = 20270108;
const MILLISECONDS_PER_ACTION = 7 * 3_600_000;

/** What the user has been told. After a rejected action either outcome is allowed, so it promises nothing. */
interface Model {
  savedSessions: Map<string, CompletedSession>;
  deletedIds: Set<string>;
  exportedText?: string;
}

/** A retry keeps the completion time of the first attempt. */
function recordSavedSession(model: Model, session: CompletedSession): void {
  model.savedSessions.set(session.id, {
    ...session,
    completedAt: expect.any(String),
    completedLocalDate: expect.any(String),
  });
}

type Action = (stores: TestStores, model: Model, command: TestCommand) => Promise<unknown> | void;

const ACTIONS = {
  edit({ draft }, _model, { mode, edits }) {
    draft.start(mode);
    for (const edit of edits) draft.update((value) => applyDraftEdit(value, edit));
  },
  async save({ draft }, model, { mode }) {
    draft.start(mode);
    draft.update(completeAllScreens);
    await draft.save((session) => recordSavedSession(model, session));
  },
  discard: ({ draft }) => draft.discard(),
  pin: ({ pins }, _model, { index, isPinned }) => pins.setPinned(`need-${index}`, isPinned),
  retry: retryDocuments,
  async deleteSession(stores, model, { index }) {
    const { sessions } = getUserData(stores);
    const id = sessions[index % sessions.length]?.id;
    if (id === undefined) return;
    model.savedSessions.delete(id);
    await stores.history.deleteSession(id);
    model.deletedIds.add(id);
  },
  async deleteAll(stores, model) {
    const { sessions, draft } = getUserData(stores);
    model.savedSessions.clear();
    await deleteAllData(stores);
    for (const { id } of draft ? [...sessions, draft] : sessions) model.deletedIds.add(id);
  },
  async export(stores, model) {
    model.exportedText = await exportText(stores);
  },
  async restore(stores, model) {
    if (model.exportedText === undefined) return;
    const { sessions, draft } = await parseText(model.exportedText);
    for (const { id } of draft ? [...sessions, draft] : sessions) model.deletedIds.delete(id);
    const plan = await restoreText(stores, model.exportedText);
    for (const session of plan.sessions) recordSavedSession(model, session);
  },
} satisfies Record<string, Action>;

/** Each fault lets `writeCount` writes succeed first. `failRemainingWrites` with a restart is a force-quit between two writes. */
const FAULTS = {
  none() {},
  failOne: (storage, writeCount) => storage.failWrites(() => writeCount-- === 0),
  failOneApplied: (storage, writeCount) => storage.failAppliedWrites(() => writeCount-- === 0),
  failRemainingWrites: (storage, writeCount) => storage.failWrites(() => writeCount-- <= 0),
} satisfies Record<string, (storage: FakeStorage, writeCount: number) => void>;

interface TestCommand {
  action: string;
  fault: keyof typeof FAULTS;
  writeCount: number;
  isFollowedByRestart: boolean;
  mode: Draft["mode"];
  edits: DraftEdit[];
  index: number;
  isPinned: boolean;
}

const commandArbitrary: fc.Arbitrary<TestCommand> = fc.record({
  action: fc.constantFrom(...Object.keys(ACTIONS), "edit", "edit", "save", "save", "deleteSession"),
  fault: fc.constantFrom("none", "none", "failOne", "failOneApplied", "failRemainingWrites"),
  writeCount: fc.nat(2),
  isFollowedByRestart: fc.constantFrom(false, false, true),
  mode: fc.constantFrom("individual", "collective"),
  edits: fc.array(draftEditArbitrary, { maxLength: 6 }),
  index: fc.nat(2),
  isPinned: fc.boolean(),
});

/** Restates the specification's order rule without the app's turn logic. */
function areStepsValidBefore(session: Session, openStep: number): boolean {
  if (openStep === 1) return true;
  const countsAreValid = CARD_STEPS.filter((step) => step < openStep).every((step) =>
    session.participants.every(({ id }) => {
      const selectionCount = getSelections(session, step, id).length;
      return selectionCount >= 1 && selectionCount <= (step === 7 ? 1 : 5);
    }),
  );
  return (
    countsAreValid &&
    [session.title, ...session.participants.map(({ name }) => name)].every((text) => text.trim() !== "")
  );
}

function expectStepsInOrder({ draft, sessions }: ReturnType<typeof getUserData>): void {
  expect(sessions.filter((session) => !areStepsValidBefore(session, 8))).toEqual([]);
  if (draft) expect(areStepsValidBefore(draft, draft.screen === "board" ? 8 : draft.currentStep)).toBe(true);
}

function expectModelHolds(stores: TestStores, model: Model): void {
  const { sessions, draft } = getUserData(stores);
  const ids = (draft ? [...sessions, draft] : sessions).map(({ id }) => id);
  const storedKeys = [...stores.services.storage.entries.keys()];
  expect(sessions).toEqual(expect.arrayContaining([...model.savedSessions.values()]));
  expect(ids.filter((id) => model.deletedIds.has(id))).toEqual([]);
  // Every stored session is readable and has one key, and nothing but the one draft is unfinished.
  expect(storedKeys.filter((key) => isSessionKey(key) || key === "draft")).toHaveLength(new Set(ids).size);
}

/** A document that was not reported as unsaved comes back as it was. */
function expectAutosavesKept(stores: TestStores, restartedStores: TestStores): void {
  const pins = stores.pins.getState();
  const draft = stores.draft.getState();
  const restartedData = getUserData(restartedStores);
  const isDraftStoredAsSession = restartedData.sessions.some(({ id }) => id === draft.value?.id);
  if (!pins.hasUnsavedValue) expect(restartedData.pins).toEqual(pins.value);
  if (!draft.hasUnsavedValue && !isDraftStoredAsSession) expect(restartedData.draft).toEqual(draft.value);
}

async function runCommands(commands: TestCommand[]): Promise<void> {
  const model: Model = { savedSessions: new Map(), deletedIds: new Set() };
  let stores = await launchStores();
  for (const [commandIndex, command] of commands.entries()) {
    jest.setSystemTime(Date.parse(TIMESTAMP) + commandIndex * MILLISECONDS_PER_ACTION);
    FAULTS[command.fault](stores.services.storage, command.writeCount);
    try {
      await ACTIONS[command.action](stores, model, command);
    } catch (error) {
      expect(String(error)).toMatch(/Simulated|could not be written/);
    }
    await waitForWrites(stores);
    stores.services.storage.clearFailures();

    // A restart is checked after every command, and taken after some.
    const restartedStores = await restartStores(stores);
    expectModelHolds(restartedStores, model);
    expectStepsInOrder(getUserData(restartedStores));
    expectAutosavesKept(stores, restartedStores);
    if (command.isFollowedByRestart) stores = restartedStores;
  }
}

afterEach(resetClock);

test("random actions with failed writes and restarts lose nothing and bring nothing back", async () => {
  setTime(TIMESTAMP);
  const commandsArbitrary = fc.array(commandArbitrary, { minLength: 4, maxLength: 12, size: "max" });
  await fc.assert(fc.asyncProperty(commandsArbitrary, runCommands), { numRuns: SEQUENCE_COUNT, seed: SEED });
});
