import isEqual from 'lodash/isEqual';
import { Platform } from 'react-native';
import { keptPhoto, patchPhoto } from '@/rules/review/slots';
import { cleanPathOf, stampPaths } from '@/rules/shared/paths';
import { withExif } from '@/rules/stamp/exif';
import { sourceOf, wholeJpegSize } from '@/rules/stamp/jpeg';
import { stampInputsOf } from '@/rules/stamp/photoNeeds';
import { newId } from '@/services/shared/ids';
import { files } from '@/services/storage/files';
import type { VisitFolders } from '@/services/storage/visitFolders';
import type { VisitStore } from '@/services/storage/visitStore';
import type { Photo, PhotoKey } from '@/types/photo.types';
import type { StampedImages } from '@/types/stamp.types';

export async function isWholeJpeg(path: string | null): Promise<boolean> {
  return path !== null && (await wholeJpegSize(await files.open(path))) !== null;
}

export class PhotoLost extends Error {
  constructor() {
    super('its files are missing or damaged');
  }
}

export async function requireOriginal({ originalPath }: Photo): Promise<void> {
  if (!(await isWholeJpeg(originalPath))) throw new PhotoLost();
}

/** Stores the pictures that are made from an original, in an order that a kill cannot break. */
export class PhotoFiles {
  constructor(
    private readonly visits: VisitStore,
    private readonly folders: VisitFolders,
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

  /** `drawn` is the row that the images were drawn from. If it has changed since, they are dropped. */
  async addStamp(drawn: Photo, { stamped, thumbnail }: StampedImages): Promise<void> {
    const size = await wholeJpegSize(sourceOf(stamped));
    if (!size) throw new Error('the stamped image was cut off');
    const stampedFrom = stampInputsOf(drawn);
    // EXIF's altitude is above the sea. Android and browsers give the height above the ellipsoid.
    const altitudeM = Platform.OS === 'ios' ? drawn.altitudeM : null;
    await this.add(drawn, async (photo) => {
      if (!isEqual(stampInputsOf(photo), stampedFrom)) return {};
      const paths = stampPaths(drawn, newId());
      const writes = [
        files.write(paths.stampedPath, withExif(stamped, { ...drawn, altitudeM }, size)),
        files.write(paths.thumbPath, thumbnail),
      ];
      // The folder stays guarded until each write has ended, also when the other failed.
      await Promise.allSettled(writes);
      await Promise.all(writes);
      const isRebuilt = isEqual(photo.stampedFrom, stampedFrom);
      return { ...paths, ...size, stampedFrom, ...(!isRebuilt && { galleryAssetId: null }) };
    });
  }

  /** Lets go of a damaged file, so that screens show a larger picture instead. */
  async forget(photo: Photo, file: 'cleanPath' | 'thumbPath'): Promise<void> {
    if (photo[file] !== null) await this.add(photo, async () => ({ [file]: null }));
  }

  async patch(key: PhotoKey, changes: Partial<Photo>): Promise<void> {
    await this.visits.updatePhotoRows(key.visitId, (photos) => patchPhoto(photos, key.id, changes));
  }

  private add(key: PhotoKey, write: (photo: Photo) => Promise<Partial<Photo>>): Promise<void> {
    return this.folders.guard(key.visitId, async ({ photos }) => {
      const photo = keptPhoto(photos, key.id);
      if (!photo) return;
      if (!photo.needsSweep) await this.patch(photo, { needsSweep: true });
      await this.patch(photo, await write(photo));
    });
  }
}
