/** How far a photo's Zoom in button magnifies. */
export const BUTTON_ZOOM = 3;
export const MAX_ZOOM = 5;
/** Above this a photo counts as zoomed. A pinch rarely ends at exactly 1. */
export const ZOOMED_SCALE = 1.01;
