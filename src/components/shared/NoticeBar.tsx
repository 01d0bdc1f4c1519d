import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCurrentNotice, useNotices } from '@/contexts/NoticeContext';
import { palette } from '@/theme/colors';
import { GUTTER, RADIUS, TOUCH_TARGET } from '@/theme/metrics';
import { IconButton } from './Button';
import { Label } from './Label';
import { Tappable } from './Tappable';

/** Takes room of its own, so that it hides nothing. */
export function NoticeBar(): ReactNode {
  const notice = useCurrentNotice();
  const { dismiss } = useNotices();
  const isFocused = useIsFocused();
  const undo = (): void => {
    dismiss();
    notice?.undo?.();
  };
  return (
    <View aria-live="polite">
      {notice && isFocused && (
        <View style={styles.bar} role="alert">
          <Label size={14} color="navy" style={styles.message}>
            {notice.message}
          </Label>
          {notice.undo && (
            <Tappable onPress={undo} style={styles.undo}>
              <Label bold size={16} color="teal">
                Undo
              </Label>
            </Tappable>
          )}
          <IconButton label="Dismiss" icon="close" color="mutedOnPaper" onPress={dismiss} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: GUTTER,
    marginTop: 6,
    borderRadius: RADIUS,
    backgroundColor: palette.paper,
  },
  message: { flex: 1, paddingLeft: 14, paddingVertical: 4 },
  undo: { minHeight: TOUCH_TARGET, paddingHorizontal: 14, justifyContent: 'center' },
});
