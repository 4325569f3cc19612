import { useLayoutEffect } from 'react';
import { View } from 'react-native';

const isBefore = (first, second) =>
  Boolean(first.compareDocumentPosition(second) & Node.DOCUMENT_POSITION_FOLLOWING);

/**
 * Sorts the children of `container` by `data-index`. Moving an element blurs it and restarts its
 * video, so only misplaced cells move, and never the focused one.
 */
function sortCells(container) {
  const cells = [...container.children].sort(
    (first, second) => first.dataset.index - second.dataset.index,
  );
  const focusedIndex = cells.findIndex((cell) => cell.contains(document.activeElement));
  const fixedIndex = focusedIndex === -1 ? Math.floor(cells.length / 2) : focusedIndex;

  for (let index = fixedIndex - 1; index >= 0; index -= 1) {
    if (!isBefore(cells[index], cells[index + 1])) cells[index + 1].before(cells[index]);
  }
  for (let index = fixedIndex + 1; index < cells.length; index += 1) {
    if (!isBefore(cells[index - 1], cells[index])) cells[index - 1].after(cells[index]);
  }
}

/**
 * FlashList repositions a recycled cell without moving it in the DOM, whose order the Tab key and
 * screen readers follow. This cell keeps the DOM in the order of `index`.
 */
export function ListCell({ ref, index, ...props }) {
  useLayoutEffect(() => sortCells(ref.current.parentElement), [ref, index]);
  return <View ref={ref} dataSet={{ index }} {...props} />;
}
