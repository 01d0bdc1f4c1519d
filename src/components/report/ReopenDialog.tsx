import type { ReactNode } from 'react';
import { ConfirmDialog } from '@/components/modals/ConfirmDialog';
import { folderText } from '@/rules/report/savedCopies';
import type { Visit } from '@/types/visit.types';

interface ReopenDialogProps {
  visit: Visit;
  hasPdf: boolean;
  onAnswer: (isConfirmed: boolean) => void;
}

const KEPT = 'stays in the app, under Earlier PDFs.';

function oldFileText({ pdfCopied, pdfCopiedTo }: Visit): string {
  if (!pdfCopied) return `This PDF was never saved to storage. It ${KEPT}`;
  return `Its copy in ${pdfCopiedTo ? folderText(pdfCopiedTo) : 'storage'} is kept, and the old file ${KEPT}`;
}

export function ReopenDialog({ visit, hasPdf, onAnswer }: ReopenDialogProps): ReactNode {
  const sentences = [
    'The PDF will be replaced when you generate it again.',
    hasPdf && oldFileText(visit),
    'Any signature will be cleared, so that it does not sign changed content.',
  ];
  return (
    <ConfirmDialog
      title="Reopen this visit?"
      text={sentences.filter(Boolean).join(' ')}
      confirmLabel="Reopen as draft"
      onAnswer={onAnswer}
    />
  );
}
