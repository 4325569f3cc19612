import { FlatList } from 'react-native';

const INITIAL_ROW_COUNT = 20;
// A new item scrolls into view only if the reader is already near the bottom.
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

/** A `FlatList` whose first item is at the bottom. */
export const InvertedList = (props) => (
  <FlatList
    inverted
    initialNumToRender={INITIAL_ROW_COUNT}
    maintainVisibleContentPosition={SCROLL_ANCHOR}
    // Android's default detaches rows, after which their text cannot be selected.
    removeClippedSubviews={false}
    {...props}
  />
);
