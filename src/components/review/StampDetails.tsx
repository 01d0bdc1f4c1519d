import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconButton } from '@/components/shared/Button';
import { Label } from '@/components/shared/Label';
import { Warning } from '@/components/shared/Warning';
import type { PhotoFlag } from '@/rules/review/photoFlags';
import { isStamping, STAMPING_TEXT, withTrouble } from '@/rules/stamp/photoStatus';
import { positionText, timeText } from '@/rules/stamp/stampText';
import { cardStyle, GUTTER } from '@/theme/metrics';
import type { Photo, StampTrouble } from '@/types/photo.types';

const HEIGHT_SHARE = 0.14;

interface StampDetailsProps {
  photo: Photo;
  flags: PhotoFlag[];
  trouble?: StampTrouble;
  children?: ReactNode;
}

/** The stamp in words, after any warnings. Its height is steady, so that the photo above does not jump. */
export function StampDetails({ photo, flags, trouble, children }: StampDetailsProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const height = useWindowDimensions().height * HEIGHT_SHARE;

  return (
    <View style={[styles.card, isExpanded ? styles.expanded : { height }]}>
      <ScrollView key={photo.id} tabIndex={0} persistentScrollbar contentContainerStyle={styles.lines}>
        {isStamping(photo, trouble) && (
          <Label size={13} color="detail">{`${STAMPING_TEXT} This is the original for now.`}</Label>
        )}
        {withTrouble(flags, trouble).map(({ text, advice }) => (
          <Warning key={text} size={13} text={`${text}. ${advice}`} />
        ))}
        {children}
        <Label size={13} color="detail">
          {positionText(photo)}
        </Label>
        <Label size={13} color="detail">
          {timeText(photo)}
        </Label>
        {photo.landmark && (
          <Label bold size={13}>
            {photo.landmark}
          </Label>
        )}
        {photo.address && <Label size={13}>{photo.address}</Label>}
      </ScrollView>
      <IconButton
        label={isExpanded ? 'Fewer details' : 'All details'}
        icon={isExpanded ? 'unfold-less' : 'unfold-more'}
        color="muted"
        onPress={() => setIsExpanded(!isExpanded)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...cardStyle, flexDirection: 'row', flexShrink: 1, marginHorizontal: GUTTER },
  expanded: { height: '55%' },
  lines: { gap: 1, paddingLeft: GUTTER, paddingVertical: 6 },
});
