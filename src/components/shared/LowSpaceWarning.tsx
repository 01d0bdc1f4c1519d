import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsSpaceLow } from '@/hooks/shared/useIsSpaceLow';
import { useSpaceAdvice } from '@/hooks/shared/useSpaceAdvice';
import { palette } from '@/theme/colors';
import { GUTTER } from '@/theme/metrics';
import { Warning } from './Warning';

const ALMOST_FULL = 'Storage is almost full. Free up space, or photos may not be saved.';

export function LowSpaceWarning(): ReactNode {
  const isLow = useIsSpaceLow();
  const advice = useSpaceAdvice(isLow);
  if (!isLow) return null;
  return (
    <View style={styles.bar} role="status">
      <Warning size={13} text={advice ? `${ALMOST_FULL} ${advice}` : ALMOST_FULL} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: GUTTER, paddingVertical: 4, backgroundColor: palette.navy },
});
