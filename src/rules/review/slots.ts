import orderBy from 'lodash/orderBy';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import { MAX_CAPTION_LENGTH, MAX_PHOTOS, PHOTO_LIMIT_MESSAGE } from '@/constants/limits';
import { tidyLine } from '@/rules/shared/typedText';
import type { Photo } from '@/types/photo.types';
import { Refusal } from '@/utils/refusal';
import { needsHidingAfter } from './hidingWarning';

// Each function takes all of a visit's photos and returns them changed. Untouched photos keep their
// identity, which is how storage knows what to write.

export function livePhotos(photos: Photo[]): Photo[] {
  return sortBy(
    photos.filter((photo) => photo.state === 'live'),
    'slot',
  );
}

/** The latest removal first. */
export function removedPhotos(photos: Photo[]): Photo[] {
  return orderBy(
    photos.filter((photo) => photo.state === 'removed'),
    'removalNo',
    'desc',
  );
}

/** In the visit or in Removed. */
export const isKept = ({ state }: Photo): boolean => state === 'live' || state === 'removed';

export const keptPhoto = (photos: Photo[], id: string): Photo | undefined =>
  photos.find((photo) => photo.id === id && isKept(photo));

/** The takes of one photo that are in the visit or in Removed, in the order in which they were taken. */
export function takesOf(photos: Photo[], lineageId: string): Photo[] {
  return photos.filter((photo) => photo.lineageId === lineageId && isKept(photo));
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

/** A new take carries on its lineage's caption, pairing and rank. A first take goes last. */
export function addPending(photos: Photo[], photo: Photo): Photo[] {
  const earlier = photos.find(({ lineageId }) => lineageId === photo.lineageId);
  const rank = earlier?.rank ?? Math.max(0, ...photos.map((other) => other.rank)) + 1;
  return [
    ...photos,
    { ...photo, caption: earlier?.caption ?? null, pairedWith: (earlier ?? photo).pairedWith, rank },
  ];
}

/** Every lineage, removed ones too. Ranks that format 1 left equal go by the order of taking. */
function lineagesInOrder(photos: Photo[]): string[] {
  return uniq(sortBy(photos, 'rank', 'slot').map(({ lineageId }) => lineageId));
}

/** Ranks the lineages as in `order`, and gives the live ones their slots by it. */
function arranged(photos: Photo[], order = lineagesInOrder(photos)): Photo[] {
  const liveOrder = order.filter((lineageId) => liveTake(photos, lineageId));
  return photos.map((photo) => {
    const rank = order.indexOf(photo.lineageId) + 1;
    const slot = photo.state === 'live' ? liveOrder.indexOf(photo.lineageId) + 1 : null;
    return rank === photo.rank && slot === photo.slot ? photo : { ...photo, rank, slot };
  });
}

export function setAside(photos: Photo[], photo: Photo, removedAs: Photo['removedAs']): Photo[] {
  const removalNo = Math.max(0, ...photos.map((other) => other.removalNo ?? 0)) + 1;
  const removal = { removalNo, removedAs, formerSlot: photo.slot };
  return patchPhoto(photos, photo.id, { state: 'removed', slot: null, ...removal });
}

export function deletePhoto(photos: Photo[], id: string): Photo[] {
  const photo = livePhotos(photos).find((candidate) => candidate.id === id);
  return photo ? arranged(setAside(photos, photo, 'deleted'), lineagesInOrder(photos)) : photos;
}

/** Puts a new or removed photo in its lineage's place, where it replaces any current take. */
export function placePhoto(photos: Photo[], id: string): Photo[] {
  const photo = photos.find((candidate) => candidate.id === id && candidate.state !== 'erasing');
  if (!photo) throw new Refusal('That photo was deleted forever');
  if (photo.state === 'live') return photos;
  if (!hasSlotFor(photos, photo.lineageId)) {
    throw new Refusal(`${PHOTO_LIMIT_MESSAGE}. Delete one to make room for this photo.`);
  }
  const current = liveTake(photos, photo.lineageId);
  const rest = current ? setAside(photos, current, 'replaced') : photos;
  const placed = patchPhoto(rest, id, {
    state: 'live',
    removalNo: null,
    removedAs: null,
    formerSlot: null,
    needsHiding: needsHidingAfter(photo, current),
  });
  return arranged(placed, lineagesInOrder(photos));
}

/** Only live photos trade places. Removed ones keep theirs, so that a move taken back changes nothing. */
export function movePhoto(photos: Photo[], id: string, toSlot: number): Photo[] {
  const live = livePhotos(photos);
  const photo = live.find((candidate) => candidate.id === id);
  if (!photo || !live[toSlot - 1]) return photos;
  const moved = live.filter((other) => other !== photo).map(({ lineageId }) => lineageId);
  moved.splice(toSlot - 1, 0, photo.lineageId);
  const order = lineagesInOrder(photos).map((lineageId) => {
    const slot = liveTake(photos, lineageId)?.slot;
    return (slot && moved[slot - 1]) || lineageId;
  });
  return arranged(photos, order);
}

/** A caption belongs to the whole lineage, so whichever take is restored carries the current one. */
export function captionLineage(photos: Photo[], lineageId: string, typed: string): Photo[] {
  const caption = tidyLine(Array.from(tidyLine(typed)).slice(0, MAX_CAPTION_LENGTH).join('')) || null;
  return photos.map((photo) =>
    photo.lineageId === lineageId && photo.caption !== caption ? { ...photo, caption } : photo,
  );
}

export function pairLineage(photos: Photo[], lineageId: string, pairedWith: string | null): Photo[] {
  return photos.map((photo) =>
    photo.lineageId === lineageId && photo.pairedWith !== pairedWith ? { ...photo, pairedWith } : photo,
  );
}

export function markErasing(photos: Photo[], id: string): Photo[] {
  const isRemoved = photos.some((photo) => photo.id === id && photo.state === 'removed');
  return isRemoved ? patchPhoto(photos, id, { state: 'erasing' }) : photos;
}
