import { useState, type ReactNode } from 'react';
import { Filmstrip } from '@/components/review/Filmstrip';
import { OriginalToggle } from '@/components/review/OriginalToggle';
import { PhotoGone } from '@/components/review/PhotoGone';
import { PhotoViewer, viewerToolStyle } from '@/components/review/PhotoViewer';
import { PreviewActions } from '@/components/review/PreviewActions';
import { RefreshAddressButton } from '@/components/review/RefreshAddressButton';
import { StampDetails } from '@/components/review/StampDetails';
import { IconButton } from '@/components/shared/Button';
import { Label } from '@/components/shared/Label';
import { Screen } from '@/components/shared/Screen';
import { visitScreen, type VisitScreenProps } from '@/components/visit/VisitGate';
import { usePhotoActions } from '@/hooks/review/usePhotoActions';
import { useShownPhoto } from '@/hooks/review/useShownPhoto';
import { useKeys } from '@/hooks/shared/useKeys';
import { useStampCheck } from '@/hooks/stamp/useStampCheck';
import { reviewFlags } from '@/rules/review/photoFlags';
import { livePhotos } from '@/rules/review/slots';

function Preview({ navigation, route, record }: VisitScreenProps<'Preview'>): ReactNode {
  const { visitId } = route.params;
  const photos = livePhotos(record.photos);
  const { index, show } = useShownPhoto(photos, route.params.lineageId);
  const troubles = useStampCheck(visitId, photos);
  const { remove } = usePhotoActions(show);
  const [showsOriginal, setShowsOriginal] = useState(false);
  const [isFullScreen, setIsFullScreen] = useState(false);
  const [previous, photo, next] = [photos[index - 1], photos[index], photos[index + 1]];
  useKeys({ ArrowLeft: () => show(previous), ArrowRight: () => show(next) });

  if (!photo) return <PhotoGone visitId={visitId} />;
  const isDraft = record.visit.status === 'draft';
  const title = `Photo ${index + 1} of ${photos.length}`;
  const retake = (): void => navigation.navigate('Retake', { visitId, lineageId: photo.lineageId });

  return (
    <Screen
      title={title}
      onBack={isFullScreen ? () => setIsFullScreen(false) : navigation.goBack}
      headerEnd={<OriginalToggle isOn={showsOriginal} onChange={setShowsOriginal} />}
      footer={
        !isFullScreen &&
        (isDraft ? (
          <PreviewActions photo={photo} onDelete={() => remove(photo)} onRetake={retake} />
        ) : (
          <Label>{photo.caption ?? 'No caption'}</Label>
        ))
      }
    >
      <PhotoViewer
        photo={photo}
        label={`${title}, ${showsOriginal ? 'without' : 'with'} its stamp`}
        showsOriginal={showsOriginal}
        paging={{ previous, next, onTurn: show }}
        testID="preview-image"
      >
        <IconButton
          label={isFullScreen ? 'Show details' : 'Full screen'}
          icon={isFullScreen ? 'fullscreen-exit' : 'fullscreen'}
          style={viewerToolStyle}
          onPress={() => setIsFullScreen(!isFullScreen)}
        />
      </PhotoViewer>
      <Filmstrip photos={photos} index={index} onPick={show} />
      {!isFullScreen && (
        <StampDetails
          photo={photo}
          flags={reviewFlags(photo, record, { isOnline: true })}
          trouble={troubles[photo.id]}
        >
          {isDraft && photo.stampedPath && (
            <RefreshAddressButton key={photo.id} label="Refresh address" photos={[photo]} />
          )}
        </StampDetails>
      )}
    </Screen>
  );
}

export const PreviewScreen = visitScreen(Preview);
