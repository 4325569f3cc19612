import { SECOND } from '@levelpitch/domain/time.js';
import { useMutation } from '@tanstack/react-query';
import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { getPartyHref } from '../services/navigation';
import { useActorId, useSession } from '../store/session';
import { useApi } from './useApi';

const MIN_VIEW_DURATION = SECOND;

/** Returns a function that runs `sendRequest` now or, while offline, on reconnecting. */
function useBackgroundRequest() {
  return useMutation({ networkMode: 'online', mutationFn: (sendRequest) => sendRequest() }).mutate;
}

/** Reports `postIds` once they have stayed on screen for `MIN_VIEW_DURATION`. */
export function useImpressions(postIds) {
  const api = useApi();
  const isFocused = useIsFocused();
  const sendInBackground = useBackgroundRequest();
  // A string, so that a render with the same posts does not restart the timer.
  const joinedIds = postIds.join();

  useEffect(() => {
    if (!isFocused || !joinedIds) return;
    const sendRequest = () => api.analytics.recordImpressions(joinedIds.split(','));
    const timer = setTimeout(() => sendInBackground(sendRequest), MIN_VIEW_DURATION);
    return () => clearTimeout(timer);
  }, [api, isFocused, joinedIds, sendInBackground]);
}

/**
 * Records one view when the profile or page `id` is opened. A refetch records none. Nor does
 * switching the actor, because two views seconds apart would link the account's actors.
 */
export function useRecordView(kind, id) {
  const api = useApi();
  const sendInBackground = useBackgroundRequest();
  const { skipView } = useLocalSearchParams();
  const recordView = useEffectEvent(() => {
    if (!skipView) sendInBackground(() => api.analytics.recordView(kind, id));
  });

  useEffect(() => {
    recordView();
  }, [id]);
}

/**
 * The href of `party`, for a link inside an `ActorContext`. The party's screen opens as the active
 * actor. If the context has another one, no view is recorded, because it would link the two.
 */
export function usePartyHref(party) {
  const contextActorId = useActorId();
  const isActiveActor = useSession(({ actorId }) => actorId === contextActorId);
  return isActiveActor ? getPartyHref(party) : `${getPartyHref(party)}?skipView=true`;
}
