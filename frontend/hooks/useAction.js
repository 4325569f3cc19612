import { useRef, useState } from 'react';
import { showDialog, showToast } from '../store/overlays';
import { useErrorFormatter } from './useErrorFormatter';

/**
 * Wraps `handler` for a button: ignores concurrent calls, shows `confirmDialog` first if set, and
 * shows `successMessage` or the error as a toast. `onError` returns true to suppress the toast.
 */
export function useAction(handler, { confirmDialog, successMessage, onError } = {}) {
  const [isBusy, setBusy] = useState(false);
  const isRunningRef = useRef(false);
  const formatError = useErrorFormatter();

  async function run(...args) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    try {
      if (confirmDialog && !(await showDialog(confirmDialog))) return;
      setBusy(true);
      await handler(...args);
      if (successMessage) showToast(successMessage);
    } catch (error) {
      if (!onError?.(error)) showToast(formatError(error), 'danger');
    } finally {
      isRunningRef.current = false;
      setBusy(false);
    }
  }
  return { run, isBusy };
}
