/** Presses this close together are one run of taps. */
export const DOUBLE_TAP_MS = 400;
