import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EarlierImage } from '@/components/review/repeat/EarlierImage';
import { SmallButton } from '@/components/shared/Button';
import { Label } from '@/components/shared/Label';
import { announce } from '@/contexts/NoticeContext';
import type { RepeatGuide } from '@/hooks/camera/useRepeatGuide';
import { useIsWide } from '@/hooks/shared/useIsWide';
import { awayText } from '@/rules/camera/repeatOrder';
import { captureMoment, formatDay } from '@/rules/shared/time';
import { palette } from '@/theme/colors';
import { overlayCardStyle, RADIUS, textScale, TOUCH_TARGET } from '@/theme/metrics';
import type { Fix } from '@/types/place.types';

const OVER_PICTURE = { maxFontSizeMultiplier: 1.5 };

interface RepeatCardProps {
  guide: RepeatGuide;
  fix: Fix | null;
  isBusy: boolean;
}

/** Says which of the last visit's photos the next shot repeats. */
export function RepeatCard({ guide, fix, isBusy }: RepeatCardProps): ReactNode {
  const { photo, place, skip } = guide;
  const away = awayText(photo, fix);
  // The card lies over the top of the ghost, where the roof is.
  const captionLines = useIsWide() || textScale() > 1.2 ? 1 : 2;
  const spoken = [`Last visit's photo ${place}`, photo.caption].filter(Boolean).join(': ');
  useEffect(() => announce(spoken), [spoken]);

  return (
    <View style={styles.card} testID="repeat-card">
      <View style={styles.picture}>
        <EarlierImage photo={photo} />
      </View>
      <View style={styles.words}>
        {/* The distance is left out, since it keeps changing. */}
        <View aria-live="polite">
          <Label size={12} color="detail" {...OVER_PICTURE}>
            <Label bold size={12} color="detail" {...OVER_PICTURE}>
              {place}
            </Label>
            {` · ${formatDay(captureMoment(photo))}`}
          </Label>
          <Label bold size={14} numberOfLines={captionLines} {...OVER_PICTURE}>
            {photo.caption ?? 'Last visit’s photo'}
          </Label>
        </View>
        {away && (
          <Label size={12} color="muted" {...OVER_PICTURE}>
            {away}
          </Label>
        )}
      </View>
      <SmallButton repeatable label="Skip photo" disabled={isBusy} style={styles.skip} onPress={skip} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...overlayCardStyle, flexDirection: 'row', gap: 8, padding: 4 },
  picture: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: RADIUS - 2,
    overflow: 'hidden',
    backgroundColor: palette.card,
  },
  words: { flex: 1, justifyContent: 'center' },
  // At the top, so that it stays under the finger however long the next caption is.
  skip: { alignSelf: 'flex-start', paddingHorizontal: 10 },
});
