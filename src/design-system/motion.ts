export const FADE_DURATION_MS = 250;
export const PRESS_DURATION_MS = 90;
export const PRESSED_SCALE = 0.97;
/** One full cycle of the orb's scale. */
export const PULSE_DURATION_MS = 8000;
/** Delay between the appearance of one board phase and the next. */
export const PHASE_DELAY_MS = 70;
/** The main button keeps its position from screen to screen, so the second tap of a double tap would hit the next one. */
export const DOUBLE_TAP_INTERVAL_MS = 400;
