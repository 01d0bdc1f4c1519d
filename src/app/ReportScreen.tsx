import { useEffect, type ReactNode } from 'react';
import { FinishedReport } from '@/components/report/FinishedReport';
import { UnfinishedReport } from '@/components/report/UnfinishedReport';
import { withVisitRecord, type VisitScreenProps } from '@/components/visit/WithVisit';

function Report({ navigation, route, record }: VisitScreenProps<'Report'>): ReactNode {
  const { pdfPath } = record.visit;

  // Once finalized, the screens that edited the visit must not wait behind Back.
  useEffect(() => {
    const { routes } = navigation.getState();
    const [list] = routes;
    if (pdfPath && list && routes[1]?.key !== route.key) {
      navigation.reset({ routes: [{ key: list.key, name: 'Visits' }, route] });
    }
  }, [pdfPath, navigation, route]);

  return pdfPath ? (
    <FinishedReport record={record} pdfPath={pdfPath} />
  ) : (
    <UnfinishedReport record={record} />
  );
}

export const ReportScreen = withVisitRecord(Report);
