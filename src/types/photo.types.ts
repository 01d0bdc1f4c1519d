import type { CoordFormat } from './place.types';

/** What the shutter freezes. It never changes afterwards. */
export interface ShutterFacts {
  lat: number | null;
  lon: number | null;
  accuracyM: number | null;
  altitudeM: number | null;
  mocked: boolean;
  capturedAt: string;
  tzOffset: string;
  coordFormat: CoordFormat;
  showMap: boolean;
}

export interface StampFacts extends ShutterFacts {
  landmark: string | null;
  address: string | null;
}

export interface Photo extends StampFacts {
  id: string;
  visitId: string;
  /** Shared by a photo and all its retakes, of which at most one is live. */
  lineageId: string;
  state: 'pending' | 'live' | 'removed' | 'erasing';
  slot: number | null;
  formerSlot: number | null;
  removedAs: 'deleted' | 'replaced' | 'unplaced' | null;
  caption: string | null;
  addressSource: 'online' | 'cache' | 'none';
  originalPath: string;
  stampedPath: string | null;
  thumbPath: string | null;
  /** Upright size of the stamped image. */
  width: number | null;
  height: number | null;
  /** Set while the photo's folder may hold files that this row does not point to. */
  needsSweep: boolean;
  galleryAssetId: string | null;
}

export type PhotoKey = Pick<Photo, 'id' | 'visitId'>;

export type StampTrouble = 'failed' | 'lost';
