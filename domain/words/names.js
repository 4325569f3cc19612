import { asFiller, asText, isMeaningful, isText } from './parts.js';

const CODE_IN_CAPITALS = /^\p{Lu}{2,3}$/u;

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
 * Turns into text the phrases that belong to a listed name. A name is only ever grown outwards from
 * a word that is not vocabulary, so an alias such as "Left Back Spain" captures nobody's query.
 */
export function keepListedNames(parts, isName) {
  const named = new Set();

  function grow(from, step) {
    for (let to = from + step; parts[to] && !isText(parts[to]); to += step) {
      if (!isMeaningful(parts[to])) continue;
      const run = parts.slice(Math.min(from, to), Math.max(from, to) + 1);
      if (!isName(run.flatMap(({ words }) => words))) return;
      for (const part of run) named.add(part);
    }
  }

  parts.forEach((part, at) => {
    if (!isText(part)) return;
    grow(at, -1);
    grow(at, 1);
  });
  return parts.map((part) => (named.has(part) ? asText(part) : part));
}
