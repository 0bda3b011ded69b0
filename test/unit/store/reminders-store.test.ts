import { getTranslator } from "@/i18n/translator";
import { retryAllReads } from "@/store/storage-actions";

import { createFakeServices } from "../../fakes/create-fake-services";
import type { FakeNotifier } from "../../fakes/fake-notifier";
import {
  flushPromises,
  launchStores,
  restartStores,
  type TestStores,
  waitForWrites,
} from "../support/stores";

let stores: TestStores;
let notifier: FakeNotifier;

beforeEach(async () => {
  stores = await launchStores(createFakeServices());
  notifier = stores.services.notifier;
});

function getStatus() {
  return {
    enabled: stores.reminders.getState().value.enabled,
    problem: stores.reminders.problem.getState(),
    scheduled: notifier.scheduled.map(({ weekday, time }) => `${weekday} ${time}`),
  };
}

async function changeWeekdaysAfterFailedRead() {
  stores.services.storage.failReads((key) => key === "reminders");
  stores = await launchStores(stores.services);
  await stores.reminders.update({ weekdays: [3] });
  stores.services.storage.clearFailures();
}

describe("turning reminders on", () => {
  test("schedules Monday 09:00 by default", async () => {
    await stores.reminders.update({ enabled: true });
    expect(notifier.scheduled).toMatchObject([
      { weekday: 1, time: "09:00", text: "Time for a moment with yourself" },
    ]);
  });

  test("stores the notification ids", async () => {
    await stores.reminders.update({ enabled: true, weekdays: [2, 7] });
    await waitForWrites(stores);
    const { notificationIds } = (await restartStores(stores)).reminders.getState().value;
    expect(notificationIds).toEqual(["notification-1", "notification-2"]);
  });

  test("creates the translated channel before asking for permission", async () => {
    stores.preferences.update({ language: "it" });
    let channelNameAtPrompt: string | null = null;
    notifier.requestPermission = async () => {
      channelNameAtPrompt = notifier.channelName;
      return "granted";
    };
    await stores.reminders.update({ enabled: true });
    expect(channelNameAtPrompt).toBe(getTranslator("it").t("reminders.title"));
  });

  test("reverts if permission is denied", async () => {
    notifier.permission = "denied";
    await stores.reminders.update({ enabled: true });
    expect(getStatus()).toEqual({ enabled: false, problem: "permissionDenied", scheduled: [] });
  });

  test("stops reporting a denied permission once it is granted", async () => {
    notifier.permission = "denied";
    await stores.reminders.update({ enabled: true });
    notifier.permission = "granted";
    await stores.reminders.reschedule();
    expect(stores.reminders.problem.getState()).toBeNull();
  });

  test("reverts and cancels the earlier days if one schedule call fails", async () => {
    notifier.failSchedule(3);
    await stores.reminders.update({ enabled: true, weekdays: [1, 2, 3] });
    expect(getStatus()).toEqual({ enabled: false, problem: "scheduleFailed", scheduled: [] });
  });

  test("is refused without a weekday", async () => {
    await stores.reminders.update({ enabled: true, weekdays: [] });
    expect(getStatus()).toEqual({ enabled: false, problem: "noWeekday", scheduled: [] });
  });

  test("prompts even if a reschedule is queued before it", async () => {
    notifier.getPermission = async () => (notifier.permissionRequestCount > 0 ? "granted" : "denied");
    await Promise.all([stores.reminders.reschedule(), stores.reminders.update({ enabled: true })]);
    expect(getStatus()).toEqual({ enabled: true, problem: null, scheduled: ["1 09:00"] });
  });

  test("and off again while the prompt is open leaves nothing scheduled", async () => {
    let grantPermission = () => {};
    notifier.requestPermission = () => new Promise((resolve) => (grantPermission = () => resolve("granted")));
    void stores.reminders.update({ enabled: true });
    await flushPromises();
    const disabling = stores.reminders.update({ enabled: false });
    grantPermission();
    await disabling;
    expect(getStatus()).toEqual({ enabled: false, problem: null, scheduled: [] });
  });
});

describe("with reminders on", () => {
  beforeEach(() => stores.reminders.update({ enabled: true, weekdays: [1, 4] }));

  test("rescheduling leaves one notification per weekday", async () => {
    await Promise.all([stores.reminders.reschedule(), stores.reminders.reschedule()]);
    expect(getStatus().scheduled).toEqual(["1 09:00", "4 09:00"]);
  });

  test("rescheduling does not prompt", async () => {
    await stores.reminders.reschedule();
    expect(notifier.permissionRequestCount).toBe(1);
  });

  test("rescheduling uses the current language", async () => {
    stores.preferences.update({ language: "es" });
    await stores.reminders.reschedule();
    expect(notifier.scheduled[0]?.text).toBe(getTranslator("es").t("reminders.notification"));
  });

  test("a revoked permission turns them off", async () => {
    notifier.permission = "denied";
    await stores.reminders.reschedule();
    expect(getStatus()).toEqual({ enabled: false, problem: "permissionDenied", scheduled: [] });
  });

  test("overlapping changes end in the last settings", async () => {
    await Promise.all([
      stores.reminders.update({ time: "10:00" }),
      stores.reminders.update({ weekdays: [1, 4, 7] }),
      stores.reminders.update({ time: "11:00" }),
    ]);
    expect(getStatus().scheduled).toEqual(["1 11:00", "4 11:00", "7 11:00"]);
  });

  test("the last weekday cannot be removed", async () => {
    await stores.reminders.update({ weekdays: [] });
    expect(getStatus()).toEqual({ enabled: true, problem: "noWeekday", scheduled: ["1 09:00", "4 09:00"] });
  });

  test("a failed cancellation is reported", async () => {
    notifier.shouldFailCancel = true;
    await stores.reminders.update({ enabled: false });
    expect(getStatus()).toMatchObject({ enabled: false, problem: "cancelFailed" });
  });

  test("the next reschedule finishes a failed cancellation", async () => {
    notifier.shouldFailCancel = true;
    await stores.reminders.update({ enabled: false });
    notifier.shouldFailCancel = false;
    await stores.reminders.reschedule();
    expect(getStatus()).toEqual({ enabled: false, problem: null, scheduled: [] });
  });

  test("a failed reschedule keeps them on and is reported", async () => {
    notifier.failSchedule(2);
    await stores.reminders.reschedule();
    expect(getStatus()).toEqual({ enabled: true, problem: "scheduleFailed", scheduled: [] });
  });

  test("the next reschedule repairs a failed one", async () => {
    notifier.failSchedule();
    await stores.reminders.reschedule();
    await stores.reminders.reschedule();
    expect(getStatus()).toEqual({ enabled: true, problem: null, scheduled: ["1 09:00", "4 09:00"] });
  });

  test("a change after a failed read does not replace the stored settings", async () => {
    await changeWeekdaysAfterFailedRead();
    await retryAllReads(stores);
    expect(getStatus()).toEqual({ enabled: true, problem: null, scheduled: ["1 09:00", "4 09:00"] });
  });

  test("a successful retry stops reporting the failed read", async () => {
    await changeWeekdaysAfterFailedRead();
    await stores.reminders.retry();
    expect(stores.reminders.problem.getState()).toBeNull();
  });

  test("a launch that cannot read the settings leaves the notifications", async () => {
    stores.services.storage.failReads((key) => key === "reminders");
    await (await launchStores(stores.services)).reminders.reschedule();
    expect(notifier.scheduled).toHaveLength(2);
  });
});
