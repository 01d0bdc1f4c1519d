import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { announce } from '@/contexts/NoticeContext';
import { useBack } from '@/hooks/shared/useBack';
import { palette } from '@/theme/colors';
import { GUTTER, TOUCH_TARGET } from '@/theme/metrics';
import { IconButton } from './Button';
import { Label } from './Label';
import { NoticeBar } from './NoticeBar';

interface ScreenProps {
  title: string;
  onBack?: () => void;
  headerEnd?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Notices lie over the top of the content, so that nothing moves. For a photo, which has no control there. */
  floatsNotices?: boolean;
  children: ReactNode;
}

/** A navy screen: header, content, notices and the main actions. */
export function Screen({
  title,
  onBack,
  headerEnd,
  footer,
  floatsNotices,
  children,
}: ScreenProps): ReactNode {
  const isFocused = useIsFocused();
  useBack(onBack);
  useEffect(() => {
    if (isFocused) announce(title);
  }, [title, isFocused]);

  // A phone slides the screen below into view. A browser only hides it, so it is not worth drawing.
  if (Platform.OS === 'web' && !isFocused) return null;
  return (
    <SafeAreaView style={styles.screen} role="main">
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={[styles.header, !onBack && styles.headerWithoutBack]}>
          {onBack && <IconButton label="Back" icon="arrow-back" onPress={onBack} />}
          <Label
            bold
            size={21}
            role="heading"
            aria-live="polite"
            maxFontSizeMultiplier={1.5}
            style={styles.fill}
          >
            {title}
          </Label>
          {headerEnd}
        </View>
        <View style={styles.fill}>
          <View style={styles.fill}>{children}</View>
          <NoticeBar floats={floatsNotices} />
        </View>
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.navy },
  fill: { flex: 1 },
  header: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 4,
  },
  headerWithoutBack: { paddingLeft: GUTTER + 4 },
  footer: { gap: 8, paddingHorizontal: GUTTER, paddingTop: 6, paddingBottom: GUTTER },
});
