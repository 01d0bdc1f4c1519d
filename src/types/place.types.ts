export interface LatLon {
  lat: number;
  lon: number;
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
