import { useEffect, type ReactNode } from 'react';
import { FinishedReport } from '@/components/report/FinishedReport';
import { UnfinishedReport } from '@/components/report/UnfinishedReport';
import { visitScreen, type VisitScreenProps } from '@/components/visit/VisitGate';
import { useServices } from '@/contexts/ServicesContext';

function Report({ navigation, route, record }: VisitScreenProps<'Report'>): ReactNode {
  const { reports } = useServices();
  const { id, pdfPath } = record.visit;
  // Going back to change something must not leave the visit to be finalized behind the inspector.
  useEffect(
    () => navigation.addListener('beforeRemove', () => reports.callOff(id)),
    [navigation, reports, id],
  );

  // Once finalized, the screens that edited the visit must not wait behind Back.
  useEffect(() => {
    const stack = navigation.getState();
    if (pdfPath && stack.routes[1]?.key !== route.key) {
      // Keeping the stack's own key makes a browser's history shrink with it.
      navigation.reset({ ...stack, index: 1, routes: [...stack.routes.slice(0, 1), route] });
    }
  }, [pdfPath, navigation, route]);

  return pdfPath ? (
    <FinishedReport record={record} pdfPath={pdfPath} />
  ) : (
    <UnfinishedReport record={record} />
  );
}

export const ReportScreen = visitScreen(Report);
