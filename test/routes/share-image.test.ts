import { createFullSession } from "../../dev/samples/sample-sessions";
import { pressButton, pressControl, pressRadio } from "../support/actions";
import { openDraft, openRoute, openSession, relaunchApp } from "../support/launch-app";
import { getAccessibleNames, getAlert, getImageQueries, getTexts, PHASE_NAMES } from "../support/queries";
import { TODAY } from "../support/sessions";

const COUPLE = ["Marta", "Luca"];
const NOTES_SWITCH = "Include notes and description";
const PRIVATE_TEXTS = {
  description: "Two deadlines",
  selections: {
    4: [[{ cardId: "emotion-fear", note: "Of failing" }], [{ cardId: "emotion-anger", note: "At myself" }]],
  },
};

test("the image's header has the app's name and the date", async () => {
  await openSession("share", { localDate: "2027-01-08" });
  expect(getImageQueries().getByText("Sentiero")).toBeOnTheScreen();
  expect(getImageQueries().getByText("8 January 2027")).toBeOnTheScreen();
});

test("the image has no buttons", async () => {
  await openSession("share");
  expect(getImageQueries().queryAllByRole("button")).toEqual([]);
});

test("an unsaved board is shared as one PNG of its capture", async () => {
  const { fileSharer, imageCapturer } = await openDraft("board");
  await pressButton("Share image");
  await pressButton("Share");
  expect(fileSharer.sharedFiles).toEqual([
    { type: "png", fileName: `sentiero-${TODAY}.png`, content: imageCapturer.captures[0]!.uri },
  ]);
});

test("the capture is released after sharing", async () => {
  const { imageCapturer } = await openSession("share");
  await pressButton("Share");
  expect(imageCapturer.captures).toMatchObject([{ isReleased: true }]);
});

test("notes and description are left out until the switch adds them", async () => {
  await openSession("share", PRIVATE_TEXTS);
  expect(getImageQueries().queryAllByText(/Two deadlines|Of failing/)).toEqual([]);
  await pressControl("switch", NOTES_SWITCH);
  expect(getImageQueries().getAllByText(/Two deadlines|Of failing/)).toHaveLength(2);
});

test("the image of everyone has no notes and no switch to add them", async () => {
  await openSession("share", { names: COUPLE, ...PRIVATE_TEXTS });
  expect(getTexts(getImageQueries().getAllByText(/^(Fear|Anger|Of failing|At myself)$/))).toEqual([
    "Fear",
    "Anger",
  ]);
  expect(getAccessibleNames("switch")).toEqual([]);
});

test("one person's image has nothing of the others", async () => {
  await openSession("share", { names: COUPLE, ...PRIVATE_TEXTS });
  await pressRadio("Luca");
  await pressControl("switch", NOTES_SWITCH);
  expect(getImageQueries().getByText("At myself")).toBeOnTheScreen();
  expect(getImageQueries().queryAllByText(/Marta|Fear|Of failing/)).toEqual([]);
});

test("choosing another person turns the notes off again", async () => {
  await openSession("share", { names: COUPLE, ...PRIVATE_TEXTS });
  await pressRadio("Luca");
  await pressControl("switch", NOTES_SWITCH);
  await pressRadio("Marta");
  expect(getImageQueries().queryByText("Of failing")).toBeNull();
});

test("a failed capture says so", async () => {
  const { imageCapturer } = await openSession("share");
  imageCapturer.shouldFailCapture = true;
  await pressButton("Share");
  expect(getAlert(/The image couldn’t be shared/)).toBeOnTheScreen();
});

test("a shared file stays cached until the next launch", async () => {
  const services = await openSession("share");
  await pressButton("Share");
  expect(services.fileSharer.cachedFiles.size).toBe(1);
  await relaunchApp(services);
  expect(services.fileSharer.cachedFiles.size).toBe(0);
});

test("the image of the largest board has all seven phases", async () => {
  const session = createFullSession({ seed: 1, completedAt: new Date(`${TODAY}T08:00`), language: "en" });
  await openRoute(`/share/${session.id}`, { sessions: [session] });
  expect(getAccessibleNames("heading", /^\d\. /)).toEqual(PHASE_NAMES);
});
