import { useEffect, useMemo } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { useObservable } from '@/hooks/shared/useObservable';
import type { WatchedRecord } from '@/services/storage/visitStore';

export function useVisitRecord(visitId: string): WatchedRecord {
  const { visits, folders } = useServices();
  useEffect(() => void folders.sweepOnce(visitId), [folders, visitId]);
  return useObservable(useMemo(() => visits.watch(visitId), [visits, visitId]));
}
