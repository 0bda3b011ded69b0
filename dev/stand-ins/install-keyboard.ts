import { colors } from "@/design-system/tokens";
import { DeviceEventEmitter, Keyboard, TextInput } from "react-native";

const POLL_INTERVAL_MS = 50;

/**
 * Covers the bottom `height` pixels while a text input has the focus, and sends the keyboard events.
 * The root element shrinks by the same amount, as KeyboardAvoidingView's content does on a phone.
 */
export function installKeyboard(height: number): void {
  const root = document.getElementById("root");
  if (root === null) throw new Error('The document has no element with the id "root".');
  const keyboard = document.createElement("div");
  keyboard.id = "keyboard";
  keyboard.hidden = true;
  keyboard.style.cssText = `position: fixed; inset: auto 0 0; height: ${height}px; background: ${colors.figure}`;
  document.body.append(keyboard);

  const getFocusedInput = (): Element | null => document.querySelector("input:focus, textarea:focus");
  Object.assign(TextInput.State, { currentlyFocusedInput: getFocusedInput });
  Keyboard.isVisible = () => !keyboard.hidden;
  Keyboard.dismiss = () => document.querySelector<HTMLElement>(":focus")?.blur();
  Keyboard.addListener = (eventName, listener) => DeviceEventEmitter.addListener(eventName, listener);

  // A tap on a control keeps the keyboard open on a phone, whereas a browser moves the focus.
  document.addEventListener("mousedown", (event) => {
    const isInput = event.target instanceof Element && event.target.matches("input, textarea");
    if (!isInput && !keyboard.hidden) event.preventDefault();
  });
  // Polling also notices a focused input that unmounts, which sends no event.
  setInterval(() => {
    const isVisible = getFocusedInput() !== null;
    if (isVisible === Keyboard.isVisible()) return;
    keyboard.hidden = !isVisible;
    root.style.height = isVisible ? `calc(100% - ${height}px)` : "";
    DeviceEventEmitter.emit(isVisible ? "keyboardDidShow" : "keyboardDidHide");
  }, POLL_INTERVAL_MS);
}
