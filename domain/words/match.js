import { isUnspaced, wordsOf } from './fold.js';

const SHORTEST_FORGIVEN = 5;
// A code or a year with one wrong character is another valid one.
const DIGIT = /\d/;

/** What typed text asks for: runs of folded words. Only unspaced characters share a run. */
export function runsOf(text) {
  const runs = [];
  for (const piece of text.split(/\s+/)) {
    wordsOf(piece).forEach((word, at, words) => {
      if (at > 0 && isUnspaced(word) && isUnspaced(words[at - 1])) runs.at(-1).push(word);
      else runs.push([word]);
    });
  }
  return [...new Map(runs.map((run) => [run.join(), run])).values()];
}

export const isStartOf = (typed, word) => word.startsWith(typed);

/** As `isStartOf`, but in a longer word one letter may be wrong, extra, missing or swapped. */
export function isNearlyStartOf(typed, word) {
  let at = 0;
  while (at < typed.length && typed[at] === word[at]) at++;
  if (at === typed.length) return true;
  if (typed.length < SHORTEST_FORGIVEN || DIGIT.test(typed)) return false;

  const isSwap = typed[at] === word[at + 1] && typed[at + 1] === word[at];
  return (
    restAgrees(typed, at + 1, word, at + 1) ||
    restAgrees(typed, at + 1, word, at) ||
    restAgrees(typed, at, word, at + 1) ||
    (isSwap && restAgrees(typed, at + 2, word, at + 2))
  );
}

function restAgrees(typed, from, word, wordFrom) {
  for (let step = 0; from + step < typed.length; step++) {
    if (typed[from + step] !== word[wordFrom + step]) return false;
  }
  return true;
}
