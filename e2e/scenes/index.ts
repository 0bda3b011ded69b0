import { BOARD_SCENES } from "./board-scenes";
import { HOME_SCENES } from "./home-scenes";
import { LIBRARY_SCENES } from "./library-scenes";
import type { Scene } from "./scene";
import { SETTINGS_SCENES } from "./settings-scenes";
import { STEP_SCENES } from "./step-scenes";

/** Every screen in each of its states. The screenshots and the layout tests both iterate over this table. */
const ALL_SCENE_GROUPS: Record<string, Scene[]> = {
  home: HOME_SCENES,
  step: STEP_SCENES,
  board: BOARD_SCENES,
  library: LIBRARY_SCENES,
  settings: SETTINGS_SCENES,
};

/** The environment variable `SCENES` is a regular expression that selects scenes by name. */
export function isSceneSelected(sceneName: string): boolean {
  return new RegExp(process.env.SCENES ?? "").test(sceneName);
}

export const SELECTED_SCENE_GROUPS = Object.entries(ALL_SCENE_GROUPS)
  .map(([groupName, scenes]) => ({ groupName, scenes: scenes.filter(({ name }) => isSceneSelected(name)) }))
  .filter(({ scenes }) => scenes.length > 0);
