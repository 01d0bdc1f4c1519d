import { useState } from 'react';
import { qualityWarning } from '@/rules/stamp/quality';
import type { Photo } from '@/types/photo.types';

/**
 * The latest shot that looks blurred or dark. Taking another photo passes over the warnings that were
 * already there, but not one that comes later. `photos` are in the order taken.
 */
export function useShotToRetake(photos: Photo[]): Photo | undefined {
  const live = photos.filter(({ state }) => state === 'live');
  const latestId = live.at(-1)?.id;
  const doubtful = live.filter((photo) => qualityWarning(photo));
  const passOver = (earlier: Photo[]): { latestId?: string; ids: string[] } => ({
    latestId,
    ids: earlier.map(({ id }) => id).filter((id) => id !== latestId),
  });
  const [passed, setPassed] = useState(() => passOver(live));
  if (passed.latestId !== latestId) setPassed(passOver(doubtful));
  return doubtful.filter(({ id }) => !passed.ids.includes(id)).at(-1);
}
