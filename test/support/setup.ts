import { device as mockDevice, resetDevice } from "./device";

jest.mock("expo-localization", () => ({
  getLocales: () => mockDevice.locales,
  useCalendars: () => [mockDevice.calendar],
}));

jest.mock("expo-haptics", () => ({
  ImpactFeedbackStyle: { Light: "light" },
  impactAsync: jest.fn(async () => {}),
}));

// expo-router's testing library installs Reanimated's mock, which lacks this hook.
jest.mock("react-native-reanimated/mock", () => ({
  ...jest.requireActual("react-native-reanimated/mock"),
  useReducedMotion: () => mockDevice.isMotionReduced,
}));

// Jest has no layout. With these sizes a list mounts about its first 20 cells, as a tall screen would.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 200, height: 150 }),
}));

beforeEach(resetDevice);
