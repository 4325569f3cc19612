import { ensureCapacity } from './arrays.js';

// The offset of each byte's two hexadecimal digits in the text of a UUID.
const DIGIT_OFFSETS = [0, 2, 4, 6, 9, 11, 14, 16, 19, 21, 24, 26, 28, 30, 32, 34];
const UUID_BYTES = DIGIT_OFFSETS.length;
const HEX_DIGITS = Buffer.from('0123456789abcdef');
const DIGIT_BY_CHAR_CODE = Uint8Array.from({ length: 128 }, (_, charCode) =>
  parseInt(String.fromCharCode(charCode), 16),
);

// `getUuid` overwrites its digits, which is several times faster than joining strings.
const uuidText = Buffer.from('00000000-0000-0000-0000-000000000000');

function decodeByte(uuid, index) {
  const highDigit = DIGIT_BY_CHAR_CODE[uuid.charCodeAt(DIGIT_OFFSETS[index])];
  const lowDigit = DIGIT_BY_CHAR_CODE[uuid.charCodeAt(DIGIT_OFFSETS[index] + 1)];
  return (highDigit << 4) | lowDigit;
}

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
      bytes[row * UUID_BYTES + index] = decodeByte(uuid, index);
    }
  }

  getUuid(row) {
    for (let index = 0; index < UUID_BYTES; index++) {
      const byte = this.#bytes[row * UUID_BYTES + index];
      uuidText[DIGIT_OFFSETS[index]] = HEX_DIGITS[byte >> 4];
      uuidText[DIGIT_OFFSETS[index] + 1] = HEX_DIGITS[byte & 0xf];
    }
    return uuidText.toString();
  }

  /** Positive if the UUID of `row` is greater than that of `otherRow`, negative if it is less. */
  compareRows(row, otherRow) {
    const bytes = this.#bytes;
    for (let index = 0; index < UUID_BYTES; index++) {
      const difference = bytes[row * UUID_BYTES + index] - bytes[otherRow * UUID_BYTES + index];
      if (difference !== 0) return difference;
    }
    return 0;
  }

  /** Like `compareRows`, against the text of a `uuid`. */
  compareWithUuid(row, uuid) {
    for (let index = 0; index < UUID_BYTES; index++) {
      const difference = this.#bytes[row * UUID_BYTES + index] - decodeByte(uuid, index);
      if (difference !== 0) return difference;
    }
    return 0;
  }
}
