import minBy from 'lodash/minBy';
import { durationText } from '@/rules/shared/time';
import type { Photo, ShutterFacts } from '@/types/photo.types';
import { pointOf } from './coordinates';

const NEAR_IN_TIME_MS = 30 * 60_000;

/** `3 days behind` */
export function clockErrorText(clockErrorMs: number): string {
  return `${durationText(clockErrorMs)} ${clockErrorMs > 0 ? 'ahead' : 'behind'}`;
}

export function clockNote({ clockErrorMs }: Pick<ShutterFacts, 'clockErrorMs'>): string | null {
  return clockErrorMs === null ? null : `The phone's clock was ${clockErrorText(clockErrorMs)}`;
}

/** When only one of the two has GPS time, the phone's clock may have been as wrong for the other. */
function msAfter(photo: ShutterFacts, other: ShutterFacts): number {
  const stamped = Date.parse(photo.capturedAt) - Date.parse(other.capturedAt);
  if ((photo.clockErrorMs === null) === (other.clockErrorMs === null)) return stamped;
  const byPhone = stamped + (photo.clockErrorMs ?? 0) - (other.clockErrorMs ?? 0);
  return Math.abs(byPhone) < Math.abs(stamped) ? byPhone : stamped;
}

/** Ties a photo without location to the located one nearest in time: `55 s after photo 2`. */
export function nearestLocatedNote(photo: ShutterFacts, livePhotos: Photo[]): string | null {
  if (pointOf(photo)) return null;
  const gaps = livePhotos
    .filter((other) => pointOf(other) && !other.mocked)
    .map((other) => ({ slot: other.slot, ms: msAfter(photo, other) }));
  const nearest = minBy(gaps, ({ ms }) => Math.abs(ms));
  if (!nearest || Math.abs(nearest.ms) > NEAR_IN_TIME_MS) return null;
  return `${durationText(nearest.ms)} ${nearest.ms < 0 ? 'before' : 'after'} photo ${nearest.slot}`;
}
