import { act, fireEvent, screen } from "expo-router/testing-library";
import { DeviceEventEmitter, Keyboard, ScrollView, TextInput } from "react-native";

import { pressButton } from "../support/actions";
import { advanceTime, openDraft, SMALL_PHONE } from "../support/launch-app";
import { getButton, getSelectionBarLabels } from "../support/queries";

// Jest has neither a keyboard nor layout. These tests supply the native events and measurements, and check
// what the app requests in response. The end-to-end tests measure the real layout.

const CHOSEN_FEELING = { selections: { 2: [["feeling-drained"]] } };

async function showKeyboard() {
  const endCoordinates = { screenX: 0, screenY: 300, width: 320, height: 268 };
  act(() => DeviceEventEmitter.emit("keyboardDidShow", { endCoordinates }));
  await advanceTime();
}

// `Keyboard.isVisible()` is module state, which outlives a launch.
afterEach(() => act(() => DeviceEventEmitter.emit("keyboardDidHide", {})));

test("the selection bar is hidden while the keyboard is open", async () => {
  await openDraft(2, CHOSEN_FEELING, SMALL_PHONE);
  await showKeyboard();
  expect(getSelectionBarLabels()).toEqual([]);
});

test("the main button stays while the keyboard is open", async () => {
  await openDraft(2, CHOSEN_FEELING, SMALL_PHONE);
  await showKeyboard();
  expect(getButton("Next step")).toBeEnabled();
});

test.each([1, 2] as const)(
  "the scroll view of step %i sets keyboardShouldPersistTaps to handled",
  async (step) => {
    await openDraft(step, {}, SMALL_PHONE);
    expect(screen.UNSAFE_getByType(ScrollView).props.keyboardShouldPersistTaps).toBe("handled");
  },
);

test("a dialog dismisses the keyboard", async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, "dismiss");
  await openDraft("participants", { names: ["Marta", "Luca", "Inés"], ...CHOSEN_FEELING });
  await showKeyboard();
  expect(dismissKeyboard).not.toHaveBeenCalled();
  await pressButton("Remove Marta");
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

describe("the custom phrase's input", () => {
  // React Native's mock shares one `focus` function among all inputs and records each call's instance.
  const getFocusedLabels = () =>
    jest.mocked(TextInput.prototype.focus).mock.contexts.map(({ props }) => props["aria-label"]);

  beforeEach(async () => {
    await openDraft(7);
    await pressButton("Write my own");
  });

  test("has no focus while its screen opens", () => {
    expect(screen.getByLabelText("Your phrase")).not.toHaveProp("autoFocus", true);
    expect(getFocusedLabels()).toEqual([]);
  });

  test("takes the focus when its screen has appeared", () => {
    fireEvent(screen.getByLabelText("Your phrase"), "appear");
    expect(getFocusedLabels()).toEqual(["Your phrase"]);
  });

  test("does not take the focus when its screen has disappeared", () => {
    fireEvent(screen.getByLabelText("Your phrase"), "disappear");
    expect(getFocusedLabels()).toEqual([]);
  });
});

describe("scrolling to the focused input", () => {
  const VIEWPORT_HEIGHT = 200;
  const INPUT_HEIGHT = 50;

  const getScrollView = () => screen.UNSAFE_getByType(ScrollView);
  const getScrollOffsets = () => getScrollView().instance.scrollTo.mock.calls.map(([{ y }]) => y);

  function setViewportHeight(height: number) {
    fireEvent(getScrollView(), "layout", { nativeEvent: { layout: { x: 0, y: 0, width: 320, height } } });
  }

  /** `top` is the input's offset in the scroll content. */
  function focusInput(label: string, top: number) {
    const input = { measureLayout: (_container, onSuccess) => onSuccess(0, top, 280, INPUT_HEIGHT) };
    jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValue(input as TextInput);
    // A native focus event bubbles, whereas `fireEvent` stops at the first handler.
    for (let view = screen.getByLabelText(label).parent; view !== null; view = view.parent) {
      if (String(view.type) === "View" && view.props.onFocus) fireEvent(view, "focus");
    }
  }

  afterEach(() => jest.mocked(TextInput.State.currentlyFocusedInput).mockRestore());

  async function openStep(step: 1 | 2) {
    await openDraft(step, {}, SMALL_PHONE);
    setViewportHeight(VIEWPORT_HEIGHT);
  }

  test("nothing scrolls while the keyboard is closed", async () => {
    await openStep(1);
    focusInput("Say more, if you like", 400);
    expect(getScrollOffsets()).toEqual([]);
  });

  test("a covered input scrolls into view with 32 points below it for its error", async () => {
    await openStep(1);
    focusInput("Say more, if you like", 400);
    await showKeyboard();
    expect(getScrollOffsets()).toEqual([400 + INPUT_HEIGHT + 32 - VIEWPORT_HEIGHT]);
  });

  test("an input that is already in view keeps the scroll offset", async () => {
    await openStep(1);
    fireEvent.scroll(getScrollView(), { nativeEvent: { contentOffset: { y: 60 } } });
    focusInput("Give it a title", 100);
    await showKeyboard();
    expect(getScrollOffsets()).toEqual([60]);
  });

  test("a smaller viewport scrolls by the height that it lost", async () => {
    await openStep(1);
    focusInput("Say more, if you like", 400);
    await showKeyboard();
    setViewportHeight(VIEWPORT_HEIGHT - 40);
    const [firstOffset, secondOffset] = getScrollOffsets();
    expect(secondOffset).toBe(firstOffset + 40);
  });

  test("moving the focus while the keyboard is open scrolls to the new input", async () => {
    await openStep(1);
    focusInput("Give it a title", 100);
    await showKeyboard();
    focusInput("Say more, if you like", 400);
    expect(getScrollOffsets()).toEqual([0, 400 + INPUT_HEIGHT + 32 - VIEWPORT_HEIGHT]);
  });

  test("the search field stops 8 points below the top if its results do not fit", async () => {
    await openStep(2);
    focusInput("Search feelings", 150);
    await showKeyboard();
    expect(getScrollOffsets()).toEqual([150 - 8]);
  });
});
