import { HIDDEN_NAME_AND_PHOTO } from '@levelpitch/domain/visibility.js';
import { useEffect } from 'react';
import { queryClient } from '../services/cache';
import { useAccount } from '../store/session';
import { useApiQuery } from './useApiQuery';
import { useApiMutation } from './useApiMutation';

/** Returns the KYC status, refetched whenever the screen regains focus. */
export function useIdentityCheck() {
  const storedStatus = useAccount().kycStatus;
  const { data, refetch } = useApiQuery(
    ['identityCheck'],
    (api) => api.account.getIdentityCheck(),
    {
      gcTime: 0,
    },
  );
  const status = data?.kycStatus ?? storedStatus;

  useEffect(() => {
    // Profile badges depend on the status.
    if (status !== storedStatus) queryClient.invalidateQueries();
  }, [status, storedStatus]);
  return { status, refetch };
}

/** Hides the name and photo of `profilesToHide`, then starts an identity check. */
export const useStartIdentityCheck = () =>
  useApiMutation(async (api, profilesToHide) => {
    const fieldVisibility = HIDDEN_NAME_AND_PHOTO;
    await Promise.all(profilesToHide.map(({ id }) => api.profiles.update(id, { fieldVisibility })));
    return api.account.startIdentityCheck();
  });
