import { keptPhoto } from '@/rules/review/slots';
import { isStampCurrent } from '@/rules/stamp/photoNeeds';
import { isDiskFull, reasonOf } from '@/services/shared/failures';
import type { VisitStore } from '@/services/storage/visitStore';
import type { Photo, PhotoKey, StampedPhoto } from '@/types/photo.types';
import { Refusal } from '@/utils/refusal';
import { isWholeJpeg } from './photoFiles';
import type { Stamper } from './stamper';

export interface StampSource {
  visits: VisitStore;
  stamps: Stamper;
}

export class StampRefusal extends Refusal {
  constructor(
    readonly photo: Photo,
    readonly isForLackOfSpace: boolean,
    cause: unknown,
  ) {
    const reason = isForLackOfSpace ? 'free up space' : reasonOf(cause);
    super(`${photo.slot ? `Photo ${photo.slot}` : 'The photo'} could not be stamped: ${reason}`);
  }
}

async function storedPhoto(visits: VisitStore, { id, visitId }: PhotoKey): Promise<Photo> {
  const photo = keptPhoto((await visits.require(visitId)).photos, id);
  if (!photo) throw new Refusal('That photo was deleted forever');
  return photo;
}

async function ifReady(visits: VisitStore, key: PhotoKey): Promise<StampedPhoto | null> {
  const { stampedPath } = await storedPhoto(visits, key);
  if (!(await isWholeJpeg(stampedPath))) return null;
  // The row is read last, so that marks which were stored meanwhile count.
  const photo = await storedPhoto(visits, key);
  return photo.stampedPath === stampedPath && isStampCurrent(photo) ? (photo as StampedPhoto) : null;
}

/**
 * The only source of a picture that leaves the app: the photo with a whole stamp that shows its present marks and
 * address. One is made if need be. Where that fails, it refuses with the reason, and never gives an older one.
 */
export async function currentStamp({ visits, stamps }: StampSource, key: PhotoKey): Promise<StampedPhoto> {
  let cause: unknown = 'it changed just now';
  // Twice, since locking the phone can time a stamp out.
  for (let tries = 0; ; tries += 1) {
    const ready = await ifReady(visits, key);
    if (ready) return ready;
    if (tries === 2) throw new StampRefusal(await storedPhoto(visits, key), await isDiskFull(cause), cause);
    await stamps.ensure(key, 'export').catch((error) => (cause = error));
  }
}
