import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { announce } from '@/contexts/NoticeContext';
import { useBack } from '@/hooks/shared/useBack';
import { useIsWide } from '@/hooks/shared/useIsWide';
import { palette } from '@/theme/colors';
import { columnStyle, GUTTER, onlyReadStyle, TOUCH_TARGET } from '@/theme/metrics';
import { IconButton } from './Button';
import { Label } from './Label';
import { NoticeBar } from './NoticeBar';

/** The filmstrip is the widest thing in the panel. */
const PANEL_WIDTH = 6 * TOUCH_TARGET + 8;
const RAIL_WIDTH = TOUCH_TARGET + 8;
/** A larger title would wrap, and take its second line from the photo. */
const TITLE_SCALE_BY_PHOTOS = 1.15;

interface ScreenProps {
  title: string;
  onBack?: () => void;
  headerEnd?: ReactNode;
  /** Lies under the header, from edge to edge. */
  toolbar?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Notices lie over the top of the content, so that nothing moves. For a photo, which has no control there. */
  floatsNotices?: boolean;
  /**
   * Photos get the window's whole width. In a wide window they get its whole height instead, with the header
   * and the footer in a panel beside them. Without a footer, that panel is only as wide as its buttons.
   */
  showsPhotos?: boolean;
  /** Lies between the photos and the footer, from edge to edge. Both scroll when room is short. */
  details?: ReactNode;
  children: ReactNode;
}

/** A navy screen: header, content, notices and the main actions. */
export function Screen(props: ScreenProps): ReactNode {
  const { title, onBack, headerEnd, toolbar, footer, floatsNotices, showsPhotos, details, children } = props;
  const isFocused = useIsFocused();
  const isBeside = useIsWide() && showsPhotos;
  useBack(onBack);
  useEffect(() => {
    if (isFocused) announce(title);
  }, [title, isFocused]);

  // A phone slides the screen below into view. A browser only hides it, so it is not worth drawing.
  if (Platform.OS === 'web' && !isFocused) return null;

  // Both layouts have the same parts in the same order, so that turning the phone keeps their state.
  const isRail = isBeside && !footer;
  const width = isRail ? RAIL_WIDTH : PANEL_WIDTH;
  const inPanel = isBeside && ({ width, alignSelf: 'flex-end' } as const);
  return (
    <SafeAreaView style={styles.screen} role="main">
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, !showsPhotos && columnStyle]}>
        <View style={styles.fill}>
          <View style={[styles.header, !onBack && styles.headerWithoutBack, inPanel, isRail && styles.rail]}>
            {onBack && <IconButton label="Back" icon="arrow-back" onPress={onBack} />}
            <Label
              bold
              size={isBeside ? 18 : 21}
              role="heading"
              aria-live="polite"
              maxFontSizeMultiplier={showsPhotos ? TITLE_SCALE_BY_PHOTOS : 1.5}
              style={isRail ? onlyReadStyle : styles.fill}
            >
              {title}
            </Label>
            {headerEnd}
          </View>
          {toolbar && <View style={inPanel}>{toolbar}</View>}
          <View style={isBeside ? [StyleSheet.absoluteFill, { right: width }] : styles.content}>
            <View style={styles.fill}>{children}</View>
            <NoticeBar floats={floatsNotices} />
          </View>
          {showsPhotos && (footer || details) ? (
            <ScrollView
              keyboardShouldPersistTaps="always"
              bounces={false}
              style={[!isBeside && styles.beneath, inPanel]}
              contentContainerStyle={styles.panel}
            >
              {details}
              {footer && <View style={[styles.footer, styles.compact]}>{footer}</View>}
            </ScrollView>
          ) : (
            footer && <View style={styles.footer}>{footer}</View>
          )}
        </View>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.navy },
  fill: { flex: 1 },
  content: { flex: 1, minHeight: 2 * TOUCH_TARGET },
  header: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 4,
  },
  headerWithoutBack: { paddingLeft: GUTTER + 4 },
  rail: { flexDirection: 'column' },
  beneath: { flexGrow: 0 },
  panel: { flexGrow: 1, justifyContent: 'flex-end' },
  footer: { gap: 8, paddingHorizontal: GUTTER, paddingTop: 6, paddingBottom: GUTTER },
  compact: { ...columnStyle, gap: 6, paddingTop: 2, paddingBottom: 6 },
});
