import { useFocusEffect } from '@react-navigation/native';
import debounce from 'lodash/debounce';
import { useCallback, useState } from 'react';
import { LOW_SPACE_WARNING_BYTES } from '@/constants/limits';
import { useServices } from '@/contexts/ServicesContext';
import { bestEffort } from '@/services/shared/errorLog';
import { files } from '@/services/storage/files';
import { useIsForeground } from './useIsForeground';

// A browser answers by trying a write, which should not compete with opening a screen or storing a photo.
const CHECK_DELAY_MS = 1_000;

/** Looked at when the screen comes to the front, and after each change to a visit. */
export function useIsSpaceLow(): boolean {
  const { visits } = useServices();
  const isForeground = useIsForeground();
  const [isLow, setIsLow] = useState(false);

  useFocusEffect(
    useCallback(() => {
      if (!isForeground) return;
      const read = async (): Promise<void> => setIsLow(!(await files.hasFreeSpace(LOW_SPACE_WARNING_BYTES)));
      const check = debounce(() => bestEffort('read the free space', read()), CHECK_DELAY_MS);
      check();
      const unsubscribe = visits.revision.subscribe(check);
      return () => {
        unsubscribe();
        check.cancel();
      };
    }, [visits, isForeground]),
  );
  return isLow;
}
