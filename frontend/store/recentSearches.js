import { createPersistedStore } from './persisted';

const MAX_RECENT_SEARCHES = 6;

export const useRecentSearches = createPersistedStore('recentSearches', {
  board: [],
  people: [],
  youth: [],
});

export const addRecentSearch = (list, text) =>
  useRecentSearches.setState((recent) => ({
    [list]: [...new Set([text, ...recent[list]])].slice(0, MAX_RECENT_SEARCHES),
  }));

export const clearRecentSearches = (list) => useRecentSearches.setState({ [list]: [] });
