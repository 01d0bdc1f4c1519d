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
  /** The search terms that `summaries` answer, which lag behind the typing. Empty for the whole list. */
  answered: string;
  failure: string | null;
  loadMore: () => void;
}

export function useVisitList(query: string): VisitList {
  const { database, visits } = useServices();
  const [paging, setPaging] = useState({ query, limit: PAGE_SIZE });
  const limit = paging.query === query ? paging.limit : PAGE_SIZE;
  const [list, setList] = useState<Omit<VisitList, 'loadMore'>>({
    summaries: null,
    answered: '',
    failure: null,
  });

  useFocusEffect(
    useCallback(() => {
      const answered = searchTerms(query).join(' ');
      const load = (): Promise<void> =>
        listVisits(database, limit, query).then(
          (summaries) => setList({ summaries, answered, failure: null }),
          async (error) =>
            setList({
              summaries: null,
              answered,
              failure: await describeFailure('read the visits', error),
            }),
        );
      load();
      return visits.revision.subscribe(load);
    }, [database, visits, limit, query]),
  );

  return {
    ...list,
    loadMore: () => void (list.summaries?.length === limit && setPaging({ query, limit: limit + PAGE_SIZE })),
  };
}
