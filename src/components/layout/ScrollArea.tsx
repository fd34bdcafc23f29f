import {
  createContext,
  useCallback,
  useRef,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { clampValue } from '../../services/model/scalars';
import { SCREEN_GUTTER } from '../theme/metrics';

type ViewElement = ComponentRef<typeof View>;

const VISIBLE_MARGIN = 8;

/** Keeps a descendant scrolled into view until the returned function is called. */
export const KeepVisibleContext = createContext<(element: ViewElement) => () => void>(
  () => () => {},
);

interface ScrollAreaProps {
  /** Overrides the default gutter, vertical padding and gap of the content. */
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A vertical ScrollView that keeps its focused field visible when the keypad or keyboard opens. */
export function ScrollArea({ contentStyle, children }: ScrollAreaProps): ReactElement {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const contentRef = useRef<ViewElement>(null);
  const targetRef = useRef<ViewElement>(null);
  const visibleRange = useRef({ top: 0, height: 0 });

  const scrollToTarget = useCallback(() => {
    if (contentRef.current === null) return;
    targetRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const minOffset = top + height + VISIBLE_MARGIN - visibleRange.current.height;
      const maxOffset = top - VISIBLE_MARGIN;
      const offset = clampValue(visibleRange.current.top, minOffset, maxOffset);
      scrollViewRef.current?.scrollTo({ y: Math.max(offset, 0), animated: false });
    });
  }, []);

  const keepVisible = useCallback(
    (element: ViewElement) => {
      targetRef.current = element;
      scrollToTarget();
      return () => {
        if (targetRef.current === element) targetRef.current = null;
      };
    },
    [scrollToTarget],
  );

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      scrollEventThrottle={16}
      contentContainerStyle={styles.container}
      onScroll={event => {
        visibleRange.current.top = event.nativeEvent.contentOffset.y;
      }}
      onLayout={event => {
        visibleRange.current.height = event.nativeEvent.layout.height;
        scrollToTarget();
      }}
    >
      <View ref={contentRef} collapsable={false} style={[styles.content, contentStyle]}>
        <KeepVisibleContext value={keepVisible}>{children}</KeepVisibleContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: 12, paddingHorizontal: SCREEN_GUTTER, paddingVertical: 16 },
});
