import { screen } from "expo-router/testing-library";

import { createFakeServices } from "../fakes/create-fake-services";
import { pressButton, pressCheckbox, pressControl, pressRadio, returnToForeground } from "../support/actions";
import { device } from "../support/device";
import { launchApp, openRoute, relaunchApp } from "../support/launch-app";
import { getAccessibleNames, getAlert, getButton, getCheckbox } from "../support/queries";

const TWO_REMINDERS = { reminders: { enabled: true, weekdays: [1, 7] } };

function getRemindersSwitch() {
  return screen.getByRole("switch", { name: "Reminders" });
}

function toggleReminders() {
  return pressControl("switch", "Reminders");
}

function returnFromAnotherTimeZone() {
  device.calendar.timeZone = "America/Mexico_City";
  return returnToForeground();
}

describe("language", () => {
  test.each([
    [["fr", "it", "es"], "Ho capito"],
    [["fr"], "I understand"],
  ])(
    "device languages %j give the first supported one, else English",
    async (languageCodes, expectedLabel) => {
      device.locales = languageCodes.map((languageCode) => ({ languageCode, regionCode: null }));
      await launchApp(createFakeServices());
      expect(getButton(expectedLabel)).toBeOnTheScreen();
    },
  );

  test("a chosen language applies at once and after a relaunch", async () => {
    const services = await openRoute("/settings");
    await pressRadio("Español");
    expect(getAccessibleNames("tab")).toEqual(["Inicio", "Cartas", "Historial", "Ajustes"]);
    await relaunchApp(services);
    expect(getAccessibleNames("tab")).toContain("Ajustes");
  });
});

describe("reminders", () => {
  test("turning them on schedules Monday 09:00", async () => {
    const { notifier } = await openRoute("/settings");
    await toggleReminders();
    expect(notifier.scheduled).toMatchObject([
      { weekday: 1, time: "09:00", text: "Time for a moment with yourself" },
    ]);
  });

  test("turning them off cancels every notification", async () => {
    const { notifier } = await openRoute("/settings", TWO_REMINDERS);
    await toggleReminders();
    expect(notifier.scheduled).toEqual([]);
  });

  test("turning them on needs a weekday", async () => {
    await openRoute("/settings");
    await pressCheckbox("Monday");
    await toggleReminders();
    expect(getAlert("Choose at least one day.")).toBeOnTheScreen();
    expect(getRemindersSwitch()).not.toBeChecked();
  });

  test("the last weekday stays while they are on", async () => {
    await openRoute("/settings", { reminders: { enabled: true } });
    await pressCheckbox("Monday");
    expect(getCheckbox("Monday")).toBeChecked();
  });

  test("in a week that starts on Sunday, Sunday comes first and is ISO weekday 7", async () => {
    device.calendar.firstWeekday = 1;
    const { notifier } = await openRoute("/settings", { reminders: { enabled: true } });
    expect(getAccessibleNames("checkbox")[0]).toBe("Sunday");
    await pressCheckbox("Sunday");
    expect(notifier.scheduled).toMatchObject([{ weekday: 1 }, { weekday: 7 }]);
  });

  test("a new time replaces the notification of each weekday", async () => {
    const { notifier } = await openRoute("/settings", TWO_REMINDERS);
    await pressButton("Time. 09:00");
    await pressButton("One hour later");
    await pressButton("Five minutes earlier");
    expect(notifier.scheduled).toMatchObject([{ time: "09:55" }, { time: "09:55" }]);
  });

  test("a suggested time is set with one tap", async () => {
    const { notifier } = await openRoute("/settings", { reminders: { enabled: true } });
    await pressButton("Time. 09:00");
    await pressRadio("21:00");
    expect(notifier.scheduled).toMatchObject([{ time: "21:00" }]);
  });

  test("a 12-hour device gets AM and PM", async () => {
    device.calendar.uses24hourClock = false;
    const { notifier } = await openRoute("/settings", { reminders: { enabled: true } });
    await pressButton("Time. 9:00 AM");
    await pressRadio("PM");
    expect(getButton("Time. 9:00 PM")).toBeOnTheScreen();
    expect(notifier.scheduled).toMatchObject([{ time: "21:00" }]);
  });

  test("the permission message opens system settings", async () => {
    const { notifier, linkOpener } = await openRoute("/settings");
    notifier.permission = "denied";
    await toggleReminders();
    await pressButton("Open system settings");
    expect(linkOpener.settingsOpenCount).toBe(1);
  });

  test("if system settings cannot be opened, the message says where to look", async () => {
    const { notifier, linkOpener } = await openRoute("/settings");
    notifier.permission = "denied";
    linkOpener.shouldFailOpenSettings = true;
    await toggleReminders();
    await pressButton("Open system settings");
    expect(getAlert(/look for Sentiero under Notifications/)).toBeOnTheScreen();
  });

  test("a permission revoked in the background turns them off without a prompt", async () => {
    const { notifier } = await openRoute("/settings", TWO_REMINDERS);
    notifier.permission = "denied";
    await returnToForeground();
    expect(getRemindersSwitch()).not.toBeChecked();
    expect(getAlert(/Notifications are turned off/)).toBeOnTheScreen();
    expect(notifier.permissionRequestCount).toBe(0);
  });

  test("a failed second schedule leaves them off, with an error and no notification", async () => {
    const { notifier } = await openRoute("/settings", { reminders: { weekdays: [1, 7] } });
    notifier.failSchedule(2);
    await toggleReminders();
    expect(getRemindersSwitch()).not.toBeChecked();
    expect(getAlert(/The reminders couldn’t be scheduled/)).toBeOnTheScreen();
    expect(notifier.scheduled).toEqual([]);
  });

  test("Retry after a failed schedule turns them on", async () => {
    const { notifier } = await openRoute("/settings");
    notifier.failSchedule();
    await toggleReminders();
    await pressButton("Retry");
    expect(notifier.scheduled).toMatchObject([{ weekday: 1 }]);
  });

  test("a language change translates the notifications and their channel", async () => {
    const { notifier } = await openRoute("/settings", { reminders: { enabled: true } });
    await pressRadio("Italiano");
    expect(notifier.scheduled).toMatchObject([{ text: "È ora di un momento per te" }]);
    expect(notifier.channelName).toBe("Promemoria");
  });

  test.each([
    ["a launch", relaunchApp],
    ["a return from another time zone", returnFromAnotherTimeZone],
  ])("%s replaces the notifications, leaving one per weekday", async (_, triggerReschedule) => {
    const services = await openRoute("/", TWO_REMINDERS);
    const [previousNotification] = services.notifier.scheduled;
    await triggerReschedule(services);
    expect(services.notifier.scheduled).toMatchObject([{ weekday: 1 }, { weekday: 7 }]);
    expect(services.notifier.scheduled).not.toContain(previousNotification);
  });
});
