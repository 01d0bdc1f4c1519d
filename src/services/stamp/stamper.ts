import upperFirst from 'lodash/upperFirst';
import { pointOf } from '@/rules/location/coordinates';
import { patchPhoto } from '@/rules/review/slots';
import { photoFolder, stampPaths } from '@/rules/shared/paths';
import { withExif } from '@/rules/stamp/exif';
import { sourceOf, wholeJpegSize } from '@/rules/stamp/jpeg';
import type { AddressAnswer, AddressBook } from '@/services/location/addressBook';
import { bestEffort } from '@/services/shared/errorLog';
import { reasonOf } from '@/services/shared/failures';
import { newId } from '@/services/shared/ids';
import type { FileLock } from '@/services/storage/fileLock';
import { files } from '@/services/storage/files';
import { removeStrays } from '@/services/storage/removeStrays';
import { requireDraft, type VisitStore } from '@/services/storage/visitStore';
import type { Photo, PhotoKey, StampTrouble } from '@/types/photo.types';
import { settled } from '@/utils/async';
import { createObservable } from '@/utils/observable';
import { renderStamp } from './stampRenderer';

const RETRY_DELAYS_MS = [1_000, 5_000, 30_000, 120_000];

class PhotoLost extends Error {
  constructor() {
    super('its files are missing or damaged');
  }
}

async function isWhole(path: string | null): Promise<boolean> {
  return path !== null && (await wholeJpegSize(await files.open(path))) !== null;
}

function addressChanges(answer: AddressAnswer | null): Partial<Photo> {
  return answer?.outcome === 'found'
    ? { ...answer.place, addressSource: answer.source, galleryAssetId: null }
    : {};
}

/** Makes and remakes stamped images from originals, in the background. */
export class Stamper {
  /** By photo id. */
  readonly troubles = createObservable<Record<string, StampTrouble>>({});
  private readonly jobs = new Map<string, Promise<void>>();
  private readonly retries = new Map<string, ReturnType<typeof setTimeout>>();

  constructor(
    private readonly visits: VisitStore,
    private readonly fileLock: FileLock,
    private readonly addresses: AddressBook,
  ) {}

  /** Resolves once the photo has a whole stamped image, making one if need be. A failure is retried. */
  async ensure(key: PhotoKey, attempt = 0): Promise<void> {
    try {
      await this.inTurn(key, (photo) => this.repair(photo));
      const { [key.id]: solved, ...others } = this.troubles.get();
      if (solved) this.troubles.set(others);
    } catch (error) {
      const trouble = error instanceof PhotoLost ? 'lost' : { stampFailure: upperFirst(reasonOf(error)) };
      this.troubles.set({ ...this.troubles.get(), [key.id]: trouble });
      if (trouble !== 'lost') this.retryLater(key, attempt);
      throw error;
    }
  }

  /** Looks up the photo's stored position and, only if that finds an address, stamps it again. */
  async refreshAddress(key: PhotoKey): Promise<AddressAnswer['outcome']> {
    requireDraft(await this.visits.require(key.visitId));
    const outcome = await this.inTurn(key, async (photo) => {
      if (photo.address !== null) return 'found';
      const answer = await this.addressOf(photo);
      if (answer?.outcome === 'found') await this.stamp(photo, addressChanges(answer));
      return answer?.outcome;
    });
    return outcome ?? 'nothing';
  }

  /** Jobs on one photo follow each other. Those on different photos wait for addresses side by side. */
  private inTurn<T>(key: PhotoKey, job: (photo: Photo) => Promise<T>): Promise<T | undefined> {
    const result = (this.jobs.get(key.id) ?? Promise.resolve()).then(async () => {
      const photo = await this.kept(key);
      return photo && job(photo);
    });
    const done: Promise<void> = settled(result).then(() => {
      if (this.jobs.get(key.id) === done) this.jobs.delete(key.id);
    });
    this.jobs.set(key.id, done);
    return result;
  }

  private retryLater(key: PhotoKey, attempt: number): void {
    const delay = RETRY_DELAYS_MS[attempt];
    if (delay === undefined) return;
    clearTimeout(this.retries.get(key.id));
    this.retries.set(
      key.id,
      setTimeout(() => bestEffort('stamp a photo', this.ensure(key, attempt + 1)), delay),
    );
  }

  private async kept(key: PhotoKey): Promise<Photo | undefined> {
    const record = await this.visits.read(key.visitId);
    return record?.photos.find(({ id, state }) => id === key.id && (state === 'live' || state === 'removed'));
  }

  private async addressOf(photo: Photo): Promise<AddressAnswer | null> {
    const point = pointOf(photo);
    return point && this.addresses.find(point);
  }

  private async repair(photo: Photo): Promise<void> {
    if (photo.stampedPath === null) return this.stamp(photo, addressChanges(await this.addressOf(photo)));
    const [hasStamp, hasThumbnail] = await Promise.all([
      isWhole(photo.stampedPath),
      isWhole(photo.thumbPath),
    ]);
    if (!hasStamp || (!hasThumbnail && (await isWhole(photo.originalPath)))) return this.stamp(photo, {});
    if (!hasThumbnail && photo.thumbPath) await this.patch(photo, { thumbPath: null, needsSweep: true });
    await bestEffort('sweep a photo', this.sweep(photo));
  }

  private async stamp(key: PhotoKey, address: Partial<Photo>): Promise<void> {
    try {
      await this.fileLock(async () => {
        const photo = await this.kept(key);
        if (photo) await this.writeStamp(photo, address);
      });
    } finally {
      await bestEffort('sweep a photo', this.sweep(key));
    }
  }

  private async writeStamp(photo: Photo, address: Partial<Photo>): Promise<void> {
    if (!(await isWhole(photo.originalPath))) throw new PhotoLost();
    const { stamped, thumbnail } = await renderStamp(photo.originalPath, { ...photo, ...address });
    const size = await wholeJpegSize(sourceOf(stamped));
    if (!size) throw new Error('the stamped image was cut off');

    if (!photo.needsSweep) await this.patch(photo, { needsSweep: true });
    const paths = stampPaths(photo, newId());
    await files.write(paths.stampedPath, withExif(stamped, photo, size));
    await files.write(paths.thumbPath, thumbnail);
    await this.patch(photo, { ...address, ...paths, ...size });
  }

  /** Deletes the files that the photo no longer points to. */
  private async sweep(key: PhotoKey): Promise<void> {
    const photo = await this.kept(key);
    if (!photo?.needsSweep) return;
    const wanted = [photo.originalPath, photo.stampedPath, photo.thumbPath];
    await removeStrays(photoFolder(photo), (path) => !wanted.includes(path));
    await this.patch(photo, { needsSweep: false });
  }

  private async patch(key: PhotoKey, changes: Partial<Photo>): Promise<void> {
    await this.visits.updatePhotoRows(key.visitId, (photos) => patchPhoto(photos, key.id, changes));
  }
}
