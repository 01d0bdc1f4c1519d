import { useState } from 'react';
import { qualityWarning } from '@/rules/stamp/quality';
import { cameraMemory } from '@/services/camera/cameraMemory';
import type { Photo } from '@/types/photo.types';

/**
 * The latest photo that looks blurred or dark, and a way to close its card, which leaves its warning as it is.
 * `photos` are in the order taken.
 */
export function useShotToRetake(photos: Photo[]): { photo?: Photo; close: (photo: Photo) => void } {
  const poor = photos.filter((photo) => photo.state === 'live' && qualityWarning(photo));
  const [closedIds, setClosedIds] = useState(cameraMemory.get().closedCardIds);

  return {
    photo: poor.filter(({ id }) => !closedIds.includes(id)).at(-1),
    close({ id }) {
      const closedCardIds = [...closedIds, id];
      cameraMemory.keep({ closedCardIds });
      setClosedIds(closedCardIds);
    },
  };
}
