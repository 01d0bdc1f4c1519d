import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CaptionRow } from '@/components/review/CaptionRow';
import { Filmstrip } from '@/components/review/Filmstrip';
import { MoreTools } from '@/components/review/MoreTools';
import { PhotoGone } from '@/components/review/PhotoGone';
import { PhotoViewer } from '@/components/review/PhotoViewer';
import { PreviewActions } from '@/components/review/PreviewActions';
import { ThenAndNowButton } from '@/components/review/repeat/ThenAndNowButton';
import { DetailsButton, StampDetails } from '@/components/review/StampDetails';
import { IconButton } from '@/components/shared/Button';
import { Label } from '@/components/shared/Label';
import { Screen } from '@/components/shared/Screen';
import { visitScreen, type VisitScreenProps } from '@/components/visit/VisitGate';
import { useIsKeyboardUp } from '@/hooks/review/useIsKeyboardUp';
import { usePhotoActions } from '@/hooks/review/usePhotoActions';
import { useReviewWarnings } from '@/hooks/review/useReviewWarnings';
import { useShownPhoto } from '@/hooks/review/useShownPhoto';
import { useKeys } from '@/hooks/shared/useKeys';
import { useStampCheck } from '@/hooks/stamp/useStampCheck';
import { clockNote, nearestLocatedNote } from '@/rules/location/photoNotes';
import { marksText } from '@/rules/review/mark/markWords';
import { livePhotos } from '@/rules/review/slots';
import { isMarked } from '@/rules/stamp/marks';
import { withFailure } from '@/rules/stamp/photoStatus';
import { pairOf } from '@/rules/visit/repeat';
import type { Photo } from '@/types/photo.types';
import type { PhotoWarning } from '@/types/warning.types';

function Preview({ navigation, route, record }: VisitScreenProps<'Preview'>): ReactNode {
  const { visitId } = route.params;
  const photos = livePhotos(record.photos);
  const { index, show } = useShownPhoto(photos, route.params.lineageId);
  const failures = useStampCheck(visitId, photos);
  const warningsOf = useReviewWarnings(record);
  const { remove, shift } = usePhotoActions(show);
  const [showsOriginal, setShowsOriginal] = useState(false);
  // One at a time, so that the photo stays the largest thing.
  const [opened, setOpened] = useState<'details' | 'more' | null>(null);
  const [showsDetails, showsMore] = [opened === 'details', opened === 'more'];
  const [isFullScreen, setIsFullScreen] = useState(false);
  // What room a keyboard leaves goes to the photo that is being captioned.
  const isKeyboardUp = useIsKeyboardUp();
  const [previous, photo, next] = [photos[index - 1], photos[index], photos[index + 1]];
  useKeys({ ArrowLeft: () => show(previous), ArrowRight: () => show(next) });

  if (!photo) return <PhotoGone visitId={visitId} />;
  const isDraft = record.visit.status === 'draft';
  const earlier = pairOf(record, photo);
  const title = `Photo ${index + 1} of ${photos.length}`;
  const move = (places: number): void => {
    // After a delete, the screen still waits for the deleted photo. It must follow the one that moves.
    show(photo);
    shift(photo, places);
  };
  const changeIn = (screen: 'Mark' | 'Retake'): void => {
    // The inspector comes back to see the result, which the original never shows.
    setShowsOriginal(false);
    navigation.navigate(screen, { visitId, lineageId: photo.lineageId });
  };
  const stampText = isMarked(photo.marks) ? `with its stamp, ${marksText(photo.marks)}` : 'with its stamp';
  const remarksOn = (shown: Photo): { warnings: PhotoWarning[]; notes: string[] } => ({
    warnings: withFailure(warningsOf(shown), failures[shown.id]),
    notes: [nearestLocatedNote(shown, photos), clockNote(shown)].filter((note) => note !== null),
  });
  // One photo's remark keeps the strip on all, so that the picture does not jump from one to the next.
  const hasStrip = photos.map(remarksOn).some(({ warnings, notes }) => warnings.length + notes.length > 0);
  const hasControls = !isFullScreen && !isKeyboardUp;

  const footer = isDraft ? (
    <>
      <CaptionRow
        photo={photo}
        photos={photos}
        earlierCaption={earlier?.caption}
        isKeyboardUp={isKeyboardUp}
        onShow={show}
      />
      {!isKeyboardUp && (
        <PreviewActions
          onDelete={() => remove(photo)}
          onMark={() => changeIn('Mark')}
          onRetake={() => changeIn('Retake')}
        />
      )}
    </>
  ) : (
    <Label color={photo.caption ? 'white' : 'muted'} numberOfLines={1} style={styles.caption}>
      {photo.caption ?? 'No caption'}
    </Label>
  );

  return (
    <Screen
      showsPhotos
      floatsNotices
      title={title}
      onBack={isFullScreen ? () => setIsFullScreen(false) : navigation.goBack}
      headerEnd={
        hasControls && (
          <View style={styles.headerEnd}>
            <DetailsButton
              isOpen={showsDetails}
              onChange={(isOpen) => setOpened(isOpen ? 'details' : null)}
            />
            <IconButton
              label="More"
              icon={showsMore ? 'expand-less' : 'more-vert'}
              aria-expanded={showsMore}
              onPress={() => setOpened(showsMore ? null : 'more')}
            />
          </View>
        )
      }
      toolbar={
        hasControls &&
        showsMore && (
          <MoreTools
            photo={photo}
            photoCount={photos.length}
            showsOriginal={showsOriginal}
            onShowOriginal={setShowsOriginal}
            onMove={isDraft ? move : undefined}
          />
        )
      }
      details={
        hasControls && (
          <>
            {(hasStrip || showsDetails) && (
              <StampDetails photo={photo} {...remarksOn(photo)} isOpen={showsDetails} isEditable={isDraft} />
            )}
            {!showsDetails && <Filmstrip photos={photos} index={index} onPick={show} />}
          </>
        )
      }
      footer={!isFullScreen && footer}
    >
      <PhotoViewer
        photo={photo}
        label={`${title}, ${showsOriginal ? 'without its stamp' : stampText}`}
        showsOriginal={showsOriginal}
        paging={{ previous, next, onTurn: show }}
        fullScreen={{ isOn: isFullScreen, onChange: setIsFullScreen }}
        failure={failures[photo.id]}
        testID="preview-image"
      />
      {hasControls && (
        <ThenAndNowButton
          record={record}
          photo={photo}
          onPress={() => navigation.navigate('ThenAndNow', { visitId, lineageId: photo.lineageId })}
        />
      )}
    </Screen>
  );
}

export const PreviewScreen = visitScreen(Preview);

const styles = StyleSheet.create({
  headerEnd: { flexDirection: 'row' },
  caption: { textAlign: 'center' },
});
