import { useEffect, useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { readSentCopies } from '@/services/report/sendOut';
import { bestEffort } from '@/services/shared/errorLog';
import type { SentCopy } from '@/types/marks.types';
import type { PhotoKey } from '@/types/photo.types';

/** The copies of a photo that have left the app. */
export function useSentCopies({ id, visitId }: PhotoKey): SentCopy[] {
  const { visits } = useServices();
  const [copies, setCopies] = useState<SentCopy[]>([]);
  useEffect(() => {
    bestEffort('list the sent copies', readSentCopies(visits, { id, visitId }).then(setCopies));
  }, [visits, id, visitId]);
  return copies;
}
