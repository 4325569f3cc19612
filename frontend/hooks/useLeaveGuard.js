import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useTranslation } from 'react-i18next';
import { showDialog } from '../store/overlays';
import { useWindowEvent } from './useWindowEvent';

/** Returns a function that shows the dialog for discarding unsaved changes. */
export function useConfirmDiscard() {
  const { t } = useTranslation();
  return () =>
    showDialog({
      title: t('common:discard.title'),
      message: t('common:discard.message'),
      confirmLabel: t('common:discard.action'),
      destructive: true,
    });
}

/** Requires confirmation before leaving a form with unsaved changes. */
export function useLeaveGuard({ isDirty, isSubmitting, isSuccess }) {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isUnsaved = isDirty && !isSubmitting && !isSuccess;

  usePreventRemove(isUnsaved, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });
  useWindowEvent('beforeunload', (event) => isUnsaved && event.preventDefault());
}
