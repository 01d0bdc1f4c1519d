import { useEffect, useMemo } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { useObservable } from '@/hooks/shared/useObservable';
import type { WatchedRecord } from '@/services/storage/visitStore';

export function useVisitRecord(visitId: string): WatchedRecord {
  const { visits, sweeper } = useServices();
  useEffect(() => void sweeper.sweepOnce(visitId), [sweeper, visitId]);
  return useObservable(useMemo(() => visits.watch(visitId), [visits, visitId]));
}
