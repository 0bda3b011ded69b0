const DEFAULT_DEVICE = {
  locales: [{ languageCode: "en", regionCode: "GB" as string | null }],
  /** expo-localization counts weekdays from 1 = Sunday. */
  calendar: { firstWeekday: 2, uses24hourClock: true, timeZone: "Europe/London" },
  isMotionReduced: false,
};

/** The system settings that the library mocks report. A test changes them before it launches the app. */
export const device = structuredClone(DEFAULT_DEVICE);

export function resetDevice() {
  Object.assign(device, structuredClone(DEFAULT_DEVICE));
}
