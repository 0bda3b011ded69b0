import { screen } from "expo-router/testing-library";

import { BodyFigure } from "@/components/body-figure";
import { getSkipCardId } from "@/domain/steps";
import { isSessionKey } from "@/storage/keys";

import { doubleTapButton, pressButton, pressDialogButton, pressHardwareBack } from "../support/actions";
import { advanceTime, openDraft, openRoute, openSession, relaunchApp } from "../support/launch-app";
import {
  getAccessibleNames,
  getAlert,
  getButton,
  getHeading,
  getPhaseQueries,
  getSessionTitles,
  getTexts,
  PHASE_NAMES,
  queryButton,
} from "../support/queries";
import { buildDraft, buildSession, TODAY } from "../support/sessions";
import { getStoredValue } from "../support/stored-data";

const COUPLE = ["Marta", "Luca"];

describe("board", () => {
  test("it shows the description and the notes", async () => {
    await openSession("board", {
      description: "Two deadlines",
      selections: { 4: [[{ cardId: "emotion-fear", note: "Of failing" }]] },
    });
    expect(getPhaseQueries(1).getByText("Two deadlines")).toBeOnTheScreen();
    expect(getPhaseQueries(4).getByText("Of failing")).toBeOnTheScreen();
  });

  test("a collective board groups each phase's cards by participant", async () => {
    await openSession("board", { names: COUPLE });
    const texts = getTexts(getPhaseQueries(4).getAllByText(/^(Marta|Luca|Fear|Sadness)$/));
    expect(texts).toEqual(["Marta", "Fear", "Luca", "Sadness"]);
  });

  test("its body figure highlights the regions of the selected cards", async () => {
    await openSession("board", { selections: { 3: [["sensation-tight-chest", "sensation-queasy"]] } });
    expect(getPhaseQueries(3).UNSAFE_getByType(BodyFigure).props.highlightedRegions).toEqual([
      "chest",
      "belly",
    ]);
  });

  test("a card that the app no longer bundles has a placeholder", async () => {
    await openSession("board", { selections: { 5: [["need-withdrawn"]] } });
    expect(getPhaseQueries(5).getByText("Card no longer available")).toBeOnTheScreen();
  });

  test("a custom phrase stays as written in another language", async () => {
    const session = buildSession({ selections: { 7: [[{ customText: "One call is enough." }]] } });
    await openRoute(`/board/${session.id}`, { sessions: [session], language: "es" });
    expect(getPhaseQueries(7).getByText("One call is enough.")).toBeOnTheScreen();
  });

  test("an individual board shows no participant name", async () => {
    await openSession("board");
    expect(getPhaseQueries(4).getByText("Fear")).toBeOnTheScreen();
    expect(screen.queryAllByText("Me")).toEqual([]);
  });

  test("common ground lists needs first, with who chose each card and one question", async () => {
    const selections = {
      2: [["feeling-calm"], ["feeling-calm"], ["feeling-calm"]],
      5: [["need-space"], ["need-rest"], ["need-space"]],
    };
    await openSession("board", { names: ["Marta", "Luca", "Inés"], selections });
    const texts = getTexts(screen.getAllByText(/^(Space|Calm|Marta, Inés|Everyone)$/));
    expect(texts.slice(0, 4)).toEqual(["Space", "Marta, Inés", "Calm", "Everyone"]);
    expect(screen.getByText("What would one small step toward this look like?")).toBeOnTheScreen();
  });

  test("with only the skip card in common, the board has one kind sentence", async () => {
    const skipCardId = getSkipCardId("need");
    await openSession("board", { names: COUPLE, selections: { 5: [[skipCardId], [skipCardId]] } });
    expect(screen.getByText(/You each see this in your own way/)).toBeOnTheScreen();
  });

  test("Back to edit returns to the closing phrase", async () => {
    await openDraft("board");
    await pressButton("Back to edit");
    expect(screen.getByRole("radio", { name: "I can take this one step at a time." })).toBeChecked();
  });

  test("Continue returns to a board that was reached but not saved", async () => {
    await openRoute("/", { draft: buildDraft("board") });
    await pressButton("Continue");
    expect(getButton("Save")).toBeOnTheScreen();
  });
});

describe("Save", () => {
  test("the confirmation shows the closing phrase", async () => {
    await openDraft("board");
    await pressButton("Save");
    expect(getHeading("Carry this with you")).toBeOnTheScreen();
    expect(screen.getByText("I can take this one step at a time.")).toBeOnTheScreen();
  });

  test("a draft from an earlier day is completed on the day of Save", async () => {
    const services = await openDraft("board", { localDate: "2027-03-01" });
    await pressButton("Save");
    const sessionKey = [...services.storage.entries.keys()].find(isSessionKey)!;
    expect(getStoredValue(services, sessionKey).completedLocalDate).toBe(TODAY);
  });

  test("hardware Back from the confirmation leads to Home, not into the steps", async () => {
    await openDraft("board");
    await pressButton("Save");
    await pressHardwareBack();
    expect(getSessionTitles()).toEqual(["Too much at once"]);
    expect(queryButton("Continue")).toBeNull();
  });

  test("a double tap on Finish does not save", async () => {
    await openDraft(7, { selections: { 7: [["phrase-one-step"]] } });
    await doubleTapButton("Finish", "Save");
    expect(getButton("Save")).toBeOnTheScreen();
  });

  test("a double tap on Save does not skip the confirmation", async () => {
    await openDraft("board");
    await doubleTapButton("Save", "See it in History");
    expect(getHeading("Carry this with you")).toBeOnTheScreen();
  });

  test("a failed Save says so and keeps the board", async () => {
    const { storage } = await openDraft("board");
    storage.failWrites();
    await pressButton("Save");
    expect(getAlert(/The board couldn’t be saved/)).toBeOnTheScreen();
    expect(getAccessibleNames("heading", /^\d\. /)).toEqual(PHASE_NAMES);
  });

  test("Retry after a failed Save stores the session", async () => {
    const services = await openDraft("board");
    services.storage.failWrites();
    await pressButton("Save");
    services.storage.clearFailures();
    await pressButton("Retry");
    await relaunchApp(services);
    expect(getSessionTitles()).toEqual(["Too much at once"]);
  });

  test("the confirmation waits for the write", async () => {
    const { storage } = await openDraft("board");
    const releaseWrites = storage.blockWrites();
    await pressButton("Save");
    expect(screen.queryByText("Board saved")).toBeNull();
    releaseWrites();
    await advanceTime();
    expect(screen.getByText("Board saved")).toBeOnTheScreen();
  });
});

describe("saved board", () => {
  test("it is read-only except for deletion", async () => {
    await openSession("board");
    expect(getAccessibleNames("button").sort()).toEqual([
      "Back",
      "Delete session",
      "Need help?",
      "Share image",
    ]);
  });

  test("Delete removes the session from History and storage", async () => {
    const { storage } = await openRoute("/history", { sessions: [buildSession()] });
    await pressButton("Too much at once");
    await pressButton("Delete session");
    await pressDialogButton("Delete");
    expect(getHeading("No sessions yet.")).toBeOnTheScreen();
    expect([...storage.entries.keys()]).toEqual(["preferences"]);
  });

  test("cancelling Delete writes nothing", async () => {
    const { storage } = await openSession("board");
    await pressButton("Delete session");
    await pressDialogButton("Cancel");
    expect(storage.writes).toEqual([]);
  });

  test("a failed Delete says so", async () => {
    const { storage } = await openSession("board");
    storage.failWrites();
    await pressButton("Delete session");
    await pressDialogButton("Delete");
    expect(getAlert(/The session couldn’t be deleted/)).toBeOnTheScreen();
  });
});

test("a sensation of the limbs highlights its own body part", async () => {
  await openSession("board", { selections: { 3: [["sensation-shaky-hands", "sensation-clenched-fists"]] } });
  expect(screen.UNSAFE_getByType(BodyFigure).props.highlightedRegions).toEqual(["hands"]);
});
