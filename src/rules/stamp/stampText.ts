import { formatAccuracy, formatCoordinates, pointOf } from '@/rules/location/coordinates';
import { clockErrorText } from '@/rules/location/photoNotes';
import { captureMoment, formatMinute, formatMoment } from '@/rules/shared/time';
import type { ShutterFacts } from '@/types/photo.types';
import type { CheckedMoment, Fix } from '@/types/place.types';
import type { InspectorProfile } from '@/types/profile.types';

export const NO_LOCATION_TEXT = 'Location unavailable';
export const MOCKED_TEXT = 'Mocked location';
export const UNSURE_TIME_TEXT = 'clock may be wrong';
const NO_FIX = { lat: null, lon: null, accuracyM: null, altitudeM: null, mocked: false };

export function shutterFacts(
  fix: Fix | null,
  { at: capturedAt, tzOffset, clockErrorMs, clockSpanId }: CheckedMoment,
  { coordFormat, showMap }: InspectorProfile,
): ShutterFacts {
  return {
    ...(fix ?? NO_FIX),
    capturedAt,
    tzOffset,
    clockErrorMs,
    clockSpanId,
    timeError: null,
    coordFormat,
    showMap,
  };
}

/** `18.520400° N, 73.856700° E ±8 m` */
export function positionText(facts: ShutterFacts): string {
  const point = pointOf(facts);
  if (!point) return NO_LOCATION_TEXT;
  const separator = facts.accuracyM === null ? ', ' : ' ';
  return formatCoordinates(point, facts.coordFormat) + separator + formatAccuracy(facts.accuracyM);
}

/** What must stand beside a photo's time, if anything. */
export function timeMark({ clockErrorMs, timeError }: ShutterFacts): string | null {
  if (!timeError) return clockErrorMs === null ? null : 'GPS time';
  return timeError.isSure ? `clock ${clockErrorText(timeError.errorMs)}` : UNSURE_TIME_TEXT;
}

export function timeText(facts: ShutterFacts): string {
  const [time, mark] = [formatMoment(captureMoment(facts)), timeMark(facts)];
  return mark ? `${time} (${mark})` : time;
}

/** `10:42 · ±8 m` */
export function briefText(facts: ShutterFacts, time = formatMinute(captureMoment(facts))): string {
  return pointOf(facts) ? `${time} · ${formatAccuracy(facts.accuracyM)}` : time;
}
