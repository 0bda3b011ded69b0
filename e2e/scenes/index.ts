import { BOARD_SCENES } from "./board-scenes";
import { HOME_SCENES } from "./home-scenes";
import { LIBRARY_SCENES } from "./library-scenes";
import type { Scene } from "./scene";
import { SETTINGS_SCENES } from "./settings-scenes";
import { STEP_SCENES } from "./step-scenes";

/** Every screen in each of its states. The screenshots and the layout tests both iterate over this table. */
export const SCENES: Scene[] = [
  ...HOME_SCENES,
  ...STEP_SCENES,
  ...BOARD_SCENES,
  ...LIBRARY_SCENES,
  ...SETTINGS_SCENES,
];
