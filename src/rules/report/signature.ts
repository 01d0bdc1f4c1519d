import type { Size } from '@/types/geometry.types';

/** Strokes are kept in this box, whatever the size of the pad. */
export const SIGNATURE_BOX: Size = { width: 600, height: 360 };
export const SIGNATURE_STROKE_WIDTH = 4;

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

/** A stray touch leaves a dot, which is no signature. */
export const isSigned = (path: string): boolean => path.includes('L');

export function signatureSvg(path: string): string {
  const { width, height } = SIGNATURE_BOX;
  const pen = `fill="none" stroke="#023047" stroke-width="${SIGNATURE_STROKE_WIDTH}" stroke-linecap="round" stroke-linejoin="round"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}"><path ${pen} d="${path}"/></svg>`;
}

/** The path data of a stored signature, or null if the file is damaged. */
export function inkOf(svg: string): string | null {
  return / d="([MLl\d. ]+)"\/><\/svg>$/.exec(svg)?.[1] ?? null;
}
