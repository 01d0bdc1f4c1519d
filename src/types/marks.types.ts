import type { Box } from './geometry.types';

/** Quarter turns, clockwise. */
export type Turns = 0 | 1 | 2 | 3;

/** Its box is in shares, from 0 to 1, of the upright original before any turn. */
export interface MarkShape extends Box {
  kind: 'circle' | 'hide';
}

/** What the inspector did to a photo. The original never shows it; each stamp is drawn with it. */
export interface Marks {
  turns: Turns;
  shapes: MarkShape[];
}

/** A drawing instruction. A ring is the outline of the ellipse in its box, with the stroke centred on it. */
export type MarkFigure =
  ({ kind: 'ring'; color: string; strokeWidth: number } & Box) | ({ kind: 'box'; color: string } & Box);

/** A copy of a photo that left the app, or may: a PDF counts from when it is made. */
export interface SentCopy {
  way: 'share' | 'gallery' | 'download' | 'pdf' | 'laterReport';
  /** The boxes that it had. */
  hidden: Box[];
  /** Of a PDF. Null stands for any PDF of the visit from before these records were kept. */
  pdfPath: string | null;
}
