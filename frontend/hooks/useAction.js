import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmAndNavigate } from '../services/navigation';
import { showDialog, showToast } from '../store/overlays';
import { useErrorFormatter } from './useErrorFormatter';

/**
 * Wraps `handler` for a button: ignores concurrent calls, shows `confirmDialog` first if set, and
 * shows `successMessage` or the error as a toast. `onError` returns true to suppress the toast.
 */
export function useAction(handler, { confirmDialog, successMessage, onError } = {}) {
  const { t } = useTranslation();
  const [isBusy, setBusy] = useState(false);
  const isRunningRef = useRef(false);
  const formatError = useErrorFormatter();

  function showError(error) {
    const message = formatError(error);
    if (error.code !== 'email_unconfirmed') return showToast(message, 'danger');
    const title = t('account:email.confirmFirst');
    return confirmAndNavigate(
      { title, message, confirmLabel: t('account:email.enterCode') },
      '/verification',
    );
  }

  async function run(...args) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    try {
      if (confirmDialog && !(await showDialog(confirmDialog))) return;
      setBusy(true);
      await handler(...args);
      if (successMessage) showToast(successMessage);
    } catch (error) {
      if (!onError?.(error)) showError(error);
    } finally {
      isRunningRef.current = false;
      setBusy(false);
    }
  }
  return { run, isBusy };
}
