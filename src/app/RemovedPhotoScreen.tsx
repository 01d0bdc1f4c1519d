import { useState, type ReactNode } from 'react';
import { OriginalToggle } from '@/components/review/OriginalToggle';
import { PhotoGone } from '@/components/review/PhotoGone';
import { PhotoViewer } from '@/components/review/PhotoViewer';
import { RemovedActions } from '@/components/review/RemovedActions';
import { StampDetails } from '@/components/review/StampDetails';
import { Screen } from '@/components/shared/Screen';
import { visitScreen, type VisitScreenProps } from '@/components/visit/VisitGate';
import { useStampCheck } from '@/hooks/stamp/useStampCheck';
import { removedWarnings } from '@/rules/review/removedWarnings';
import { removedPhotos } from '@/rules/review/slots';

function RemovedPhoto({ navigation, route, record }: VisitScreenProps<'RemovedPhoto'>): ReactNode {
  const { visitId, photoId } = route.params;
  const [showsOriginal, setShowsOriginal] = useState(false);
  const photo = removedPhotos(record.photos).find(({ id }) => id === photoId);
  const failures = useStampCheck(visitId, photo ? [photo] : []);
  if (!photo) return <PhotoGone visitId={visitId} list="Removed" />;
  return (
    <Screen
      floatsNotices
      title="Removed photo"
      onBack={navigation.goBack}
      headerEnd={<OriginalToggle isOn={showsOriginal} onChange={setShowsOriginal} />}
      footer={record.visit.status === 'draft' && <RemovedActions photo={photo} />}
    >
      <PhotoViewer
        photo={photo}
        label="Removed photo"
        showsOriginal={showsOriginal}
        failure={failures[photo.id]}
        testID="removed-image"
      />
      <StampDetails photo={photo} warnings={removedWarnings(photo)} failure={failures[photo.id]} />
    </Screen>
  );
}

export const RemovedPhotoScreen = visitScreen(RemovedPhoto);
