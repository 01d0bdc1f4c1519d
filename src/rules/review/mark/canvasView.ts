import type { Box, Point, Size } from '@/types/geometry.types';

// The canvas is the turned photo as it lies, unzoomed, in the middle of the editor's area. These rules also run
// on the UI thread, where a function can call only those above it.

const MAX_MARK_ZOOM = 8;

export interface Stage {
  area: Size;
  canvas: Size;
}

/** How far the canvas is enlarged, and how far its middle is from the area's. */
export interface CanvasView extends Point {
  scale: number;
}

export const WHOLE_VIEW: CanvasView = { scale: 1, x: 0, y: 0 };

export function between(value: number, least: number, most: number): number {
  'worklet';
  return Math.min(most, Math.max(least, value));
}

export function middleOf({ x = 0, y = 0, width, height }: Size & Partial<Point>): Point {
  'worklet';
  return { x: x + width / 2, y: y + height / 2 };
}

export function distance(a: Point, b: Point): number {
  'worklet';
  return Math.hypot(a.x - b.x, a.y - b.y);
}

/** The point of the canvas that lies under a point of the area. */
export function onCanvas({ x, y }: Point, view: CanvasView, { area, canvas }: Stage): Point {
  'worklet';
  return {
    x: (x - area.width / 2 - view.x) / view.scale + canvas.width / 2,
    y: (y - area.height / 2 - view.y) / view.scale + canvas.height / 2,
  };
}

/** Where a box of the canvas shows in the area. */
export function inArea(box: Box, view: CanvasView, { area, canvas }: Stage): Box {
  'worklet';
  return {
    x: (box.x - canvas.width / 2) * view.scale + view.x + area.width / 2,
    y: (box.y - canvas.height / 2) * view.scale + view.y + area.height / 2,
    width: box.width * view.scale,
    height: box.height * view.scale,
  };
}

/** The view that puts `spot` of the canvas at `at` in the area, as far as the photo's edges allow. */
export function viewWith(spot: Point, at: Point, wantedScale: number, { area, canvas }: Stage): CanvasView {
  'worklet';
  const scale = between(wantedScale, 1, MAX_MARK_ZOOM);
  const reachX = Math.max(0, canvas.width * scale - area.width) / 2;
  const reachY = Math.max(0, canvas.height * scale - area.height) / 2;
  return {
    scale,
    x: between(at.x - area.width / 2 - (spot.x - canvas.width / 2) * scale, -reachX, reachX),
    y: between(at.y - area.height / 2 - (spot.y - canvas.height / 2) * scale, -reachY, reachY),
  };
}
