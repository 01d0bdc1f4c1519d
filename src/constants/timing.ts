/** Android's `DOUBLE_TAP_TIMEOUT`: the longest gap between one tap's lift and the next one's landing. */
const GAP_BETWEEN_TAPS_MS = 300;
/** Android's `TAP_TIMEOUT`: how long the finger of a quick tap stays down. */
const TAP_MS = 100;

/** Presses this close together, from lift to lift, are one run of taps. */
export const DOUBLE_TAP_MS = GAP_BETWEEN_TAPS_MS + TAP_MS;
