import { LISTS, NUMERIC_FILTERS } from '../finding/filters.js';
import { countriesIn } from '../vocabulary/countries.js';
import { wordsOf } from './fold.js';

const ALL_FILTERS = new Set(Object.values(LISTS).flatMap(({ filters }) => filters));

export const FILTERS = [...ALL_FILTERS].filter((filter) => !NUMERIC_FILTERS.includes(filter));

const CHOICE = /\{([^{}]*)\}/;
const ACRONYM = /[(（].*/;

export const keyOf = (words) => words.join(' ');

function spellingsOf(pattern) {
  const choices = pattern.match(CHOICE)?.[1].split(',');
  return choices?.flatMap((choice) => spellingsOf(pattern.replace(CHOICE, choice))) ?? [pattern];
}

/** "wing-back{,s}" stands for "wing back", "wingback" and their plurals. */
const keysOf = (patterns = []) =>
  patterns
    .flatMap((pattern) => spellingsOf(pattern.replaceAll('-', '{ ,}')))
    .map((spelling) => keyOf(wordsOf(spelling)));

const senseOf = (filter, values) => ({
  filter,
  values: filter === 'country' ? countriesIn(values.split(' ')) : values.split(' '),
});

/** From `[filter, { values: patterns }]` pairs to each phrase's senses, in the order given. */
function sensesByKey(groups) {
  const senses = new Map();
  for (const [filter, group = {}] of groups) {
    for (const [values, patterns] of Object.entries(group)) {
      const sense = senseOf(filter, values);
      for (const key of new Set(keysOf([patterns].flat()))) {
        senses.set(key, [...(senses.get(key) ?? []), sense]);
      }
    }
  }
  return senses;
}

function labelGroups({ vocabulary, countries }) {
  const continents = Object.entries(vocabulary.confederation).map(([code, label]) => [
    code,
    label.replace(ACRONYM, ''),
  ]);
  return [
    ...FILTERS.map((filter) => [filter, vocabulary[filter]]),
    ['position', vocabulary.positionShort],
    ['country', { ...countries, ...Object.fromEntries(continents) }],
  ];
}

function phrasesOf(locale) {
  const { filters, filler, movesTo, ambiguous, onlySuggested } = locale.synonyms;
  const labels = sensesByKey(labelGroups(locale));
  const synonyms = sensesByKey(Object.entries(filters));
  const marked = Object.entries({
    isFiller: [...filler, ...movesTo.before, ...movesTo.after],
    precedesDestination: movesTo.before,
    followsDestination: movesTo.after,
    isAmbiguous: ambiguous,
    isOnlySuggested: onlySuggested,
  }).map(([mark, patterns]) => ({ mark, keys: new Set(keysOf(patterns)) }));

  const all = [...labels.keys(), ...synonyms.keys(), ...marked.flatMap(({ keys }) => [...keys])];
  return [...new Set(all)].map((key) => ({
    key,
    senses: synonyms.get(key) ?? labels.get(key) ?? [],
    isLabel: labels.has(key),
    ...Object.fromEntries(marked.map(({ mark, keys }) => [mark, keys.has(key)])),
  }));
}

/** A phrase is completed from its first word, and a label also from each later one. */
function completionsOf(phrase) {
  const words = phrase.key.split(' ');
  return (phrase.isLabel ? words : [phrase.key]).map((_word, at) => ({
    phrase,
    ending: keyOf(words.slice(at)),
  }));
}

/**
 * The phrases of some locales, each `{ vocabulary, countries, synonyms }`. Where two locales share
 * a phrase, the earlier one's meaning wins.
 */
export function buildLexicon(locales) {
  const phrases = new Map();
  for (const phrase of locales.flatMap(phrasesOf)) {
    if (!phrases.has(phrase.key)) phrases.set(phrase.key, phrase);
  }

  const completionsByInitial = {};
  for (const completion of [...phrases.values()].flatMap(completionsOf)) {
    (completionsByInitial[completion.ending[0]] ??= []).push(completion);
  }

  const mostWords = Math.max(...new Set([...phrases.keys()].map((key) => key.split(' ').length)));
  return { phrases, completionsByInitial, mostWords };
}
