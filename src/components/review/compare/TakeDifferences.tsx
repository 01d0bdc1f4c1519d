import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Icon } from '@/components/shared/Icon';
import { Label } from '@/components/shared/Label';
import type { Difference } from '@/rules/review/compareTakes';
import { cardStyle } from '@/theme/metrics';

const LOOKS = {
  better: { name: 'check-circle', color: 'good' },
  worse: { name: 'warning', color: 'warning' },
  still: { name: 'remove-circle-outline', color: 'warning' },
} as const;

/** What got better or worse, in words. It takes the height that it is given, so no button moves. */
export function TakeDifferences({
  differences,
  note,
}: {
  differences: Difference[];
  note: string;
}): ReactNode {
  return (
    <View style={styles.card}>
      <ScrollView
        tabIndex={0}
        persistentScrollbar
        aria-live="polite"
        testID="take-differences"
        style={StyleSheet.absoluteFill}
        contentContainerStyle={styles.lines}
      >
        {differences.map(({ verdict, text }) => (
          <View key={text} style={styles.line}>
            <Icon {...LOOKS[verdict]} size={17} />
            <Label size={13} color={verdict === 'better' ? 'white' : 'warning'} style={styles.text}>
              {text}
            </Label>
          </View>
        ))}
        {note !== '' && (
          <Label size={13} color="detail">
            {note}
          </Label>
        )}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...cardStyle, flex: 1 },
  lines: { flexGrow: 1, justifyContent: 'center', gap: 2, paddingHorizontal: 8, paddingVertical: 4 },
  line: { flexDirection: 'row', gap: 4 },
  text: { flexShrink: 1 },
});
