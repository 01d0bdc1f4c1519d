import type { Services } from '@/services/services.types';
import { shareFile } from '@/services/shared/shareFile';
import type { PhotoKey } from '@/types/photo.types';
import { Refusal } from '@/utils/refusal';

/** Shares the stamped JPEG, which is made or mended first. A photo never goes out without its stamp. */
export async function sharePhoto({ stamps, visits }: Services, key: PhotoKey): Promise<void> {
  await stamps.ensure(key);
  const { photos } = await visits.require(key.visitId);
  const stampedPath = photos.find(({ id }) => id === key.id)?.stampedPath;
  if (!stampedPath) throw new Refusal('That photo was deleted forever');
  await shareFile(stampedPath);
}
