import * as Notifications from "expo-notifications";

import { parseTime } from "@/domain/time-of-day";
import type { NotificationPermission, Notifier } from "@/services/services";

const CHANNEL_ID = "reminders";

export function createDeviceNotifier(): Notifier {
  // Without a handler, a reminder that is due while the app is in the foreground is discarded.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent notification.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async setChannelName(name) {
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name,
        importance: Notifications.AndroidImportance.DEFAULT,
      });
    },
    getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),
    requestPermission: async () => convertPermission(await Notifications.requestPermissionsAsync()),
    schedule: (weekday, time, text) =>
      Notifications.scheduleNotificationAsync({
        content: { body: text },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.WEEKLY,
          channelId: CHANNEL_ID,
          weekday: convertIsoWeekday(weekday),
          ...parseTime(time),
        },
      }),
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    cancelAll: () => Notifications.cancelAllScheduledNotificationsAsync(),
  };
}

/** Reads `status`, because on Android `granted` can be true while the app's notifications are disabled. */
function convertPermission({ status }: Notifications.NotificationPermissionsStatus): NotificationPermission {
  return status === "granted" ? "granted" : "denied";
}

/** Converts an ISO weekday (1 = Monday) to a trigger weekday (1 = Sunday). */
function convertIsoWeekday(isoWeekday: number): number {
  return (isoWeekday % 7) + 1;
}
