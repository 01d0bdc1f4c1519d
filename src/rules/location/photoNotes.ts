import minBy from 'lodash/minBy';
import { durationText } from '@/rules/shared/time';
import type { Photo, ShutterFacts } from '@/types/photo.types';
import { pointOf } from './coordinates';
import { trueInstantOf } from './visitTimes';

const NEAR_IN_TIME_MS = 30 * 60_000;

/** `3 days behind` */
export function clockErrorText(clockErrorMs: number): string {
  return `${durationText(clockErrorMs)} ${clockErrorMs > 0 ? 'ahead' : 'behind'}`;
}

/** Explains a photo's GPS time. */
export function clockNote({ clockErrorMs, timeError }: ShutterFacts): string | null {
  return clockErrorMs === null || timeError ? null : `The phone's clock was ${clockErrorText(clockErrorMs)}`;
}

/** Ties a photo without location to the located one nearest in time: `55 s after photo 2`. */
export function nearestLocatedNote(photo: ShutterFacts, livePhotos: Photo[]): string | null {
  const takenAt = trueInstantOf(photo);
  if (pointOf(photo) || takenAt === null) return null;
  const gaps = livePhotos.flatMap((other) => {
    const otherAt = trueInstantOf(other);
    return pointOf(other) && !other.mocked && otherAt !== null
      ? { slot: other.slot, ms: takenAt - otherAt }
      : [];
  });
  const nearest = minBy(gaps, ({ ms }) => Math.abs(ms));
  if (!nearest || Math.abs(nearest.ms) > NEAR_IN_TIME_MS) return null;
  return `${durationText(nearest.ms)} ${nearest.ms < 0 ? 'before' : 'after'} photo ${nearest.slot}`;
}
