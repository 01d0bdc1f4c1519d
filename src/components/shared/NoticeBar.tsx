import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCurrentNotice, useNotices } from '@/contexts/NoticeContext';
import { palette } from '@/theme/colors';
import { GUTTER, RADIUS, TOUCH_TARGET } from '@/theme/metrics';
import { Label } from './Label';
import { Tappable } from './Tappable';

/** Floats at the bottom of its parent. Taps pass through it, except on Undo. */
export function NoticeBar(): ReactNode {
  const notice = useCurrentNotice();
  const { dismiss } = useNotices();
  const isFocused = useIsFocused();
  const undo = (): void => {
    dismiss();
    notice?.undo?.();
  };
  return (
    <View style={styles.anchor} aria-live="polite">
      {notice && isFocused && (
        <View style={styles.bar} role="alert">
          <Label color="navy" style={styles.message}>
            {notice.message}
          </Label>
          {notice.undo && (
            <Tappable onPress={undo} style={styles.undo}>
              <Label bold size={16} color="teal">
                Undo
              </Label>
            </Tappable>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', left: GUTTER, right: GUTTER, bottom: 4, pointerEvents: 'box-none' },
  bar: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS,
    backgroundColor: palette.paper,
    boxShadow: `0 1px 6px ${palette.scrim}`,
    pointerEvents: 'box-none',
  },
  message: { flex: 1, paddingHorizontal: 14, paddingVertical: 8, pointerEvents: 'none' },
  undo: { minHeight: TOUCH_TARGET, paddingHorizontal: 18, justifyContent: 'center' },
});
