import { randomInt } from 'node:crypto';
import { ensureCapacity } from './arrays.js';

const NO_CODE = -1;
const INITIAL_BUCKET_COUNT = 16;
const MAX_LOAD_FACTOR = 0.5;
const FNV_PRIME = 0x01000193;
// Random, so that nobody can choose names that collide.
const HASH_SEED = randomInt(2 ** 30);

/** FNV-1a over the UTF-16 code units of `text` from `start` to `end`. */
function hashRange(text, start, end) {
  let hash = HASH_SEED;
  for (let index = start; index < end; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME);
  }
  return hash ^ (hash >>> 16);
}

/**
 * Numbers distinct strings from 0, in a hash table with linear probing. Unlike a Map, it looks up
 * part of a string without copying it, and keeps its keys off the garbage-collected heap.
 */
export class StringPool {
  size = 0;
  #buckets = new Int32Array(INITIAL_BUCKET_COUNT).fill(NO_CODE);
  #hashes = new Int32Array();
  // The string of a code is in #characters, from #offsets[code] up to #offsets[code + 1].
  #characters = new Uint16Array();
  #offsets = new Int32Array(1);

  #isEqual(code, text, start, end) {
    const characters = this.#characters;
    const offset = this.#offsets[code];
    if (this.#offsets[code + 1] - offset !== end - start) return false;
    for (let index = 0; index < end - start; index++) {
      if (characters[offset + index] !== text.charCodeAt(start + index)) return false;
    }
    return true;
  }

  /** The index of the bucket that has the string, or of the empty one where it belongs. */
  #findBucket(hash, text, start, end) {
    const buckets = this.#buckets;
    const mask = buckets.length - 1;
    let index = hash & mask;
    while (buckets[index] !== NO_CODE && !this.#isEqual(buckets[index], text, start, end)) {
      index = (index + 1) & mask;
    }
    return index;
  }

  #doubleBuckets() {
    const buckets = new Int32Array(2 * this.#buckets.length).fill(NO_CODE);
    const mask = buckets.length - 1;
    for (let code = 0; code < this.size; code++) {
      let index = this.#hashes[code] & mask;
      while (buckets[index] !== NO_CODE) index = (index + 1) & mask;
      buckets[index] = code;
    }
    this.#buckets = buckets;
  }

  #appendString(hash, string) {
    const code = this.size++;
    const offset = this.#offsets[code];
    this.#hashes = ensureCapacity(this.#hashes, code);
    this.#hashes[code] = hash;
    this.#offsets = ensureCapacity(this.#offsets, code + 1);
    this.#offsets[code + 1] = offset + string.length;
    this.#characters = ensureCapacity(this.#characters, offset + string.length);
    for (let index = 0; index < string.length; index++) {
      this.#characters[offset + index] = string.charCodeAt(index);
    }
    return code;
  }

  /** Returns the code of `text.slice(start, end)`, and adds that string first if it is new. */
  internString(text, start, end) {
    const hash = hashRange(text, start, end);
    const index = this.#findBucket(hash, text, start, end);
    if (this.#buckets[index] !== NO_CODE) return this.#buckets[index];

    const code = this.#appendString(hash, text.slice(start, end));
    this.#buckets[index] = code;
    if (this.size > this.#buckets.length * MAX_LOAD_FACTOR) this.#doubleBuckets();
    return code;
  }

  /** Returns null if `string` is not in the pool. */
  findCode(string) {
    const { length } = string;
    const code = this.#buckets[this.#findBucket(hashRange(string, 0, length), string, 0, length)];
    return code === NO_CODE ? null : code;
  }

  getString(code) {
    let string = '';
    for (let offset = this.#offsets[code]; offset < this.#offsets[code + 1]; offset++) {
      string += String.fromCharCode(this.#characters[offset]);
    }
    return string;
  }
}
