import { storedWordsOf } from '@levelpitch/domain/words/fold.js';

// Neither JSON nor a folded word ever holds a tab.
export const CELL_SEPARATOR = '\t';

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
  ].join(CELL_SEPARATOR);

/** The offset in `text` at which a cell ends. The next cell starts one character later. */
export function findCellEnd(text, cellStart, entryEnd) {
  const offset = text.indexOf(CELL_SEPARATOR, cellStart);
  return offset >= 0 && offset < entryEnd ? offset : entryEnd;
}
