import compact from 'lodash/compact';
import { useRef, useState, type ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ConfirmDialog } from '@/components/modals/ConfirmDialog';
import { LowSpaceWarning } from '@/components/shared/LowSpaceWarning';
import { NoticeBar } from '@/components/shared/NoticeBar';
import { MAX_PHOTOS } from '@/constants/limits';
import { useCamera } from '@/hooks/camera/useCamera';
import { useCameraLayout } from '@/hooks/camera/useCameraLayout';
import { useLivePlace } from '@/hooks/camera/useLivePlace';
import { useRepeatGuide } from '@/hooks/camera/useRepeatGuide';
import { useShutter } from '@/hooks/camera/useShutter';
import { useBack } from '@/hooks/shared/useBack';
import { metresToFarPhotos } from '@/rules/review/farRule';
import { elsewhereText } from '@/rules/review/sameSite';
import { livePhotos } from '@/rules/review/slots';
import { NO_LOCATION_TEXT } from '@/rules/stamp/stampText';
import { palette } from '@/theme/colors';
import type { ViewfinderHandle } from '@/types/camera.types';
import type { Photo } from '@/types/photo.types';
import type { VisitRecord } from '@/types/visit.types';
import { CameraToolbar } from './CameraToolbar';
import { CameraFailure } from './CameraFailure';
import { Ghost } from './Ghost';
import { LiveStamp } from './LiveStamp';
import { LocationCard, WITHOUT_LOCATION } from './LocationCard';
import { PlaceWarnings } from './PlaceWarnings';
import { QualityCard } from './QualityCard';
import { RepeatCard } from './RepeatCard';
import { ShutterRow, type ShutterExits } from './ShutterRow';
import { StatusPills } from './StatusPills';
import { Viewfinder } from './Viewfinder';
import { PinchArea, ZoomButtons } from './Zoom';

const PANEL_WIDTH = 180;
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
  const toRepeat = useRepeatGuide(record);
  const guide = retaken ? null : toRepeat;
  const ghost = retaken ?? guide?.photo;
  const camera = useCamera(ghost, retaken !== undefined);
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
      pairedWith: guide?.photo.lineageId,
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

  const insets = useSafeAreaInsets();
  const { isWide, arePillsBelow, frame, cardsBottom, onAreaLayout } = useCameraLayout(feed?.shape);

  const others = photos.filter((photo) => photo !== retaken);
  const metresAway = position.fix && metresToFarPhotos(position.fix, others);
  const elsewhere = position.fix && elsewhereText(record, position.fix);
  const zooming = {
    zoom: settings.zoom,
    disabled: isBusy || !feed?.canZoom,
    onZoom: (zoom: number) => camera.adjust({ zoom }),
  };
  const pills = (
    <StatusPills
      fix={position.fix}
      isFar={metresAway !== null || elsewhere !== null}
      address={address.outcome}
      count={photos.length}
      isLabelled={arePillsBelow}
    />
  );

  const toolbar = (
    <CameraToolbar
      visit={record.visit}
      retakenSlot={retaken?.slot}
      camera={camera}
      isGhostOn={ghost && isGhostOn}
      isBusy={isBusy}
      isNarrow={isWide}
      onGhost={setIsGhostOn}
      onClose={onClose}
    />
  );
  const zoomButtons = feed?.canZoom && <ZoomButtons {...zooming} />;
  const shutterRow = (
    <ShutterRow
      shutter={shutter}
      failure={failure}
      secondsToWait={position.secondsToWait}
      lastPhoto={photos.at(-1)}
      exits={exits}
      isNarrow={isWide}
    />
  );
  const clearOfInsets = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };

  // The picture has one place in both layouts, so that turning the phone does not restart the camera.
  return (
    <View
      style={[
        styles.screen,
        isWide && styles.wide,
        NO_PAGE_ZOOM,
        clearOfInsets,
        isWide && { paddingBottom: insets.bottom },
      ]}
      role="main"
    >
      {!isWide && toolbar}
      <View style={styles.area} onLayout={onAreaLayout}>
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
            {/* The next ghost loads ahead of its turn, but not while the camera starts. */}
            {compact([ghost, feed && guide?.next]).map((photo) => (
              <Ghost
                key={photo.id}
                photo={photo}
                isEarlier={!retaken}
                isMirrored={settings.isFront}
                isShown={isGhostOn && photo === ghost}
                {...frame}
              />
            ))}
            <LiveStamp
              fix={position.fix}
              place={address.outcome === 'found' ? address.place : null}
              {...frame}
            />
            <PinchArea {...zooming} />
          </View>
        )}
        <View style={[styles.overlay, { bottom: cardsBottom }]}>
          <LowSpaceWarning />
          {!arePillsBelow && pills}
          <ScrollView style={styles.cards}>
            {guide && !failure && <RepeatCard guide={guide} fix={position.fix} isBusy={isBusy} />}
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
                <PlaceWarnings
                  metresAway={metresAway}
                  elsewhere={elsewhere}
                  clock={position.clock}
                  photos={photos}
                />
              </>
            )}
          </ScrollView>
          {!isWide && <View style={styles.zoom}>{zoomButtons}</View>}
        </View>
      </View>
      {isWide ? (
        <ScrollView bounces={false} style={styles.panel} contentContainerStyle={styles.panelParts}>
          <View>{toolbar}</View>
          {shutterRow}
          <View style={styles.zoomInPanel}>{zoomButtons}</View>
        </ScrollView>
      ) : (
        <View style={[styles.footer, { paddingBottom: insets.bottom }]}>
          {arePillsBelow && pills}
          {shutterRow}
        </View>
      )}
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
  wide: { flexDirection: 'row' },
  area: { flex: 1, justifyContent: 'center', backgroundColor: palette.black },
  frame: { position: 'absolute', alignSelf: 'center', overflow: 'hidden' },
  overlay: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
  cards: { flexGrow: 0 },
  zoom: { marginTop: 'auto', pointerEvents: 'box-none' },
  panel: { width: PANEL_WIDTH, flexGrow: 0, backgroundColor: palette.paper },
  panelParts: { flexGrow: 1, justifyContent: 'space-between' },
  // Kept free while the camera starts, so that the shutter does not move.
  zoomInPanel: { minHeight: 60 },
  footer: { backgroundColor: palette.paper, borderTopWidth: 2, borderColor: palette.navy },
});
