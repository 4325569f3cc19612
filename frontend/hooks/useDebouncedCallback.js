import debounce from 'lodash.debounce';
import { useEffect, useMemo } from 'react';

const DEBOUNCE_MILLISECONDS = 200;

/** Debounces `callback`, which must be referentially stable. */
export function useDebouncedCallback(callback) {
  const debounced = useMemo(() => debounce(callback, DEBOUNCE_MILLISECONDS), [callback]);
  useEffect(() => debounced.cancel, [debounced]);
  return debounced;
}
