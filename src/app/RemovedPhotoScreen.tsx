import { useState, type ReactNode } from 'react';
import { OriginalToggle } from '@/components/review/OriginalToggle';
import { PhotoGone } from '@/components/review/PhotoGone';
import { PhotoViewer } from '@/components/review/PhotoViewer';
import { RemovedActions } from '@/components/review/RemovedActions';
import { DetailsButton, StampDetails } from '@/components/review/StampDetails';
import { Screen } from '@/components/shared/Screen';
import { visitScreen, type VisitScreenProps } from '@/components/visit/VisitGate';
import { useStampCheck } from '@/hooks/stamp/useStampCheck';
import { removedPhotos } from '@/rules/review/slots';
import { warningsIfKept } from '@/rules/review/warningsIfKept';
import { withFailure } from '@/rules/stamp/photoStatus';

function RemovedPhoto({ navigation, route, record }: VisitScreenProps<'RemovedPhoto'>): ReactNode {
  const { visitId, photoId } = route.params;
  const [showsOriginal, setShowsOriginal] = useState(false);
  const [showsDetails, setShowsDetails] = useState(false);
  const [isFullScreen, setIsFullScreen] = useState(false);
  const photo = removedPhotos(record.photos).find(({ id }) => id === photoId);
  const failures = useStampCheck(visitId, photo ? [photo] : []);
  if (!photo) return <PhotoGone visitId={visitId} list="Removed" />;
  const warnings = withFailure(warningsIfKept(photo, record), failures[photo.id]);
  return (
    <Screen
      showsPhotos
      floatsNotices
      title="Removed photo"
      onBack={isFullScreen ? () => setIsFullScreen(false) : navigation.goBack}
      headerEnd={!isFullScreen && <DetailsButton isOpen={showsDetails} onChange={setShowsDetails} />}
      details={!isFullScreen && <StampDetails photo={photo} warnings={warnings} isOpen={showsDetails} />}
      footer={
        !isFullScreen && (
          <>
            <OriginalToggle isOn={showsOriginal} onChange={setShowsOriginal} />
            {record.visit.status === 'draft' && <RemovedActions photo={photo} />}
          </>
        )
      }
    >
      <PhotoViewer
        photo={photo}
        label="Removed photo"
        showsOriginal={showsOriginal}
        fullScreen={{ isOn: isFullScreen, onChange: setIsFullScreen }}
        failure={failures[photo.id]}
        testID="removed-image"
      />
    </Screen>
  );
}

export const RemovedPhotoScreen = visitScreen(RemovedPhoto);
