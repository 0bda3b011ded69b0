import { act, renderRouter, screen } from "expo-router/testing-library";
import { Dimensions } from "react-native";

import { DOUBLE_TAP_INTERVAL_MS, PHASE_DELAY_MS } from "@/design-system/motion";
import { STEPS } from "@/domain/steps";
import { StoresProvider } from "@/store/stores-provider";

import type { FakeServices } from "../fakes/create-fake-services";

import {
  buildDraft,
  buildSession,
  type DraftOptions,
  type DraftPosition,
  type SessionOptions,
  TODAY,
} from "./sessions";
import { createServices, type StoredData } from "./stored-data";

/** Each board phase starts the timer of the next one when it renders, so a slice reveals at most one. */
const TIME_SLICE_MS = PHASE_DELAY_MS;
const REVEAL_DURATION_MS = STEPS.length * PHASE_DELAY_MS;
/**
 * One slice renders the result of an action, and the rest covers the longest delay that starts then.
 * The delays before history loads and before a heading takes the focus are shorter.
 */
const SETTLE_DURATION_MS = TIME_SLICE_MS + Math.max(DOUBLE_TAP_INTERVAL_MS, REVEAL_DURATION_MS);

export const PHONE = { width: 390, height: 844, fontScale: 1 };
export const SMALL_PHONE = { width: 320, height: 568, fontScale: 1 };
export const TABLET = { width: 1180, height: 820, fontScale: 1 };

/** Renders the real routes on `services` and waits for the screen of `url`. */
export async function launchApp(services: FakeServices, { url = "/", window = PHONE } = {}) {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: new Date(`${TODAY}T12:00`) });
  Dimensions.set({ window: { ...window, scale: 3 }, screen: { ...window, scale: 3 } });
  renderRouter("./app", {
    initialUrl: url,
    wrapper: ({ children }) => <StoresProvider services={services}>{children}</StoresProvider>,
  });
  await advanceTime(0);
  await advanceTime();
  return services;
}

/** Drops everything in memory, as a force-quit does, and launches again on the same storage. */
export async function relaunchApp(services: FakeServices, options?: Parameters<typeof launchApp>[1]) {
  screen.unmount();
  await launchApp(services, options);
}

export function openRoute(url: string, data?: StoredData, window = PHONE) {
  return launchApp(createServices(data), { url, window });
}

/** Launches on `data`, with the stored value of `key` replaced by truncated JSON. */
export function openRouteWithUnreadableKey(url: string, data: StoredData, key: string) {
  const services = createServices(data);
  services.storage.entries.set(key, '{"schemaVersion":1,"val');
  return launchApp(services, { url });
}

export function openDraft(position: DraftPosition, options?: DraftOptions, window = PHONE) {
  return openRoute("/session", { draft: buildDraft(position, options) }, window);
}

/** Opens the saved board, or the image preview, of a new completed session. */
export function openSession(route: "board" | "share", options?: SessionOptions, window = PHONE) {
  const session = buildSession(options);
  return openRoute(`/${route}/${session.id}`, { sessions: [session] }, window);
}

/** Runs the timers and promises of `durationMs`, rendering in between so that chained timers run too. */
export async function advanceTime(durationMs = SETTLE_DURATION_MS) {
  const sliceCount = Math.max(1, Math.ceil(durationMs / TIME_SLICE_MS));
  for (let sliceIndex = 0; sliceIndex < sliceCount; sliceIndex += 1) {
    await act(() => jest.advanceTimersByTimeAsync(durationMs / sliceCount));
  }
}
