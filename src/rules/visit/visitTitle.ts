import type { VisitSummary } from '@/types/visit.types';

export const titleOf = ({ activity }: VisitSummary): string => activity || 'Untitled visit';

/** What tells visits of one activity apart. */
export function subjectOf({ borrower, loanAccountNo }: VisitSummary): string[] {
  return [borrower, loanAccountNo && `Account ${loanAccountNo}`].filter((line): line is string =>
    Boolean(line),
  );
}
