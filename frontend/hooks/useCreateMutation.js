import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { createClientId } from '../services/clientId';
import { useApiMutation } from './useApiMutation';
import { useConfirmDiscard } from './useLeaveGuard';

/**
 * `useApiMutation` for `create(api, input, idempotencyKey)`. The key stays the same until a call
 * succeeds, so a retry after a lost response creates no duplicate. The result may hold only an `id`.
 * With `isRepeatable`, input that is kept after an earlier attempt was saved becomes a new item.
 */
export function useCreateMutation(create, queryNames, { isRepeatable = false } = {}) {
  const { t } = useTranslation();
  const mutate = useApiMutation(create, queryNames);
  const confirmDiscard = useConfirmDiscard();
  const keyRef = useRef(null);

  async function offerEarlierAttempt(error) {
    if (error.code !== 'already_saved') throw error;
    if (isRepeatable) keyRef.current = null;
    if (!(await confirmDiscard(t('errors:already_saved')))) throw error;
    return { id: error.details.id };
  }

  return async (input) => {
    keyRef.current ??= createClientId();
    const result = await mutate(input, keyRef.current).catch(offerEarlierAttempt);
    keyRef.current = null;
    return result;
  };
}
