import mean from 'lodash/mean';
import type { Box, Size } from '@/types/geometry.types';
import type { MarkFigure } from '@/types/marks.types';
import type { BandLayout, Luma } from '@/types/stamp.types';

// The promise: a captured stamp passes if its boxes were drawn, and fails if one that is missing left something to see.

/** A part of a captured stamp in which one box must show. */
export interface BoxProbe extends Box {
  isUnderBand: boolean;
}

/** A probe is read at no more than this, which decodes in no time. */
export const PROBE_EDGE_PX = 96;
// A JPEG smears a hard edge.
const INSET_PX = 2;
const BLACK_MEAN = 6;
const BLACK_PEAK = 40;
// The band's ground over black has a luma of 30.
const BAND_OVER_BLACK = 34;
// Less than the band's letters leave free, in any probe that is longer than a letter is wide.
const MIN_GROUND_SHARE = 0.25;
const LETTER_SHARE_OF_BAND = 0.08;

function overlap(a: Box, b: Box): Box {
  const [x, y] = [Math.max(a.x, b.x), Math.max(a.y, b.y)];
  const [right, bottom] = [Math.min(a.x + a.width, b.x + b.width), Math.min(a.y + a.height, b.y + b.height)];
  return { x, y, width: right - x, height: bottom - y };
}

function inside({ x, y, width, height }: Box): Box | null {
  const box = {
    x: x + INSET_PX,
    y: y + INSET_PX,
    width: width - 2 * INSET_PX,
    height: height - 2 * INSET_PX,
  };
  return box.width > 0 && box.height > 0 ? box : null;
}

/** Shrinking would mix the band's letters into its ground, so a probe there is cut down instead. */
function middleOf({ x, y, ...size }: Box): Box {
  const [width, height] = [Math.min(size.width, PROBE_EDGE_PX), Math.min(size.height, PROBE_EDGE_PX)];
  return { x: x + ((size.width - width) >> 1), y: y + ((size.height - height) >> 1), width, height };
}

/** One for each box, in whole pixels, unless the band's map covers it or it is too small to hide a letter. */
export function boxProbes(figures: MarkFigure[], band: BandLayout, image: Size): BoxProbe[] {
  const bandTop = image.height - band.height;
  const mapEnds = band.shapes.slice(1).map((shape) => (shape.kind === 'box' ? shape.x + shape.width : 0));
  const mapEnd = Math.ceil(Math.max(0, ...mapEnds));
  const besideMap = { x: mapEnd, y: bandTop, width: image.width - mapEnd, height: band.height };
  return figures.flatMap((figure): BoxProbe[] => {
    if (figure.kind !== 'box') return [];
    const above = inside(overlap(figure, { x: 0, y: 0, width: image.width, height: bandTop }));
    if (above) return [{ ...above, isUnderBand: false }];
    const under = inside(overlap(figure, besideMap));
    if (!under || under.width < LETTER_SHARE_OF_BAND * band.height) return [];
    return [{ ...middleOf(under), isUnderBand: true }];
  });
}

export function showsBox({ isUnderBand }: BoxProbe, { values }: Luma): boolean {
  if (!isUnderBand) return mean(values) <= BLACK_MEAN && values.every((value) => value <= BLACK_PEAK);
  return values.filter((value) => value <= BAND_OVER_BLACK).length >= MIN_GROUND_SHARE * values.length;
}
