import compact from 'lodash/compact';
import { formatDay, formatMinute } from '@/rules/shared/time';
import type { VisitSummary } from '@/types/visit.types';

export const titleOf = ({ borrower, activity }: VisitSummary): string =>
  borrower || activity || 'Untitled visit';

/** What the title leaves out. */
export function subjectOf({ borrower, activity, loanAccountNo }: VisitSummary): string[] {
  return compact([borrower && activity, loanAccountNo && `Account ${loanAccountNo}`]);
}

export const statusOf = ({ status }: VisitSummary): string => (status === 'draft' ? 'Draft' : 'Finalized');

export function startOf({ createdAt: at, createdOffset: tzOffset }: VisitSummary): string {
  return `${formatDay({ at, tzOffset })} ${formatMinute({ at, tzOffset })}`;
}
