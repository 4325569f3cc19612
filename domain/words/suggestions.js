import { keyOf } from './lexicon.js';
import { inContext, suitableSense, understand } from './meaning.js';
import { isFiller } from './parts.js';

const MOST_SUGGESTIONS = 6;
// A continent is too many chips to offer one by one.
const MOST_VALUES = 5;
const ENDS_IN_SPACE = /\s$/;

// People start from the job and the level, then the place.
const INTEREST = { category: 2, level: 2, role: 2, position: 2, country: 1 };

const byPromise = (a, b) =>
  b.startsPhrase - a.startsPhrase ||
  b.isLabel - a.isLabel ||
  b.interest - a.interest ||
  a.length - b.length;

/** The senses of the phrases that `typed` could become, best first. */
function findCompletingSenses(typed, { lexicon, before, filters }) {
  const matching = lexicon.findCompletions(typed);
  if (!matching.length) return [];

  const understood = understand(before);
  return matching
    .flatMap((phrase) => {
      const startsPhrase = phrase.key.startsWith(typed);
      // After "marketing", "manager" ends that title and does not hint at "academy manager".
      if (!startsPhrase && understood.role) return [];
      const sense = suitableSense(inContext(phrase, { before, after: [], filters }), understood);
      if (!sense || sense.values.length > MOST_VALUES) return [];
      // The category that stays in the text would replace the suggested one.
      if (sense.filter === 'category' && understood.category) return [];
      return {
        sense,
        startsPhrase,
        interest: INTEREST[sense.filter] ?? 0,
        isLabel: phrase.isLabel,
        length: phrase.key.length,
      };
    })
    .sort(byPromise)
    .map(({ sense }) => sense);
}

function chipsOf(senses) {
  const chips = senses.flatMap(({ filter, values }) => values.map((value) => ({ filter, value })));
  return [...new Map(chips.map((chip) => [`${chip.filter}.${chip.value}`, chip])).values()];
}

/** The query up to the part `at`, less the filler that led to it, which alone would be text. */
function textBefore(text, parts, at) {
  const cut = parts.slice(0, at).findLastIndex((part) => !isFiller(part)) + 1;
  return text.slice(0, parts[cut].start).trim();
}

/** The chips that the end of the query could become, from as many of its last words as fit any. */
export function getSuggestions(text, { lexicon, parts, filters, understood }) {
  const gap = ENDS_IN_SPACE.test(text) ? ' ' : '';

  for (let at = Math.max(0, parts.length - lexicon.maxWordCount); at < parts.length; at++) {
    const typed = keyOf(parts.slice(at).flatMap(({ words }) => words)) + gap;
    const senses = findCompletingSenses(typed, { lexicon, before: parts.slice(0, at), filters });
    if (!senses.length) continue;
    return chipsOf(senses)
      .filter(({ filter, value }) => !understood[filter]?.includes(value))
      .slice(0, MOST_SUGGESTIONS)
      .map((chip) => ({ ...chip, text: textBefore(text, parts, at) }));
  }
  return [];
}
