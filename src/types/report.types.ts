import type { Size } from './geometry.types';
import type { Photo } from './photo.types';
import type { Moment } from './place.types';
import type { Visit } from './visit.types';

export interface ReportPhoto extends Size {
  photo: Photo;
  /** The stamped JPEG as an `img` source: a data URI on phones, a blob URL in a browser. */
  source: string;
}

export interface ReportContent {
  visit: Visit;
  /** Live photos only, in slot order. */
  photos: ReportPhoto[];
  /** SVG path data within `SIGNATURE_BOX`, or null for an unsigned report. */
  signature: string | null;
  generated: Moment;
}

export interface StoredPdf {
  path: string;
  bytes: number;
}
