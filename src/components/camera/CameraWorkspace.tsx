import { useRef, useState, type ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ConfirmDialog } from '@/components/modals/ConfirmDialog';
import { LowSpaceWarning } from '@/components/shared/LowSpaceWarning';
import { NoticeBar } from '@/components/shared/NoticeBar';
import { MAX_PHOTOS, PHONE_FRAME } from '@/constants/limits';
import { useCamera } from '@/hooks/camera/useCamera';
import { useLivePlace } from '@/hooks/camera/useLivePlace';
import { useShutter } from '@/hooks/camera/useShutter';
import { useBack } from '@/hooks/shared/useBack';
import { useMeasuredSize } from '@/hooks/shared/useMeasuredSize';
import { metresFromSite } from '@/rules/review/farRule';
import { livePhotos } from '@/rules/review/slots';
import { BAND_SHARE } from '@/rules/stamp/stampBand';
import { NO_LOCATION_TEXT } from '@/rules/stamp/stampText';
import { palette } from '@/theme/colors';
import type { ViewfinderHandle } from '@/types/camera.types';
import type { Photo } from '@/types/photo.types';
import type { VisitRecord } from '@/types/visit.types';
import { containIn } from '@/utils/size';
import { CameraToolbar } from './CameraToolbar';
import { CameraFailure } from './CameraFailure';
import { Ghost } from './Ghost';
import { LiveStamp } from './LiveStamp';
import { LocationCard, WITHOUT_LOCATION } from './LocationCard';
import { PlaceWarnings } from './PlaceWarnings';
import { QualityCard } from './QualityCard';
import { ShutterRow, type ShutterExits } from './ShutterRow';
import { StatusPills } from './StatusPills';
import { Viewfinder } from './Viewfinder';
import { PinchArea, ZoomButtons } from './Zoom';

// The strip, the toolbar and a footer with labelled pills.
const FULL_CHROME_HEIGHT = 210;
const NO_PAGE_ZOOM = Platform.OS === 'web' && ({ touchAction: 'pan-y' } as ViewStyle);

interface CameraWorkspaceProps {
  record: VisitRecord;
  /** The photo to replace, in replace mode. */
  retaken?: Photo;
  exits?: ShutterExits & { onRetake: (photo: Photo) => void };
  onStored: () => void;
  onClose: () => void;
}

/** The open camera. Mount it only while its screen is in front: a phone has one camera to give. */
export function CameraWorkspace({
  record,
  retaken,
  exits,
  onStored,
  onClose,
}: CameraWorkspaceProps): ReactNode {
  const photos = livePhotos(record.photos);
  const camera = useCamera(retaken);
  const { failure, feed, settings } = camera;
  // Android takes one permission request at a time.
  const { position, address } = useLivePlace(camera.access !== 'unasked');
  const [isGhostOn, setIsGhostOn] = useState(true);
  const viewfinder = useRef<ViewfinderHandle>(null);
  const shutter = useShutter({
    isFull: !retaken && photos.length >= MAX_PHOTOS,
    camera: failure ? 'unusable' : feed ? 'running' : 'starting',
    shot: {
      visitId: record.visit.id,
      lineageId: retaken?.lineageId,
      lens: { isFront: settings.isFront, zoom: feed?.canZoom ? settings.zoom : 0 },
      takePicture: async () =>
        viewfinder.current?.takePicture() ?? Promise.reject(new Error('the camera is closed')),
    },
    onStored,
  });
  const { isBusy } = shutter;
  // On Android a capture never arrives once its view is gone, so Back and the background wait for it.
  useBack(() => void (isBusy || onClose()));
  const hasViewfinder = camera.isWanted || isBusy;

  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [area, onLayout] = useMeasuredSize();
  const shape = feed?.shape ?? PHONE_FRAME;
  const frame = area && containIn(shape, area);
  const spareHeight =
    window.height - insets.top - insets.bottom - (window.width * shape.height) / shape.width;
  const arePillsBelow = spareHeight >= FULL_CHROME_HEIGHT;
  const bandTop = frame ? (area.height - frame.height) / 2 + frame.height * BAND_SHARE : 0;

  const others = photos.filter((photo) => photo !== retaken);
  const metresAway = position.fix && metresFromSite(position.fix, others);
  const zooming = {
    zoom: settings.zoom,
    disabled: isBusy || !feed?.canZoom,
    onZoom: (zoom: number) => camera.adjust({ zoom }),
  };
  const pills = (
    <StatusPills
      fix={position.fix}
      isFar={metresAway !== null}
      address={address.outcome}
      count={photos.length}
      isLabelled={arePillsBelow}
    />
  );

  return (
    <View style={[styles.screen, NO_PAGE_ZOOM, { paddingTop: insets.top }]} role="main">
      <CameraToolbar
        visit={record.visit}
        retakenSlot={retaken?.slot}
        camera={camera}
        isGhostOn={isGhostOn}
        isBusy={isBusy}
        onGhost={setIsGhostOn}
        onClose={onClose}
      />
      <View style={styles.area} onLayout={onLayout}>
        {failure && <CameraFailure failure={failure} onRetry={camera.retry} />}
        {!failure && frame && (
          <View style={[styles.frame, frame]} testID="camera-frame">
            {hasViewfinder && (
              <Viewfinder
                ref={viewfinder}
                {...settings}
                onFeed={camera.onFeed}
                onFailure={camera.onFailure}
              />
            )}
            {retaken && isGhostOn && <Ghost photo={retaken} frame={frame} isMirrored={settings.isFront} />}
            <LiveStamp
              fix={position.fix}
              place={address.outcome === 'found' ? address.place : null}
              {...frame}
            />
            <PinchArea {...zooming} />
          </View>
        )}
        <View style={[styles.overlay, { bottom: bandTop }]}>
          <LowSpaceWarning />
          {!arePillsBelow && pills}
          <ScrollView style={styles.cards}>
            {exits && <QualityCard photos={record.photos} isBusy={isBusy} onRetake={exits.onRetake} />}
            <NoticeBar />
            {!failure && shutter.state !== 'full' && (
              <>
                {!shutter.isAsking && (
                  <LocationCard
                    position={position}
                    needsConsent={shutter.state === 'needsConsent'}
                    onGoWithout={shutter.press}
                  />
                )}
                <PlaceWarnings metresAway={metresAway} clockErrorMs={position.clockErrorMs} />
              </>
            )}
          </ScrollView>
          <View style={styles.zoom}>{feed?.canZoom && <ZoomButtons {...zooming} />}</View>
        </View>
      </View>
      <View style={[styles.footer, { paddingBottom: insets.bottom }]}>
        {arePillsBelow && pills}
        <ShutterRow
          shutter={shutter}
          failure={failure}
          secondsToWait={position.secondsToWait}
          lastPhoto={photos.at(-1)}
          exits={exits}
        />
      </View>
      {shutter.isAsking && (
        <ConfirmDialog
          title="No location"
          text={`Photos will be stamped “${NO_LOCATION_TEXT}” and flagged in the report, until GPS has a fix.`}
          confirmLabel={WITHOUT_LOCATION}
          onAnswer={shutter.answer}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.navy },
  area: { flex: 1, justifyContent: 'center', backgroundColor: palette.black },
  frame: { position: 'absolute', alignSelf: 'center', overflow: 'hidden' },
  overlay: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
  cards: { flexGrow: 0 },
  zoom: { marginTop: 'auto', pointerEvents: 'box-none' },
  footer: { backgroundColor: palette.paper, borderTopWidth: 2, borderColor: palette.navy },
});
