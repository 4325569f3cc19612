import { ensureCapacity } from './arrays.js';

// The offset of each byte's two hexadecimal digits in the text of a UUID.
const DIGIT_OFFSETS = [0, 2, 4, 6, 9, 11, 14, 16, 19, 21, 24, 26, 28, 30, 32, 34];
const UUID_BYTES = DIGIT_OFFSETS.length;
const UUID_GROUPS = /(.{8})(.{4})(.{4})(.{4})/;
const DIGIT_BY_CHAR_CODE = Uint8Array.from({ length: 128 }, (_, charCode) =>
  parseInt(String.fromCharCode(charCode), 16),
);

/** One UUID for each row, stored as bytes. */
export class UuidColumn {
  #bytes;

  constructor(capacity) {
    this.#bytes = new Uint8Array(capacity * UUID_BYTES);
  }

  /** Decodes in place, because a `Buffer` for each row adds a tenth to the startup time. */
  setUuid(row, uuid) {
    const bytes = (this.#bytes = ensureCapacity(this.#bytes, (row + 1) * UUID_BYTES));
    for (let index = 0; index < UUID_BYTES; index++) {
      const highDigit = DIGIT_BY_CHAR_CODE[uuid.charCodeAt(DIGIT_OFFSETS[index])];
      const lowDigit = DIGIT_BY_CHAR_CODE[uuid.charCodeAt(DIGIT_OFFSETS[index] + 1)];
      bytes[row * UUID_BYTES + index] = (highDigit << 4) | lowDigit;
    }
  }

  getUuid(row) {
    const bytes = Buffer.from(this.#bytes.buffer, row * UUID_BYTES, UUID_BYTES);
    return bytes.toString('hex').replace(UUID_GROUPS, '$1-$2-$3-$4-');
  }
}
