import { useEffect, type ReactNode } from 'react';
import { VisitForm } from '@/components/visit/VisitForm';
import { VisitGate } from '@/components/visit/VisitGate';
import { useVisitRecord } from '@/hooks/visit/useVisitRecord';
import type { ScreenProps } from '@/types/navigation.types';

export function VisitFormScreen({ navigation, route }: ScreenProps<'VisitForm'>): ReactNode {
  const { visitId, isNew } = route.params;
  const isStored = Boolean(useVisitRecord(visitId));
  useEffect(() => {
    if (isNew && isStored) navigation.setParams({ isNew: undefined });
  }, [isNew, isStored, navigation]);

  return (
    <VisitGate visitId={visitId} needsDraft whenAbsent={isNew && <VisitForm visitId={visitId} />}>
      {({ visit }) => <VisitForm visitId={visitId} stored={visit} />}
    </VisitGate>
  );
}
