import type { Luma } from '@/types/stamp.types';

// A sharp edge bends the levels abruptly, and a blurred one bends them gently over the same rise. The ratio of
// bend to rise therefore measures focus, whatever the scene's contrast. This file sums both over small cells.

const CELL_PX = 40;
/** One pixel in five is read, on a slanted lattice that crosses every row, column and diagonal. */
const STRIDE = 5;
/** How far from a pixel its neighbours are read. */
const REACH = 2;
// Nearer to the border, an edge may show its rise or its slope while its bend lies outside what is read.
const RISE_RIM = 2 * REACH;
const SLOPE_RIM = 3 * REACH;
/** Levels of change that a sensor's noise explains. */
const NOISE = 4;
const BURNT_OUT_LEVEL = 240;

const [ACROSS, DOWN, DOWN_RIGHT, DOWN_LEFT] = [0, 1, 2, 3];
/** A diagonal step is longer, so an edge bends more over it: by √2 if it is soft, and by less if it is sharp. */
export const BEND_SCALES = [1, 1, 1.35, 1.35];

/** Sums along one direction. */
export interface Edges {
  /** These two are of fourth powers, which lets the strongest edges decide. */
  bend: number;
  rise: number;
  /** The squared rise of only the edges that this direction meets head on. */
  contrast: number;
}

export interface Cell {
  pixelCount: number;
  burntOutCount: number;
  levelSum: number;
  /** Of squares, in any direction. */
  slopeSum: number;
  directions: Edges[];
}

/**
 * Resamplers differ most in the finest detail, where noise lies too, so each pixel takes a third from its
 * neighbours. With a half, a perfect edge that falls inside a pixel would look blurred.
 */
function softened({ width, values }: Luma): Uint8Array {
  const soft = new Uint8Array(values.length);
  for (let at = 0, below = width; below < values.length - 1; at += 1, below += 1) {
    soft[at] = (4 * values[at]! + 2 * (values[at + 1]! + values[below]!) + values[below + 1]! + 4) / 9;
  }
  return soft;
}

function steepestDirection(riseAcross: number, riseDown: number): number {
  if (riseAcross * riseAcross > 4 * riseDown * riseDown) return ACROSS;
  if (riseDown * riseDown > 4 * riseAcross * riseAcross) return DOWN;
  return riseAcross * riseDown > 0 ? DOWN_RIGHT : DOWN_LEFT;
}

function emptyCells({ width, height }: Luma): Cell[][] {
  const countIn = (px: number): number => Math.max(1, Math.round(px / CELL_PX));
  return Array.from({ length: countIn(height) }, () =>
    Array.from({ length: countIn(width) }, () => ({
      pixelCount: 0,
      burntOutCount: 0,
      levelSum: 0,
      slopeSum: 0,
      directions: BEND_SCALES.map(() => ({ bend: 0, rise: 0, contrast: 0 })),
    })),
  );
}

/** Rows of cells, from the top down. */
export function edgeCells(luma: Luma): Cell[][] {
  const { abs, floor, min } = Math;
  const [rows, values, down] = [emptyCells(luma), softened(luma), luma.width];
  const steps = [1, down, down + 1, down - 1];
  // The last row and column have no neighbours to be softened with.
  const [width, height] = [luma.width - 1, luma.height - 1];

  for (let y = REACH; y < height - REACH; y += 1) {
    const row = rows[floor((y * rows.length) / height)]!;
    for (let x = REACH + ((2 * y) % STRIDE); x < width - REACH; x += STRIDE) {
      const at = y * down + x;
      const level = values[at]!;
      const cell = row[floor((x * row.length) / width)]!;
      cell.pixelCount += 1;
      cell.levelSum += level;
      if (level >= BURNT_OUT_LEVEL) cell.burntOutCount += 1;

      const fromBorder = min(x, y, width - 1 - x, height - 1 - y);
      const slopeAcross = values[at + REACH]! - values[at - REACH]!;
      const slopeDown = values[at + REACH * down]! - values[at - REACH * down]!;
      const slope = slopeAcross * slopeAcross + slopeDown * slopeDown;
      if (slope >= NOISE * NOISE && fromBorder >= SLOPE_RIM) cell.slopeSum += slope;
      const steepest = steepestDirection(slopeAcross, slopeDown);
      for (let direction = 0; direction < steps.length; direction += 1) {
        const edges = cell.directions[direction]!;
        const step = steps[direction]!;
        const before = values[at - step]!;
        const after = values[at + step]!;
        const bend = abs(2 * level - before - after) - NOISE;
        if (bend > 0) edges.bend += bend * bend * bend * bend;
        const rise = abs(after - before);
        if (rise < NOISE || fromBorder < RISE_RIM) continue;
        edges.rise += rise * rise * rise * rise;
        if (direction === steepest) edges.contrast += rise * rise;
      }
    }
  }
  return rows;
}
