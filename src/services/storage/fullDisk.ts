import { wholeJpegSize } from '@/rules/stamp/jpeg';
import type { DeletionTarget, PhotoPaths } from '@/types/storage.types';
import { files } from './files';
import { RESERVE_BYTES, withReserve } from './reserve';
import type { VisitStore } from './visitStore';

/** Drops the pictures that were made from an original, if it is whole. Resolves to the bytes freed. */
async function dropPictures({
  originalPath,
  cleanPath,
  stampedPath,
  thumbPath,
}: PhotoPaths): Promise<number> {
  if (!(await wholeJpegSize(await files.open(originalPath)))) return 0;
  let bytes = 0;
  for (const path of [cleanPath, stampedPath, thumbPath]) {
    if (path === null) continue;
    bytes += (await files.open(path))?.size ?? 0;
    await files.remove(path);
  }
  return bytes;
}

/**
 * Runs a write on the way to deleting `target`. If the reserve is gone too, pictures make room, one photo's at
 * a time and no more than the reserve would have. Like any missing stamp, they are made again when needed.
 */
export function despiteFullDisk<T>(
  visits: VisitStore,
  target: DeletionTarget,
  write: () => Promise<T>,
): Promise<T> {
  let candidates: PhotoPaths[] | undefined;
  let freedBytes = 0;
  return withReserve(write, async () => {
    candidates ??= await visits.leastMissedPictures(target);
    while (freedBytes < RESERVE_BYTES) {
      const photo = candidates.shift();
      if (!photo) break;
      const bytes = await dropPictures(photo);
      freedBytes += bytes;
      if (bytes > 0) return true;
    }
    return false;
  });
}
