import { markErasing } from '@/rules/review/slots';
import { visitFolder } from '@/rules/shared/paths';
import { dropPhoto } from '@/services/camera/capture';
import type { Services } from '@/services/services.types';
import type { Photo } from '@/types/photo.types';
import { files } from './files';
import { dropErasedVisit } from './queries';
import { patchVisit } from './visitStore';

// Mark, then delete the files, then the rows: an original is erased only while a row says that the
// inspector asked for it, and the next start finishes whatever was interrupted.

export function finishErasingPhoto(services: Services, photo: Photo): Promise<void> {
  return services.fileLock(() => dropPhoto(services, photo));
}

export async function erasePhoto(services: Services, photo: Photo): Promise<void> {
  const { photos } = await services.visits.changeDraftPhotos(photo.visitId, (all) =>
    markErasing(all, photo.id),
  );
  if (photos.some(({ id, state }) => id === photo.id && state === 'erasing')) {
    await finishErasingPhoto(services, photo);
  }
}

export function finishErasingVisit({ fileLock, database }: Services, visitId: string): Promise<void> {
  return fileLock(async () => {
    await files.removeFolder(visitFolder(visitId));
    await dropErasedVisit(database, visitId);
  });
}

export async function eraseVisit(services: Services, visitId: string): Promise<void> {
  await services.visits.edit(visitId, (record) => patchVisit(record, { status: 'erasing' }));
  await finishErasingVisit(services, visitId);
}
