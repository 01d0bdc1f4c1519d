import type { Box, Size } from './geometry.types';
import type { Photo } from './photo.types';
import type { Located, Moment } from './place.types';

/** Where an earlier visit's live photos were taken. */
export interface EarlierSite {
  id: string;
  started: Moment;
  /** It was by a clock that may have been wrong. */
  isStartUnsure: boolean;
  photos: Located[];
}

export interface RepeatedVisit extends EarlierSite {
  /** The live ones, in their order. */
  photos: Photo[];
}

/** What other visits say about this one. It is read with the record, kept up to date, and never written. */
export interface History {
  /** Null too once that visit is deleted, or the link has ended. */
  repeated: RepeatedVisit | null;
  /** For a draft that repeats none: the finalized visits of its loan account, latest first. */
  ofAccount: EarlierSite[];
}

export type PlaceOutcome = 'same' | 'maybeSame' | 'elsewhere';

/** Whether a visit is where the last one was. */
export type SiteCheck =
  | { outcome: 'deleted' }
  | ({ visitId: string; started: Moment; isStartUnsure: boolean; isLatest: boolean } & (
      { outcome: PlaceOutcome; metres: number } | { outcome: 'noPlaceNow' | 'noPlaceThen' }
    ));

/** What a report says of one photo of a pair. */
export interface PairText {
  title: string;
  taken: Moment;
  caption: string | null;
  notes: string[];
  flags: string[];
}

export interface PrintedPair {
  /** `copy` lies beside the PDF. It is null if the earlier photo's file could not be read. */
  earlier: PairText & { copy: (Size & { path: string }) | null };
  now: PairText & { photoId: string };
}

/** An earlier photo in a later visit's PDF, with the boxes that it had then. */
export interface EarlierPhotoPrinted {
  photoId: string;
  hidden: Box[];
}

/** All that a report prints of other visits. It is stored, since they can change or go afterwards. */
export interface PrintedHistory {
  check: SiteCheck;
  /** The ink is from before the check was part of what is signed. */
  isOutsideSignature: boolean;
  pairs: PrintedPair[];
}
