import type { ReactNode } from 'react';
import { ConfirmDialog } from '@/components/modals/ConfirmDialog';

interface UnsignedDialogProps {
  /** What becomes, or became, of the inspector's ink. */
  reason: string;
  onAnswer: (isConfirmed: boolean) => void;
}

/** Asked before an unsigned report of a visit that the inspector did sign, or began to. */
export function UnsignedDialog({ reason, onAnswer }: UnsignedDialogProps): ReactNode {
  return (
    <ConfirmDialog
      title="Skip the signature?"
      text={`${reason} If you skip, the report will say “Not signed”.`}
      confirmLabel="Skip"
      isDestructive
      onAnswer={onAnswer}
    />
  );
}
