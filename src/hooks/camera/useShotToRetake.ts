import { useState } from 'react';
import { qualityWarning } from '@/rules/stamp/quality';
import { cameraMemory } from '@/services/camera/cameraMemory';
import type { Photo } from '@/types/photo.types';

/**
 * The latest photo that looks blurred or dark, and a way to close its card, which leaves its warning as it is.
 * A new shot clears the picture of the cards that were already there, until the camera is next opened.
 * `photos` are in the order taken.
 */
export function useShotToRetake(photos: Photo[]): { photo?: Photo; close: (photo: Photo) => void } {
  const live = photos.filter(({ state }) => state === 'live');
  const latestId = live.at(-1)?.id;
  const poor = live.filter((photo) => qualityWarning(photo));
  const [closedIds, setClosedIds] = useState(cameraMemory.get().closedCardIds);
  const [passed, setPassed] = useState({ latestId, ids: [] as string[] });
  if (passed.latestId !== latestId)
    setPassed({ latestId, ids: poor.map(({ id }) => id).filter((id) => id !== latestId) });

  return {
    photo: poor.filter(({ id }) => !passed.ids.includes(id) && !closedIds.includes(id)).at(-1),
    close({ id }) {
      const closedCardIds = [...closedIds, id];
      cameraMemory.keep({ closedCardIds });
      setClosedIds(closedCardIds);
    },
  };
}
