export const BITS_PER_BLOCK = 32;

/** The index of the lowest set bit of `block`, which must not be 0. */
export const findLowestBit = (block) => BITS_PER_BLOCK - 1 - Math.clz32(block & -block);

/** The standard SWAR population count: JavaScript has no built-in for it. */
export function countBits(block) {
  const pairs = (block - ((block >>> 1) & 0x55555555)) | 0;
  const nibbles = (pairs & 0x33333333) + ((pairs >>> 2) & 0x33333333);
  return Math.imul((nibbles + (nibbles >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
}
