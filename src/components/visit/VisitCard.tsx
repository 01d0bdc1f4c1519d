import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/shared/Button';
import { Label } from '@/components/shared/Label';
import { Pill } from '@/components/shared/Pill';
import { Tappable } from '@/components/shared/Tappable';
import { MAX_PHOTOS } from '@/constants/limits';
import { startOf, statusOf, subjectOf, titleOf } from '@/rules/visit/visitTitle';
import { cardStyle, textScale, TOUCH_TARGET } from '@/theme/metrics';
import type { VisitSummary } from '@/types/visit.types';

interface VisitCardProps {
  visit: VisitSummary;
  onOpen: (visit: VisitSummary) => void;
  onDelete: (visit: VisitSummary) => void;
}

export const VisitCard = memo(function VisitCard({ visit, onOpen, onDelete }: VisitCardProps): ReactNode {
  // One line each lets four cards fit a small phone. Of large text, one line would say too little.
  const lines = textScale() > 1.2 ? 2 : 1;
  return (
    <View>
      <Tappable
        testID="visit-card"
        style={styles.card}
        onPress={() => onOpen(visit)}
        onLongPress={() => onDelete(visit)}
      >
        <Label bold size={17} numberOfLines={lines} style={styles.besideBin}>
          {titleOf(visit)}
        </Label>
        <View style={[styles.besideBin, lines === 1 && styles.subject]}>
          {subjectOf(visit).map((text, index, { length }) => (
            <Label
              key={index}
              size={13}
              numberOfLines={lines}
              style={index < length - 1 ? styles.yielding : styles.whole}
            >
              {text}
            </Label>
          ))}
        </View>
        <Label size={13} color="muted" numberOfLines={lines}>
          {visit.firstAddress ?? 'No address'}
        </Label>
        <View style={styles.facts}>
          <Pill tone={visit.status === 'draft' ? 'warning' : 'good'}>{statusOf(visit)}</Pill>
          <Label size={13} color="detail">{`${visit.photoCount}/${MAX_PHOTOS}`}</Label>
          <Label size={13} color="detail">
            {startOf(visit)}
          </Label>
        </View>
      </Tappable>
      <IconButton
        label={`Remove ${titleOf(visit)}`}
        icon="delete-outline"
        color="muted"
        style={styles.remove}
        onPress={() => onDelete(visit)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  card: { ...cardStyle, paddingHorizontal: 12, paddingVertical: 6, gap: 1 },
  besideBin: { marginRight: TOUCH_TARGET - 16 },
  subject: { flexDirection: 'row', gap: 10 },
  // The activity gives way, since accounts are told apart by their last digits.
  yielding: { flexShrink: 1 },
  whole: { flexShrink: 0, maxWidth: '100%' },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 12, marginTop: 2 },
  remove: { position: 'absolute', top: 0, right: 0 },
});
