import { screen } from "expo-router/testing-library";

import { MAX_TEXT_LENGTHS } from "@/domain/session";

import { pressButton, pressControl, pressRadio, typeText } from "../support/actions";
import { openDraft, openRoute, openSession, PHONE, TABLET } from "../support/launch-app";
import {
  getAccessibleNames,
  getAlert,
  getButton,
  getImageQueries,
  getPhaseQueries,
} from "../support/queries";
import { buildDraft, buildSession } from "../support/sessions";
import { getSharedExport, getStoredValue } from "../support/stored-data";

/** An emoji sequence, right-to-left script, an i18n placeholder, markup and a `String.replace` pattern. */
const SPECIAL_TEXT = "👩‍👩‍👧 שלום %{count} <b>$&";

const SPECIAL_TEXTS = {
  name: SPECIAL_TEXT,
  title: `Title ${SPECIAL_TEXT}`,
  description: `Description\n\n${SPECIAL_TEXT}`,
  note: `Note\n${SPECIAL_TEXT}`,
  customText: `Phrase\n${SPECIAL_TEXT}`,
};

const UNBROKEN_TEXTS = {
  name: "n".repeat(MAX_TEXT_LENGTHS.name),
  title: "t".repeat(MAX_TEXT_LENGTHS.title),
  description: "d".repeat(MAX_TEXT_LENGTHS.description),
  note: "o".repeat(MAX_TEXT_LENGTHS.note),
  customText: "c".repeat(MAX_TEXT_LENGTHS.customText),
};

/** By default a text query collapses whitespace, line breaks included. */
const VERBATIM = { normalizer: (text: string) => text };

describe.each([
  ["special characters", SPECIAL_TEXTS],
  ["maximum length without a space", UNBROKEN_TEXTS],
])("%s", (_, texts) => {
  const { name, title, description, note, customText } = texts;
  const sessionOptions = {
    title,
    description,
    names: [name, "Luca"],
    selections: { 4: [[{ cardId: "emotion-fear", note }]], 7: [[{ customText }]] },
  };

  test.each([
    ["name", "participants", "/session", "Name of person 1", "participants.0.name"],
    ["title", 1, "/session", "Give it a title", "title"],
    ["description", 1, "/session", "Say more, if you like", "description"],
    ["note", 2, "/session/notes", "Note for Drained", "selections.0.note"],
    ["customText", 7, "/session/custom-phrase", "Your phrase", "selections.10.customText"],
  ] as const)("the %s field stores it as typed", async (field, position, url, label, propertyPath) => {
    const draft = buildDraft(position, {
      names: ["Marta", "Luca"],
      selections: { 2: [["feeling-drained"]] },
    });
    const services = await openRoute(url, { draft });
    await typeText(label, texts[field]);
    expect(getStoredValue(services, "draft")).toHaveProperty(propertyPath, texts[field]);
  });

  test("the turn bar and the selection bar show it as typed", async () => {
    await openDraft(7, sessionOptions);
    expect(screen.getByText(`${name}’s turn`, VERBATIM)).toBeOnTheScreen();
    expect(getAccessibleNames("button")).toContain(`Remove ${customText}`);
  });

  test.each([
    ["phone", PHONE],
    ["tablet", TABLET],
  ])("the board on a %s shows it as typed", async (_, window) => {
    await openSession("board", sessionOptions, window);
    for (const text of Object.values(texts)) expect(screen.queryAllByText(text, VERBATIM)).not.toEqual([]);
  });

  test("the confirmation and then Home show it as typed", async () => {
    await openDraft("board", { ...sessionOptions, names: undefined });
    await pressButton("Save");
    expect(screen.getByText(customText, VERBATIM)).toBeOnTheScreen();
    await pressButton("Go to Home");
    expect(screen.getByText(title, VERBATIM)).toBeOnTheScreen();
  });

  test("History finds it and shows it as typed", async () => {
    await openRoute("/history", { sessions: [buildSession(sessionOptions)] });
    await typeText("Search your sessions", title);
    expect(screen.getByText(title, VERBATIM)).toBeOnTheScreen();
  });

  test("the image shows it as typed", async () => {
    await openSession("share", sessionOptions);
    await pressRadio(name);
    await pressControl("switch", "Include notes and description");
    for (const text of Object.values(texts))
      expect(getImageQueries().queryAllByText(text, VERBATIM)).not.toEqual([]);
  });

  test("the export holds it as typed", async () => {
    const services = await openRoute("/settings", { sessions: [buildSession(sessionOptions)] });
    await pressButton("Export data");
    expect(getSharedExport(services)).toMatchObject({
      sessions: [{ title, description }],
      participants: [{ name }, { name: "Luca" }],
      selections: expect.arrayContaining([
        expect.objectContaining({ note }),
        expect.objectContaining({ customText }),
      ]),
    });
  });
});

test("a name's initial is a whole emoji sequence", async () => {
  await openDraft("participants", { names: [SPECIAL_TEXT, "Luca"] });
  expect(screen.getByText("👩‍👩‍👧", { includeHiddenElements: true })).toBeOnTheScreen();
});

describe("only spaces", () => {
  test("a title is refused", async () => {
    await openDraft(1);
    await typeText("Give it a title", "   ");
    expect(getAlert("Write a few words, or pick a suggestion.")).toBeOnTheScreen();
    expect(getButton("Next")).toBeDisabled();
  });

  test("a custom phrase is refused", async () => {
    await openDraft(7);
    await pressButton("Write my own");
    await typeText("Your phrase", " \n ");
    expect(getAlert(/^Write a few words, or go back/)).toBeOnTheScreen();
    await pressButton("Done");
    expect(getButton("Finish")).toBeDisabled();
  });

  test("a description and a note are left off the board", async () => {
    await openSession("board", {
      description: "   ",
      selections: { 4: [[{ cardId: "emotion-fear", note: "   " }]] },
    });
    expect(getPhaseQueries(4).getByText("Fear")).toBeOnTheScreen();
    expect(screen.queryAllByText("   ", VERBATIM)).toEqual([]);
  });
});
