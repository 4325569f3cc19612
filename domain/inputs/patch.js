const isRecord = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);

/** `stored` with `patch` laid over it: objects merge key by key, anything else is replaced. */
export function patched(stored, patch) {
  if (patch === undefined) return stored;
  if (!isRecord(stored) || !isRecord(patch)) return patch;

  const changes = Object.entries(patch).map(([key, value]) => [key, patched(stored[key], value)]);
  return { ...stored, ...Object.fromEntries(changes) };
}
