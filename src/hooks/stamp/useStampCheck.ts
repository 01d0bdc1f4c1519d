import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { useObservable } from '@/hooks/shared/useObservable';
import { bestEffort } from '@/services/shared/errorLog';
import type { Photo, StampTrouble } from '@/types/photo.types';

// Lets the screen draw first.
const CHECK_DELAY_MS = 300;

/** Rebuilds the stamps of `photos` that are missing or damaged, and tells which could not be. */
export function useStampCheck(visitId: string, photos: Photo[]): Record<string, StampTrouble> {
  const { stamps } = useServices();
  const ids = photos.map(({ id }) => id).join();
  useFocusEffect(
    useCallback(() => {
      if (ids === '') return;
      const check = (): void =>
        ids.split(',').forEach((id) => bestEffort('stamp a photo', stamps.ensure({ id, visitId })));
      const timer = setTimeout(check, CHECK_DELAY_MS);
      return () => clearTimeout(timer);
    }, [stamps, visitId, ids]),
  );
  return useObservable(stamps.troubles);
}
