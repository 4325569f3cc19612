import { matchQueryNames, queryClient } from '../services/cache';
import { useApi } from './useApi';

/**
 * Returns a function that calls `mutate(api, ...args)` and then refetches the queries named in
 * `queryNames`, or all queries. A server error also refetches, since the screen may be stale.
 */
export function useApiMutation(mutate, queryNames) {
  const api = useApi();
  const refetchQueries = () =>
    queryClient.invalidateQueries(queryNames && matchQueryNames(queryNames));

  return async (...args) => {
    try {
      const result = await mutate(api, ...args);
      await refetchQueries();
      return result;
    } catch (error) {
      if (error.status) refetchQueries();
      throw error;
    }
  };
}
