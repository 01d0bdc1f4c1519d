import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsSpaceLow } from '@/hooks/shared/useIsSpaceLow';
import { palette } from '@/theme/colors';
import { GUTTER } from '@/theme/metrics';
import { Warning } from './Warning';

export function LowSpaceWarning(): ReactNode {
  if (!useIsSpaceLow()) return null;
  return (
    <View style={styles.bar} role="status">
      <Warning size={13} text="Storage is almost full. Free up space, or photos may not be saved." />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: GUTTER, paddingVertical: 4, backgroundColor: palette.navy },
});
