import { useMemo, useState } from 'react';

/**
 * Tracks which of a list's `items` meet `viewabilityConfig`. Pass `callbackPair` to the list in
 * `viewabilityConfigCallbackPairs`.
 */
export function useVisibleIds(items, viewabilityConfig) {
  // FlashList reports only when the visible indexes change, not when other items move into them.
  const [indexes, setIndexes] = useState([]);
  const visibleIds = useMemo(
    () => indexes.flatMap((index) => items?.[index]?.id ?? []),
    [indexes, items],
  );
  const onViewableItemsChanged = ({ viewableItems }) =>
    setIndexes(viewableItems.map(({ index }) => index));
  return { visibleIds, callbackPair: { viewabilityConfig, onViewableItemsChanged } };
}
