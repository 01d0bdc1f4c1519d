import { photoFolder } from '@/rules/shared/paths';
import type { PhotoKey } from '@/types/photo.types';
import { createPacer } from '@/utils/pacer';
import type { Database } from './database';
import { files } from './files';
import { listRemovedOfFinalized } from './queries';

export interface RemovedSpace {
  photos: PhotoKey[];
  bytes: number;
}

/** The removed photos of finalized visits, and what they take. */
export async function measureRemoved(database: Database): Promise<RemovedSpace> {
  const photos = await listRemovedOfFinalized(database);
  const pace = createPacer();
  let bytes = 0;
  for (const photo of photos) {
    bytes += await files.sizeOf(photoFolder(photo));
    await pace();
  }
  return { photos, bytes };
}

export async function hasErasablePhotos(database: Database): Promise<boolean> {
  return (await listRemovedOfFinalized(database)).length > 0;
}
