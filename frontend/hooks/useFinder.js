import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import {
  restrictToCategories,
  toSearchParams,
  parseSearchParams,
  mergeParsedFilters,
} from '../services/searchParams';
import { addRecentSearch } from '../store/recentSearches';
import { useSearchResults } from './finding';
import { useDebouncedCallback } from './useDebouncedCallback';

/** The search text: local while the debounced URL update is pending, otherwise from the URL. */
function useSearchText(inUrl) {
  const navigation = useNavigation();
  const [pendingText, setPendingText] = useState(null);
  const setParamsDebounced = useDebouncedCallback(navigation.setParams);
  if (pendingText === inUrl) setPendingText(null);

  return {
    text: pendingText ?? inUrl,
    flushText: setParamsDebounced.flush,
    setText(text) {
      setPendingText(text);
      setParamsDebounced({ q: text || undefined, literal: undefined });
    },
    discardPendingText() {
      setParamsDebounced.cancel();
      setPendingText(null);
    },
  };
}

/** Returns the search state of `list`, which is stored in the URL, its results and its setters. */
export function useFinder(list) {
  const navigation = useNavigation();
  const inUrl = parseSearchParams(list, useLocalSearchParams());
  const { text, setText, flushText, discardPendingText } = useSearchText(inUrl.q);
  const results = useSearchResults(list, inUrl);
  const { meta } = results;

  const hasCurrentResults = Boolean(meta) && !results.isPlaceholderData && text === inUrl.q;
  // Filters parsed from the previous text stay visible during typing, to avoid flicker.
  const parsedSearch =
    meta && inUrl.q && inUrl.q !== meta.text ? mergeParsedFilters(list, inUrl, meta) : inUrl;
  const literal = text === inUrl.q ? inUrl.literal : undefined;
  const search = hasCurrentResults ? parsedSearch : { ...parsedSearch, q: text, literal };
  // What is written to the URL or saved has no filters from the previous text.
  const currentSearch = hasCurrentResults ? parsedSearch : { ...inUrl, q: text, literal };

  function replaceSearch(nextSearch) {
    if (text.trim()) addRecentSearch(list, text.trim());
    discardPendingText();
    navigation.setParams(toSearchParams(list, nextSearch));
  }

  const applyParsedFilters = () => replaceSearch(currentSearch);

  // A submit that precedes the server's parse of the text is applied when the response arrives.
  const submittedTextRef = useRef(null);
  useEffect(() => {
    if (!hasCurrentResults) return;
    if (submittedTextRef.current === text) applyParsedFilters();
    submittedTextRef.current = null;
  });

  function submitText() {
    if (hasCurrentResults) return applyParsedFilters();
    submittedTextRef.current = text;
    flushText();
  }

  const updateSearch = (changes) => replaceSearch({ ...currentSearch, ...changes });
  const setFilter = (filter, values) =>
    updateSearch(
      filter === 'category'
        ? restrictToCategories(list, currentSearch, values)
        : { [filter]: values },
    );

  function applySuggestion({ filter, value, text: remainingText }) {
    submittedTextRef.current = remainingText;
    discardPendingText();
    const parsedText = { understood: { [filter]: [value] }, text: remainingText };
    navigation.setParams(toSearchParams(list, mergeParsedFilters(list, inUrl, parsedText)));
  }

  return {
    list,
    search,
    currentSearch,
    results,
    meta,
    text,
    setText,
    submitText,
    applySuggestion,
    replaceSearch,
    updateSearch,
    setFilter,
  };
}
