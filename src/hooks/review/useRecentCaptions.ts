import { useEffect, useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { listRecentCaptions } from '@/services/review/recentCaptions';
import { bestEffort } from '@/services/shared/errorLog';

export function useRecentCaptions(visitId: string): string[] {
  const { database } = useServices();
  const [captions, setCaptions] = useState<string[]>([]);
  useEffect(() => {
    bestEffort('list recent captions', listRecentCaptions(database, visitId).then(setCaptions));
  }, [database, visitId]);
  return captions;
}
