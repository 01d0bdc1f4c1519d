import { useNotices } from '@/contexts/NoticeContext';
import { useServices } from '@/contexts/ServicesContext';
import { deletePhoto, liveTake, placePhoto } from '@/rules/review/slots';
import { erasePhoto } from '@/services/storage/erase';
import type { Photo } from '@/types/photo.types';

export interface PhotoActions {
  remove: (photo: Photo) => Promise<boolean>;
  restore: (photo: Photo) => Promise<boolean>;
  erase: (photo: Photo) => Promise<boolean>;
}

/** `onUndone` lets the screen that deleted a photo show it again. */
export function usePhotoActions(onUndone?: (photo: Photo) => void): PhotoActions {
  const services = useServices();
  const { attempt, notify } = useNotices();

  const restore = (photo: Photo): Promise<boolean> =>
    attempt('restore the photo', () =>
      services.visits.changeDraftPhotos(photo.visitId, (photos) => {
        const placed = placePhoto(photos, photo.id);
        const slot = liveTake(placed, photo.lineageId)?.slot;
        const swapped = liveTake(photos, photo.lineageId);
        if (swapped) notify(`Photo ${slot} restored. The other take is in Removed.`, () => restore(swapped));
        else notify(`Photo ${slot} restored`);
        return placed;
      }),
    );

  return {
    restore,
    remove(photo) {
      notify(`Photo ${photo.slot} deleted`, () => {
        onUndone?.(photo);
        restore(photo);
      });
      return attempt('delete the photo', () =>
        services.visits.changeDraftPhotos(photo.visitId, (photos) => deletePhoto(photos, photo.id)),
      );
    },
    erase: (photo) =>
      attempt('delete the photo', async () => {
        await erasePhoto(services, photo);
        notify('Photo deleted forever');
      }),
  };
}
