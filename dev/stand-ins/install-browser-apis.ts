import { AccessibilityInfo, BackHandler } from "react-native";

/** Adds the React Native behaviour that react-native-web omits or answers with a console error. */
export function installBrowserApis(): void {
  // The browser announces `role="alert"` elements by itself.
  AccessibilityInfo.announceForAccessibilityWithOptions = () => undefined;
  AccessibilityInfo.sendAccessibilityEvent = (handle) => {
    if (!(handle instanceof HTMLElement) || document.activeElement?.matches("input, textarea")) return;
    handle.tabIndex = -1;
    handle.style.outline = "none";
    handle.focus({ preventScroll: true });
  };
  BackHandler.addEventListener = () => ({ remove: () => undefined });
  // A phone draws no focus ring around a text input; the caret shows the focus.
  document.head.insertAdjacentHTML("beforeend", "<style>input, textarea { outline: none; }</style>");
}
