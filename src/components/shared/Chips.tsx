import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { cardStyle, TOUCH_TARGET } from '@/theme/metrics';
import { Label } from './Label';
import { Tappable } from './Tappable';

interface ChipsProps {
  /** Recent entries, the latest first. */
  labels: string[];
  typed: string;
  onPick: (label: string) => void;
}

/** Offers, in one row, the recent entries that match what has been typed. */
export function Chips({ labels, typed, onPick }: ChipsProps): ReactNode {
  const wanted = typed.trim().toLowerCase();
  const offered = labels.filter((label) => label !== typed && label.toLowerCase().includes(wanted));
  if (offered.length === 0) return null;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      {offered.map((label) => (
        <Tappable key={label} style={styles.chip} onPress={() => onPick(label)}>
          <Label size={14} numberOfLines={1}>
            {label}
          </Label>
        </Tappable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0 },
  chips: { gap: 8 },
  chip: {
    ...cardStyle,
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: 240,
    justifyContent: 'center',
    paddingHorizontal: 12,
  },
});
