import { useEffect, useState } from "react";
import { Keyboard, Platform } from "react-native";

/** The event that KeyboardAvoidingView follows, so that both change the layout at once. */
const SHOW_EVENT = Platform.OS === "ios" ? "keyboardWillShow" : "keyboardDidShow";
/** `Keyboard.isVisible()` stays true until the second event, so a hook mounted between the two needs it as well. */
const HIDE_EVENTS = ["keyboardWillHide", "keyboardDidHide"] as const;

export function useIsKeyboardVisible(): boolean {
  const [isVisible, setIsVisible] = useState(() => Keyboard.isVisible());
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(SHOW_EVENT, () => setIsVisible(true)),
      ...HIDE_EVENTS.map((eventName) => Keyboard.addListener(eventName, () => setIsVisible(false))),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return isVisible;
}
