import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { showDialog, showToast } from '../store/overlays';
import { useWindowEvent } from './useWindowEvent';

let unsavedFormCount = 0;

export const hasUnsavedForm = () => unsavedFormCount > 0;

/** Returns a function that shows the dialog for discarding unsaved changes. */
export function useConfirmDiscard() {
  const { t } = useTranslation();
  return (message = t('common:discard.message')) =>
    showDialog({
      title: t('common:discard.title'),
      message,
      confirmLabel: t('common:discard.action'),
      destructive: true,
    });
}

/**
 * Requires confirmation before leaving a form with unsaved changes. While they are being submitted
 * it stays open, because that request can neither be cancelled nor be relied on.
 */
export function useLeaveGuard({ isDirty, isSubmitting, isSuccess, isSavedRef }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isUnsaved = isDirty && !isSuccess;

  useEffect(() => {
    if (!isUnsaved) return undefined;
    unsavedFormCount += 1;
    return () => {
      unsavedFormCount -= 1;
    };
  }, [isUnsaved]);

  usePreventRemove(isUnsaved, async ({ data }) => {
    // A form's `onSuccess` navigates before `isSuccess` has rendered.
    const canLeave = isSubmitting ? isSavedRef.current : await confirmDiscard();
    if (canLeave) navigation.dispatch(data.action);
    else if (isSubmitting) showToast(t('common:saving'), 'warning');
  });
  useWindowEvent('beforeunload', (event) => isUnsaved && event.preventDefault());
}
