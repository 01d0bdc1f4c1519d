import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '@/components/shared/Button';
import { DeadEnd } from '@/components/shared/DeadEnd';
import { Explanation } from '@/components/shared/Explanation';
import { Screen } from '@/components/shared/Screen';
import { useVisitRecord } from '@/hooks/visit/useVisitRecord';
import { VISIT_GONE } from '@/services/storage/visitStore';
import type { Navigation, Routes, ScreenProps } from '@/types/navigation.types';
import type { VisitRecord } from '@/types/visit.types';

interface VisitGateProps {
  visitId: string;
  /** For screens that change the visit. */
  needsDraft?: boolean;
  /** Takes the place of the message for a visit that does not exist. */
  whenAbsent?: ReactNode;
  children: (record: VisitRecord) => ReactNode;
}

function Finalized({ visitId }: { visitId: string }): ReactNode {
  const navigation = useNavigation<Navigation>();
  const toReport = (): void =>
    navigation.reset({ routes: [{ name: 'Visits' }, { name: 'Report', params: { visitId } }] });
  return (
    <Screen
      title="Inspection Camera"
      onBack={() => navigation.popTo('Visits')}
      footer={<Button label="Open the report" kind="main" onPress={toReport} />}
    >
      <Explanation
        icon="lock"
        title="This visit is finalized"
        text="To change it, reopen it as a draft from its report."
      />
    </Screen>
  );
}

/** Gives a screen its visit, or says why there is none. */
export function VisitGate({ visitId, needsDraft, whenAbsent, children }: VisitGateProps): ReactNode {
  const record = useVisitRecord(visitId);
  if (record instanceof Error) return <DeadEnd title="Could not read this visit" text={record.message} />;
  if (record === undefined) return null;
  if (record === null) return whenAbsent ?? <DeadEnd title={VISIT_GONE} text="It may have been deleted." />;
  return needsDraft && record.visit.status !== 'draft' ? <Finalized visitId={visitId} /> : children(record);
}

type VisitRoute = Exclude<keyof Routes, 'Visits' | 'Settings'>;
export type VisitScreenProps<Name extends VisitRoute> = ScreenProps<Name> & { record: VisitRecord };

/** Makes a route's screen from a component that needs the visit. */
export function visitScreen<Props extends { route: { params: { visitId: string } }; record: VisitRecord }>(
  Content: (props: Props) => ReactNode,
  { needsDraft = false } = {},
): (props: Omit<Props, 'record'>) => ReactNode {
  return function VisitScreen(props) {
    return (
      <VisitGate visitId={props.route.params.visitId} needsDraft={needsDraft}>
        {(record) => <Content {...({ ...props, record } as Props)} />}
      </VisitGate>
    );
  };
}
