import max from 'lodash/max';
import type { Size } from '@/types/geometry.types';
import type { PhotoQuality } from '@/types/photo.types';
import type { Luma } from '@/types/stamp.types';
import { shrinkSteps, shrinkToEdge } from '@/utils/size';
import { edgeCells } from './edgeCells';
import { detailedRegions, frameSharpness } from './sharpness';

const SAMPLE_EDGE_PX = 400;
const DIM_HIGHLIGHTS = 90;
// A flat colour has no highlights in any light.
const ONE_COLOUR_RANGE = 10;
// A subject speaks for the photo once it spans this many regions. In the dark it must outgrow a lamp or a screen.
const SHARP_SUBJECT_REGIONS = 3;
const LIT_SUBJECT_REGIONS = 4;
/** The best of many regions reads high by chance. */
const SUBJECT_SHARPNESS_WEIGHT = 0.9;
// A smeared patch of light is no subject, nor is a window with nothing in it but bars.
const LIT_SUBJECT_SHARPNESS = 0.31;
const LIT_SUBJECT_VARIETY = 0.04;
/** A subject amid darkness needs about twice the light that a whole frame does. */
const SUBJECT_LIGHT_WEIGHT = 0.45;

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

/** The median level, or less for a scene whose lightest parts are dim too. */
function frameBrightness(luma: Luma): number {
  const levelAt = levelsOf(luma);
  const [shadows, median, highlights] = [levelAt(0.05), levelAt(0.5), levelAt(0.95)];
  const isDim = highlights < DIM_HIGHLIGHTS && highlights - shadows > ONE_COLOUR_RANGE;
  return isDim ? (median * highlights) / DIM_HIGHLIGHTS : median;
}

/** The highest value that `count` of them reach. */
const reachedBy = (count: number, values: number[]): number | undefined =>
  values.sort((a, b) => b - a)[count - 1];

/** Each measure is that of the whole frame or of its best part, so one sharp, lit subject clears a photo. */
export function measureQuality(luma: Luma): PhotoQuality {
  const cells = edgeCells(luma);
  const regions = detailedRegions(cells);
  const subjectSharpness = reachedBy(
    SHARP_SUBJECT_REGIONS,
    regions.map(({ sharpness }) => SUBJECT_SHARPNESS_WEIGHT * sharpness),
  );
  const subjectLevel = reachedBy(
    LIT_SUBJECT_REGIONS,
    regions
      .filter(
        ({ sharpness, variety }) => sharpness >= LIT_SUBJECT_SHARPNESS && variety >= LIT_SUBJECT_VARIETY,
      )
      .map(({ level }) => level),
  );
  return {
    brightness: Math.max(frameBrightness(luma), SUBJECT_LIGHT_WEIGHT * (subjectLevel ?? 0)),
    sharpness: max([frameSharpness(cells), subjectSharpness]) ?? null,
  };
}
