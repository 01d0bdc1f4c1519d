import type { Size } from './geometry.types';
import type { ClockVerdict } from './clock.types';
import type { Marks, SentCopy } from './marks.types';
import type { CoordFormat } from './place.types';

/** What the shutter freezes. Only `timeError` changes afterwards. */
export interface ShutterFacts {
  lat: number | null;
  lon: number | null;
  accuracyM: number | null;
  altitudeM: number | null;
  mocked: boolean;
  capturedAt: string;
  tzOffset: string;
  /** How far the phone's clock was ahead of GPS (behind if negative). When set, `capturedAt` is GPS time. */
  clockErrorMs: number | null;
  /** Null for a photo from before format 3. */
  clockSpanId: string | null;
  /** How far `capturedAt` is off, or may be, by all that its visit has seen of the clock. */
  timeError: ClockVerdict | null;
  coordFormat: CoordFormat;
  showMap: boolean;
}

export interface StampFacts extends ShutterFacts {
  landmark: string | null;
  address: string | null;
  /** The camera's live band has none. */
  marks?: Marks;
}

/** What a stamp shows that can change after the shutter. */
export type StampInputs = Required<Pick<StampFacts, 'landmark' | 'address' | 'marks' | 'timeError'>>;

export interface Photo extends StampFacts {
  id: string;
  visitId: string;
  /** Shared by a photo and all its retakes, of which at most one is live. */
  lineageId: string;
  state: 'pending' | 'live' | 'removed' | 'erasing';
  slot: number | null;
  /** Orders the visit's lineages, removed ones too, so that each can return to its place. */
  rank: number;
  /** Rises with each removal in the visit. */
  removalNo: number | null;
  formerSlot: number | null;
  removedAs: 'deleted' | 'replaced' | 'unplaced' | null;
  caption: string | null;
  /** The lineage of the last visit's photo that this one repeats. Its retakes share it, like the caption. */
  pairedWith: string | null;
  /** The camera's zoom, from 0 to 1, and lens. */
  zoom: number;
  isFront: boolean;
  addressSource: 'online' | 'cache' | 'none';
  marks: Marks;
  originalPath: string;
  stampedPath: string | null;
  /** What that file was drawn from. It is out of date when this differs from the row. */
  stampedFrom: StampInputs | null;
  thumbPath: string | null;
  /** A screen-size copy without the band. Phones only, and only of an original larger than a stamp. */
  cleanPath: string | null;
  /** Size of the stamped image, turned as that is. */
  width: number | null;
  height: number | null;
  /** Null until the photo has been checked. */
  brightness: number | null;
  /** Null too for a scene with no detail to judge by. */
  sharpness: number | null;
  /** The inspector has accepted that it looks blurred or dark. */
  isQualityAccepted: boolean;
  /** It replaced or repeats a photo that hid something, and the inspector has not dismissed that. */
  needsHiding: boolean;
  /** Set while a new stamp is due, or the photo's folder may hold files that this row does not point to. */
  needsSweep: boolean;
  galleryAssetId: string | null;
  sentCopies: SentCopy[];
}

export type StampedPhoto = Photo & Size & { stampedPath: string };

export type PhotoKey = Pick<Photo, 'id' | 'visitId'>;

export type PhotoQuality = Pick<Photo, 'brightness' | 'sharpness'>;

/** `unchecked`: no check for blur and darkness is coming. Read it through `rules/stamp/photoStatus`. */
export type StampFailure = 'lost' | 'unchecked' | { stampFailure: string };
