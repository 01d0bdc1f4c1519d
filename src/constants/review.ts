/** How long a tile is held before it can be dragged: longer than a slow tap. */
export const DRAG_HOLD_MS = 350;
export const TILE_SLIDE_MS = 200;
