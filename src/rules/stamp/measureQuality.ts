import type { Size } from '@/types/geometry.types';
import type { PhotoQuality } from '@/types/photo.types';
import type { Luma } from '@/types/stamp.types';
import { shrinkSteps, shrinkToEdge } from '@/utils/size';
import { sharpnessOf } from './sharpness';

const SAMPLE_EDGE_PX = 400;
const DIM_HIGHLIGHTS = 90;
// A flat colour has no highlights in any light.
const ONE_COLOUR_RANGE = 10;

/** The sizes by which every platform shrinks a photo for the check. An exact halving comes last. */
export function sampleSteps(size: Size): Size[] {
  return [...shrinkSteps(size, 2 * SAMPLE_EDGE_PX), shrinkToEdge(size, SAMPLE_EDGE_PX)];
}

/** Gives the level that a share of the pixels is no brighter than. */
function levelsOf({ values }: Luma): (share: number) => number {
  const counts = new Uint32Array(256);
  for (let at = 0; at < values.length; at += 1) counts[values[at]!]! += 1;
  return (share) => {
    let level = 0;
    for (let below = counts[0]!; below < share * values.length; below += counts[level]!) level += 1;
    return level;
  };
}

/** Brightness is the median level, or less for a scene whose lightest parts are dim too. */
export function measureQuality(luma: Luma): PhotoQuality {
  const levelAt = levelsOf(luma);
  const [shadows, median, highlights] = [levelAt(0.05), levelAt(0.5), levelAt(0.95)];
  const isDim = highlights < DIM_HIGHLIGHTS && highlights - shadows > ONE_COLOUR_RANGE;
  return {
    brightness: isDim ? (median * highlights) / DIM_HIGHLIGHTS : median,
    sharpness: sharpnessOf(luma, median),
  };
}
