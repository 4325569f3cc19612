import { useIsFocused } from 'expo-router';
import { useWindowEvent } from '../../hooks/useWindowEvent';

const INDEX_OFFSETS = { ArrowDown: 1, ArrowUp: -1 };

/** Ctrl+K or Cmd+K focuses the search field, and the arrow keys move the selection. */
export function useListKeys({ fieldRef, listRef, items = [], selectedId, select }) {
  const isFocused = useIsFocused();

  useWindowEvent('keydown', (event) => {
    const { key, target } = event;
    const isSearchFocused = target === fieldRef.current;
    if (!isFocused || (!isSearchFocused && target.closest('input, textarea, select, [aria-modal]')))
      return;

    if (key === 'k' && (event.ctrlKey || event.metaKey)) {
      event.preventDefault();
      fieldRef.current.focus();
    }

    const index = items.findIndex(({ id }) => id === selectedId) + INDEX_OFFSETS[key];
    if (select && items[index]) {
      event.preventDefault();
      select(items[index]);
      listRef.current.scrollToIndex({ index, viewPosition: 0.5 });
    }
  });
}
