import { SECOND } from '@levelpitch/domain/time.js';
import { onlineManager, useMutation } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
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

/** Fetching a profile records its view, so one that is opened from the cache is fetched later. */
export function useOfflineProfileView(profileId) {
  const api = useApi();
  const isFocused = useIsFocused();
  const sendInBackground = useBackgroundRequest();

  useEffect(() => {
    if (!isFocused || !profileId || onlineManager.isOnline()) return;
    sendInBackground(() => api.profiles.get(profileId));
  }, [api, isFocused, profileId, sendInBackground]);
}
