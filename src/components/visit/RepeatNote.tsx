import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/shared/Icon';
import { Label } from '@/components/shared/Label';
import { formatMinute, formatDay } from '@/rules/shared/time';
import { isLinked } from '@/rules/visit/repeat';
import { cardStyle, GUTTER } from '@/theme/metrics';
import type { Moment } from '@/types/place.types';
import type { Visit, VisitRecord } from '@/types/visit.types';

const repeatsText = (started: Moment): string =>
  `Repeats the visit of ${formatDay(started)}, ${formatMinute(started)}`;

function noteOf(record?: VisitRecord, repeated?: Visit): string | null {
  if (!record)
    return repeated ? repeatsText({ at: repeated.createdAt, tzOffset: repeated.createdOffset }) : null;
  if (record.history?.repeated) return repeatsText(record.history.repeated.started);
  if (record.visit.repeatedVisitId === null) return null;
  return isLinked(record.visit)
    ? 'The visit that this one repeats was deleted'
    : 'No longer a repeat of the last visit';
}

/** Which visit the form repeats. Until the draft is stored there is no `record`, and that is `repeated`. */
export function RepeatNote({ record, repeated }: { record?: VisitRecord; repeated?: Visit }): ReactNode {
  const note = noteOf(record, repeated);
  if (!note) return null;
  return (
    <View style={styles.card}>
      <Icon name="history" color="detail" />
      <Label size={14} style={styles.text}>
        {note}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...cardStyle,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
  },
  text: { flex: 1 },
});
