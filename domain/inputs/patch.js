const isRecord = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);

/** `stored` with `patch` laid over it: objects merge key by key, anything else is replaced. */
export function patched(stored, patch) {
  if (patch === undefined) return stored;
  if (!isRecord(stored) || !isRecord(patch)) return patch;

  const changes = Object.entries(patch).map(([key, value]) => [key, patched(stored[key], value)]);
  return { ...stored, ...Object.fromEntries(changes) };
}

/** Returns the fields of `edited` that differ from `stored`, to preserve concurrent edits. */
export function createPatch(stored, edited) {
  if (!isRecord(stored) || !isRecord(edited)) return edited;
  const changes = Object.entries(edited)
    .filter(([key, value]) => JSON.stringify(value) !== JSON.stringify(stored[key]))
    .map(([key, value]) => [key, createPatch(stored[key], value)]);
  return Object.fromEntries(changes);
}
