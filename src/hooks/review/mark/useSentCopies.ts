import { useEffect, useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { readSentCopies } from '@/services/report/sendOut';
import { bestEffort } from '@/services/shared/errorLog';
import { listLaterCopies } from '@/services/storage/repeatQueries';
import type { SentCopy } from '@/types/marks.types';
import type { PhotoKey } from '@/types/photo.types';

/** The copies of a photo that have left the app. */
export function useSentCopies({ id, visitId }: PhotoKey): SentCopy[] {
  const { visits, database } = useServices();
  const [copies, setCopies] = useState<SentCopy[]>([]);
  useEffect(() => {
    const lists = [readSentCopies(visits, { id, visitId }), listLaterCopies(database, { id, visitId })];
    bestEffort(
      'list the sent copies',
      Promise.all(lists).then((found) => setCopies(found.flat())),
    );
  }, [visits, database, id, visitId]);
  return copies;
}
