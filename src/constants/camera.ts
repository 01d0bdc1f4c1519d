/** How long the position is still followed after the form or the camera was last in front. */
export const FOLLOW_AFTER_MS = 180_000;
/** A phone's clock that is further than this from GPS is not believed. */
export const CLOCK_TOLERANCE_MS = 300_000;
/** A cache cell's diagonal: the furthest that an address may be from the position that it is shown for. */
export const ADDRESS_REACH_M = 15;
export const CAMERA_START_MS = 8_000;
/** About 12 MP. Sensors offer up to 200. */
export const PICTURE_SIZE = { width: 4096, height: 3072 };
export const PICTURE_QUALITY = 0.92;
