import { patchPhoto } from '@/rules/review/slots';
import { cleanPathOf, photoFolder, stampPaths } from '@/rules/shared/paths';
import { withExif } from '@/rules/stamp/exif';
import { sourceOf, wholeJpegSize } from '@/rules/stamp/jpeg';
import { stampInputsOf } from '@/rules/stamp/photoNeeds';
import { bestEffort } from '@/services/shared/errorLog';
import { newId } from '@/services/shared/ids';
import type { FileLock } from '@/services/storage/fileLock';
import { files } from '@/services/storage/files';
import { removeStrays } from '@/services/storage/removeStrays';
import type { VisitStore } from '@/services/storage/visitStore';
import type { Photo, PhotoKey } from '@/types/photo.types';
import type { StampedImages } from '@/types/stamp.types';
import type { VisitRecord } from '@/types/visit.types';

export const keptPhoto = (record: VisitRecord | null, key: PhotoKey): Photo | undefined =>
  record?.photos.find(({ id, state }) => id === key.id && (state === 'live' || state === 'removed'));

const isStray = (photo: Photo, path: string): boolean =>
  ![photo.originalPath, photo.cleanPath, photo.stampedPath, photo.thumbPath].includes(path);

/** Stores the pictures that are made from an original, in an order that a kill cannot break. */
export class PhotoFiles {
  constructor(
    private readonly visits: VisitStore,
    private readonly fileLock: FileLock,
  ) {}

  /** Takes over the file at `uri`. */
  async addCleanCopy(key: PhotoKey, uri: string): Promise<void> {
    try {
      await this.add(key, async () => {
        const cleanPath = cleanPathOf(key, newId());
        await files.adopt(uri, cleanPath);
        return { cleanPath };
      });
    } finally {
      await files.discard(uri);
    }
  }

  /** The row takes `address` together with the stamp that shows it. */
  async addStamp(
    key: PhotoKey,
    { stamped, thumbnail }: StampedImages,
    address: Partial<Photo>,
  ): Promise<void> {
    const size = await wholeJpegSize(sourceOf(stamped));
    if (!size) throw new Error('the stamped image was cut off');
    await this.add(key, async (photo) => {
      const paths = stampPaths(photo, newId());
      const steps = [
        files.list(photoFolder(photo)),
        files.write(paths.stampedPath, withExif(stamped, photo, size)),
        files.write(paths.thumbPath, thumbnail),
      ] as const;
      // The lock is held until each write has ended, also when the other failed.
      await Promise.allSettled(steps);
      const [names] = await Promise.all(steps);
      // A first stamp leaves nothing to sweep, which saves a transaction.
      const needsSweep = names.some((name) =>
        isStray({ ...photo, ...paths }, `${photoFolder(photo)}/${name}`),
      );
      return {
        ...address,
        ...paths,
        stampedFrom: stampInputsOf({ ...photo, ...address }),
        ...size,
        needsSweep,
      };
    });
  }

  /** Deletes the files that the photo no longer points to. Never beside an addition to the same photo. */
  sweep(key: PhotoKey): Promise<void> {
    return bestEffort('sweep a photo', this.removeUnwanted(key));
  }

  async patch(key: PhotoKey, changes: Partial<Photo>): Promise<void> {
    await this.visits.updatePhotoRows(key.visitId, (photos) => patchPhoto(photos, key.id, changes));
  }

  private async kept(key: PhotoKey): Promise<Photo | undefined> {
    return keptPhoto(await this.visits.read(key.visitId), key);
  }

  private add(key: PhotoKey, write: (photo: Photo) => Promise<Partial<Photo>>): Promise<void> {
    return this.fileLock(async () => {
      const photo = await this.kept(key);
      if (!photo) return;
      if (!photo.needsSweep) await this.patch(photo, { needsSweep: true });
      await this.patch(photo, await write(photo));
    });
  }

  private async removeUnwanted(key: PhotoKey): Promise<void> {
    const photo = await this.kept(key);
    if (!photo?.needsSweep) return;
    await removeStrays(photoFolder(photo), (path) => isStray(photo, path));
    await this.patch(photo, { needsSweep: false });
  }
}
