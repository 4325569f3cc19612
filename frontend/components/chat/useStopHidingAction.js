import { useTranslation } from 'react-i18next';
import { useStopHiding } from '../../hooks/privacy';
import { useAction } from '../../hooks/useAction';
import { createStopHidingDialog } from '../privacy/PageLists';

/** Offers to stop hiding `profileId` from `page`, and calls `onStopped` if the user accepts. */
export function useStopHidingAction(profileId, page, onStopped) {
  const { t } = useTranslation();
  const stopHiding = useStopHiding(profileId);
  return useAction(() => stopHiding(page).then(onStopped), {
    confirmDialog: createStopHidingDialog(t, page),
  });
}
