import type { CoordFormat, LatLon } from '@/types/place.types';

const EARTH_RADIUS_M = 6_371_008.8;

export function pointOf({ lat, lon }: { lat: number | null; lon: number | null }): LatLon | null {
  return lat === null || lon === null ? null : { lat, lon };
}

/** Rounds once, to 1/`perSecond` of a second, so that the carry reaches minutes and degrees. */
export function splitAngle(
  angle: number,
  perSecond: number,
): [degrees: number, minutes: number, ticks: number] {
  const ticks = Math.round(Math.abs(angle) * 3600 * perSecond);
  const perMinute = 60 * perSecond;
  return [Math.floor(ticks / (60 * perMinute)), Math.floor(ticks / perMinute) % 60, ticks % perMinute];
}

function dms(angle: number): string {
  const [degrees, minutes, tenths] = splitAngle(angle, 10);
  return `${degrees}°${String(minutes).padStart(2, '0')}'${(tenths / 10).toFixed(1).padStart(4, '0')}"`;
}

export function hemispheres({ lat, lon }: LatLon): [string, string] {
  return [lat < 0 ? 'S' : 'N', lon < 0 ? 'W' : 'E'];
}

export function formatCoordinates(point: LatLon, format: CoordFormat): string {
  const [northSouth, eastWest] = hemispheres(point);
  return format === 'dms'
    ? `${dms(point.lat)}${northSouth} ${dms(point.lon)}${eastWest}`
    : `${Math.abs(point.lat).toFixed(6)}° ${northSouth}, ${Math.abs(point.lon).toFixed(6)}° ${eastWest}`;
}

/** Rounded up: a stamp never claims more precision than the phone did. */
export function formatAccuracy(accuracyM: number | null): string {
  return accuracyM === null ? 'accuracy unknown' : `±${Math.ceil(accuracyM)} m`;
}

export function distanceText(metres: number): string {
  return metres < 999.5 ? `${Math.round(metres)} m` : `${(metres / 1000).toFixed(1)} km`;
}

/** Four decimals, about 11 m: the key of the address cache. */
export function placeKey({ lat, lon }: LatLon): string {
  return [lat, lon].map((angle) => (Math.round(angle * 1e4) / 1e4).toFixed(4)).join(',');
}

export function metresBetween(a: LatLon, b: LatLon): number {
  const radians = Math.PI / 180;
  const haversine =
    Math.sin(((b.lat - a.lat) * radians) / 2) ** 2 +
    Math.cos(a.lat * radians) * Math.cos(b.lat * radians) * Math.sin(((b.lon - a.lon) * radians) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}
