import type { Box, Size } from './geometry.types';
import type { PhotoQuality, StampFacts } from './photo.types';

export type BandShape =
  | ({ kind: 'box'; color: string } & Box)
  | { kind: 'dot'; color: string; x: number; y: number; radius: number };

/** One line of text, centred vertically in its box and never wider than it. */
export interface BandText extends Box {
  text: string;
  fontSize: number;
  bold: boolean;
  color: string;
  align: 'left' | 'center';
}

/** Drawing instructions, measured from the band's own top left corner. */
export interface BandLayout extends Size {
  shapes: BandShape[];
  texts: BandText[];
}

export interface StampedImages {
  stamped: Uint8Array<ArrayBuffer>;
  thumbnail: Uint8Array<ArrayBuffer>;
}

/** A picture's brightness from 0 to 255, row by row. */
export interface Luma extends Size {
  values: Uint8Array;
}

/** The check's small copy of a photo. It outlives the working copy that it was taken from. */
export interface Sample {
  measure: () => Promise<PhotoQuality>;
}

/** An original, decoded once, upright and no larger than its stamp. Each other picture is made from it. */
export interface WorkingCopy {
  sample: () => Promise<Sample>;
  /** A screen-size JPEG for `files.adopt`, or null where the original serves as well. */
  cleanCopy: () => Promise<string | null>;
  /** Turns the photo, and burns in its shapes and then the band. Nothing but `close` may follow. */
  stamp: (facts: Required<StampFacts>) => Promise<StampedImages>;
  close: () => void;
}
