import type { ReactNode } from 'react';
import { VisitForm } from '@/components/visit/VisitForm';
import { VisitGate } from '@/components/visit/VisitGate';
import type { ScreenProps } from '@/types/navigation.types';

export function VisitFormScreen(props: ScreenProps<'VisitForm'>): ReactNode {
  const { visitId, isNew } = props.route.params;
  return (
    <VisitGate visitId={visitId} needsDraft whenAbsent={isNew && <VisitForm {...props} />}>
      {(record) => <VisitForm {...props} record={record} />}
    </VisitGate>
  );
}
