import { MINUTE } from '@levelpitch/domain/time.js';
import { useApiMutation } from './useApiMutation';
import { useApiList, useApiQuery } from './useApiQuery';

export const useActorStats = (actorId) =>
  useApiQuery(['actorStats', actorId], (api) => api.feed.getActorStats(actorId));

export const useFollowees = () =>
  useApiList(['followees'], (api, page) => api.feed.listFollowees(page));

/** All Follow buttons share one query. `staleTime` stops each new one from refetching it. */
export function useIsFollowing(actorId) {
  const { data } = useApiQuery(['followeeIds'], (api) => api.feed.listFolloweeIds(), {
    staleTime: MINUTE,
  });
  return data?.includes(actorId) ?? false;
}

/** `followees` is not refetched, so that an accidental unfollow can be undone in that list. */
export const useSetFollowing = (actorId) =>
  useApiMutation(
    (api, isFollowing) => api.feed.setFollowing(actorId, isFollowing),
    ['followeeIds', 'actorStats', 'feed'],
  );
