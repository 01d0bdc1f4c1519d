import compact from 'lodash/compact';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label } from '@/components/shared/Label';
import { Tappable } from '@/components/shared/Tappable';
import { Warning } from '@/components/shared/Warning';
import { useStampCheck } from '@/hooks/stamp/useStampCheck';
import { openWarningsText } from '@/rules/review/photoWarnings';
import { lastVisitWarnings } from '@/rules/review/sameSite';
import { livePhotos } from '@/rules/review/slots';
import { cardStyle, GUTTER, TOUCH_TARGET } from '@/theme/metrics';
import type { VisitRecord } from '@/types/visit.types';

/** What Review still warns of, and the way back there. */
export function OpenWarnings({ record, onOpen }: { record: VisitRecord; onOpen: () => void }): ReactNode {
  const text = openWarningsText(record, useStampCheck(record.visit.id, livePhotos(record.photos)));
  const lines = compact([...lastVisitWarnings(record), text]);
  if (lines.length === 0) return null;
  return (
    <Tappable onPress={onOpen} style={styles.card}>
      <View style={styles.summary}>
        {lines.map((line) => (
          <Warning key={line} text={line} />
        ))}
      </View>
      <Label bold size={14} color="detail">
        Review photos
      </Label>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: {
    ...cardStyle,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: 6,
    alignContent: 'center',
  },
  summary: { flexGrow: 1, flexShrink: 1, flexBasis: 160, gap: 4 },
});
