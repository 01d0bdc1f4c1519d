import { shapesOf, turnedBox } from '@/rules/stamp/marks';
import { BAND_SHARE } from '@/rules/stamp/stampBand';
import type { Marks } from '@/types/marks.types';
import { middleOf } from './canvasView';

// What is said about the marks, mostly by a screen reader in place of the picture.

const TURNS = ['', 'turned to the right', 'turned upside down', 'turned to the left'];

const counted = (count: number, one: string, several: string): string =>
  count === 0 ? '' : `${count} ${count === 1 ? one : several}`;
const percent = (share: number): string => `${Math.round(share * 100)}%`;

/** `2 circles, 1 box, turned to the right` */
export function marksText(marks: Marks): string {
  const parts = [
    counted(shapesOf(marks, 'circle').length, 'circle', 'circles'),
    counted(shapesOf(marks, 'hide').length, 'box', 'boxes'),
    TURNS[marks.turns],
  ];
  return parts.filter(Boolean).join(', ') || 'no marks';
}

/** `Box, shape 2 of 3: 10% to 46% across, 40% to 50% down` */
export function shapeText({ shapes, turns }: Marks, index: number | null): string | null {
  const shape = shapes[index ?? -1];
  if (!shape || index === null) return null;
  const { x, y, width, height } = turnedBox(shape, turns);
  const name = `${shape.kind === 'hide' ? 'Box' : 'Circle'}, shape ${index + 1} of ${shapes.length}`;
  return `${name}: ${percent(x)} to ${percent(x + width)} across, ${percent(y)} to ${percent(y + height)} down`;
}

/** The editor's band is faint and the stamp's is not, so what is circled under it would be lost unnoticed. */
export function coveredCircleText(marks: Marks): string | null {
  const isCovered = shapesOf(marks, 'circle').some(
    (circle) => middleOf(turnedBox(circle, marks.turns)).y > 1 - BAND_SHARE,
  );
  return isCovered ? 'The stamp will cover a circle' : null;
}
