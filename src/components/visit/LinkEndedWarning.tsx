import { useEffect, type ReactNode } from 'react';
import { Warning } from '@/components/shared/Warning';
import { announce } from '@/contexts/NoticeContext';
import { isLinked } from '@/rules/visit/repeat';
import type { Visit } from '@/types/visit.types';

const ENDED = 'This is another account, so the link to the last visit has ended.';

/** Goes under the account's field, where it is in sight while that is typed. */
export function LinkEndedWarning({ visit }: { visit: Visit }): ReactNode {
  const hasEnded = visit.repeatedVisitId !== null && !isLinked(visit);
  useEffect(() => void (hasEnded && announce(ENDED)), [hasEnded]);
  return (
    hasEnded && <Warning size={13} text={`${ENDED} Type ${visit.repeatedAccountNo} again to keep it.`} />
  );
}
