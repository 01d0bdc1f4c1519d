export interface LatLon {
  lat: number;
  lon: number;
}

/** Where a photo was taken, or a live fix. */
export interface Located {
  lat: number | null;
  lon: number | null;
  accuracyM: number | null;
  mocked: boolean;
}

export interface Fix extends LatLon {
  accuracyM: number | null;
  altitudeM: number | null;
  mocked: boolean;
}

export interface Place {
  landmark: string | null;
  address: string;
}

export type CoordFormat = 'decimal' | 'dms';

/** An instant, and the zone offset (`+05:30`) in which it is always shown. */
export interface Moment {
  at: string;
  tzOffset: string;
}

/** With `clockErrorMs` set, the phone's clock was that far ahead and `at` is GPS time. */
export interface CheckedMoment extends Moment {
  clockErrorMs: number | null;
  clockSpanId: string;
}

/** The phone's two clocks, read together. The monotonic one cannot be set, but stops while the phone sleeps. */
export interface Clocks {
  wall: number;
  monotonic: number;
}
