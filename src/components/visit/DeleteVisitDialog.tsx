import type { ReactNode } from 'react';
import { ConfirmDialog } from '@/components/modals/ConfirmDialog';
import { useNotices } from '@/contexts/NoticeContext';
import { useServices } from '@/contexts/ServicesContext';
import { subjectOf, titleOf } from '@/rules/visit/visitTitle';
import { eraseVisit } from '@/services/storage/erase';
import type { VisitSummary } from '@/types/visit.types';

export function DeleteVisitDialog({
  visit,
  onClose,
}: {
  visit: VisitSummary;
  onClose: () => void;
}): ReactNode {
  const services = useServices();
  const { attempt, notify } = useNotices();
  const names = [titleOf(visit), ...subjectOf(visit)];
  const laterCopies =
    visit.laterReportCount > 0 ? ' Later reports keep copies of its photos, under “Then and now”.' : '';

  const answer = async (isConfirmed: boolean): Promise<void> => {
    onClose();
    if (isConfirmed && (await attempt('delete the visit', () => eraseVisit(services, visit.id))))
      notify('Visit deleted');
  };

  return (
    <ConfirmDialog
      isDestructive
      title="Delete this visit?"
      text={`${names.join('\n')}\n\nIt will be erased from the app, with its photos and reports. Files already copied to the gallery or downloads are kept.${laterCopies}`}
      confirmLabel="Delete"
      onAnswer={answer}
    />
  );
}
