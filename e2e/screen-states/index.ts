import { BOARD_STATES } from "./board-states";
import { CARD_STATES } from "./card-states";
import { HISTORY_STATES } from "./history-states";
import { HOME_STATES } from "./home-states";
import { KEYBOARD_STATES } from "./keyboard-states";
import type { ScreenState } from "./screen-state";
import { SETTINGS_STATES } from "./settings-states";
import { STEP_STATES } from "./step-states";

/** Every screen in each of its states. The screenshots and the layout tests both iterate over this table. */
const ALL_STATE_GROUPS: Record<string, ScreenState[]> = {
  home: HOME_STATES,
  step: STEP_STATES,
  board: BOARD_STATES,
  cards: CARD_STATES,
  history: HISTORY_STATES,
  settings: SETTINGS_STATES,
  keyboard: KEYBOARD_STATES,
};

/** The environment variable `STATES` is a regular expression that selects states by name. */
export function isStateSelected(stateName: string): boolean {
  return new RegExp(process.env.STATES ?? "").test(stateName);
}

export const SELECTED_STATE_GROUPS = Object.entries(ALL_STATE_GROUPS)
  .map(([groupName, states]) => ({ groupName, states: states.filter(({ name }) => isStateSelected(name)) }))
  .filter(({ states }) => states.length > 0);
