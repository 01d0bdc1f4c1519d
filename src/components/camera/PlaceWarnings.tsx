import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Warning } from '@/components/shared/Warning';
import { announce } from '@/contexts/NoticeContext';
import { distanceText } from '@/rules/location/coordinates';
import { cameraClockText } from '@/rules/review/timeWarnings';
import { overlayCardStyle } from '@/theme/metrics';
import type { ClockVerdict } from '@/types/clock.types';
import type { Photo } from '@/types/photo.types';

/** `topic` is what a screen reader hears, once: the figure in `text` keeps changing. */
function Line({ topic, text }: { topic: string; text: string }): ReactNode {
  useEffect(() => announce(topic), [topic]);
  return (
    <View style={styles.line}>
      {/* It cannot be closed and lies over the picture, so it follows large text only part of the way. */}
      <Warning size={13} maxFontSizeMultiplier={1.5} text={text} />
    </View>
  );
}

/** What to know about the place and the time before the shot. */
export function PlaceWarnings({
  metresAway,
  elsewhere,
  clock,
  photos,
}: {
  metresAway: number | null;
  /** "2.3 km from the last visit" */
  elsewhere: string | null;
  clock: ClockVerdict | null;
  /** The visit's live ones. */
  photos: Photo[];
}): ReactNode {
  const clockText = cameraClockText(clock, photos);
  return (
    <>
      {elsewhere && <Line topic="Far from the last visit" text={elsewhere} />}
      {metresAway !== null && (
        <Line
          topic="Far from this visit's photos"
          text={`${distanceText(metresAway)} from this visit's photos`}
        />
      )}
      {clockText && <Line topic={clockText} text={clockText} />}
    </>
  );
}

const styles = StyleSheet.create({
  line: { ...overlayCardStyle, paddingHorizontal: 8, paddingVertical: 5 },
});
