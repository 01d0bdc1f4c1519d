import { MAX_MEGAPIXELS, PHOTO_LIMIT_MESSAGE } from '@/constants/limits';
import { addPending, hasSlotFor, placePhoto, setAside } from '@/rules/review/slots';
import { originalPathOf, photoFolder } from '@/rules/shared/paths';
import { wholeJpegSize } from '@/rules/stamp/jpeg';
import { hidesSomething, NO_MARKS } from '@/rules/stamp/marks';
import { shutterFacts } from '@/rules/stamp/stampText';
import { pairOf } from '@/rules/visit/repeat';
import type { FoundAddress } from '@/services/location/addressBook';
import type { Services } from '@/services/services.types';
import { currentMoment, withClockNow } from '@/services/shared/clock';
import { bestEffort } from '@/services/shared/errorLog';
import { newId } from '@/services/shared/ids';
import { files } from '@/services/storage/files';
import { requireDraft } from '@/services/storage/visitStore';
import type { Photo, ShutterFacts } from '@/types/photo.types';
import type { Fix } from '@/types/place.types';
import { settled, withDeadline } from '@/utils/async';
import { Refusal } from '@/utils/refusal';

const CAMERA_TIMEOUT_MS = 12_000;

export interface Shot {
  visitId: string;
  fix: Fix | null;
  /** What the live band showed. It stands unless the photo's own position gives an address. */
  shownAddress?: FoundAddress | null;
  lens?: Pick<Photo, 'zoom' | 'isFront'>;
  /** For a retake: the lineage whose current take the new photo replaces. */
  lineageId?: string;
  /** For a first take: the lineage of the last visit's photo that it repeats. */
  pairedWith?: string;
  /** Resolves to the camera's file. */
  takePicture: () => Promise<string>;
  /** Asked last. A retake that was left meanwhile must not replace anything. */
  isAbandoned?: () => boolean;
}

function pendingPhoto(shot: Shot, facts: ShutterFacts): Photo {
  const key = { id: newId(), visitId: shot.visitId };
  return {
    ...key,
    ...facts,
    lineageId: shot.lineageId ?? key.id,
    state: 'pending',
    slot: null,
    rank: 0,
    removalNo: null,
    formerSlot: null,
    removedAs: null,
    caption: null,
    pairedWith: shot.pairedWith ?? null,
    landmark: shot.shownAddress?.place.landmark ?? null,
    address: shot.shownAddress?.place.address ?? null,
    addressSource: shot.shownAddress?.source ?? 'none',
    zoom: shot.lens?.zoom ?? 0,
    isFront: shot.lens?.isFront ?? false,
    originalPath: originalPathOf(key),
    marks: NO_MARKS,
    stampedPath: null,
    stampedFrom: null,
    thumbPath: null,
    cleanPath: null,
    width: null,
    height: null,
    brightness: null,
    sharpness: null,
    isQualityAccepted: false,
    needsHiding: false,
    needsSweep: true,
    galleryAssetId: null,
    sentCopies: [],
  };
}

/** Why the stored original cannot be used, if it cannot. */
export async function originalProblem(photo: Photo): Promise<Error | null> {
  const size = await wholeJpegSize(await files.open(photo.originalPath));
  if (!size) return new Error('the camera gave an empty or cut-off file');
  const megapixels = (size.width * size.height) / 1e6;
  return megapixels > MAX_MEGAPIXELS
    ? new Refusal(`That photo has ${Math.ceil(megapixels)} megapixels; the limit is ${MAX_MEGAPIXELS}`)
    : null;
}

export async function dropPhoto({ visits }: Services, photo: Photo): Promise<void> {
  await files.removeFolder(photoFolder(photo));
  await visits.updatePhotoRows(photo.visitId, (photos) => photos.filter(({ id }) => id !== photo.id));
}

/** Gives a stored original its slot. If it may not have one, it goes to Removed and is not lost. */
export async function settlePending({ visits }: Services, photo: Photo, isWanted: boolean): Promise<boolean> {
  const { photos } = await visits.edit(photo.visitId, (record) => {
    const fits = isWanted && record.visit.status === 'draft' && hasSlotFor(record.photos, photo.lineageId);
    return {
      ...record,
      photos: fits ? placePhoto(record.photos, photo.id) : setAside(record.photos, photo, 'unplaced'),
    };
  });
  return photos.some(({ id, state }) => id === photo.id && state === 'live');
}

/** After a failure, a whole original goes to Removed; anything less is dropped. */
async function salvage(services: Services, photo: Photo): Promise<void> {
  if (await originalProblem(photo)) return dropPhoto(services, photo);
  await settlePending(services, photo, false);
}

/** Resolves once the original is stored. Stamping follows in the background. */
export async function capturePhoto(services: Services, shot: Shot): Promise<void> {
  const photo = pendingPhoto(shot, shutterFacts(shot.fix, currentMoment(), services.profile.get()));

  // The row is on its way to the database while the camera works.
  const recorded = services.visits.edit(shot.visitId, (record) => {
    requireDraft(record);
    if (!hasSlotFor(record.photos, photo.lineageId)) throw new Refusal(PHOTO_LIMIT_MESSAGE);
    const needsHiding = hidesSomething(pairOf(record, photo)?.marks ?? NO_MARKS);
    return withClockNow({ ...record, photos: addPending(record.photos, { ...photo, needsHiding }) });
  });
  const taken = shot.takePicture();
  const picture = withDeadline(taken, CAMERA_TIMEOUT_MS, new Error('the camera did not answer'));
  settled(picture);

  let isPlaced;
  try {
    await recorded;
    await files.adopt(await picture, photo.originalPath);
    const problem = await originalProblem(photo);
    if (problem) throw problem;
    isPlaced = await settlePending(services, photo, !shot.isAbandoned?.());
  } catch (error) {
    bestEffort('discard a camera file', taken.then(files.discard));
    await bestEffort('salvage a photo', salvage(services, photo));
    throw error;
  }
  if (!isPlaced) throw new Refusal('The new photo was not added to the visit. It is in Removed.');
}
