import { LISTS, NUMERIC_FILTERS } from '../finding/filters.js';
import { countriesIn } from '../vocabulary/countries.js';
import { wordsOf } from './fold.js';

export const ALL_FILTERS = [...new Set(Object.values(LISTS).flatMap(({ filters }) => filters))];

export const FILTERS = ALL_FILTERS.filter((filter) => !NUMERIC_FILTERS.includes(filter));

const PATTERN_TOKEN = /[{},]|[^{},]+/g;
const ACRONYM = /[(（].*/;

export const keyOf = (words) => words.join(' ');

/** Expands the braces of `pattern`, which may nest, as a shell does. */
function expandBraces(pattern) {
  const openGroups = [];
  let spellings = [''];
  for (const token of pattern.match(PATTERN_TOKEN) ?? []) {
    const group = openGroups.at(-1);
    if (token === '{') {
      openGroups.push({ prefixes: spellings, alternatives: [] });
    } else if (token === ',' && group) {
      group.alternatives.push(...spellings);
      spellings = group.prefixes;
    } else if (token === '}' && group) {
      spellings = openGroups.pop().alternatives.concat(spellings);
    } else {
      spellings = spellings.map((prefix) => prefix + token);
    }
  }
  return spellings;
}

/** "wing-back{,s}" stands for "wing back", "wingback" and their plurals. */
function expandKeys(patterns = []) {
  const keys = new Set();
  for (const pattern of patterns) {
    const spellings = expandBraces(pattern.replaceAll('-', '{ ,}'));
    for (const spelling of spellings) keys.add(keyOf(wordsOf(spelling)));
  }
  return keys;
}

const senseOf = (filter, values) => ({
  filter,
  values: filter === 'country' ? countriesIn(values.split(' ')) : values.split(' '),
});

/** From `[filter, { values: patterns }]` pairs to each phrase's senses, in the order given. */
function groupSensesByKey(groups) {
  const senses = new Map();
  for (const [filter, group = {}] of groups) {
    for (const [values, patterns] of Object.entries(group)) {
      const ownSenses = [senseOf(filter, values)];
      for (const key of expandKeys([patterns].flat())) {
        senses.set(key, senses.get(key)?.concat(ownSenses) ?? ownSenses);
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

/** The phrases of `locale`, which is `{ vocabulary, countries, synonyms }`. */
function listPhrases(locale) {
  const { filters, filler, movesTo, or, ambiguous, onlySuggested } = locale.synonyms;
  const labels = groupSensesByKey(labelGroups(locale));
  const synonyms = groupSensesByKey(Object.entries(filters));
  const precedingKeys = expandKeys(movesTo.before);
  const followingKeys = expandKeys(movesTo.after);
  const originKeys = expandKeys(movesTo.origin);
  const orKeys = expandKeys(or);
  const fillerKeys = new Set([
    ...expandKeys(filler),
    ...precedingKeys,
    ...followingKeys,
    ...originKeys,
    ...orKeys,
  ]);
  const ambiguousKeys = expandKeys(ambiguous);
  const suggestedKeys = expandKeys(onlySuggested);

  const keys = [
    ...labels.keys(),
    ...synonyms.keys(),
    ...fillerKeys,
    ...ambiguousKeys,
    ...suggestedKeys,
  ];
  return [...new Set(keys)].map((key) => ({
    key,
    senses: synonyms.get(key) ?? labels.get(key) ?? [],
    isLabel: labels.has(key),
    isFiller: fillerKeys.has(key),
    precedesDestination: precedingKeys.has(key),
    followsDestination: followingKeys.has(key),
    marksOrigin: originKeys.has(key),
    isOr: orKeys.has(key),
    isAmbiguous: ambiguousKeys.has(key),
    isOnlySuggested: suggestedKeys.has(key),
  }));
}

/** The index of one locale's phrases. */
export function buildLexicon(locale) {
  const lexicon = { phrases: new Map(), phrasesByInitial: {}, maxWordCount: 0 };
  for (const phrase of listPhrases(locale)) {
    const words = phrase.key.split(' ');
    const initials = phrase.isLabel ? new Set(words.map((word) => word[0])) : [phrase.key[0]];
    for (const initial of initials) (lexicon.phrasesByInitial[initial] ??= []).push(phrase);
    lexicon.phrases.set(phrase.key, phrase);
    lexicon.maxWordCount = Math.max(lexicon.maxWordCount, words.length);
  }
  return lexicon;
}

/** Searches `lexicons` as one. Where two have the same phrase, the earlier one's meaning wins. */
export function combineLexicons(lexicons) {
  const getPhrase = (key) => lexicons.find(({ phrases }) => phrases.has(key))?.phrases.get(key);

  /** A phrase is completed from its first word, and a label also from each later one. */
  function findCompletions(prefix) {
    const innerPrefix = ` ${prefix}`;
    const isCompletion = ({ key, isLabel }) =>
      key.startsWith(prefix) || (isLabel && key.includes(innerPrefix));
    return lexicons
      .flatMap(({ phrasesByInitial }) => phrasesByInitial[prefix[0]]?.filter(isCompletion) ?? [])
      .filter((phrase) => getPhrase(phrase.key) === phrase);
  }

  const maxWordCount = Math.max(...lexicons.map((lexicon) => lexicon.maxWordCount));
  return { getPhrase, findCompletions, maxWordCount };
}
