import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label } from '@/components/shared/Label';

import { Warning } from '@/components/shared/Warning';
import { positionFlags } from '@/rules/review/photoFlags';
import { briefText } from '@/rules/stamp/stampText';
import { captureMoment, wallClock } from '@/rules/shared/time';
import { palette } from '@/theme/colors';
import { cardStyle } from '@/theme/metrics';
import type { Photo } from '@/types/photo.types';
import { PhotoViewer } from './PhotoViewer';

/** One of the two takes that are compared after a retake. */
export function TakeCard({ photo, name }: { photo: Photo; name: 'Previous' | 'New' }): ReactNode {
  return (
    <View style={[styles.card, photo.state === 'live' && styles.chosen]}>
      <View style={styles.picture}>
        <PhotoViewer photo={photo} label={`${name} take`} testID={`take-${name.toLowerCase()}`} />
      </View>
      <View style={styles.words}>
        <Label bold size={13}>
          {name}
        </Label>
        <Label size={13} color="detail">
          {briefText(photo, wallClock(captureMoment(photo)).time)}
        </Label>
        {positionFlags(photo).map(({ text }) => (
          <Warning key={text} size={13} text={text} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...cardStyle, flexGrow: 1, overflow: 'hidden' },
  chosen: { borderColor: palette.tealEdge, borderWidth: 2 },
  picture: { flexGrow: 1, minHeight: 110 },

  words: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 10, paddingHorizontal: 8, paddingVertical: 5 },
});
