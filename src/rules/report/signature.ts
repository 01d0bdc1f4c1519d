import max from 'lodash/max';
import min from 'lodash/min';
import type { Size } from '@/types/geometry.types';

/** Strokes are kept in this box, whatever the size of the pad. */
export const SIGNATURE_BOX: Size = { width: 600, height: 360 };
export const SIGNATURE_STROKE_WIDTH = 4;
/** About 8 px on a phone: more than a finger wobbles, less than the smallest initial. */
const MIN_STROKE_EXTENT = 15;

/** Extends SVG path data by a point of the pad. A stroke starts as a dot, so that a tap leaves ink. */
export function addInk(
  path: string,
  point: { x: number; y: number },
  pad: Size,
  startsStroke: boolean,
): string {
  const within = (value: number, padSide: number, boxSide: number): number =>
    Math.round(Math.min(1, Math.max(0, value / padSide)) * boxSide);
  const x = within(point.x, pad.width, SIGNATURE_BOX.width);
  const y = within(point.y, pad.height, SIGNATURE_BOX.height);
  return startsStroke || path === '' ? `${path}M${x} ${y}l0.1 0` : `${path}L${x} ${y}`;
}

/** The longer side of the box around one stroke. */
function extentOf(stroke: string): number {
  const points = stroke.split('L').map((point) => point.split(/[ l]/).map(Number));
  const along = (axis: number): number => {
    const values = points.map((point) => point[axis] ?? 0);
    return (max(values) ?? 0) - (min(values) ?? 0);
  };
  return Math.max(along(0), along(1));
}

/** Stray touches leave specks, which are no signature however many and far apart they are. */
export function isSigned(path: string): boolean {
  return path.split('M').some((stroke) => extentOf(stroke) >= MIN_STROKE_EXTENT);
}

export function signatureSvg(path: string): string {
  const { width, height } = SIGNATURE_BOX;
  const pen = `fill="none" stroke="#023047" stroke-width="${SIGNATURE_STROKE_WIDTH}" stroke-linecap="round" stroke-linejoin="round"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}"><path ${pen} d="${path}"/></svg>`;
}

/** The path data of a stored signature, or null if the file is damaged. */
export function inkOf(svg: string): string | null {
  return / d="([MLl\d. ]+)"\/><\/svg>$/.exec(svg)?.[1] ?? null;
}
