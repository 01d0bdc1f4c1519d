import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/shared/Button';
import { Label } from '@/components/shared/Label';
import { Pill } from '@/components/shared/Pill';
import { Tappable } from '@/components/shared/Tappable';
import { MAX_PHOTOS } from '@/constants/limits';
import { formatDay, formatMinute } from '@/rules/shared/time';
import { subjectOf, titleOf } from '@/rules/visit/visitTitle';
import { cardStyle, TOUCH_TARGET } from '@/theme/metrics';
import type { VisitSummary } from '@/types/visit.types';

interface VisitCardProps {
  visit: VisitSummary;
  onOpen: (visit: VisitSummary) => void;
  onDelete: (visit: VisitSummary) => void;
}

export const VisitCard = memo(function VisitCard({ visit, onOpen, onDelete }: VisitCardProps): ReactNode {
  const created = { at: visit.createdAt, tzOffset: visit.createdOffset };
  const isDraft = visit.status === 'draft';
  return (
    <View>
      <Tappable
        testID="visit-card"
        style={styles.card}
        onPress={() => onOpen(visit)}
        onLongPress={() => onDelete(visit)}
      >
        <Label bold size={18} numberOfLines={2}>
          {titleOf(visit)}
        </Label>
        {subjectOf(visit).map((line, index) => (
          <Label key={index} numberOfLines={2}>
            {line}
          </Label>
        ))}
        <Label size={14} color="muted" numberOfLines={2}>
          {visit.firstAddress ?? 'No address'}
        </Label>
        <View style={styles.facts}>
          <Pill tone={isDraft ? 'warning' : 'good'}>{isDraft ? 'Draft' : 'Finalized'}</Pill>
          <Label size={14} color="detail">{`${visit.photoCount}/${MAX_PHOTOS}`}</Label>
          <Label size={14} color="detail">{`${formatDay(created)} ${formatMinute(created)}`}</Label>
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
  card: { ...cardStyle, padding: 16, paddingRight: TOUCH_TARGET, gap: 6 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 12 },
  remove: { position: 'absolute', top: 4, right: 2 },
});
