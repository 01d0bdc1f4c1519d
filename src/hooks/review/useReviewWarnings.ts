import memoize from 'lodash/memoize';
import { useMemo } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { useIsOnline } from '@/hooks/location/useIsOnline';
import { useLocationAccess } from '@/hooks/location/useLocationAccess';
import { useObservable } from '@/hooks/shared/useObservable';
import { reviewWarnings } from '@/rules/review/photoWarnings';
import type { Photo } from '@/types/photo.types';
import type { VisitRecord } from '@/types/visit.types';
import type { PhotoWarning } from '@/types/warning.types';

/** A photo's warnings as things stand. Each is weighed against all other photos, so that is done once a change. */
export function useReviewWarnings(record: VisitRecord): (photo: Photo) => PhotoWarning[] {
  const isLookupOn = useObservable(useServices().profile).onlineLookup;
  const isOnline = useIsOnline();
  const locationAccess = useLocationAccess();
  return useMemo(
    () => memoize((photo: Photo) => reviewWarnings(photo, record, { isOnline, isLookupOn, locationAccess })),
    [record, isOnline, isLookupOn, locationAccess],
  );
}
