import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CaptionRow } from '@/components/review/CaptionRow';
import { Filmstrip } from '@/components/review/Filmstrip';
import { OriginalToggle } from '@/components/review/OriginalToggle';
import { PhotoGone } from '@/components/review/PhotoGone';
import { PhotoViewer } from '@/components/review/PhotoViewer';
import { PreviewActions } from '@/components/review/PreviewActions';
import { SharePhotoButton } from '@/components/review/SharePhotoButton';
import { StampDetails } from '@/components/review/StampDetails';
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
import { livePhotos } from '@/rules/review/slots';
import { GUTTER } from '@/theme/metrics';

function Preview({ navigation, route, record }: VisitScreenProps<'Preview'>): ReactNode {
  const { visitId } = route.params;
  const photos = livePhotos(record.photos);
  const { index, show } = useShownPhoto(photos, route.params.lineageId);
  const failures = useStampCheck(visitId, photos);
  const warningsOf = useReviewWarnings(record);
  const { remove, shift } = usePhotoActions(show);
  const [showsOriginal, setShowsOriginal] = useState(false);
  const [isFullScreen, setIsFullScreen] = useState(false);
  // What room a keyboard leaves goes to the photo that is being captioned.
  const isKeyboardUp = useIsKeyboardUp();
  const [previous, photo, next] = [photos[index - 1], photos[index], photos[index + 1]];
  useKeys({ ArrowLeft: () => show(previous), ArrowRight: () => show(next) });

  if (!photo) return <PhotoGone visitId={visitId} />;
  const isDraft = record.visit.status === 'draft';
  const title = `Photo ${index + 1} of ${photos.length}`;
  const move = (places: number): void => {
    // After a delete, the screen still waits for the deleted photo. It must follow the one that moves.
    show(photo);
    shift(photo, places);
  };

  return (
    <Screen
      floatsNotices
      title={title}
      onBack={isFullScreen ? () => setIsFullScreen(false) : navigation.goBack}
      headerEnd={
        <View style={styles.headerEnd}>
          <OriginalToggle isOn={showsOriginal} onChange={setShowsOriginal} />
          <SharePhotoButton photo={photo} />
        </View>
      }
    >
      <PhotoViewer
        photo={photo}
        label={`${title}, ${showsOriginal ? 'without' : 'with'} its stamp`}
        showsOriginal={showsOriginal}
        paging={{ previous, next, onTurn: show }}
        fullScreen={{ isOn: isFullScreen, onChange: setIsFullScreen }}
        failure={failures[photo.id]}
        testID="preview-image"
      />
      {!isFullScreen && !isKeyboardUp && (
        <StampDetails
          photo={photo}
          warnings={warningsOf(photo)}
          failure={failures[photo.id]}
          notes={[nearestLocatedNote(photo, photos), clockNote(photo)].filter((note) => note !== null)}
          isEditable={isDraft}
        />
      )}
      {!isKeyboardUp && <Filmstrip photos={photos} index={index} onPick={show} />}
      {!isFullScreen && (
        <View style={styles.controls}>
          {isDraft ? (
            <>
              <CaptionRow photo={photo} photos={photos} isKeyboardUp={isKeyboardUp} onShow={show} />
              {!isKeyboardUp && (
                <PreviewActions
                  canMoveEarlier={previous !== undefined}
                  canMoveLater={next !== undefined}
                  onMove={move}
                  onDelete={() => remove(photo)}
                  onRetake={() => navigation.navigate('Retake', { visitId, lineageId: photo.lineageId })}
                />
              )}
            </>
          ) : (
            <Label color={photo.caption ? 'white' : 'muted'} numberOfLines={1} style={styles.caption}>
              {photo.caption ?? 'No caption'}
            </Label>
          )}
        </View>
      )}
    </Screen>
  );
}

export const PreviewScreen = visitScreen(Preview);

const styles = StyleSheet.create({
  headerEnd: { flexDirection: 'row' },
  controls: { gap: 6, paddingHorizontal: GUTTER, paddingTop: 2, paddingBottom: 6 },
  caption: { paddingVertical: 8, textAlign: 'center' },
});
