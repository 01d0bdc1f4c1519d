import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ConfirmDialog } from '@/components/modals/ConfirmDialog';
import { NoticeBar } from '@/components/shared/NoticeBar';
import { MAX_PHOTOS, PHONE_FRAME, PHOTO_LIMIT_MESSAGE } from '@/constants/limits';
import { useCameraAccess } from '@/hooks/camera/useCameraAccess';
import { useLiveAddress } from '@/hooks/camera/useLiveAddress';
import { useLiveFix } from '@/hooks/camera/useLiveFix';
import { useShutter, WAITING_FOR_GPS } from '@/hooks/camera/useShutter';
import { useBack } from '@/hooks/shared/useBack';
import { useIsForeground } from '@/hooks/shared/useIsForeground';
import { useMeasuredSize } from '@/hooks/shared/useMeasuredSize';
import { livePhotos } from '@/rules/review/slots';
import { NO_LOCATION_TEXT } from '@/rules/stamp/stampText';
import { palette } from '@/theme/colors';
import type { Size } from '@/types/geometry.types';
import type { Photo } from '@/types/photo.types';
import type { VisitRecord } from '@/types/visit.types';
import { containIn } from '@/utils/size';
import { CameraToolbar, type CameraSwitches } from './CameraToolbar';
import { CAMERA_TROUBLES, CameraTrouble } from './CameraTrouble';
import { Ghost } from './Ghost';
import { LiveStamp } from './LiveStamp';
import { LocationCard, WITHOUT_LOCATION } from './LocationCard';
import { ShutterRow, type ShutterExits } from './ShutterRow';
import { StatusPills } from './StatusPills';
import { Viewfinder, type ViewfinderHandle } from './Viewfinder';

// The strip, the toolbar and a footer with labelled pills.
const FULL_CHROME_HEIGHT = 210;

interface CameraWorkspaceProps {
  record: VisitRecord;
  /** The photo to replace, in replace mode. */
  retaken?: Photo;
  exits?: ShutterExits;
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
  const isForeground = useIsForeground();
  const access = useCameraAccess(isForeground);
  // Android takes one permission request at a time.
  const location = useLiveFix(isForeground && access !== 'unasked');
  const address = useLiveAddress(location.fix);
  const [switches, setSwitches] = useState<CameraSwitches>({
    isFront: false,
    isTorchOn: false,
    isGhostOn: true,
  });
  const [frameSize, setFrameSize] = useState<Size | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const viewfinder = useRef<ViewfinderHandle>(null);
  const shutter = useShutter({
    visitId: record.visit.id,
    lineageId: retaken?.lineageId,
    location,
    takePicture: async () =>
      viewfinder.current?.takePicture() ?? Promise.reject(new Error('the camera is closed')),
    onStored,
  });
  // On Android a capture never arrives once its view is gone, so Back waits for it.
  useBack(() => void (shutter.isBusy || onClose()));

  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [area, onLayout] = useMeasuredSize();
  const shape = frameSize ?? PHONE_FRAME;
  const frame = area && containIn(shape, area);
  const spareHeight =
    window.height - insets.top - insets.bottom - (window.width * shape.height) / shape.width;
  const arePillsBelow = spareHeight >= FULL_CHROME_HEIGHT;

  const photos = livePhotos(record.photos);
  const trouble = access === 'refused' || access === 'missing' ? access : hasFailed ? 'failed' : null;
  const obstacleNow = (): string | null => {
    if (!retaken && photos.length >= MAX_PHOTOS) return PHOTO_LIMIT_MESSAGE;
    if (trouble) return CAMERA_TROUBLES[trouble].title;
    if (!location.fix && !location.hasGivenUp && !shutter.mayGoWithout) return WAITING_FOR_GPS;
    return frameSize ? null : 'The camera is starting';
  };
  const obstacle = obstacleNow();
  const pills = (
    <StatusPills
      fix={location.fix}
      address={address.outcome}
      count={photos.length}
      isLabelled={arePillsBelow}
    />
  );

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]} role="main">
      <CameraToolbar
        visit={record.visit}
        retakenSlot={retaken?.slot}
        switches={switches}
        isBusy={shutter.isBusy}
        onSwitch={(changes) => {
          setSwitches({ ...switches, ...changes });
          setHasFailed(false);
        }}
        onClose={onClose}
      />
      <View style={styles.area} onLayout={onLayout}>
        {trouble && <CameraTrouble trouble={trouble} onRetry={() => setHasFailed(false)} />}
        {!trouble && frame && (
          <View style={[styles.frame, frame]} testID="camera-frame">
            {access === 'granted' && (
              <Viewfinder
                key={String(switches.isFront)}
                ref={viewfinder}
                isFront={switches.isFront}
                isTorchOn={switches.isTorchOn}
                onFrameSize={setFrameSize}
                onFailure={() => setHasFailed(true)}
              />
            )}
            {retaken && switches.isGhostOn && (
              <Ghost photo={retaken} frame={frame} isMirrored={switches.isFront} />
            )}
            <LiveStamp fix={location.fix} place={address.place} frame={frame} />
          </View>
        )}
        <View style={styles.overlay}>
          {!arePillsBelow && pills}
          <NoticeBar />
          {obstacle === null && !shutter.isAsking && !(shutter.mayGoWithout && !location.fix) && (
            <ScrollView style={styles.card}>
              <LocationCard location={location} onGoWithout={shutter.ask} />
            </ScrollView>
          )}
        </View>
      </View>
      <View style={[styles.footer, { paddingBottom: insets.bottom }]}>
        {arePillsBelow && pills}
        <ShutterRow
          obstacle={obstacle}
          isBusy={shutter.isBusy}
          onShoot={shutter.press}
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
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  card: { flexGrow: 0 },
  footer: { backgroundColor: palette.paper, borderTopWidth: 2, borderColor: palette.navy },
});
