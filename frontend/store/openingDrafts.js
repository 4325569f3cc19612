import { createPersistedStore } from './persisted';

const useOpeningDrafts = createPersistedStore('openingDrafts', {});

/** Returns the unsaved changes stored under `key`, as a patch. */
export async function loadOpeningDraft(key) {
  await useOpeningDrafts.persist.rehydrate();
  return useOpeningDrafts.getState()[key] ?? {};
}

export const saveOpeningDraft = (key, patch) => useOpeningDrafts.setState({ [key]: patch });

export const clearOpeningDraft = (key) => saveOpeningDraft(key, undefined);
