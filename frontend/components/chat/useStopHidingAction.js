import { useTranslation } from 'react-i18next';
import { useStopHiding } from '../../hooks/privacy';
import { useAction } from '../../hooks/useAction';
import { createStopHidingDialog } from '../privacy/PageLists';

/**
 * Offers to stop hiding `profileId` from `page`, and calls `onStopped` if the user accepts.
 * `handleError` is for the `onError` of the action that hiding can prevent.
 */
export function useStopHidingAction(profileId, page, onStopped) {
  const { t } = useTranslation();
  const stopHiding = useStopHiding(profileId);
  const action = useAction(() => stopHiding(page).then(onStopped), {
    confirmDialog: createStopHidingDialog(t, page),
  });

  function handleError({ code }) {
    if (code !== 'hidden_from_page') return false;
    action.run();
    return true;
  }
  return { ...action, handleError };
}
