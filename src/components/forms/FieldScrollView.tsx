import { createContext, useCallback, useRef, useState } from 'react';
import type { ReactElement, RefObject } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { ScrollViewProps } from 'react-native';
import { spacing } from '../../theme';

type ViewRef = RefObject<View | null>;

/** Scrolls a view into the viewport. Its identity changes with the height of the viewport. */
export const ScrollIntoViewContext = createContext<(viewRef: ViewRef) => void>(
  () => undefined,
);

const SCROLL_MARGIN = spacing.md;

/** A `ScrollView` whose `Field`s can scroll themselves into view. */
export function FieldScrollView({
  contentContainerStyle,
  children,
  ...props
}: ScrollViewProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const offsetRef = useRef(0);
  const [viewportHeight, setViewportHeight] = useState(Infinity);

  const scrollIntoView = useCallback(
    (viewRef: ViewRef) =>
      viewRef.current?.measureLayout(
        contentRef.current as View,
        (_x, y, _width, height) => {
          const minOffset = y + height + SCROLL_MARGIN - viewportHeight;
          const maxOffset = Math.max(0, y - SCROLL_MARGIN);
          const offset = Math.min(
            Math.max(offsetRef.current, minOffset),
            maxOffset,
          );
          if (offset !== offsetRef.current) {
            scrollRef.current?.scrollTo({ y: offset });
          }
        },
      ),
    [viewportHeight],
  );

  return (
    <ScrollView
      {...props}
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      indicatorStyle="white"
      contentContainerStyle={styles.grow}
      scrollEventThrottle={16}
      onScroll={event => {
        offsetRef.current = event.nativeEvent.contentOffset.y;
      }}
      onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
    >
      <View ref={contentRef} collapsable={false} style={contentContainerStyle}>
        <ScrollIntoViewContext value={scrollIntoView}>
          {children}
        </ScrollIntoViewContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
});
