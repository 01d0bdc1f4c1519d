import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Warning } from '@/components/shared/Warning';
import { lastVisitWarnings } from '@/rules/review/sameSite';
import { columnStyle, GUTTER } from '@/theme/metrics';
import type { VisitRecord } from '@/types/visit.types';

export function LastVisitWarnings({ record }: { record: VisitRecord }): ReactNode {
  const warnings = lastVisitWarnings(record);
  if (warnings.length === 0) return null;
  return (
    <View style={styles.lines}>
      {warnings.map((text) => (
        <Warning key={text} text={text} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { ...columnStyle, gap: 4, paddingHorizontal: GUTTER, paddingVertical: 4 },
});
