import { act, fireEvent, screen, within } from "expo-router/testing-library";
import { AppState, DeviceEventEmitter, Modal, Platform } from "react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { DOUBLE_TAP_INTERVAL_MS } from "@/design-system/motion";

import { advanceTime } from "./launch-app";
import { getButton, type Name } from "./queries";

const DOUBLE_TAP_GAP_MS = DOUBLE_TAP_INTERVAL_MS / 4;

export async function pressControl(role: string, name: Name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export const pressButton = (name: Name) => pressControl("button", name);
export const pressCheckbox = (name: Name) => pressControl("checkbox", name);
export const pressRadio = (name: Name) => pressControl("radio", name);
/** VoiceOver has no tab trait, so on iOS a tab is a button. */
export const pressTab = (name: Name) => pressControl(Platform.OS === "ios" ? "button" : "tab", name);

/** The second tap lands on `secondName`, which may have replaced the first button at the same spot. */
export async function doubleTapButton(firstName: Name, secondName = firstName) {
  fireEvent.press(getButton(firstName));
  await advanceTime(DOUBLE_TAP_GAP_MS);
  await pressButton(secondName);
}

/** The screen below a dialog can have a button of the same name. */
export async function pressDialogButton(name: Name) {
  fireEvent.press(within(screen.UNSAFE_getByType(Modal)).getByRole("button", { name }));
  await advanceTime();
}

export async function typeText(label: Name, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}

export async function longPressCard(cardId: string) {
  act(() => fireGestureHandler(getByGestureTestId(cardId)));
  await advanceTime();
}

/** Runs the action labelled `actionLabel` from a screen reader's action menu. */
export async function runAccessibilityAction(role: string, name: Name, actionLabel: string) {
  const element = screen.getByRole(role, { name });
  const action = element.props.accessibilityActions.find(({ label }) => label === actionLabel);
  fireEvent(element, "accessibilityAction", { nativeEvent: { actionName: action.name } });
  await advanceTime();
}

export async function pressHardwareBack() {
  act(() => DeviceEventEmitter.emit("hardwareBackPress"));
  await advanceTime();
}

/** React Native's AppState mock emits nothing, so this calls the listeners that are still subscribed. */
export async function returnToForeground() {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const subscribedCalls = calls.filter((_, index) => results[index]!.value.remove.mock.calls.length === 0);
  act(() => subscribedCalls.forEach(([, listener]) => listener("active")));
  await advanceTime();
}
