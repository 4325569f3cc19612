import { Fragment, useImperativeHandle, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

const SCROLL_THROTTLE_MS = 100;

/**
 * An inverted `FlatList` puts its rows in the DOM in reverse, and screen readers follow that order.
 * This keeps them in visual order, and a reversed flex container anchors the scroll to the bottom.
 */
export function InvertedList({
  ref,
  data,
  keyExtractor,
  renderItem,
  ListFooterComponent,
  onEndReached,
  ...props
}) {
  const scrollViewRef = useRef(null);

  // In a reversed container, `scrollTop` is 0 at the bottom and negative above it.
  useImperativeHandle(ref, () => ({
    scrollToOffset: ({ offset, animated }) =>
      scrollViewRef.current.scrollTo({ y: -offset, animated }),
  }));

  function checkEndReached() {
    if (!scrollViewRef.current) return;
    const { scrollHeight, scrollTop, clientHeight } = scrollViewRef.current;
    const distanceFromTop = scrollHeight - clientHeight + scrollTop;
    if (distanceFromTop < clientHeight) onEndReached?.();
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      onScroll={checkEndReached}
      onContentSizeChange={checkEndReached}
      scrollEventThrottle={SCROLL_THROTTLE_MS}
      style={styles.scrollView}
      {...props}
    >
      {ListFooterComponent}
      {data.toReversed().map((item) => (
        <Fragment key={keyExtractor(item)}>{renderItem({ item })}</Fragment>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ scrollView: { flexDirection: 'column-reverse' } });
