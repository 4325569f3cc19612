import { createHash } from 'node:crypto';

const WORD_LENGTH = 12;
const CONSONANTS = 'bcdfghjklmnpqrstvwxz';

/** A word that is too unlike any other for search to match it by prefix or as a typo. */
function deriveUniqueWord(label) {
  const bytes = createHash('sha256').update(label).digest().subarray(0, WORD_LENGTH);
  return [...bytes].map((byte) => CONSONANTS[byte % CONSONANTS.length]).join('');
}

/** The private values of the fixture. Exactly the viewers in `visibleTo` must receive each. */
export function createMarkerRegistry() {
  const entries = [];

  /** Registers an existing `value`, such as an id, and returns it. */
  function addValue(label, value, visibleTo) {
    entries.push({ label, value, visibleTo, exceptions: [], isText: false });
    return value;
  }

  /** Registers and returns a unique word to store in a text field. */
  function createText(label, visibleTo) {
    const value = deriveUniqueWord(label);
    entries.push({ label, value, visibleTo, exceptions: [], isText: true });
    return value;
  }

  /** Requires the marker `label` to reach `viewerNames` too, by routes that match `routePattern` only. */
  function allowViewers(label, viewerNames, routePattern) {
    const marker = entries.find((entry) => entry.label === label);
    marker.exceptions.push({ viewerNames, routePattern });
  }

  return { entries, addValue, createText, allowViewers };
}

export const isDisclosureAllowed = (marker, { viewerName, source }) =>
  marker.visibleTo.includes(viewerName) ||
  marker.exceptions.some(
    ({ viewerNames, routePattern }) =>
      viewerNames.includes(viewerName) && routePattern.test(source),
  );

export const listExpectedRecipients = (marker) => [
  ...marker.visibleTo,
  ...marker.exceptions.flatMap(({ viewerNames }) => viewerNames),
];
