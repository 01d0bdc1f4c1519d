import { useEffect, useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { bestEffort } from '@/services/shared/errorLog';

/** A browser's history can lead back to a deleted visit. False until that is known. */
export function useWasDeleted(visitId: string): boolean {
  const { visits } = useServices();
  const [deletedId, setDeletedId] = useState<string>();
  useEffect(() => {
    const ask = visits.wasDeleted(visitId).then((wasDeleted) => wasDeleted && setDeletedId(visitId));
    bestEffort('read a visit', ask);
  }, [visits, visitId]);
  return deletedId === visitId;
}
