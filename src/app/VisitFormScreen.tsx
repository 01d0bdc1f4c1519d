import type { ReactNode } from 'react';
import { VisitForm } from '@/components/visit/VisitForm';
import { VisitGate } from '@/components/visit/VisitGate';
import { useWasDeleted } from '@/hooks/visit/useWasDeleted';
import type { ScreenProps } from '@/types/navigation.types';

export function VisitFormScreen(props: ScreenProps<'VisitForm'>): ReactNode {
  const { visitId, isNew } = props.route.params;
  const wasDeleted = useWasDeleted(visitId);
  return (
    <VisitGate
      visitId={visitId}
      needsDraft
      whenAbsent={isNew && !wasDeleted ? <VisitForm {...props} /> : undefined}
    >
      {(record) => <VisitForm {...props} record={record} />}
    </VisitGate>
  );
}
