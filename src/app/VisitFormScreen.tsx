import type { ReactNode } from 'react';
import { VisitForm } from '@/components/visit/VisitForm';
import { VisitGate } from '@/components/visit/VisitGate';
import { useWasDeleted } from '@/hooks/visit/useWasDeleted';
import type { ScreenProps } from '@/types/navigation.types';
import type { Visit } from '@/types/visit.types';

function Form(props: ScreenProps<'VisitForm'> & { repeated?: Visit }): ReactNode {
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

export function VisitFormScreen(props: ScreenProps<'VisitForm'>): ReactNode {
  const { repeats } = props.route.params;
  if (!repeats) return <Form {...props} />;
  return (
    <VisitGate visitId={repeats} whenAbsent={<Form {...props} />}>
      {({ visit }) => <Form {...props} repeated={visit} />}
    </VisitGate>
  );
}
