import { useUnstableGlobalHref } from 'expo-router';
import { useEffect, useState } from 'react';
import { usePendingRedirect } from '../store/pendingRedirect';
import { useSession } from '../store/session';

/**
 * Stores the URL opened while signed out, and clears it after sign-in. Only the URL at mount is
 * stored, so the next account never opens the screen on which the last one signed out.
 */
export function useSavePendingRedirect() {
  const [href] = useState(useUnstableGlobalHref());
  useEffect(() => {
    const { account, actorId } = useSession.getState();
    if (!account || actorId) usePendingRedirect.setState({ href: account ? null : href });
  }, [href]);
}
