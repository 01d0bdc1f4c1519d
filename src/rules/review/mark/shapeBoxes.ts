import type { Box, Point, Size } from '@/types/geometry.types';
import type { MarkShape } from '@/types/marks.types';
import { between } from './canvasView';

// Boxes in the canvas's pixels. None that these rules give reaches past the photo or is too thin to see.

type Kind = MarkShape['kind'];

/** Of the photo's longer edge. A thinner circle would cover what it points to with its own line. */
const LEAST_SIDE = { circle: 0.06, hide: 0.012 };
/** Of its shorter edge: a crack or a meter, and a line of digits. */
const USUAL = { circle: { width: 0.26, height: 0.26 }, hide: { width: 0.36, height: 0.13 } };
const NUDGE = 0.025;

/** A box of about this size around `middle`, pushed back onto the photo where it would overhang. */
export function boxAround(kind: Kind, middle: Point, size: Size, canvas: Size): Box {
  'worklet';
  const least = LEAST_SIDE[kind] * Math.max(canvas.width, canvas.height);
  const width = between(size.width, least, canvas.width);
  const height = between(size.height, least, canvas.height);
  return {
    x: between(middle.x - width / 2, 0, canvas.width - width),
    y: between(middle.y - height / 2, 0, canvas.height - height),
    width,
    height,
  };
}

/** The part of the photo between two opposite corners. */
export function boxBetween(kind: Kind, a: Point, b: Point, canvas: Size): Box {
  'worklet';
  const left = between(a.x, 0, canvas.width);
  const right = between(b.x, 0, canvas.width);
  const top = between(a.y, 0, canvas.height);
  const bottom = between(b.y, 0, canvas.height);
  const size = { width: Math.abs(right - left), height: Math.abs(bottom - top) };
  return boxAround(kind, { x: (left + right) / 2, y: (top + bottom) / 2 }, size, canvas);
}

/** What a tap places. It has the same size on the screen at any zoom. */
export function usualBox(kind: Kind, middle: Point, canvas: Size, scale: number): Box {
  'worklet';
  const edge = Math.min(canvas.width, canvas.height) / scale;
  return boxAround(
    kind,
    middle,
    { width: USUAL[kind].width * edge, height: USUAL[kind].height * edge },
    canvas,
  );
}

/** Moves or grows a box by whole steps, which zooming makes finer. */
export function nudged(box: MarkShape, steps: Partial<Box>, canvas: Size, scale: number): Box {
  const { x = 0, y = 0, width = 0, height = 0 } = steps;
  const step = (NUDGE * Math.max(canvas.width, canvas.height)) / scale;
  return boxAround(
    box.kind,
    { x: box.x + box.width / 2 + x * step, y: box.y + box.height / 2 + y * step },
    { width: box.width + width * step, height: box.height + height * step },
    canvas,
  );
}
