import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { CameraWorkspace } from '@/components/camera/CameraWorkspace';
import { visitScreen, type VisitScreenProps } from '@/components/visit/VisitGate';
import { MAX_PHOTOS, PHOTO_LIMIT_MESSAGE } from '@/constants/limits';
import { announce, useNotices } from '@/contexts/NoticeContext';
import { livePhotos } from '@/rules/review/slots';

function Camera({ navigation, record }: VisitScreenProps<'Camera'>): ReactNode {
  const { notify } = useNotices();
  const visitId = record.visit.id;
  const nextSlot = livePhotos(record.photos).length + 1;
  if (!useIsFocused()) return null;
  return (
    <CameraWorkspace
      record={record}
      exits={{
        onReview: () => navigation.navigate('Review', { visitId }, { pop: true }),
        onOpenPhoto: ({ lineageId }) => navigation.navigate('Preview', { visitId, lineageId }),
        onRetake: ({ lineageId }) => navigation.navigate('Retake', { visitId, lineageId }),
      }}
      onStored={() =>
        nextSlot === MAX_PHOTOS ? notify(PHOTO_LIMIT_MESSAGE) : announce(`Photo ${nextSlot} taken`)
      }
      onClose={navigation.goBack}
    />
  );
}

export const CameraScreen = visitScreen(Camera, { needsDraft: true });
