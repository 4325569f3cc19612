import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useTranslation } from 'react-i18next';
import { showDialog } from '../store/overlays';
import { useWindowEvent } from './useWindowEvent';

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

/** Requires confirmation before leaving a form with unsaved changes, also while it submits them. */
export function useLeaveGuard({ isDirty, isSubmitting, isSuccess, isSavedRef }) {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isUnsaved = isDirty && !isSuccess;

  usePreventRemove(isUnsaved, async ({ data }) => {
    // A form's `onSuccess` navigates before `isSuccess` has rendered.
    const isSaved = isSubmitting && isSavedRef.current;
    if (isSaved || (await confirmDiscard())) navigation.dispatch(data.action);
  });
  useWindowEvent('beforeunload', (event) => isUnsaved && event.preventDefault());
}
