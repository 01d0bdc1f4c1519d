import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { CameraWorkspace } from '@/components/camera/CameraWorkspace';
import { PhotoGone } from '@/components/review/PhotoGone';
import { visitScreen, type VisitScreenProps } from '@/components/visit/VisitGate';
import { useNotices } from '@/contexts/NoticeContext';
import { liveTake } from '@/rules/review/slots';

function Retake({ navigation, route, record }: VisitScreenProps<'Retake'>): ReactNode {
  const { visitId, lineageId, isRepeat } = route.params;
  const { notifyAhead } = useNotices();
  const retaken = liveTake(record.photos, lineageId);
  if (!useIsFocused()) return null;
  if (!retaken) return <PhotoGone visitId={visitId} />;
  // Replacing the screen keeps repeated retakes from piling up behind Back.
  const compare = (): void => navigation.replace('Compare', { visitId, lineageId, previousId: retaken.id });
  const cancel = (): void => {
    if (isRepeat) notifyAhead(`Photo ${retaken.slot} is unchanged. Rejected takes are in Removed.`);
    navigation.goBack();
  };
  return <CameraWorkspace record={record} retaken={retaken} onStored={compare} onClose={cancel} />;
}

export const RetakeScreen = visitScreen(Retake, { needsDraft: true });
