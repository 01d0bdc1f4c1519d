import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Warning } from '@/components/shared/Warning';
import { announce } from '@/contexts/NoticeContext';
import { distanceText } from '@/rules/location/coordinates';
import { clockErrorText } from '@/rules/location/photoNotes';
import { overlayCardStyle } from '@/theme/metrics';

/** `topic` is what a screen reader hears, once: the figure in `text` keeps changing. */
function Line({ topic, text }: { topic: string; text: string }): ReactNode {
  useEffect(() => announce(topic), [topic]);
  return (
    <View style={styles.line}>
      <Warning size={13} text={text} />
    </View>
  );
}

/** What to know about the place and the time before the shot. */
export function PlaceWarnings({
  metresAway,
  clockErrorMs,
}: {
  metresAway: number | null;
  clockErrorMs: number | null;
}): ReactNode {
  return (
    <>
      {metresAway !== null && (
        <Line
          topic="Far from this visit's photos"
          text={`${distanceText(metresAway)} from this visit's photos`}
        />
      )}
      {clockErrorMs !== null && (
        <Line
          topic="The phone's clock is wrong"
          text={`The phone's clock is wrong: ${clockErrorText(clockErrorMs)}. Photos get GPS time.`}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { ...overlayCardStyle, paddingHorizontal: 8, paddingVertical: 5 },
});
