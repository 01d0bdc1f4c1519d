import maxBy from 'lodash/maxBy';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label } from '@/components/shared/Label';
import { Tappable } from '@/components/shared/Tappable';
import { Warning } from '@/components/shared/Warning';
import { liveTake, takesOf } from '@/rules/review/slots';
import { warningsIfKept } from '@/rules/review/warningsIfKept';
import { withFailure } from '@/rules/stamp/photoStatus';
import { timeText } from '@/rules/stamp/stampText';
import { cardStyle, GUTTER } from '@/theme/metrics';
import type { Photo, StampFailure } from '@/types/photo.types';
import type { VisitRecord } from '@/types/visit.types';
import { RemovedActions } from './RemovedActions';
import { Thumbnail } from './Thumbnail';

/** `takes` are those of its lineage. They go by one number, whichever slot each last had. */
function titleOf(photo: Photo, takes: Photo[]): string {
  const current = takes.find(({ slot }) => slot !== null);
  if (current) return `Other take of photo ${current.slot}`;
  if (photo.removedAs === 'unplaced') return 'Interrupted capture';
  const last =
    maxBy(
      takes.filter(({ removedAs }) => removedAs === 'deleted'),
      'removalNo',
    ) ?? photo;
  return last === photo
    ? `Was photo ${photo.formerSlot}, ${photo.removedAs}`
    : `Other take of deleted photo ${last.formerSlot}`;
}

interface RemovedCardProps {
  photo: Photo;
  record: VisitRecord;
  failure?: StampFailure;
  onOpen: () => void;
}

export function RemovedCard({ photo, record, failure, onOpen }: RemovedCardProps): ReactNode {
  const current = liveTake(record.photos, photo.lineageId);
  const takes = takesOf(record.photos, photo.lineageId);
  const isDraft = record.visit.status === 'draft';

  return (
    <View style={styles.card}>
      <Tappable accessibilityHint="Shows the photo" style={styles.summary} onPress={onOpen}>
        <Thumbnail photo={photo} style={styles.picture} />
        <View style={styles.words}>
          <Label bold>{titleOf(photo, takes)}</Label>
          {takes.length > 1 && (
            <Label size={14}>{`Take ${takes.indexOf(photo) + 1} of ${takes.length}`}</Label>
          )}
          {photo.caption && (
            <Label size={14} numberOfLines={2}>
              {photo.caption}
            </Label>
          )}
          <Label size={13} color="detail">
            {timeText(photo)}
          </Label>
          {withFailure(warningsIfKept(photo, record), failure).map(({ text }) => (
            <Warning key={text} size={13} text={text} />
          ))}
          {current && isDraft && (
            <Label size={13} color="muted">
              Restoring swaps the two.
            </Label>
          )}
        </View>
      </Tappable>
      {isDraft && <RemovedActions photo={photo} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...cardStyle, padding: 10, gap: 10 },
  summary: { flexDirection: 'row', gap: GUTTER },
  picture: { width: 104, height: 92, borderRadius: 6 },
  words: { flex: 1, gap: 2 },
});
