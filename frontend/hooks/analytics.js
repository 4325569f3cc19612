import { SECOND } from '@levelpitch/domain/time.js';
import { useApiList } from './useApiQuery';

const REFETCH_INTERVAL = 30 * SECOND;

export const useViewers = (query) =>
  useApiList(['viewers', query], (api, page) => api.analytics.listViewers({ ...query, ...page }), {
    keepPrevious: true,
    refetchInterval: REFETCH_INTERVAL,
  });

export const usePostStatistics = () =>
  useApiList(['postStatistics'], (api, page) => api.analytics.listPosts(page));

export const useOpeningStatistics = () =>
  useApiList(['openingStatistics'], (api, page) => api.analytics.listOpenings(page));
