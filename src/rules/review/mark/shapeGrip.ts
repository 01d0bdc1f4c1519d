import type { Box, Point, Size } from '@/types/geometry.types';
import type { MarkShape } from '@/types/marks.types';
import { distance, middleOf } from './canvasView';
import { boxAround, boxBetween } from './shapeBoxes';

/** On the screen: half a thumb around a handle, and a little around a shape. */
const HANDLE_REACH = 24;
const SHAPE_REACH = 8;

/** What is under a finger. All lengths are the canvas's pixels. */
export interface Scene {
  shapes: MarkShape[];
  picked: number | null;
  tool: MarkShape['kind'];
}

interface Handle {
  corner: Point;
  opposite: Point;
}

/** What a drag changes: a whole shape, or one corner of a shape or of a new one (no `index`). */
export type Grip = Pick<MarkShape, 'kind'> &
  ({ index: number; whole: Box } | ({ index: number | null } & Handle));

function isInside(point: Point, box: Box, reach: number): boolean {
  'worklet';
  const middle = middleOf(box);
  return (
    Math.abs(point.x - middle.x) <= box.width / 2 + reach &&
    Math.abs(point.y - middle.y) <= box.height / 2 + reach
  );
}

function isOnRing(point: Point, box: Box, reach: number): boolean {
  'worklet';
  const middle = middleOf(box);
  const radii = Math.hypot((point.x - middle.x) / (box.width / 2), (point.y - middle.y) / (box.height / 2));
  return radii > 0 && Math.abs(1 - 1 / radii) * distance(point, middle) <= reach;
}

/** Whether a stroke starts beside a box and runs along it, as it does to hide the next line of a text. */
function runsAlong(point: Point, heading: Point, shape: MarkShape, scale: number): boolean {
  'worklet';
  const middle = middleOf(shape);
  const isLevel = Math.abs(heading.x) > Math.abs(heading.y);
  const aside = Math.abs(isLevel ? point.y - middle.y : point.x - middle.x);
  const thickness = isLevel ? shape.height : shape.width;
  return shape.kind === 'hide' && aside > Math.max(thickness / 2, SHAPE_REACH / scale);
}

/** The smallest shape at `point`. To the Hide tool a circle is hollow, so that a box can be put inside one. */
export function shapeAt(
  point: Point,
  { shapes, picked, tool }: Scene,
  scale: number,
  heading?: Point,
): number | null {
  'worklet';
  const reach = SHAPE_REACH / scale;
  let found: number | null = null;
  let smallest = Infinity;
  shapes.forEach((shape, index) => {
    if (heading && runsAlong(point, heading, shape, scale)) return;
    const isHollow = shape.kind === 'circle' && tool === 'hide' && index !== picked;
    const isHit = isHollow ? isOnRing(point, shape, reach) : isInside(point, shape, reach);
    if (!isHit || shape.width * shape.height > smallest) return;
    found = index;
    smallest = shape.width * shape.height;
  });
  return found;
}

function handleAt(point: Point, heading: Point, shape: MarkShape, scale: number): Handle | null {
  'worklet';
  const middle = middleOf(shape);
  const outward = { x: point.x < middle.x ? -1 : 1, y: point.y < middle.y ? -1 : 1 };
  const corner = {
    x: middle.x + (outward.x * shape.width) / 2,
    y: middle.y + (outward.y * shape.height) / 2,
  };
  const wouldUncover = heading.x * outward.x + heading.y * outward.y < 0;
  const reach = wouldUncover && runsAlong(point, heading, shape, scale) ? SHAPE_REACH : HANDLE_REACH;
  // The middle of a small shape must still move it.
  if (distance(point, corner) > Math.min(reach / scale, distance(point, middle))) return null;
  return { corner, opposite: { x: 2 * middle.x - corner.x, y: 2 * middle.y - corner.y } };
}

/**
 * A drag from a handle of the picked shape resizes it, from a shape moves that, and from anywhere else draws.
 * Where it could mean either, it draws, since that uncovers nothing. `heading` is the way that the finger set off.
 */
export function gripAt(point: Point, heading: Point, scene: Scene, scale: number): Grip {
  'worklet';
  const picked = scene.shapes[scene.picked ?? -1];
  const handle = picked && handleAt(point, heading, picked, scale);
  if (handle) return { kind: picked.kind, index: scene.picked, ...handle };
  const index = shapeAt(point, scene, scale, heading);
  const whole = scene.shapes[index ?? -1];
  if (whole && index !== null) return { kind: whole.kind, index, whole };
  return { kind: scene.tool, index: null, corner: point, opposite: point };
}

/** The box that a grip makes once its finger has gone `by`. */
export function draggedBox(grip: Grip, by: Point, canvas: Size): Box {
  'worklet';
  const from = 'whole' in grip ? middleOf(grip.whole) : grip.corner;
  const to = { x: from.x + by.x, y: from.y + by.y };
  return 'whole' in grip
    ? boxAround(grip.kind, to, grip.whole, canvas)
    : boxBetween(grip.kind, grip.opposite, to, canvas);
}
