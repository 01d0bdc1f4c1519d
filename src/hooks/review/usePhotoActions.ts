import { useRef } from 'react';
import { announce, useNotices } from '@/contexts/NoticeContext';
import { useServices } from '@/contexts/ServicesContext';
import {
  dismissWarning,
  removePhoto,
  restorePhoto,
  shiftPhoto,
  type DismissibleWarning,
} from '@/services/review/photoCommands';
import { erasePhoto } from '@/services/storage/erase';
import type { Photo } from '@/types/photo.types';

/** Each tells the inspector what happened once it is stored, and resolves to success. */
export interface PhotoActions {
  remove: (photo: Photo) => Promise<boolean>;
  restore: (photo: Photo) => Promise<boolean>;
  erase: (photo: Photo) => Promise<boolean>;
  shift: (photo: Photo, places: number) => Promise<boolean>;
  keepAsItIs: (photo: Photo, warning: DismissibleWarning) => Promise<boolean>;
}

/** `onUndone` lets the screen that deleted a photo show it again. */
export function usePhotoActions(onUndone?: (photo: Photo) => void): PhotoActions {
  const services = useServices();
  const { visits } = services;
  const { attempt, dismiss, notify, notifyAhead } = useNotices();

  // A change shows before it is stored and told. Meanwhile an earlier one's Undo would pass for its own.
  const changes = useRef(0);
  const change = (action: string, work: (tell: typeof notify) => Promise<void>): Promise<boolean> => {
    const own = (changes.current += 1);
    dismiss();
    return attempt(action, () => work((message, undo) => own === changes.current && notify(message, undo)));
  };

  const restore = (photo: Photo): Promise<boolean> =>
    change('restore the photo', async (tell) => {
      const { slot, replaced } = await restorePhoto(visits, photo);
      if (replaced) tell(`Photo ${slot} restored. The other take is in Removed.`, () => restore(replaced));
      else notifyAhead(`Photo ${slot} restored`);
    });

  return {
    restore,
    remove: (photo) =>
      change('delete the photo', async (tell) => {
        const slot = await removePhoto(visits, photo);
        if (slot === null) return;
        tell(`Photo ${slot} deleted`, () => {
          onUndone?.(photo);
          restore(photo);
        });
      }),
    erase: (photo) =>
      change('delete the photo', async () => {
        await erasePhoto(services, photo);
        notifyAhead('Photo deleted forever');
      }),
    shift: (photo, places) =>
      attempt('move the photo', async () => {
        const slot = await shiftPhoto(visits, photo, places);
        if (slot !== null) announce(`Moved to place ${slot}`);
      }),
    keepAsItIs: (photo, warning) =>
      change('dismiss the warning', async (tell) => {
        await dismissWarning(visits, photo, warning);
        tell('Warning dismissed', () =>
          attempt('bring the warning back', () => dismissWarning(visits, photo, warning, false)),
        );
      }),
  };
}
