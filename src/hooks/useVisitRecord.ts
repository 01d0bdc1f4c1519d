import { useMemo } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import type { WatchedRecord } from '@/services/storage/visitStore';
import { useObservable } from './useObservable';

export function useVisitRecord(visitId: string): WatchedRecord {
  const { visits } = useServices();
  return useObservable(useMemo(() => visits.watch(visitId), [visits, visitId]));
}
