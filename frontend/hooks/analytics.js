import { SECOND } from '@levelpitch/domain/time.js';
import { useApiAs } from './useApi';
import { useApiList } from './useApiQuery';

const REFETCH_INTERVAL = 30 * SECOND;

// These hooks act as `actorId`, because a notification can open the analytics of an inactive actor.

export function useViewers(actorId, query) {
  const { analytics } = useApiAs(actorId);
  return useApiList(
    ['viewers', actorId, query],
    (_api, page) => analytics.listViewers({ ...query, ...page }),
    { keepPrevious: true, refetchInterval: REFETCH_INTERVAL },
  );
}

export function usePostStatistics(actorId) {
  const { analytics } = useApiAs(actorId);
  return useApiList(['postStatistics', actorId], (_api, page) => analytics.listPosts(page));
}

export function useOpeningStatistics(actorId) {
  const { analytics } = useApiAs(actorId);
  return useApiList(['openingStatistics', actorId], (_api, page) => analytics.listOpenings(page));
}
