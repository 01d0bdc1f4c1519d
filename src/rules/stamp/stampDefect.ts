import mean from 'lodash/mean';
import meanBy from 'lodash/meanBy';
import type { Marks } from '@/types/marks.types';
import type { Luma } from '@/types/stamp.types';
import { layoutMarks } from './marks';
import { BAND_SHARE } from './stampBand';

// A defect stops the stamp, and with it the report. So these limits lie far from any sound stamp.

/** Small enough to decode in no time, and large enough for a line of the band to show. */
export const PROOF_EDGE_PX = 64;
const CHANGED_LEVELS = 12;
const MIN_CHANGED_SHARE = 0.01;
const BLANK_SPREAD = 1.5;
const DETAILED_SPREAD = 10;
const OTHER_SHADE = 40;
// A drawing that stops halfway leaves only a part blank.
const PARTS = 3;

/** The rows between two shares of the height. */
function rowsOf({ width, height, values }: Luma, from: number, to: number): number[] {
  return Array.from(values.subarray(Math.floor(from * height) * width, Math.floor(to * height) * width));
}

function spreadOf(values: number[]): number {
  const middle = mean(values);
  return meanBy(values, (value) => Math.abs(value - middle));
}

function wentBlank(before: number[], after: number[]): boolean {
  return (
    spreadOf(after) < BLANK_SPREAD &&
    (spreadOf(before) > DETAILED_SPREAD || Math.abs(mean(before) - mean(after)) > OTHER_SHADE)
  );
}

/** The tiny copy of a photo as it should look under its band. A large box is then not taken for a blank capture. */
export function withBoxes(photo: Luma, marks: Marks): Luma {
  const values = photo.values.slice();
  for (const { kind, x, y, width, height } of layoutMarks(marks, photo)) {
    if (kind !== 'box') continue;
    for (let row = y; row < y + height; row += 1)
      values.fill(0, row * photo.width + x, row * photo.width + x + width);
  }
  return { ...photo, values };
}

/** What is wrong with a stamped image, judged by tiny copies of it and of its photo, shrunk alike. */
export function stampDefect(photo: Luma, stamped: Luma): string | null {
  const both = (from: number, to: number): [number[], number[]] => [
    rowsOf(photo, from, to),
    rowsOf(stamped, from, to),
  ];
  const part = (1 - BAND_SHARE) / PARTS;
  for (let index = 0; index < PARTS; index += 1) {
    if (wentBlank(...both(index * part, (index + 1) * part))) return 'the stamped image came out blank';
  }
  const [bare, banded] = both(1 - BAND_SHARE, 1);
  const changed = banded.filter((value, at) => Math.abs(value - (bare[at] ?? 0)) > CHANGED_LEVELS);
  return changed.length < MIN_CHANGED_SHARE * banded.length
    ? 'the stamped image came out without its band'
    : null;
}
