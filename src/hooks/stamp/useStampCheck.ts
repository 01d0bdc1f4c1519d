import { useFocusEffect } from '@react-navigation/native';
import compact from 'lodash/compact';
import { useCallback, useMemo } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { useObservable } from '@/hooks/shared/useObservable';
import { useVisitRecord } from '@/hooks/visit/useVisitRecord';
import { uncheckedFailures } from '@/rules/stamp/photoStatus';
import { bestEffort } from '@/services/shared/errorLog';
import { whenIdle } from '@/services/shared/whenIdle';
import type { Photo, StampFailure } from '@/types/photo.types';

/** Has `photos` stamped and checked where they are not, and tells by id where that failed. */
export function useStampCheck(visitId: string, photos: Photo[]): Record<string, StampFailure> {
  const { stamps, checks } = useServices();
  const ids = photos.map(({ id }) => id).join();
  useFocusEffect(
    useCallback(() => {
      // It reads three files a photo, which the screen's first frame must not wait for.
      whenIdle(() => {
        for (const id of compact(ids.split(','))) bestEffort('stamp a photo', stamps.ensure({ id, visitId }));
      });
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
