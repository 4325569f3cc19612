const GROWTH_FACTOR = 1.25;

/** Returns the typed `array` if `index` is within its bounds, and a longer copy otherwise. */
export function ensureCapacity(array, index) {
  if (index < array.length) return array;
  const copy = new array.constructor(Math.max(index + 1, Math.ceil(array.length * GROWTH_FACTOR)));
  copy.set(array);
  return copy;
}
