import type { ReactNode } from 'react';
import { PhotoGrid } from '@/components/review/PhotoGrid';
import { RefreshAddressButton } from '@/components/review/RefreshAddressButton';
import { Button, ButtonRow } from '@/components/shared/Button';
import { Label } from '@/components/shared/Label';
import { Screen } from '@/components/shared/Screen';
import { visitScreen, type VisitScreenProps } from '@/components/visit/VisitGate';
import { MAX_PHOTOS } from '@/constants/limits';
import { useNotices } from '@/contexts/NoticeContext';
import { useStampCheck } from '@/hooks/stamp/useStampCheck';
import { livePhotos, removedPhotos } from '@/rules/review/slots';
import { GUTTER } from '@/theme/metrics';
import type { Photo } from '@/types/photo.types';

function Review({ navigation, record }: VisitScreenProps<'Review'>): ReactNode {
  const { notify } = useNotices();
  const visitId = record.visit.id;
  const photos = livePhotos(record.photos);
  const troubles = useStampCheck(visitId, photos);
  const isDraft = record.visit.status === 'draft';

  const changes = {
    onAdd: () => navigation.navigate('Camera', { visitId }),
    onRetake: ({ lineageId }: Photo) => navigation.navigate('Retake', { visitId, lineageId }),
  };
  const proceed = (): void =>
    photos.length === 0
      ? notify('Add at least one photo to continue')
      : navigation.navigate('Signature', { visitId });

  return (
    <Screen
      title={isDraft ? 'Review photos' : 'Finalized photos'}
      onBack={navigation.goBack}
      headerEnd={
        <Label
          bold
          size={17}
          color="detail"
          testID="photo-count"
          style={{ paddingRight: GUTTER }}
        >{`${photos.length}/${MAX_PHOTOS}`}</Label>
      }
      footer={
        <>
          {isDraft && (
            <RefreshAddressButton
              label="Refresh all addresses"
              photos={photos.filter(({ stampedPath }) => stampedPath)}
            />
          )}
          <ButtonRow>
            <Button
              label={`Removed (${removedPhotos(record.photos).length})`}
              onPress={() => navigation.navigate('Removed', { visitId })}
            />
            {isDraft && <Button label="Continue" kind="main" onPress={proceed} />}
          </ButtonRow>
        </>
      }
    >
      <PhotoGrid
        record={record}
        photos={photos}
        troubles={troubles}
        onOpen={({ lineageId }) => navigation.navigate('Preview', { visitId, lineageId })}
        changes={isDraft ? changes : undefined}
      />
    </Screen>
  );
}

export const ReviewScreen = visitScreen(Review);
