import { useIsFocused } from 'expo-router';
import { useEffect, useId } from 'react';
import { create } from 'zustand';

const useActivePlayer = create(() => ({ playerId: null, url: null }));

const releasePlayer = (playerId) =>
  useActivePlayer.setState((state) =>
    state.playerId === playerId ? { playerId: null, url: null } : state,
  );

/**
 * Shares the app's one player. After `play(url)`, `activeUrl` is set until another clip starts,
 * this one leaves the screen, or a recycled list cell gets another `sourceId`.
 */
export function usePlayback(sourceId, isVisible = true) {
  const playerId = `${useId()}/${sourceId}`;
  const isOnScreen = useIsFocused() && isVisible;
  const activeUrl = useActivePlayer((state) => (state.playerId === playerId ? state.url : null));

  useEffect(() => {
    if (!isOnScreen) releasePlayer(playerId);
  }, [isOnScreen, playerId]);
  useEffect(() => () => releasePlayer(playerId), [playerId]);

  return {
    activeUrl,
    play: (url) => useActivePlayer.setState({ playerId, url }),
    stop: () => releasePlayer(playerId),
  };
}
