import { screen, within } from "expo-router/testing-library";
import { AccessibilityInfo } from "react-native";

export type Name = string | RegExp;

export const PHASE_NAMES = [
  "1. Situation",
  "2. Feelings",
  "3. Body sensations",
  "4. Emotions",
  "5. Needs",
  "6. Resources",
  "7. Closing phrase",
];

export function getButton(name: Name) {
  return screen.getByRole("button", { name });
}

export function queryButton(name: Name) {
  return screen.queryByRole("button", { name });
}

export function getCheckbox(name: Name) {
  return screen.getByRole("checkbox", { name });
}

export function getHeading(name: Name) {
  return screen.getByRole("heading", { name });
}

export function getAlert(name: Name) {
  return screen.getByRole("alert", { name });
}

/** Returns the accessible names of the matching elements, in reading order. */
export function getAccessibleNames(role: Name, name?: Name): string[] {
  return screen
    .queryAllByRole(role, { name })
    .map(({ props }) => props["aria-label"] ?? props.accessibilityLabel ?? props.children);
}

/** Returns the labels of the mounted card tiles, whose names are "<label>. <description>". */
export function getTileLabels(role = "checkbox") {
  return getAccessibleNames(role, /\. .+\.$/).map((name) => name.split(". ")[0]);
}

export function getSelectionBarLabels() {
  return getAccessibleNames("button", /^Remove /).map((name) => name.replace("Remove ", ""));
}

export function getSessionTitles() {
  return getAccessibleNames("button", / · (Individual|Collective)$/).map((name) =>
    name.replace(/, [^,]+$/, ""),
  );
}

export function getTexts(textElements: ReturnType<typeof screen.getAllByText>): string[] {
  return textElements.map(({ props }) => props.children);
}

export function getPhaseQueries(step: number) {
  return within(screen.getByTestId(`phase-${step}`));
}

export function getImageQueries() {
  return within(screen.getByRole("img", { name: "Preview of the image" }));
}

/** Returns what screen readers were told since the launch. */
export function getAnnouncements() {
  return jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mock.calls.map(([text]) => text);
}
