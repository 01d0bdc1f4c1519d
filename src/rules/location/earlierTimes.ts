import type { ShutterFacts } from '@/types/photo.types';
import type { Visit } from '@/types/visit.types';
import { pointOf } from './coordinates';

// GPS may show the clock to be wrong only after that clock has dated the visit, or photos taken indoors.

const SAME_STAY_MS = 12 * 3600_000;

/** The error of the clock that gave `at`, if that fits the phone's time at one of `photos` far better than GPS's. */
function errorBehind(at: string, photos: ShutterFacts[]): number | null {
  const witness = photos.find(({ capturedAt, clockErrorMs }) => {
    if (clockErrorMs === null) return false;
    const gap = Math.abs(Date.parse(at) - Date.parse(capturedAt) - clockErrorMs);
    return gap < Math.min(Math.abs(clockErrorMs) / 2, SAME_STAY_MS);
  });
  return witness?.clockErrorMs ?? null;
}

const corrected = (at: string, errorMs: number): string => new Date(Date.parse(at) - errorMs).toISOString();

/** How far the time stamped on a photo without location is off, by what `others` learnt of the clock. */
export function stampedTimeError(photo: ShutterFacts, others: ShutterFacts[]): number | null {
  return pointOf(photo) || photo.clockErrorMs !== null ? null : errorBehind(photo.capturedAt, others);
}

/** For comparing times. A stored photo keeps what was stamped. */
export function withLikelyTime<T extends ShutterFacts>(photo: T, others: ShutterFacts[]): T {
  const error = stampedTimeError(photo, others);
  return error === null ? photo : { ...photo, capturedAt: corrected(photo.capturedAt, error) };
}

export function withTrueStart(visit: Visit, photo: ShutterFacts): Visit {
  const error = errorBehind(visit.createdAt, [photo]);
  return error === null ? visit : { ...visit, createdAt: corrected(visit.createdAt, error) };
}
