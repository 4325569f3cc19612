import { createContext, use, useCallback, useRef } from 'react';
import { ScrollView } from 'react-native';
import { KEYBOARD_SCROLL_PROPS } from '../../constants/keyboard';
import { space } from '../../constants/theme';

const ScrollToViewContext = createContext(null);

/** Returns a function that scrolls the nearest `ScrollArea` to one of its descendant views. */
export const useScrollToView = () => use(ScrollToViewContext);

/** A keyboard-focusable `ScrollView` whose controls respond while the keyboard is open. */
export function ScrollArea(props) {
  const scrollViewRef = useRef(null);

  const scrollToView = useCallback((view) => {
    const scrollView = scrollViewRef.current;
    view.measureLayout(scrollView.getInnerViewRef(), (_left, top) =>
      scrollView.scrollTo({ y: Math.max(0, top - space.lg), animated: false }),
    );
  }, []);

  return (
    <ScrollToViewContext value={scrollToView}>
      <ScrollView ref={scrollViewRef} tabIndex={0} {...KEYBOARD_SCROLL_PROPS} {...props} />
    </ScrollToViewContext>
  );
}
