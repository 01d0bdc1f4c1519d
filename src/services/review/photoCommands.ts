import {
  captionLineage,
  deletePhoto,
  liveTake,
  movePhoto,
  pairLineage,
  patchPhoto,
  placePhoto,
} from '@/rules/review/slots';
import { despiteFullDisk } from '@/services/storage/fullDisk';
import { withReserve } from '@/services/storage/reserve';
import type { VisitStore } from '@/services/storage/visitStore';
import type { Photo, PhotoKey } from '@/types/photo.types';

// What the inspector can do to a draft's photos. Each command resolves once its change is committed, to what
// really happened: the screen's copy of a photo may be older than the record that the change was made to.

interface Change {
  before: Photo[];
  after: Photo[];
}

async function commit(
  visits: VisitStore,
  visitId: string,
  change: (photos: Photo[]) => Photo[],
): Promise<Change> {
  let before: Photo[] = [];
  const { photos: after } = await visits.changeDraftPhotos(visitId, (photos) => change((before = photos)));
  return { before, after };
}

const slotIn = (photos: Photo[], { id }: PhotoKey): number | null =>
  photos.find((photo) => photo.id === id)?.slot ?? null;

/** Sends a photo to Removed. Resolves to the slot that it left, or to null if it had none. */
export async function removePhoto(visits: VisitStore, photo: PhotoKey): Promise<number | null> {
  const { before } = await despiteFullDisk(visits, photo, () =>
    commit(visits, photo.visitId, (photos) => deletePhoto(photos, photo.id)),
  );
  return slotIn(before, photo);
}

export interface Restored {
  slot: number | null;
  /** The take that gave way to it, and is now in Removed. */
  replaced?: Photo;
}

export async function restorePhoto(visits: VisitStore, photo: Photo): Promise<Restored> {
  // Undo must work wherever Delete did.
  const { before, after } = await withReserve(() =>
    commit(visits, photo.visitId, (photos) => placePhoto(photos, photo.id)),
  );
  const earlier = liveTake(before, photo.lineageId);
  return { slot: slotIn(after, photo), replaced: earlier?.id === photo.id ? undefined : earlier };
}

/** Moves a photo by `places`, earlier if negative. Resolves to its new slot, or to null if it did not move. */
export async function shiftPhoto(
  visits: VisitStore,
  photo: PhotoKey,
  places: number,
): Promise<number | null> {
  const { before, after } = await commit(visits, photo.visitId, (photos) =>
    movePhoto(photos, photo.id, (slotIn(photos, photo) ?? 0) + places),
  );
  return after === before ? null : slotIn(after, photo);
}

/** `typed` is read when the write's turn comes, so that a burst of keystrokes costs few writes. */
export async function saveCaption(visits: VisitStore, photo: Photo, typed: () => string): Promise<void> {
  await commit(visits, photo.visitId, (photos) => captionLineage(photos, photo.lineageId, typed()));
}

/** Pairs a photo with the last visit's photo of that lineage, or with none. */
export async function pairPhoto(visits: VisitStore, photo: Photo, pairedWith: string | null): Promise<void> {
  await commit(visits, photo.visitId, (photos) => pairLineage(photos, photo.lineageId, pairedWith));
}

export type DismissibleWarning = 'quality' | 'hiding';

/** Silences a warning that the inspector may overrule. With `isDismissed` false, brings it back. */
export async function dismissWarning(
  visits: VisitStore,
  photo: PhotoKey,
  warning: DismissibleWarning,
  isDismissed = true,
): Promise<void> {
  const change = warning === 'quality' ? { isQualityAccepted: isDismissed } : { needsHiding: !isDismissed };
  await commit(visits, photo.visitId, (photos) => patchPhoto(photos, photo.id, change));
}
