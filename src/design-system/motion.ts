export const FADE_DURATION_MS = 250;
export const PRESS_DURATION_MS = 90;
export const PRESSED_SCALE = 0.97;
/** One breath, in and out. */
export const BREATH_DURATION_MS = 8000;
/** Delay between the appearance of one board phase and the next. */
export const PHASE_DELAY_MS = 70;
