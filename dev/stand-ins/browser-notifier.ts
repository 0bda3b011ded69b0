import type { NotificationPermission, Notifier } from "@/services/services";

/** Reports `permission` and accepts every call, but never shows a notification. */
export function createBrowserNotifier(permission: NotificationPermission): Notifier {
  return {
    setChannelName: async () => {},
    getPermission: async () => permission,
    requestPermission: async () => permission,
    schedule: async (weekday, time) => `reminder-${weekday}-${time}`,
    cancel: async () => {},
    cancelAll: async () => {},
  };
}
