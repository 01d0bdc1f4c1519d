import sortBy from 'lodash/sortBy';
import { MAX_CAPTION_LENGTH, MAX_PHOTOS, PHOTO_LIMIT_MESSAGE } from '@/constants/limits';
import { tidyLine } from '@/rules/shared/typedText';
import type { Photo } from '@/types/photo.types';
import { Refusal } from '@/utils/refusal';

// Each function takes all of a visit's photos and returns them changed. Untouched photos keep their
// identity, which is how storage knows what to write.

export function livePhotos(photos: Photo[]): Photo[] {
  return sortBy(
    photos.filter((photo) => photo.state === 'live'),
    'slot',
  );
}

/** The latest taken first. */
export function removedPhotos(photos: Photo[]): Photo[] {
  return photos.filter((photo) => photo.state === 'removed').reverse();
}

export function liveTake(photos: Photo[], lineageId: string): Photo | undefined {
  return photos.find((photo) => photo.lineageId === lineageId && photo.state === 'live');
}

export function hasSlotFor(photos: Photo[], lineageId: string): boolean {
  return liveTake(photos, lineageId) !== undefined || livePhotos(photos).length < MAX_PHOTOS;
}

export function patchPhoto(photos: Photo[], id: string, changes: Partial<Photo>): Photo[] {
  return photos.map((photo) => (photo.id === id ? { ...photo, ...changes } : photo));
}

/** A new take carries on its lineage's caption and rank. A first take goes last. */
export function addPending(photos: Photo[], photo: Photo): Photo[] {
  const earlier = photos.find(({ lineageId }) => lineageId === photo.lineageId);
  const rank = earlier?.rank ?? Math.max(0, ...photos.map((other) => other.rank)) + 1;
  return [...photos, { ...photo, caption: earlier?.caption ?? null, rank }];
}

function numbered(photos: Photo[], order: Photo[]): Photo[] {
  return photos.map((photo) => {
    const slot = order.findIndex(({ id }) => id === photo.id) + 1;
    return slot === 0 || slot === photo.slot
      ? photo
      : { ...photo, state: 'live', slot, formerSlot: null, removedAs: null };
  });
}

export function setAside(photos: Photo[], photo: Photo, removedAs: Photo['removedAs']): Photo[] {
  return patchPhoto(photos, photo.id, { state: 'removed', slot: null, formerSlot: photo.slot, removedAs });
}

export function deletePhoto(photos: Photo[], id: string): Photo[] {
  const photo = photos.find((candidate) => candidate.id === id && candidate.state === 'live');
  if (!photo) return photos;
  const rest = setAside(photos, photo, 'deleted');
  return numbered(rest, livePhotos(rest));
}

/**
 * Gives a new or removed photo a slot: that of its lineage's current take, which it replaces; else
 * the one it had; else the next free one.
 */
export function placePhoto(photos: Photo[], id: string): Photo[] {
  const photo = photos.find((candidate) => candidate.id === id && candidate.state !== 'erasing');
  if (!photo) throw new Refusal('That photo was deleted forever');
  if (photo.state === 'live') return photos;
  if (!hasSlotFor(photos, photo.lineageId)) {
    throw new Refusal(`${PHOTO_LIMIT_MESSAGE}. Delete one to make room for this photo.`);
  }
  const current = liveTake(photos, photo.lineageId);
  const rest = current ? setAside(photos, current, 'replaced') : photos;
  const order = livePhotos(rest);
  order.splice((current?.slot ?? photo.formerSlot ?? MAX_PHOTOS) - 1, 0, photo);
  return numbered(rest, order);
}

/** A caption belongs to the whole lineage, so whichever take is restored carries the current one. */
export function captionLineage(photos: Photo[], lineageId: string, typed: string): Photo[] {
  const caption = Array.from(tidyLine(typed)).slice(0, MAX_CAPTION_LENGTH).join('') || null;
  return photos.map((photo) =>
    photo.lineageId === lineageId && photo.caption !== caption ? { ...photo, caption } : photo,
  );
}

export function markErasing(photos: Photo[], id: string): Photo[] {
  const isRemoved = photos.some((photo) => photo.id === id && photo.state === 'removed');
  return isRemoved ? patchPhoto(photos, id, { state: 'erasing' }) : photos;
}
