import type { Photo } from '@/types/photo.types';
import type { VisitRecord } from '@/types/visit.types';
import type { PhotoWarning } from '@/types/warning.types';
import { reviewWarnings } from './photoWarnings';
import { livePhotos, liveTake } from './slots';

/** The visit as it would be with `take` in it. Unlike a real restore, this needs no free slot. */
export function ifKept(take: Photo, record: VisitRecord): VisitRecord {
  if (take.state === 'live') return record;
  const current = liveTake(record.photos, take.lineageId);
  const slot = current?.slot ?? livePhotos(record.photos).length + 1;
  const photos = record.photos.map((photo): Photo => {
    if (photo === current) return { ...photo, state: 'removed', slot: null };
    return photo.id === take.id ? { ...photo, state: 'live', slot } : photo;
  });
  return { ...record, photos };
}

/** What Review would say of `take` if it were in the visit. It comes without advice, which is for photos that are. */
export function warningsIfKept(take: Photo, record: VisitRecord): PhotoWarning[] {
  const kept = ifKept(take, record);
  const photo = kept.photos.find(({ id }) => id === take.id) ?? take;
  return reviewWarnings(photo, kept, { isOnline: true }).map((warning) => ({
    ...warning,
    advice: '',
    remedy: null,
  }));
}
