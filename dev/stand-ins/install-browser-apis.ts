import { AccessibilityInfo, BackHandler } from "react-native";

/** Adds the React Native calls that react-native-web omits or answers with a console error. */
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
}
