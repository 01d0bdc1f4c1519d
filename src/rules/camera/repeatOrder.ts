import { MAX_PHOTOS } from '@/constants/limits';
import { distanceText, metresBetween } from '@/rules/location/coordinates';
import { gap, realSpots } from '@/rules/location/spots';
import { livePhotos } from '@/rules/review/slots';
import { unrepeatedPhotos } from '@/rules/visit/repeat';
import type { Photo } from '@/types/photo.types';
import type { Located } from '@/types/place.types';
import type { VisitRecord } from '@/types/visit.types';

/** The last visit's photos that are still to be offered, in their order, as long as a draft has room for them. */
export function photosToRepeat(record: VisitRecord, skippedIds: string[] = []): Photo[] {
  if (record.visit.status !== 'draft') return [];
  return unrepeatedPhotos(record)
    .filter(({ id }) => !skippedIds.includes(id))
    .slice(0, MAX_PHOTOS - livePhotos(record.photos).length);
}

/** How far from `fix` a photo was taken, if that is more than both accuracies explain. */
export function awayText(photo: Located, fix: Located | null): string | null {
  const [then, now] = realSpots(fix ? [photo, fix] : []);
  return then && now && gap(then, now) > 0 ? `Taken ${distanceText(metresBetween(then, now))} away` : null;
}
