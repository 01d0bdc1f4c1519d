import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon } from '@/components/shared/Icon';
import { Label } from '@/components/shared/Label';
import { Tappable } from '@/components/shared/Tappable';
import { PHOTO_LIMIT_MESSAGE } from '@/constants/limits';
import { useNotices } from '@/contexts/NoticeContext';
import type { Shutter } from '@/hooks/camera/useShutter';
import { takesPress, type ShutterState } from '@/rules/camera/shutter';
import { palette } from '@/theme/colors';
import { GUTTER, RADIUS, TOUCH_TARGET } from '@/theme/metrics';
import type { CameraFailureKind } from '@/types/camera.types';
import type { Photo } from '@/types/photo.types';
import { CAMERA_FAILURES } from './CameraFailure';
import { ShotThumbnail } from './ShotThumbnail';

export interface ShutterExits {
  onReview: () => void;
  onOpenPhoto: (photo: Photo) => void;
}

interface ShutterRowProps {
  shutter: Shutter;
  failure: CameraFailureKind | null;
  secondsToWait: number;
  lastPhoto?: Photo;
  /** Absent during a retake. */
  exits?: ShutterExits;
  /** In a panel beside the picture, the ways out go under the shutter. */
  isNarrow: boolean;
}

const OBSTACLES = {
  full: PHOTO_LIMIT_MESSAGE,
  waiting: 'Waiting for GPS',
  starting: 'The camera is starting',
};

/** Why no photo can be taken now, if none can. */
function obstacleOf(state: ShutterState, failure: CameraFailureKind | null): string | null {
  if (takesPress(state)) return null;
  return state === 'noCamera' ? CAMERA_FAILURES[failure ?? 'failed'].title : OBSTACLES[state];
}

export function ShutterRow({
  shutter,
  failure,
  secondsToWait,
  lastPhoto,
  exits,
  isNarrow,
}: ShutterRowProps): ReactNode {
  const { notify } = useNotices();
  const { state, isBusy } = shutter;
  const obstacle = obstacleOf(state, failure);
  const isWaiting = state === 'waiting';
  const thumbnail = exits && lastPhoto && (
    <Tappable
      aria-label="Open last photo"
      disabled={isBusy}
      style={styles.thumbnail}
      onPress={() => exits.onOpenPhoto(lastPhoto)}
    >
      <ShotThumbnail photo={lastPhoto} size={isNarrow ? TOUCH_TARGET : 56} />
    </Tappable>
  );
  const button = (
    <View>
      <Tappable
        aria-label="Take photo"
        accessibilityHint={obstacle ?? undefined}
        repeatable={exits !== undefined}
        disabled={obstacle !== null || isBusy}
        onPress={shutter.press}
        style={[styles.shutter, isWaiting && styles.waiting]}
      >
        {!isWaiting && <Icon name="photo-camera" size={32} />}
      </Tappable>
      {obstacle && (
        // A disabled button hears no taps, and a tap deserves the reason.
        <Pressable
          accessible={false}
          tabIndex={-1}
          testID="shutter-obstacle"
          style={styles.cover}
          onPress={() => notify(obstacle)}
        >
          {isWaiting && (
            <>
              <Label bold size={12} color="navy" maxFontSizeMultiplier={1} style={styles.waitingText}>
                {obstacle}
              </Label>
              <Label size={12} color="navy" maxFontSizeMultiplier={1} style={styles.waitingText}>
                {`${secondsToWait} s`}
              </Label>
            </>
          )}
        </Pressable>
      )}
    </View>
  );
  const review = exits && (
    <Tappable aria-label="Review" disabled={isBusy} style={styles.review} onPress={exits.onReview}>
      <Label bold size={16} maxFontSizeMultiplier={1.2}>
        Review
      </Label>
      <Icon name="arrow-forward" size={20} />
    </Tappable>
  );

  return isNarrow ? (
    <View style={styles.stack}>
      {button}
      <View style={styles.exits}>
        <View>{thumbnail}</View>
        {review}
      </View>
    </View>
  ) : (
    <View style={styles.row}>
      <View style={styles.side}>{thumbnail}</View>
      {button}
      <View style={[styles.side, styles.end]}>{review}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: GUTTER, paddingVertical: 6 },
  stack: { alignItems: 'center', gap: GUTTER, paddingHorizontal: 6, paddingTop: 6 },
  exits: { alignSelf: 'stretch', flexDirection: 'row', justifyContent: 'space-between' },
  side: { flex: 1 },
  end: { alignItems: 'flex-end' },
  thumbnail: { alignSelf: 'flex-start' },
  shutter: {
    width: 74,
    height: 74,
    borderRadius: 37,
    borderWidth: 4,
    borderColor: palette.navy,
    backgroundColor: palette.teal,
    alignItems: 'center',
    justifyContent: 'center',
  },
  waiting: { backgroundColor: palette.paper },
  cover: { position: 'absolute', inset: 0, justifyContent: 'center' },
  waitingText: { textAlign: 'center', paddingHorizontal: 10, lineHeight: 15 },
  review: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 12,
    borderRadius: RADIUS,
    backgroundColor: palette.navy,
  },
});
