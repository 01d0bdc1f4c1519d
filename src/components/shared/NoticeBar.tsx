import { useIsFocused, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { UNDO_SCREENS, useCurrentNotice, useNotices } from '@/contexts/NoticeContext';
import { palette } from '@/theme/colors';
import { GUTTER, SLIM_NOTICE_HEIGHT, textSize, TOUCH_TARGET } from '@/theme/metrics';
import { IconButton } from './Button';
import { Label } from './Label';
import { Tappable } from './Tappable';

const SLIM_TEXT = { size: 13, maxFontSizeMultiplier: 1.5 };

/** Takes room of its own, so that it hides nothing. One that `floats` is slim, and moves nothing instead. */
export function NoticeBar({ floats }: { floats?: boolean }): ReactNode {
  const notice = useCurrentNotice();
  const { dismiss } = useNotices();
  const isFocused = useIsFocused();
  // A change can be stored, and told, after its screen was left.
  const belongsHere = UNDO_SCREENS.includes(useRoute().name) || !notice?.undo;
  const undo = (): void => {
    dismiss();
    notice?.undo?.();
  };
  return (
    <View aria-live="polite" style={floats && styles.floating}>
      {notice && isFocused && belongsHere && (
        <View style={[styles.bar, !floats && styles.inFlow]} role="alert">
          <Label
            bold
            color="navy"
            {...(floats ? SLIM_TEXT : { size: 14 })}
            style={[styles.message, floats && styles.slim]}
          >
            {notice.message}
          </Label>
          <View style={[styles.buttons, floats && styles.overhanging]}>
            {notice.undo && (
              <Tappable onPress={undo} style={styles.undo}>
                <Label bold size={16} color="navy" maxFontSizeMultiplier={1.5} style={styles.link}>
                  Undo
                </Label>
              </Tappable>
            )}
            <IconButton label="Dismiss" icon="close" color="navy" onPress={dismiss} />
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  floating: { position: 'absolute', top: 0, left: 0, right: 0 },
  bar: { flexDirection: 'row', alignItems: 'center', paddingRight: 4, backgroundColor: palette.detail },
  inFlow: { marginTop: 6 },
  message: { flex: 1, paddingLeft: GUTTER + 4, paddingVertical: 4 },
  // Two lines fit the slim bar.
  slim: { paddingVertical: 2, lineHeight: textSize(15, SLIM_TEXT.maxFontSizeMultiplier) },
  buttons: { flexDirection: 'row' },
  // The buttons keep a thumb's height in a bar that is lower.
  overhanging: { marginVertical: (SLIM_NOTICE_HEIGHT - TOUCH_TARGET) / 2 },
  undo: { minHeight: TOUCH_TARGET, paddingHorizontal: GUTTER, justifyContent: 'center' },
  link: { textDecorationLine: 'underline' },
});
