import { useMutation } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useApi } from './useApi';

/** Returns a function that runs `sendRequest` now or, while offline, on reconnecting. */
function useBackgroundRequest() {
  return useMutation({ networkMode: 'online', mutationFn: (sendRequest) => sendRequest() }).mutate;
}

/** Reports `postIds` as viewed while the screen is focused. */
export function useImpressions(postIds) {
  const api = useApi();
  const isFocused = useIsFocused();
  const sendInBackground = useBackgroundRequest();
  // A string, so that a render with the same posts sends nothing.
  const joinedIds = postIds.join();

  useEffect(() => {
    if (!isFocused || !joinedIds) return;
    sendInBackground(() => api.analytics.recordImpressions(joinedIds.split(',')));
  }, [api, isFocused, joinedIds, sendInBackground]);
}

/**
 * Records one view when the profile or page `id` is opened. A refetch records none. Nor does
 * switching the actor, because two views seconds apart would link the account's actors.
 */
export function useRecordView(kind, id) {
  const api = useApi();
  const sendInBackground = useBackgroundRequest();
  const recordView = useEffectEvent(() =>
    sendInBackground(() => api.analytics.recordView(kind, id)),
  );

  useEffect(() => {
    recordView();
  }, [id]);
}
