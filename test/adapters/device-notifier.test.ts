import * as Notifications from "expo-notifications";

import { createDeviceNotifier } from "@/services/device/device-notifier";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { WEEKLY: "weekly" },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
}));

const library = jest.mocked(Notifications);

beforeEach(() => jest.clearAllMocks());

test("the foreground handler shows a notification as a banner and in the list", async () => {
  createDeviceNotifier();

  const handler = library.setNotificationHandler.mock.lastCall?.[0];
  const behavior = await handler?.handleNotification({} as Notifications.Notification);

  expect(behavior).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
});

test("setChannelName names the reminders channel", async () => {
  await createDeviceNotifier().setChannelName("Promemoria");

  expect(library.setNotificationChannelAsync).toHaveBeenCalledWith("reminders", {
    name: "Promemoria",
    importance: Notifications.AndroidImportance.DEFAULT,
  });
});

describe.each([
  { status: "granted", granted: true, expectedPermission: "granted" },
  { status: "denied", granted: false, expectedPermission: "denied" },
  { status: "denied", granted: true, expectedPermission: "denied" },
  { status: "undetermined", granted: false, expectedPermission: "denied" },
])("with status $status and granted $granted", ({ status, granted, expectedPermission }) => {
  const response = { status, granted } as Notifications.NotificationPermissionsStatus;

  test(`getPermission resolves to ${expectedPermission} without prompting`, async () => {
    library.getPermissionsAsync.mockResolvedValueOnce(response);

    expect(await createDeviceNotifier().getPermission()).toBe(expectedPermission);
    expect(library.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  test(`requestPermission resolves to ${expectedPermission}`, async () => {
    library.requestPermissionsAsync.mockResolvedValueOnce(response);

    expect(await createDeviceNotifier().requestPermission()).toBe(expectedPermission);
  });
});

test("schedule passes the text and a weekly trigger on the reminders channel", async () => {
  await createDeviceNotifier().schedule(1, "08:05", "Time for a moment with yourself");

  expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
    content: { body: "Time for a moment with yourself" },
    trigger: { type: "weekly", channelId: "reminders", weekday: 2, hour: 8, minute: 5 },
  });
});

test.each([
  { name: "Monday", isoWeekday: 1, expectedWeekday: 2 },
  { name: "Tuesday", isoWeekday: 2, expectedWeekday: 3 },
  { name: "Wednesday", isoWeekday: 3, expectedWeekday: 4 },
  { name: "Thursday", isoWeekday: 4, expectedWeekday: 5 },
  { name: "Friday", isoWeekday: 5, expectedWeekday: 6 },
  { name: "Saturday", isoWeekday: 6, expectedWeekday: 7 },
  { name: "Sunday", isoWeekday: 7, expectedWeekday: 1 },
])("schedule passes $name as weekday $expectedWeekday", async ({ isoWeekday, expectedWeekday }) => {
  await createDeviceNotifier().schedule(isoWeekday, "09:00", "text");

  expect(library.scheduleNotificationAsync.mock.lastCall?.[0].trigger).toMatchObject({
    weekday: expectedWeekday,
  });
});

test("schedule resolves to the notification id", async () => {
  library.scheduleNotificationAsync.mockResolvedValueOnce("id-1");

  expect(await createDeviceNotifier().schedule(1, "09:00", "text")).toBe("id-1");
});

test("cancel passes the notification id", async () => {
  await createDeviceNotifier().cancel("id-1");

  expect(library.cancelScheduledNotificationAsync).toHaveBeenCalledWith("id-1");
});

test("cancelAll cancels every scheduled notification", async () => {
  await createDeviceNotifier().cancelAll();

  expect(library.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
});
