/** A browser holds picked files in memory only. */
export function deleteCachedMedia() {}
