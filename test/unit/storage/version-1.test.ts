import { getCurrentParticipantIndex } from "@/domain/turns";

import {
  getUserData,
  launchStores,
  launchWithHistory,
  readFixture,
  restoreText,
  type TestStores,
} from "../support/stores";

// Both fixtures hold the same data as version 1 wrote it. Never edit them: add files for a new version.
let stores: TestStores;

beforeEach(async () => {
  stores = await launchWithHistory(Object.entries<string>(JSON.parse(readFixture("storage-v1.json"))));
});

describe("version 1 storage opens with", () => {
  test("the individual session", () => {
    expect(getUserData(stores).sessions[1]).toMatchObject({
      mode: "individual",
      title: "Too much at once",
      description: "Two deadlines.\nOne week.",
      completedAt: "2027-01-08T23:30:00.000Z",
      completedLocalDate: "2027-01-09",
      selections: [
        { step: 2, cardId: "feeling-overwhelmed" },
        { step: 2, cardId: "feeling-drained" },
        { step: 3, cardId: "sensation-tight-chest" },
        { step: 4, cardId: "emotion-fear", note: "That I’ll let everyone down." },
        { step: 5, cardId: "need-rest" },
        { step: 6, cardId: "resource-cannot-say" },
        { step: 7, cardId: "phrase-one-step" },
      ],
    });
  });

  test("the collective session", () => {
    const session = getUserData(stores).sessions[0]!;
    expect(session.participants).toMatchObject([
      { name: "Niccolò", colorIndex: 1 },
      { name: "Inés", colorIndex: 0 },
    ]);
    expect(session.selections).toHaveLength(12);
    expect(session.selections[10]).toMatchObject({
      participantId: session.participants[0]!.id,
      customText: "Siamo dalla stessa parte 💜",
    });
  });

  test("the draft at its turn", () => {
    const draft = getUserData(stores).draft!;
    expect(draft).toMatchObject({ title: "Le vacanze", currentStep: 3, hasSeenUrgentCareNotice: true });
    expect(getCurrentParticipantIndex(draft)).toBe(1);
  });

  test("the pins", () => {
    expect(getUserData(stores).pins).toMatchObject([{ cardId: "need-rest" }, { cardId: "phrase-one-step" }]);
  });

  test("the reminder settings", () => {
    expect(stores.reminders.getState().value).toMatchObject({
      enabled: true,
      weekdays: [1, 7],
      time: "20:30",
    });
  });

  test("the preferences", () => {
    expect(stores.preferences.getState().value).toMatchObject({
      language: "it",
      disclaimerAcknowledged: true,
    });
  });
});

test("a version 1 export restores to the same data", async () => {
  const targetStores = await launchStores();
  await restoreText(targetStores, readFixture("export-v1.json"));
  expect(getUserData(targetStores)).toEqual(getUserData(stores));
});
