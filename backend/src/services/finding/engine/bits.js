export const BITS_PER_BLOCK = 32;

/** The index of the lowest set bit of `block`, which must not be 0. */
export const findLowestBit = (block) => BITS_PER_BLOCK - 1 - Math.clz32(block & -block);

/**
 * Writes to `output`, from `offset`, the index in its bitmap of each set bit of `block`. Returns the
 * next free offset.
 */
export function appendBitIndexes(output, offset, blockIndex, block) {
  const firstBitIndex = blockIndex * BITS_PER_BLOCK;
  let nextOffset = offset;
  for (let bits = block; bits !== 0; bits &= bits - 1) {
    output[nextOffset++] = firstBitIndex + findLowestBit(bits);
  }
  return nextOffset;
}

/** The standard SWAR population count: JavaScript has no built-in for it. */
export function countBits(block) {
  const pairs = (block - ((block >>> 1) & 0x55555555)) | 0;
  const nibbles = (pairs & 0x33333333) + ((pairs >>> 2) & 0x33333333);
  return Math.imul((nibbles + (nibbles >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
}
