import type { Box, Size } from './geometry.types';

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
