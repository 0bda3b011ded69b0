import type { NotificationPermission, Notifier } from "@/services/services";

export interface ScheduledNotification {
  id: string;
  weekday: number;
  time: string;
  text: string;
}

export interface FakeNotifier extends Notifier {
  scheduled: ScheduledNotification[];
  /** The result of `getPermission` and `requestPermission`. */
  permission: NotificationPermission;
  permissionRequestCount: number;
  channelName: string | null;
  /** Makes `cancel` and `cancelAll` reject. */
  shouldFailCancel: boolean;
  /** Rejects one `schedule` call: the next one if `callNumber` is 1, the one after it if 2, and so on. */
  failSchedule(callNumber?: number): void;
}

export function createFakeNotifier(): FakeNotifier {
  let scheduleCallCount = 0;
  let failingCallNumber: number | null = null;

  const notifier: FakeNotifier = {
    async setChannelName(name) {
      notifier.channelName = name;
    },
    getPermission: async () => notifier.permission,
    async requestPermission() {
      notifier.permissionRequestCount += 1;
      return notifier.permission;
    },
    async schedule(weekday, time, text) {
      scheduleCallCount += 1;
      if (scheduleCallCount === failingCallNumber) {
        throw new Error(`Simulated schedule failure for weekday ${weekday}.`);
      }
      const id = `notification-${scheduleCallCount}`;
      notifier.scheduled = [...notifier.scheduled, { id, weekday, time, text }];
      return id;
    },
    async cancel(id) {
      if (notifier.shouldFailCancel) throw new Error(`Simulated cancel failure for id "${id}".`);
      notifier.scheduled = notifier.scheduled.filter((notification) => notification.id !== id);
    },
    async cancelAll() {
      if (notifier.shouldFailCancel) throw new Error("Simulated cancelAll failure.");
      notifier.scheduled = [];
    },

    scheduled: [],
    permission: "granted",
    permissionRequestCount: 0,
    channelName: null,
    shouldFailCancel: false,
    failSchedule(callNumber = 1) {
      failingCallNumber = scheduleCallCount + callNumber;
    },
  };
  return notifier;
}
