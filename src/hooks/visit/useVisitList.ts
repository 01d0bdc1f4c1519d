import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { describeFailure } from '@/services/shared/failures';
import { listVisits } from '@/services/storage/queries';
import type { VisitSummary } from '@/types/visit.types';

const PAGE_SIZE = 20;

interface VisitList {
  /** Null until the first answer. */
  summaries: VisitSummary[] | null;
  failure: string | null;
  loadMore: () => void;
}

export function useVisitList(): VisitList {
  const { database, visits } = useServices();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const [list, setList] = useState<Omit<VisitList, 'loadMore'>>({ summaries: null, failure: null });

  useFocusEffect(
    useCallback(() => {
      const load = (): Promise<void> =>
        listVisits(database, limit).then(
          (summaries) => setList({ summaries, failure: null }),
          async (error) =>
            setList({ summaries: null, failure: await describeFailure('read the visits', error) }),
        );
      load();
      return visits.revision.subscribe(load);
    }, [database, visits, limit]),
  );

  return { ...list, loadMore: () => void (list.summaries?.length === limit && setLimit(limit + PAGE_SIZE)) };
}
