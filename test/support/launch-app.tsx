import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library";
import { Dimensions } from "react-native";

import { StoresProvider } from "@/store/stores-provider";

import { createFakeServices } from "../fakes/create-fake-services";

/** Longer than the double-tap interval, the board's reveal and the delay before history loads. */
const SETTLE_DURATION_MS = 500;

export const PHONE = { width: 390, height: 844, fontScale: 1 };
export const TABLET = { width: 1180, height: 820, fontScale: 1 };

/** Renders the real routes on `services` and waits for the first screen. */
export async function launchApp(services = createFakeServices(), { url = "/", window = PHONE } = {}) {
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
export async function relaunchApp(services, options?) {
  screen.unmount();
  await launchApp(services, options);
}

/** Runs the timers and promises of `durationMs`, rendering in between so that chained timers run too. */
export async function advanceTime(durationMs = SETTLE_DURATION_MS) {
  const sliceCount = Math.max(1, Math.ceil(durationMs / 70));
  for (let sliceIndex = 0; sliceIndex < sliceCount; sliceIndex += 1) {
    await act(() => jest.advanceTimersByTimeAsync(durationMs / sliceCount));
  }
}

export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export async function pressButton(name: string | RegExp) {
  await pressControl("button", name);
}

export async function typeText(label: string | RegExp, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}
