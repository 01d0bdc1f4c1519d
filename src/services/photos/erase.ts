import { visitFolder } from '@/rules/paths';
import { markErasing } from '@/rules/slots';
import type { Services } from '@/services/services.types';
import { files } from '@/services/storage/files';
import { dropErasedVisit } from '@/services/storage/queries';
import { withVisit } from '@/services/storage/visitStore';
import type { Photo } from '@/types/photo.types';
import { dropPhoto } from './capture';

// Mark, then delete the files, then the rows: an original is erased only while a row says that the
// inspector asked for it, and the next start finishes whatever was interrupted.

export function finishErasingPhoto(services: Services, photo: Photo): Promise<void> {
  return services.stamps.exclusively(() => dropPhoto(services, photo));
}

export async function erasePhoto(services: Services, photo: Photo): Promise<void> {
  const { photos } = await services.visits.arrangePhotos(photo.visitId, (all) => markErasing(all, photo.id));
  if (photos.some(({ id, state }) => id === photo.id && state === 'erasing')) {
    await finishErasingPhoto(services, photo);
  }
}

export function finishErasingVisit({ stamps, database }: Services, visitId: string): Promise<void> {
  return stamps.exclusively(async () => {
    await files.removeFolder(visitFolder(visitId));
    await dropErasedVisit(database, visitId);
  });
}

export async function eraseVisit(services: Services, visitId: string): Promise<void> {
  await services.visits.edit(visitId, (record) => withVisit(record, { status: 'erasing' }));
  await finishErasingVisit(services, visitId);
}
