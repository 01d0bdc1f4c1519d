import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Label } from '@/components/shared/Label';
import { Warning } from '@/components/shared/Warning';
import type { PhotoFlag } from '@/rules/photoFlags';
import { photoStatus } from '@/rules/photoStatus';
import { positionText, timeText } from '@/rules/stampText';
import { cardStyle, GUTTER } from '@/theme/metrics';
import type { Photo, StampTrouble } from '@/types/photo.types';

interface StampDetailsProps {
  photo: Photo;
  flags: PhotoFlag[];
  trouble?: StampTrouble;
  children?: ReactNode;
}

/** The stamp in words, after whatever deserves a second look. */
export function StampDetails({ photo, flags, trouble, children }: StampDetailsProps): ReactNode {
  const status = photoStatus(photo, trouble);
  return (
    <ScrollView tabIndex={0} persistentScrollbar style={styles.card} contentContainerStyle={styles.lines}>
      {status?.isTrouble === false && (
        <Label size={14} color="detail">{`${status.text} ${status.advice}`}</Label>
      )}
      {[...(status?.isTrouble ? [status] : []), ...flags].map(({ text, advice }) => (
        <Warning key={text} size={13} text={`${text}. ${advice}`} />
      ))}
      {children}
      {photo.landmark && (
        <Label bold size={14}>
          {photo.landmark}
        </Label>
      )}
      {photo.address && <Label size={13}>{photo.address}</Label>}
      <Label size={13} color="detail">
        {positionText(photo)}
      </Label>
      <Label size={13} color="detail">
        {timeText(photo)}
      </Label>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  card: { ...cardStyle, flexGrow: 0, maxHeight: '36%', marginHorizontal: GUTTER },
  lines: { gap: 2, paddingHorizontal: GUTTER, paddingVertical: 8 },
});
