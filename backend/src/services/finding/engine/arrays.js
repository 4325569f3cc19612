const GROWTH_FRACTION = 0.25;
const MIN_GROWTH = 16;

/** Returns the typed `array` if `index` is within its bounds, and a longer copy otherwise. */
export function ensureCapacity(array, index) {
  if (index < array.length) return array;
  const growth = Math.max(MIN_GROWTH, Math.ceil(array.length * GROWTH_FRACTION));
  const copy = new array.constructor(Math.max(index + 1, array.length + growth));
  copy.set(array);
  return copy;
}
