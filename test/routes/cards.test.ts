import { screen } from "expo-router/testing-library";

import { pressButton, pressRadio, typeText } from "../support/actions";
import { openRoute } from "../support/launch-app";
import { getAccessibleNames, getTileLabels } from "../support/queries";
import { getStoredValue } from "../support/stored-data";

describe("Cards", () => {
  test("the filter offers the six decks and Pinned", async () => {
    await openRoute("/cards");
    const decks = ["Feelings", "Sensations", "Emotions", "Needs", "Resources", "Phrases"];
    expect(getAccessibleNames("radio")).toEqual([...decks, "Pinned"]);
  });

  test("choosing a deck shows its cards", async () => {
    await openRoute("/cards");
    await pressRadio("Needs");
    expect(getTileLabels("button")).toContain("To be heard");
    expect(getTileLabels("button")).not.toContain("Overwhelmed");
  });

  test("search covers every deck", async () => {
    await openRoute("/cards");
    await typeText("Search all cards", "burnout");
    expect(getTileLabels("button")).toEqual(expect.arrayContaining(["Drained", "Rest"]));
  });

  test("search names the deck of two cards with the same label", async () => {
    await openRoute("/cards");
    await typeText("Search all cards", "calm");
    expect(getAccessibleNames("button", /^Calm\. /)).toEqual([
      expect.stringMatching(/ Feelings\.$/),
      expect.stringMatching(/ Needs\.$/),
    ]);
  });

  test("a card opens its detail, with the description and a question", async () => {
    await openRoute("/cards");
    await pressButton("Drained");
    expect(getAccessibleNames("heading")).toEqual(["Drained", "Ask yourself"]);
    expect(screen.getByText("I have given all the energy I had.")).toBeOnTheScreen();
  });

  test("the detail's button pins and unpins the card", async () => {
    const services = await openRoute("/card/need-rest");
    await pressButton("Pin this card");
    expect(getStoredValue(services, "pins")).toMatchObject([{ cardId: "need-rest" }]);
    await pressButton("Unpin this card");
    expect(getStoredValue(services, "pins")).toEqual([]);
  });

  test("Pinned leaves out a card that the app no longer bundles", async () => {
    await openRoute("/cards", { pinnedCardIds: ["need-withdrawn", "need-rest"] });
    await pressRadio("Pinned");
    expect(getTileLabels("button")).toEqual(["Rest"]);
  });
});
