import clamp from 'lodash/clamp';
import min from 'lodash/min';
import sumBy from 'lodash/sumBy';
import { BEND_SCALES, type Cell, type Edges } from './edgeCells';

// These three are shares of the scene's level, since the same edge is fainter in less light.
/** Walls, skies and shadows slope by less than this, on average. */
const PLAIN_SLOPE = 0.035;
/** Shake leaves little of the edges in its own direction, so the frame's are judged even when faint. */
const FRAME_RISE = 0.008;
/** A region has few pixels, so its edges must be clearer. */
const REGION_RISE = 0.024;
const LEVEL_RANGE = [70, 140] as const;

/** Glare cuts a blurred edge off, which makes it look sharp. */
const MOST_BURNT_OUT = 0.05;

/** Two cells by two. */
export interface Region {
  sharpness: number;
  /** The mean level of its darkest cell. */
  level: number;
  /** Its weakest direction's contrast, as a share of its strongest's. */
  variety: number;
}

const meanLevel = (cells: Cell[]): number => sumBy(cells, 'levelSum') / (sumBy(cells, 'pixelCount') || 1);

/** The sum of squares that the cells would have if each pixel changed by this share of their level. */
const squaresAt = (share: number, cells: Cell[]): number =>
  sumBy(cells, 'pixelCount') * (share * clamp(meanLevel(cells), ...LEVEL_RANGE)) ** 2;

/** From 0, smeared, to 1, for each direction that has edges of more than `leastRise`. */
function sharpnessByDirection(cells: Cell[], leastRise: number): number[] {
  const leastContrast = squaresAt(leastRise, cells);
  return BEND_SCALES.flatMap((bendScale, direction) => {
    const total = (key: keyof Edges): number => sumBy(cells, (cell) => cell.directions[direction]![key]);
    if (total('contrast') <= leastContrast) return [];
    return Math.min(1, (total('bend') / total('rise')) ** 0.25 / bendScale);
  });
}

/** Shake smears one direction only, so the worst counts. Null for a scene with no detail to judge by. */
export function frameSharpness(rows: Cell[][]): number | null {
  const cells = rows.flat();
  if (sumBy(cells, 'slopeSum') <= squaresAt(PLAIN_SLOPE, cells)) return null;
  // Slopes without a single edge are what a heavy blur leaves.
  return min(sharpnessByDirection(cells, FRAME_RISE)) ?? 0;
}

function regionOf(cells: Cell[]): Region | null {
  const measured = sharpnessByDirection(cells, REGION_RISE);
  // A shaken photo has crisp streaks, and a lamp a crisp rim, so only edges in every direction prove anything.
  if (measured.length < BEND_SCALES.length) return null;
  if (sumBy(cells, 'burntOutCount') > MOST_BURNT_OUT * sumBy(cells, 'pixelCount')) return null;
  const contrasts = BEND_SCALES.map((_, at) => sumBy(cells, (cell) => cell.directions[at]!.contrast));
  return {
    variety: Math.min(...contrasts) / Math.max(...contrasts),
    sharpness: Math.min(...measured),
    level: Math.min(...cells.map((cell) => meanLevel([cell]))),
  };
}

/** The regions that can be judged by themselves. They overlap, one cell apart. */
export function detailedRegions(rows: Cell[][]): Region[] {
  return rows.slice(1).flatMap((row, y) => {
    const above = rows[y]!;
    return row.slice(1).flatMap((cell, x) => regionOf([above[x]!, above[x + 1]!, row[x]!, cell]) ?? []);
  });
}
