import { palette } from '@/theme/colors';
import type { Box, Size } from '@/types/geometry.types';
import type { MarkFigure, Marks, MarkShape } from '@/types/marks.types';
import type { Photo } from '@/types/photo.types';
import { Refusal } from '@/utils/refusal';
import { knownSize, onItsSide } from '@/utils/size';

export const NO_MARKS: Marks = { turns: 0, shapes: [] };
export const MAX_SHAPES = 12;
export const MARKED_TEXT = 'Marked';
export const SHAPE_LIMIT_MESSAGE = `A photo takes up to ${MAX_SHAPES} shapes`;

// A light line between dark edges shows on any ground, also in black and white. In shares of the longer edge.
const RING_STROKES = [
  { color: palette.black, share: 0.012 },
  { color: palette.markRing, share: 0.0065 },
];

export const shapesOf = ({ shapes }: Marks, kind: MarkShape['kind']): MarkShape[] =>
  shapes.filter((shape) => shape.kind === kind);

/** Turning alone takes nothing from the evidence, and needs no note. */
export const isMarked = (marks: Marks = NO_MARKS): boolean => marks.shapes.length > 0;

export const hidesSomething = (marks: Marks): boolean => shapesOf(marks, 'hide').length > 0;

export const turnedSize = (size: Size, turns: number): Size => (turns % 2 ? onItsSide(size) : size);

/** Where a box in shares lies once its picture is turned clockwise. `4 - turns` takes that back. */
export function turnedBox(box: Box, turns: number): Box {
  const { x, y, width, height } = box;
  if (turns === 0) return { x, y, width, height };
  return turnedBox({ x: 1 - y - height, y: x, width: height, height: width }, turns - 1);
}

/** The shape of a photo's original and clean copy, at its stamp's scale. Null until it is stamped. */
export function unturnedSize(photo: Photo): Size | null {
  const stamped = knownSize(photo);
  return stamped && turnedSize(stamped, photo.stampedFrom?.marks.turns ?? 0);
}

/** The shape of a photo as its marks turn it, which its stamp may not show yet. Null until it is stamped. */
export function markedSize(photo: Photo): Size | null {
  const unturned = unturnedSize(photo);
  return unturned && turnedSize(unturned, photo.marks.turns);
}

function placed(shape: MarkShape, turns: number, image: Size): Box {
  const { x, y, width, height } = turnedBox(shape, turns);
  return {
    x: x * image.width,
    y: y * image.height,
    width: width * image.width,
    height: height * image.height,
  };
}

/** Grown to whole pixels, since a pixel that is only partly covered would let some of the photo through. */
function onWholePixels({ x, y, width, height }: Box, image: Size): Box {
  const [left, top] = [Math.max(0, Math.floor(x)), Math.max(0, Math.floor(y))];
  const right = Math.min(image.width, Math.ceil(x + width));
  const bottom = Math.min(image.height, Math.ceil(y + height));
  return { x: left, y: top, width: right - left, height: bottom - top };
}

/**
 * The one layout behind the editor and both renderers, in the order of drawing. `image` is the size of the
 * photo once it is turned. The band goes over all of it.
 */
export function layoutMarks(marks: Marks, image: Size): MarkFigure[] {
  const edge = Math.max(image.width, image.height);
  const rings = RING_STROKES.flatMap(({ color, share }) =>
    shapesOf(marks, 'circle').map((shape): MarkFigure => {
      return { kind: 'ring', color, strokeWidth: share * edge, ...placed(shape, marks.turns, image) };
    }),
  );
  const boxes = shapesOf(marks, 'hide').map((shape): MarkFigure => {
    return { kind: 'box', color: palette.black, ...onWholePixels(placed(shape, marks.turns, image), image) };
  });
  return [...rings, ...boxes];
}

const withinPhoto = (share: number): number => Math.min(1, Math.max(0, share));

function cutToPhoto({ kind, x, y, width, height }: MarkShape): MarkShape {
  const isInside = x >= 0 && y >= 0 && x + width <= 1 + 1e-9 && y + height <= 1 + 1e-9;
  if (isInside) return { kind, x, y, width, height };
  const [left, top] = [withinPhoto(x), withinPhoto(y)];
  return {
    kind,
    x: left,
    y: top,
    width: withinPhoto(x + width) - left,
    height: withinPhoto(y + height) - top,
  };
}

/** Marks as they are stored: each shape on the photo, and nothing but their own fields. */
export function storableMarks({ turns, shapes }: Marks): Marks {
  if (shapes.length > MAX_SHAPES) throw new Refusal(SHAPE_LIMIT_MESSAGE);
  const stored = shapes.map(cutToPhoto);
  if (!stored.every(({ width, height }) => width > 0 && height > 0)) {
    throw new Refusal('A shape covers no part of the photo');
  }
  return { turns, shapes: stored };
}
