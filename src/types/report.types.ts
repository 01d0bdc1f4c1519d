import type { Size } from './geometry.types';
import type { Photo } from './photo.types';
import type { Moment } from './place.types';
import type { PairText, PrintedHistory } from './repeat.types';
import type { Visit } from './visit.types';

export interface ReportPicture extends Size {
  /** A JPEG as an `img` source: a data URI on phones, a blob URL in a browser. */
  source: string;
}

export interface ReportPhoto extends ReportPicture {
  photo: Photo;
}

/** A stamped photo, made smaller for "Then and now". It is held in memory until it is released. */
export interface SmallCopy extends ReportPicture {
  bytes: Uint8Array<ArrayBuffer>;
  release: () => void;
}

export interface PairSide extends PairText {
  picture: ReportPicture | null;
}

export type ReportPair = Record<'earlier' | 'now', PairSide>;

export interface ReportHistory extends Omit<PrintedHistory, 'pairs'> {
  pairs: ReportPair[];
}

export interface ReportContent {
  visit: Visit;
  /** Live photos only, in slot order. */
  photos: ReportPhoto[];
  /** SVG path data within `SIGNATURE_BOX`, or null for an unsigned report. */
  signature: string | null;
  generated: Moment;
  /** A first visit has none. */
  history?: ReportHistory;
}

/** Which kind of report the inspector asked for. */
export type Signing = 'signed' | 'unsigned';

export interface StoredPdf {
  path: string;
  bytes: number;
}
