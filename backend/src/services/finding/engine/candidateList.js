import { ensureCapacity } from './arrays.js';
import { BITS_PER_BLOCK, findLowestBit } from './bits.js';

const BITS_PER_LETTER = 4;
const LETTER_MASK = 2 ** BITS_PER_LETTER - 1;
const SIGNATURE_LENGTH = BITS_PER_BLOCK / BITS_PER_LETTER;

/** Packs the low bits of each of the first letters of `word` into an integer, first letter lowest. */
export function computeSignature(word) {
  let signature = 0;
  for (let index = 0; index < Math.min(word.length, SIGNATURE_LENGTH); index++) {
    signature |= (word.charCodeAt(index) & LETTER_MASK) << (index * BITS_PER_LETTER);
  }
  return signature;
}

/** Compares the signatures `prefix` and `word` on the bits of `mask`. It has no false negatives. */
function canBePrefix(prefix, word, mask, allowsTypo) {
  const difference = (prefix ^ word) & mask;
  if (difference === 0) return true;
  if (!allowsTypo) return false;

  const typoBit = findLowestBit(difference);
  const nextLetters = -1 << (typoBit - (typoBit % BITS_PER_LETTER) + BITS_PER_LETTER);
  const hasWrongOrSwappedLetters = (difference & (nextLetters << BITS_PER_LETTER)) === 0;
  const hasExtraLetter = ((prefix ^ (word << BITS_PER_LETTER)) & mask & nextLetters) === 0;
  const hasMissingLetter = ((prefix ^ (word >>> BITS_PER_LETTER)) & mask & nextLetters) === 0;
  return hasWrongOrSwappedLetters || hasExtraLetter || hasMissingLetter;
}

/** Returns `(signature) => boolean`, which is true at least for the words that match `prefix`. */
export function createSignatureTest(prefix, allowsTypo) {
  const prefixSignature = computeSignature(prefix);
  // After a missing letter, each letter of `prefix` is compared with the word's next one.
  const letterCount = Math.min(prefix.length, SIGNATURE_LENGTH - 1);
  const mask = (1 << (letterCount * BITS_PER_LETTER)) - 1;
  return (signature) => canBePrefix(prefixSignature, signature, mask, allowsTypo);
}

/** Word codes with their signatures, which rule out most words without reading their characters. */
export class CandidateList {
  #length = 0;
  #signaturesAndCodes = new Int32Array();

  appendCode(code, signature) {
    this.#signaturesAndCodes = ensureCapacity(this.#signaturesAndCodes, this.#length + 1);
    this.#signaturesAndCodes[this.#length++] = signature;
    this.#signaturesAndCodes[this.#length++] = code;
  }

  /** The codes whose signatures pass `testSignature`. */
  findCandidates(testSignature) {
    const [signaturesAndCodes, length] = [this.#signaturesAndCodes, this.#length];
    const codes = [];
    for (let index = 0; index < length; index += 2) {
      if (testSignature(signaturesAndCodes[index])) codes.push(signaturesAndCodes[index + 1]);
    }
    return codes;
  }
}
