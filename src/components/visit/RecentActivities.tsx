import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/shared/Icon';
import { Label } from '@/components/shared/Label';
import { Tappable } from '@/components/shared/Tappable';
import { cardStyle, TOUCH_TARGET } from '@/theme/metrics';

interface RecentActivitiesProps {
  labels: string[];
  typed: string;
  onPick: (label: string) => void;
}

export function RecentActivities({ labels, typed, onPick }: RecentActivitiesProps): ReactNode {
  const wanted = typed.trim().toLowerCase();
  const offered = labels.filter((label) => label !== typed && label.toLowerCase().includes(wanted));
  if (offered.length === 0) return null;
  return (
    <View style={styles.list}>
      {offered.map((label) => (
        <Tappable key={label} style={styles.chip} onPress={() => onPick(label)}>
          <Icon name="history" size={18} color="detail" />
          <Label size={14} numberOfLines={1} style={styles.label}>
            {label}
          </Label>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  chip: {
    ...cardStyle,
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
  },
  label: { flexShrink: 1 },
});
