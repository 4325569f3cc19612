/** A browser holds picked files in memory only. */
export async function deleteCachedMedia() {}
