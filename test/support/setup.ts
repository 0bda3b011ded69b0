import { recordConsoleMessages, takeConsoleMessages } from "./console-messages";
import { device as mockDevice, resetDevice } from "./device";

jest.mock("expo-localization", () => ({
  getLocales: () => mockDevice.locales,
  getCalendars: () => [mockDevice.calendar],
  useCalendars: () => [mockDevice.calendar],
}));

jest.mock("expo-haptics", () => ({
  ImpactFeedbackStyle: { Light: "light" },
  impactAsync: jest.fn(async () => {}),
}));

// expo-router's testing library installs Reanimated's mock, which lacks these exports.
jest.mock("react-native-reanimated/mock", () => ({
  ...jest.requireActual("react-native-reanimated/mock"),
  LayoutAnimationConfig: ({ children }) => children,
  useReducedMotion: () => mockDevice.isMotionReduced,
}));

// React's development build captures a stack trace per element, which at Jest's limit of 100 frames is slow.
Error.stackTraceLimit = 10;

recordConsoleMessages();

beforeEach(resetDevice);

afterEach(() => {
  const messages = takeConsoleMessages();
  if (messages.length > 0) throw new Error(`Unexpected console output:\n${messages.join("\n")}`);
});
