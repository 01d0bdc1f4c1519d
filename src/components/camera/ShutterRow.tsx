import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon } from '@/components/shared/Icon';
import { Label } from '@/components/shared/Label';
import { StoredImage } from '@/components/shared/StoredImage';
import { Tappable } from '@/components/shared/Tappable';
import { useNotices } from '@/contexts/NoticeContext';
import { WAITING_FOR_GPS } from '@/hooks/camera/useShutter';
import { smallImageOf } from '@/rules/shared/paths';
import { palette } from '@/theme/colors';
import { GUTTER, RADIUS, TOUCH_TARGET } from '@/theme/metrics';
import type { Photo } from '@/types/photo.types';

export interface ShutterExits {
  onReview: () => void;
  onOpenPhoto: (photo: Photo) => void;
}

interface ShutterRowProps {
  /** Why no photo can be taken now, if none can. */
  obstacle: string | null;
  isBusy: boolean;
  onShoot: () => void;
  lastPhoto?: Photo;
  /** Absent during a retake. */
  exits?: ShutterExits;
}

export function ShutterRow({ obstacle, isBusy, onShoot, lastPhoto, exits }: ShutterRowProps): ReactNode {
  const { notify } = useNotices();
  return (
    <View style={styles.row}>
      <View style={styles.side}>
        {exits && lastPhoto && (
          <Tappable
            aria-label="Open last photo"
            disabled={isBusy}
            style={styles.thumbnail}
            onPress={() => exits.onOpenPhoto(lastPhoto)}
          >
            <StoredImage path={smallImageOf(lastPhoto)} resizeMode="cover" />
          </Tappable>
        )}
      </View>
      <View>
        <Tappable
          aria-label="Take photo"
          accessibilityHint={obstacle ?? undefined}
          repeatable={exits !== undefined}
          disabled={obstacle !== null || isBusy}
          onPress={onShoot}
          style={[styles.shutter, obstacle === WAITING_FOR_GPS && styles.waiting]}
        >
          {obstacle !== WAITING_FOR_GPS && <Icon name="photo-camera" size={32} />}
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
            {obstacle === WAITING_FOR_GPS && (
              <Label bold size={12} color="navy" maxFontSizeMultiplier={1} style={styles.waitingText}>
                {WAITING_FOR_GPS}
              </Label>
            )}
          </Pressable>
        )}
      </View>
      <View style={[styles.side, styles.end]}>
        {exits && (
          <Tappable disabled={isBusy} style={styles.review} onPress={exits.onReview}>
            <Label bold size={17} color="navy" maxFontSizeMultiplier={1.5}>
              Review
            </Label>
          </Tappable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: GUTTER, paddingVertical: 6 },
  side: { flex: 1 },
  end: { alignItems: 'flex-end' },
  thumbnail: {
    width: 56,
    height: 56,
    borderRadius: RADIUS,
    overflow: 'hidden',
    backgroundColor: palette.navy,
  },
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
  waitingText: { textAlign: 'center', paddingHorizontal: 10 },
  review: { minHeight: TOUCH_TARGET + 8, paddingHorizontal: 8, justifyContent: 'center' },
});
