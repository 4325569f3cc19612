import { isUnspaced } from './fold.js';
import { asFiller, asText, isMeaningful, isText } from './parts.js';

// "ST", or the "A" of "with A licence".
const CODE_IN_CAPITALS = /^\p{Lu}{2,3}$| \p{Lu} /u;

/**
 * Settles the phrases that are also names or everyday words: "st" is a striker in "pro st" and as
 * "ST", but text alone or in "st pauli".
 */
export function settleAmbiguous(parts, text) {
  const isDoubtful = ({ phrase, start, end }) =>
    phrase?.isAmbiguous && !CODE_IN_CAPITALS.test(text.slice(start, end));
  const hasSureWord = parts.some((part) => !isText(part) && !isDoubtful(part));
  const isBesideText = (at) => [parts[at - 1], parts[at + 1]].filter(Boolean).some(isText);

  return parts.map((part, at) => {
    if (!isDoubtful(part)) return part;
    if (part.phrase.isFiller) return asFiller(part);
    return hasSureWord && !isBesideText(at) ? part : asText(part);
  });
}

/**
 * Whether `part` can start or end a name. Filler qualifies only in a script without spaces, where a
 * particle is also a syllable of names: "이" in "이하은".
 */
const canBeNameBoundary = (part) => isMeaningful(part) || isUnspaced(part.words[0]);

/**
 * Converts to text the `parts` that belong to a listed name. A match extends only from a part that
 * is not vocabulary, so a name such as "Left Back Spain" never overrides a query's filters.
 */
export function keepListedNames(parts, isName) {
  const named = new Set();

  function extendName(from, step) {
    for (let to = from + step; parts[to] && !isText(parts[to]); to += step) {
      if (!canBeNameBoundary(parts[to])) continue;
      const run = parts.slice(Math.min(from, to), Math.max(from, to) + 1);
      if (!isName(run)) return;
      for (const part of run) named.add(part);
    }
  }

  parts.forEach((part, at) => {
    if (!isText(part)) return;
    extendName(at, -1);
    extendName(at, 1);
  });
  return parts.map((part) => (named.has(part) ? asText(part) : part));
}
