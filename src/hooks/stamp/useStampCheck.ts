import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { useObservable } from '@/hooks/shared/useObservable';
import { useVisitRecord } from '@/hooks/visit/useVisitRecord';
import { uncheckedFailures } from '@/rules/stamp/photoStatus';
import { bestEffort } from '@/services/shared/errorLog';
import type { Photo, StampFailure } from '@/types/photo.types';

// Lets the screen draw first.
const CHECK_DELAY_MS = 300;

/** Has `photos` stamped and checked where they are not, and tells by id where that failed. */
export function useStampCheck(visitId: string, photos: Photo[]): Record<string, StampFailure> {
  const { stamps, checks } = useServices();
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

  const record = useVisitRecord(visitId);
  const failures = useObservable(stamps.failures);
  const failedChecks = useObservable(checks.failedIds);
  return useMemo(
    () =>
      record && !(record instanceof Error)
        ? { ...uncheckedFailures(record, failedChecks), ...failures }
        : failures,
    [record, failedChecks, failures],
  );
}
