import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";

export function triggerHaptic(): void {
  // A device without a haptic engine rejects; the action that it accompanies still applies.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
