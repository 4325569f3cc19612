const NOT_ASCII = /[\u0080-\uffff]/;
const ASCII_WORD = /[a-z\d]+/g;

// Accents of Latin, Greek and Cyrillic, Hebrew points, Arabic marks and tatweel. Other marks, such
// as the kana's dakuten, make a different letter and stay.
const ACCENTS = /(?=[\u0300-\u06ff])\p{M}|\u0640/gu;
const APOSTROPHES = /['`´‘’′ʹʻʼʾʿ＇]/g;
const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;
// Decomposing would spell some of them out: "™" as "tm".
const PICTOGRAPHS = /\p{Extended_Pictographic}/gu;

/** Each plain spelling, with the letters that Unicode does not decompose into it. */
const UNDECOMPOSED = {
  ae: 'æ',
  b: 'ɓ',
  d: 'ðđɖɗ',
  e: 'əǝɛ',
  h: 'ħ',
  i: 'ı',
  k: 'ƙ',
  l: 'ł',
  n: 'ŋ',
  o: 'øɔ',
  oe: 'œ',
  ss: 'ß',
  t: 'ŧ',
  th: 'þ',
  σ: 'ς',
  ا: 'ٱ',
  ك: 'ک',
  ه: 'ة',
  ي: 'ىی',
};
const DIGITS = ['٠١٢٣٤٥٦٧٨٩', '۰۱۲۳۴۵۶۷۸۹'];

const PLAIN = new Map([
  ...Object.entries(UNDECOMPOSED).flatMap(([plain, all]) => [...all].map((one) => [one, plain])),
  ...DIGITS.flatMap((digits) => [...digits].map((digit, value) => [digit, value])),
]);
const NOT_PLAIN = new RegExp(`[${[...PLAIN.keys()].join('')}]`, 'g');

// Hermes rejects `scx` for Thai, Lao and Khmer.
const UNSPACED = String.raw`\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{scx=Hangul}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{scx=Myanmar}`;
const STARTS_UNSPACED = new RegExp(`^[${UNSPACED}]`, 'u');

// In a script without spaces each character is a word. Any part of a name is then a run of whole
// words, a one-character surname included, which bigrams would miss, and no dictionary is needed.
const WORD = new RegExp(
  `(?=[\\p{L}\\p{N}])(?:[${UNSPACED}]\\p{M}*|(?:(?![${UNSPACED}])[\\p{L}\\p{N}]\\p{M}*)+)`,
  'gu',
);

// The dot between two lone letters, so that "F.C." is "fc" while "St.Pauli" stays two words.
const DOT_IN_INITIALS = /(?<=(?<![\p{L}\p{N}])\p{L})\.(?=\p{L}(?![\p{L}\p{N}]))/gu;
// The dot and the space in "F. C.".
const GAP_IN_INITIALS = /(?<=(?<![\p{L}\p{N}])\p{L})\. (?=\p{L}\.)/gu;
const HANGUL = /\p{scx=Hangul}/u;

export const joinInitials = (text) => text.replace(GAP_IN_INITIALS, '.');
export const splitAtApostrophes = (text) => text.split(APOSTROPHES);

/** A Korean syllable is typed letter by letter, so "흐" must be a prefix of "흥". */
const decomposeHangul = (word) => (HANGUL.test(word) ? word.normalize('NFD') : word);

const foldLetters = (text) =>
  text
    .replace(PICTOGRAPHS, ' ')
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(INVISIBLE, '')
    .replace(NOT_PLAIN, (letter) => PLAIN.get(letter))
    .replaceAll('l·l', 'll')
    .normalize();

/** Text as search compares it: without case, accents, apostrophes or the dots of initials. */
export function fold(text) {
  const bare = text.replace(APOSTROPHES, '');
  const folded = NOT_ASCII.test(bare) ? foldLetters(bare) : bare.toLowerCase();
  return folded.includes('.') ? joinInitials(folded).replace(DOT_IN_INITIALS, '') : folded;
}

/** The folded words of stored text or of a query. Punctuation, symbols and emoji make no word. */
export function wordsOf(text) {
  const folded = fold(text);
  if (!NOT_ASCII.test(folded)) return folded.match(ASCII_WORD) ?? [];
  return folded.match(WORD)?.map(decomposeHangul) ?? [];
}

/** Whether a folded word is a character of a script that is written without spaces. */
export const isUnspaced = (word) => STARTS_UNSPACED.test(word);

/**
 * The words that stored text is found by. "L'Hospitalet" and "C. D." are also two words each, so
 * that spelling follows, after an empty word that keeps the two apart.
 */
export function storedWordsOf(text) {
  const parted = text.replace(APOSTROPHES, ' ').replace(GAP_IN_INITIALS, ' ');
  return parted === text ? wordsOf(text) : [...wordsOf(text), '', ...wordsOf(parted)];
}
