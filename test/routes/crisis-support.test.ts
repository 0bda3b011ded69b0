import { screen } from "expo-router/testing-library";

import { createFakeServices } from "../fakes/create-fake-services";
import { pressButton, pressRadio } from "../support/actions";
import { device } from "../support/device";
import { launchApp, openRoute } from "../support/launch-app";
import { getAccessibleNames, getAlert } from "../support/queries";
import { buildDraft } from "../support/sessions";
import { createServices } from "../support/stored-data";

test.each([
  ["the disclaimer", "/", createFakeServices()],
  ["Home", "/", createServices()],
  ["Settings", "/settings", createServices()],
  [
    "the participant list",
    "/session",
    createServices({ draft: buildDraft("participants", { names: ["A", "B"] }) }),
  ],
  ["the situation", "/session", createServices({ draft: buildDraft(1) })],
  ["a card step", "/session", createServices({ draft: buildDraft(2) })],
  ["the board", "/session", createServices({ draft: buildDraft("board") })],
])("Need help? on %s opens the crisis notice", async (_, url, services) => {
  await launchApp(services, { url });
  await pressButton("Need help?");
  expect(screen.getByText(/in danger or in crisis, contact your local emergency/)).toBeOnTheScreen();
});

test("on Android the numbers follow the device's time zone", async () => {
  device.calendar.timeZone = "America/Mexico_City";
  await openRoute("/help");
  expect(screen.getByText("911")).toBeOnTheScreen();
  expect(screen.getByText("800 911 2000")).toBeOnTheScreen();
});

test("an unlisted region gets the general notice and no number", async () => {
  device.calendar.timeZone = "Europe/Paris";
  await openRoute("/help");
  expect(screen.getByText(/no numbers for your region/)).toBeOnTheScreen();
  expect(getAccessibleNames("button", /^Call /)).toEqual([]);
});

test("after another region is picked, Call dials its number with the leading zero", async () => {
  const { linkOpener } = await openRoute("/help");
  await pressRadio("Spain");
  await pressButton(/^Call Support line/);
  expect(linkOpener.dialedNumbers).toEqual(["024"]);
});

test("a failed call says to dial the number from a phone", async () => {
  const { linkOpener } = await openRoute("/help");
  linkOpener.shouldFailDial = true;
  await pressButton(/^Call Emergency services/);
  expect(getAlert(/Dial 999 from a phone/)).toBeOnTheScreen();
});

test("Settings shows the care disclaimer and the crisis notice", async () => {
  await openRoute("/settings");
  expect(screen.getByText(/not a substitute for medical/)).toBeOnTheScreen();
  expect(screen.getByText("Contact your local emergency services now.")).toBeOnTheScreen();
});
