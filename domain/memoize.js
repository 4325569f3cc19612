/** Caches `compute(key, index)` by `key`, without eviction. `index` counts the earlier keys. */
export function memoize(compute) {
  const cache = new Map();
  return (key) => {
    if (!cache.has(key)) cache.set(key, compute(key, cache.size));
    return cache.get(key);
  };
}
