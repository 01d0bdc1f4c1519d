import { createContext, useContext, useRef, type ReactNode, type RefObject } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GUTTER } from '@/theme/metrics';

type Part = RefObject<View | null>;

interface KeepInView {
  /** Scrolls to `part` now, and again whenever the keyboard or the content changes size. */
  keep: (part: Part) => void;
  release: (part: Part) => void;
}

// Outside a scrolling body, as in a footer, a part is always in view.
const KeepInViewContext = createContext<KeepInView>({ keep() {}, release() {} });

export const useKeepInView = (): KeepInView => useContext(KeepInViewContext);

export function ScrollingBody({ children }: { children: ReactNode }): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const kept = useRef<Part>(null);
  const shown = useRef({ top: 0, height: 0 });

  const reveal = (): void => {
    if (!content.current) return;
    kept.current?.current?.measureLayout(content.current, (_left, top, _width, height) => {
      // Of a part too tall to fit, the end shows: the problem is there, and usually the caret.
      const y = Math.max(Math.min(shown.current.top, top), top + height + GUTTER - shown.current.height);
      if (y !== shown.current.top) scroller.current?.scrollTo({ y, animated: false });
    });
  };
  const keepInView: KeepInView = {
    keep(part) {
      kept.current = part;
      reveal();
    },
    release(part) {
      if (kept.current === part) kept.current = null;
    },
  };

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.fill}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => void (shown.current.top = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => {
        shown.current.height = nativeEvent.layout.height;
        reveal();
      }}
      onContentSizeChange={reveal}
    >
      <View ref={content} collapsable={false} style={styles.body}>
        <KeepInViewContext value={keepInView}>{children}</KeepInViewContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  body: { flexGrow: 1, gap: GUTTER, padding: GUTTER },
});
