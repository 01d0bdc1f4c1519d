import { useEffect, useState, type ReactNode } from 'react';
import { ConfirmDialog } from '@/components/modals/ConfirmDialog';
import { useNotices } from '@/contexts/NoticeContext';
import { useServices } from '@/contexts/ServicesContext';
import { deletionText } from '@/rules/visit/deletionText';
import type { Services } from '@/services/services.types';
import { logFailure } from '@/services/shared/errorLog';
import { eraseVisit } from '@/services/storage/erase';
import { earlierPdfs } from '@/services/storage/pdfFiles';
import { findOpenRepeat } from '@/services/storage/repeatQueries';
import type { VisitSummary } from '@/types/visit.types';

async function readText({ copies, database }: Services, visit: VisitSummary): Promise<string> {
  try {
    const record = await copies.read(visit.id);
    return deletionText(visit, {
      record,
      hasEarlierPdfs: (await earlierPdfs(record.visit)).length > 0,
      hasOpenRepeat: (await findOpenRepeat(database, visit.id)) !== undefined,
    });
  } catch (error) {
    // A visit that cannot be read must still be deletable.
    logFailure('read the visit to delete', error);
    return deletionText(visit, null);
  }
}

export function DeleteVisitDialog({
  visit,
  onClose,
}: {
  visit: VisitSummary;
  onClose: () => void;
}): ReactNode {
  const services = useServices();
  const { attempt, notify } = useNotices();
  const [text, setText] = useState<string>();
  useEffect(() => void readText(services, visit).then(setText), [services, visit]);

  const answer = async (isConfirmed: boolean): Promise<void> => {
    onClose();
    if (isConfirmed && (await attempt('delete the visit', () => eraseVisit(services, visit.id))))
      notify('Visit deleted');
  };

  if (!text) return null;
  return (
    <ConfirmDialog
      isDestructive
      title="Delete this visit?"
      text={text}
      confirmLabel="Delete"
      onAnswer={answer}
    />
  );
}
