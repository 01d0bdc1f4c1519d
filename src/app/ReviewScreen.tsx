import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { LastVisitWarnings } from '@/components/review/LastVisitWarnings';
import { PhotoGrid } from '@/components/review/PhotoGrid';
import { RefreshAllButton } from '@/components/review/RefreshAllButton';
import { Button, ButtonRow, SmallButton } from '@/components/shared/Button';
import { Label } from '@/components/shared/Label';
import { Screen } from '@/components/shared/Screen';
import { visitScreen, type VisitScreenProps } from '@/components/visit/VisitGate';
import { MAX_PHOTOS } from '@/constants/limits';
import { useNotices } from '@/contexts/NoticeContext';
import { repeatFrom } from '@/hooks/camera/useRepeatGuide';
import { usePhotoActions } from '@/hooks/review/usePhotoActions';
import { useReviewWarnings } from '@/hooks/review/useReviewWarnings';
import { useStampCheck } from '@/hooks/stamp/useStampCheck';
import { photosToRepeat } from '@/rules/camera/repeatOrder';
import { livePhotos, removedPhotos } from '@/rules/review/slots';
import { fieldsOf, firstProblem } from '@/rules/visit/visitFields';
import { GUTTER } from '@/theme/metrics';
import type { Photo } from '@/types/photo.types';

function Review({ navigation, record }: VisitScreenProps<'Review'>): ReactNode {
  const { notify, notifyAhead } = useNotices();
  const { shift } = usePhotoActions();
  const visitId = record.visit.id;
  const photos = livePhotos(record.photos);
  const failures = useStampCheck(visitId, photos);
  const warningsOf = useReviewWarnings(record);
  const removedCount = removedPhotos(record.photos).length;
  const isDraft = record.visit.status === 'draft';

  const changes = {
    onAdd: () => navigation.navigate('Camera', { visitId }),
    onRepeat(earlier: Photo) {
      repeatFrom(record, earlier);
      navigation.navigate('Camera', { visitId });
    },
    onRetake: ({ lineageId }: Photo) => navigation.navigate('Retake', { visitId, lineageId }),
    onMove: shift,
  };
  const editDetails = (): void => navigation.push('VisitForm', { visitId, from: 'Review' });
  const proceed = (): void => {
    if (photos.length === 0) return notify('Add at least one photo to continue');
    // Correcting a detail afterwards would cost the signature.
    const problem = firstProblem(fieldsOf(record.visit));
    if (!problem) return navigation.navigate('Signature', { visitId });
    notifyAhead(problem);
    editDetails();
  };

  return (
    <Screen
      showsPhotos
      title={isDraft ? 'Review photos' : 'Finalized photos'}
      onBack={navigation.goBack}
      headerEnd={
        <Label bold size={17} color="detail" testID="photo-count" style={styles.count}>
          {`${photos.length}/${MAX_PHOTOS}`}
        </Label>
      }
      details={<LastVisitWarnings record={record} />}
      footer={
        <>
          <RefreshAllButton
            photos={photos.filter((photo) => warningsOf(photo).some(({ remedy }) => remedy === 'refresh'))}
          />
          <ButtonRow>
            {isDraft && <SmallButton label="Edit details" onPress={editDetails} />}
            {removedCount > 0 && (
              <Button
                label={`Removed (${removedCount})`}
                style={styles.third}
                onPress={() => navigation.navigate('Removed', { visitId })}
              />
            )}
            {isDraft && <Button label="Continue" kind="main" style={styles.third} onPress={proceed} />}
          </ButtonRow>
        </>
      }
    >
      <PhotoGrid
        photos={photos}
        earlier={photosToRepeat(record)}
        warningsOf={warningsOf}
        failures={failures}
        onOpen={({ lineageId }) => navigation.navigate('Preview', { visitId, lineageId })}
        changes={isDraft ? changes : undefined}
      />
    </Screen>
  );
}

export const ReviewScreen = visitScreen(Review);

const styles = StyleSheet.create({
  count: { paddingRight: GUTTER },
  third: { minWidth: '33%' },
});
