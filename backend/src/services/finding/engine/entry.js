import { storedWordsOf } from '@levelpitch/domain/words/fold.js';

// Neither JSON nor a folded word ever holds a tab.
const SEPARATOR = '\t';

const canonical = (value = null) => (Array.isArray(value) ? value.toSorted() : value);

/**
 * A listing as one line: its time, each field as JSON, then each text as folded words. A process
 * reads a million at start-up, and this way parses only the values that it has not met before.
 */
export const entryOf = ({ fields, texts }, listing) =>
  listing &&
  [
    listing.time.getTime(),
    ...fields.map((field) => JSON.stringify(canonical(listing[field]))),
    ...texts.map((text) => storedWordsOf(listing[text] ?? '').join(' ')),
  ].join(SEPARATOR);

/** Where each cell of the entry `text.slice(start, end)` ends. The next starts one character later. */
export function findCellEnds(text, start, end) {
  const cellEnds = [];
  let offset = text.indexOf(SEPARATOR, start);
  while (offset >= 0 && offset < end) {
    cellEnds.push(offset);
    offset = text.indexOf(SEPARATOR, offset + 1);
  }
  cellEnds.push(end);
  return cellEnds;
}
