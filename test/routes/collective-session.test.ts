import { screen } from "expo-router/testing-library";
import { StyleSheet, View } from "react-native";

import { ParticipantAvatar } from "@/components/participant-avatar";

import {
  doubleTapButton,
  longPressCard,
  pressButton,
  pressCheckbox,
  pressDialogButton,
  pressHardwareBack,
  pressRadio,
  typeText,
} from "../support/actions";
import { openDraft, openRoute, relaunchApp } from "../support/launch-app";
import {
  getAccessibleNames,
  getAlert,
  getAnnouncements,
  getButton,
  getCheckbox,
  getHeading,
  getSelectionBarLabels,
  getSessionTitles,
  queryButton,
} from "../support/queries";
import { buildDraft } from "../support/sessions";
import { getStoredValue } from "../support/stored-data";

const COUPLE = ["Marta", "Luca"];
const TRIO = ["Marta", "Luca", "Inés"];
const FEELINGS_OF_TRIO = { 2: [["feeling-drained"], ["feeling-calm"], ["feeling-hopeful"]] };

function getTypedNames() {
  return screen.getAllByLabelText(/^Name of person/).map(({ props }) => props.value);
}

describe("participant list", () => {
  test("it says who sees the cards, that anyone may pass, and when not to use it", async () => {
    await openDraft("participants", { names: COUPLE });
    const safetyText = /Everyone will see all cards and notes.*anyone may pass.*doesn’t feel safe/;
    expect(screen.getByText(safetyText)).toBeOnTheScreen();
  });

  test("it holds at most eight people", async () => {
    await openDraft("participants", { names: ["A", "B", "C", "D", "E", "F", "G"] });
    await pressButton("Add a person");
    expect(getTypedNames()).toHaveLength(8);
    expect(queryButton("Add a person")).toBeNull();
  });

  test("two people must remain", async () => {
    await openDraft("participants", { names: TRIO });
    await pressButton("Remove Luca");
    expect(getTypedNames()).toEqual(["Marta", "Inés"]);
    expect(getButton("Remove Marta")).toBeDisabled();
  });

  test("two people with the same initial have different colours", async () => {
    await openDraft("participants", { names: ["Ana", "Ana"] });
    const avatars = screen.UNSAFE_getAllByType(ParticipantAvatar);
    const colors = avatars.map(
      (avatar) => StyleSheet.flatten(avatar.findByType(View).props.style).backgroundColor,
    );
    expect(new Set(colors).size).toBe(2);
  });

  test("a name of only spaces is refused", async () => {
    await openDraft("participants", { names: COUPLE });
    await typeText("Name of person 2", "   ");
    expect(getAlert("Write a name or a nickname.")).toBeOnTheScreen();
    expect(getButton("Continue")).toBeDisabled();
  });

  test("after a force-quit, Continue returns to the list as it was typed", async () => {
    const services = await openDraft("participants", { names: COUPLE });
    await pressButton("Add a person");
    await typeText("Name of person 3", "In");
    await relaunchApp(services);
    await pressButton("Continue");
    expect(getTypedNames()).toEqual(["Marta", "Luca", "In"]);
  });

  test.each(["Move Inés up", "Move Luca down"])("%s changes the order", async (buttonName) => {
    await openDraft("participants", { names: TRIO });
    await pressButton(buttonName);
    expect(getTypedNames()).toEqual(["Marta", "Inés", "Luca"]);
  });

  test("Back from step 1 reaches it", async () => {
    await openDraft(1, { names: COUPLE });
    await pressButton("Back");
    expect(getTypedNames()).toEqual(COUPLE);
  });

  test("a renamed person keeps their selections", async () => {
    await openDraft("participants", {
      names: COUPLE,
      selections: { 2: [["feeling-drained"], ["feeling-calm"]] },
    });
    await typeText("Name of person 1", "Martina");
    await pressButton("Continue");
    await pressButton("Back");
    await pressButton("Back");
    expect(screen.getByText("Martina’s turn")).toBeOnTheScreen();
    expect(getSelectionBarLabels()).toEqual(["Drained"]);
  });

  test("after a person is added, the flow resumes at that person's first turn", async () => {
    await openDraft("participants", { names: COUPLE, selections: FEELINGS_OF_TRIO });
    await pressButton("Add a person");
    await typeText("Name of person 3", "Inés");
    await pressButton("Continue");
    expect(screen.getByText("Step 2 of 7")).toBeOnTheScreen();
    expect(screen.getByText("Inés’s turn")).toBeOnTheScreen();
  });

  test("removing a person with selections asks first, then removes their cards too", async () => {
    const services = await openDraft("participants", { names: TRIO, selections: FEELINGS_OF_TRIO });
    await pressButton("Remove Luca");
    expect(getTypedNames()).toEqual(TRIO);
    await pressDialogButton("Remove");
    expect(getStoredValue(services, "draft")).toMatchObject({
      participants: [{ name: "Marta" }, { name: "Inés" }],
      selections: [{ cardId: "feeling-drained" }, { cardId: "feeling-hopeful" }],
    });
  });
});

describe("turns", () => {
  test("a turn shows only that person's selections", async () => {
    await openDraft(2, { names: TRIO, turnIndex: 1, selections: FEELINGS_OF_TRIO });
    expect(getCheckbox("Drained")).not.toBeChecked();
    expect(getSelectionBarLabels()).toEqual(["Calm"]);
  });

  test("Next person changes the turn bar", async () => {
    await openDraft(2, { names: TRIO, selections: FEELINGS_OF_TRIO });
    await pressButton("Next person");
    expect(screen.getByText("Luca’s turn")).toBeOnTheScreen();
    expect(screen.getByText("2 of 3")).toBeOnTheScreen();
  });

  test("Next person resets the search and the filter", async () => {
    await openDraft(2, { names: TRIO, selections: FEELINGS_OF_TRIO });
    await typeText("Search feelings", "burnout");
    await pressRadio("Low");
    await pressButton("Next person");
    expect(screen.getByLabelText("Search feelings")).toHaveDisplayValue("");
    expect(screen.getByRole("radio", { name: "All" })).toBeChecked();
  });

  test("a double tap on Next person does not skip a person", async () => {
    await openDraft(2, { names: TRIO, selections: FEELINGS_OF_TRIO });
    await doubleTapButton("Next person");
    expect(screen.getByText("Luca’s turn")).toBeOnTheScreen();
  });

  test("a double tap on Done in the notes does not pass the turn", async () => {
    await openDraft(2, { names: TRIO, selections: FEELINGS_OF_TRIO });
    await pressButton("Notes");
    await doubleTapButton("Done", "Next person");
    expect(screen.getByText("Marta’s turn")).toBeOnTheScreen();
  });

  test("Back goes to the previous person, then to the last person of the previous step", async () => {
    await openDraft(5, { names: TRIO, turnIndex: 1 });
    await pressButton("Back");
    expect(screen.getByText("Marta’s turn")).toBeOnTheScreen();
    await pressButton("Back");
    expect(screen.getByText("Step 4 of 7")).toBeOnTheScreen();
    expect(screen.getByText("Inés’s turn")).toBeOnTheScreen();
  });

  test("after a force-quit, Continue returns to the same turn", async () => {
    const services = await openDraft(2, { names: TRIO, selections: FEELINGS_OF_TRIO });
    await pressButton("Next person");
    await relaunchApp(services);
    await pressButton("Continue");
    expect(screen.getByText("Luca’s turn")).toBeOnTheScreen();
  });

  test("two people with the same name can be told apart", async () => {
    await openDraft(2, { names: ["Ana", "Ana"], turnIndex: 1 });
    expect(screen.getByText("Ana (2)’s turn")).toBeOnTheScreen();
  });

  test("a whole session works by role and name alone", async () => {
    await openRoute("/session");
    await pressButton(/^Collective\./);
    await typeText("Name of person 1", "Marta");
    await typeText("Name of person 2", "Luca");
    await pressButton("Continue");
    await pressButton("Family");
    await pressButton("Next");
    for (const label of ["Drained", "Lump in my throat", "Fear", "Rest", "A short walk"]) {
      await pressCheckbox(label);
      await pressButton("Next person");
      await pressCheckbox("I can’t say right now");
      await pressButton("Next step");
    }
    await pressRadio("I can ask for help with this.");
    await pressButton("Next person");
    await pressRadio("I can’t say right now");
    await pressButton("Finish");
    await pressButton("Save");
    await pressButton("See it in History");
    await pressDialogButton("It’s my device");
    expect(getSessionTitles()).toEqual(["Family"]);
  });
});

describe("the owner's privacy", () => {
  test("a turn shows no tabs", async () => {
    await openRoute("/", { draft: buildDraft(2, { names: COUPLE }) });
    await pressButton("Continue");
    expect(getAccessibleNames("tab")).toEqual([]);
  });

  test("a turn has no Pinned filter", async () => {
    await openRoute("/session", {
      draft: buildDraft(2, { names: COUPLE }),
      pinnedCardIds: ["feeling-drained"],
    });
    expect(getAccessibleNames("radio")).not.toContain("Pinned");
  });

  test("a turn does not show an earlier pin", async () => {
    await openRoute("/session", {
      draft: buildDraft(2, { names: COUPLE }),
      pinnedCardIds: ["feeling-drained"],
    });
    expect(getCheckbox("Drained")).not.toHaveAccessibleName(/Pinned/);
  });

  test("a long press neither reveals nor removes an earlier pin", async () => {
    const draft = buildDraft(2, { names: COUPLE });
    const { storage } = await openRoute("/session", { draft, pinnedCardIds: ["feeling-drained"] });
    await longPressCard("feeling-drained");
    expect(getAnnouncements().at(-1)).toBe("Drained pinned");
    expect(storage.writes).toEqual([]);
  });

  test("a card pinned during the session shows as pinned", async () => {
    await openDraft(2, { names: COUPLE });
    await longPressCard("feeling-drained");
    expect(getCheckbox("Drained")).toHaveAccessibleName(/Pinned\.$/);
  });

  test("the next participant does not see a card pinned during this turn", async () => {
    await openDraft(2, { names: COUPLE, selections: { 2: [["feeling-calm"], []] } });
    await longPressCard("feeling-drained");
    await pressButton("Next person");
    expect(getCheckbox("Drained")).not.toHaveAccessibleName(/Pinned/);
  });

  test("a second long press removes a pin made during this turn", async () => {
    const services = await openDraft(2, { names: COUPLE });
    await longPressCard("feeling-drained");
    await longPressCard("feeling-drained");
    expect(getStoredValue(services, "pins")).toEqual([]);
  });

  test.each([
    ["It’s my device", "/"],
    ["Stay here", "/session"],
  ])("Close shows the exit dialog, and the answer %s leads to %s", async (answer, expectedPathname) => {
    await openDraft(1, { names: COUPLE });
    await pressButton("Close");
    await pressDialogButton(answer);
    expect(screen).toHavePathname(expectedPathname);
  });

  test("hardware Back on the participant list shows the exit dialog", async () => {
    await openDraft("participants", { names: COUPLE });
    await pressHardwareBack();
    expect(getHeading("Hand the device back")).toBeOnTheScreen();
  });

  test.each(["Go to Home", "See it in History"])(
    "after Save, %s shows the exit dialog first",
    async (name) => {
      await openDraft("board", { names: COUPLE });
      await pressButton("Save");
      await pressButton(name);
      expect(getHeading("Hand the device back")).toBeOnTheScreen();
      expect(screen).toHavePathname("/session");
    },
  );
});
