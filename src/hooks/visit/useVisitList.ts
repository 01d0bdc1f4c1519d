import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { searchTerms } from '@/rules/visit/search';
import { describeFailure } from '@/services/shared/failures';
import { listVisits } from '@/services/storage/queries';
import type { VisitSummary } from '@/types/visit.types';

const PAGE_SIZE = 20;

interface VisitList {
  /** Null until the first answer. */
  summaries: VisitSummary[] | null;
  /** Whether `summaries` answer a search. */
  isFiltered: boolean;
  failure: string | null;
  loadMore: () => void;
}

export function useVisitList(query: string): VisitList {
  const { database, visits } = useServices();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const [list, setList] = useState<Omit<VisitList, 'loadMore'>>({
    summaries: null,
    isFiltered: false,
    failure: null,
  });

  useFocusEffect(
    useCallback(() => {
      const isFiltered = searchTerms(query).length > 0;
      const load = (): Promise<void> =>
        listVisits(database, limit, query).then(
          (summaries) => setList({ summaries, isFiltered, failure: null }),
          async (error) =>
            setList({
              summaries: null,
              isFiltered,
              failure: await describeFailure('read the visits', error),
            }),
        );
      load();
      return visits.revision.subscribe(load);
    }, [database, visits, limit, query]),
  );

  return { ...list, loadMore: () => void (list.summaries?.length === limit && setLimit(limit + PAGE_SIZE)) };
}
