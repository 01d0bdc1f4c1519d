import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/shared/Icon';
import { Label } from '@/components/shared/Label';
import type { Difference } from '@/rules/review/compareTakes';
import { cardStyle } from '@/theme/metrics';

const LOOKS = {
  worse: { icon: { name: 'warning', color: 'warning' }, color: 'warning' },
  still: { icon: { name: 'remove-circle-outline', color: 'warning' }, color: 'warning' },
  better: { icon: { name: 'check-circle', color: 'good' }, color: 'white' },
  note: { icon: null, color: 'detail' },
} as const;

/** What got better or worse, in words. It grows with them, so that none is out of sight. */
export function TakeDifferences({ differences }: { differences: Difference[] }): ReactNode {
  return (
    <View aria-live="polite" testID="take-differences" style={styles.card}>
      {differences.map(({ verdict, text }) => {
        const { icon, color } = LOOKS[verdict];
        return (
          <View key={text} style={styles.line}>
            {icon && <Icon {...icon} size={17} />}
            <Label size={13} color={color} maxFontSizeMultiplier={1.5} style={styles.text}>
              {text}
            </Label>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...cardStyle,
    flexGrow: 1,
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 8,
    paddingVertical: 4,
  },
  line: { flexDirection: 'row', gap: 4 },
  text: { flexShrink: 1 },
});
