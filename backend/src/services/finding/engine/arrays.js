const GROWTH = 1.5;

/** The typed array if it has a place at `index`, or else a longer copy that has. */
export function reaching(array, index) {
  if (index < array.length) return array;
  const longer = new array.constructor(Math.max(index + 1, Math.ceil(array.length * GROWTH)));
  longer.set(array);
  return longer;
}
