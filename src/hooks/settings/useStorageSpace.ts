import { useCallback, useEffect, useState } from 'react';
import { useNotices } from '@/contexts/NoticeContext';
import { useServices } from '@/contexts/ServicesContext';
import { countText } from '@/rules/shared/quantities';
import { bestEffort } from '@/services/shared/errorLog';
import { isStorageEvictable } from '@/services/storage/claimStorage';
import { eraseRemovedPhotos } from '@/services/storage/erase';
import { files } from '@/services/storage/files';
import type { Space } from '@/services/storage/files.types';
import { measureRemoved, type RemovedSpace } from '@/services/storage/removedSpace';

export interface StorageSpace {
  /** Null until it is measured. */
  space: Space | null;
  /** A browser may clear the app's storage. */
  isEvictable: boolean;
  /** What is being done, while the button must wait. */
  progress: 'Counting…' | 'Erasing…' | null;
  /** What the inspector is being asked to confirm. */
  offered: RemovedSpace | null;
  offer: () => Promise<void>;
  answer: (isConfirmed: boolean) => Promise<void>;
}

export function useStorageSpace(): StorageSpace {
  const services = useServices();
  const { attempt, notify } = useNotices();
  const [space, setSpace] = useState<StorageSpace['space']>(null);
  const [progress, setProgress] = useState<StorageSpace['progress']>(null);
  const [offered, setOffered] = useState<RemovedSpace | null>(null);
  const measure = useCallback(
    () => void attempt('measure the space', () => files.space().then(setSpace)),
    [attempt],
  );
  useEffect(measure, [measure]);
  const [isEvictable, setIsEvictable] = useState(false);
  useEffect(() => void bestEffort('ask about storage', isStorageEvictable().then(setIsEvictable)), []);

  return {
    space,
    isEvictable,
    progress,
    offered,
    async offer() {
      setProgress('Counting…');
      await attempt('count the removed photos', async () => {
        const removed = await measureRemoved(services.database);
        if (removed.photos.length > 0) setOffered(removed);
        else notify('No finalized visit has removed photos');
      });
      setProgress(null);
    },
    async answer(isConfirmed) {
      setOffered(null);
      if (!isConfirmed || !offered) return;
      setProgress('Erasing…');
      await attempt('erase the removed photos', async () => {
        notify(`${countText(await eraseRemovedPhotos(services, offered.photos), 'removed photo')} erased`);
      });
      setProgress(null);
      measure();
    },
  };
}
