import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { bestEffort } from '@/services/shared/errorLog';
import { hasErasablePhotos } from '@/services/storage/removedSpace';

/** The app's own way to free space. Null unless space is short and that way would free some. */
export function useSpaceAdvice(isShort: boolean): string | null {
  const { database, visits } = useServices();
  const [canErase, setCanErase] = useState(false);
  useFocusEffect(
    useCallback(() => {
      if (!isShort) return;
      const look = (): Promise<void> =>
        bestEffort('look for removed photos', hasErasablePhotos(database).then(setCanErase));
      look();
      // The query reads every photo, so it must not follow each shot. A deleted visit takes its photos along.
      let { deletions } = visits;
      return visits.revision.subscribe(() => {
        if (deletions !== visits.deletions) look();
        deletions = visits.deletions;
      });
    }, [database, visits, isShort]),
  );
  return isShort && canErase ? 'Erase removed photos, in Settings, would free some.' : null;
}
