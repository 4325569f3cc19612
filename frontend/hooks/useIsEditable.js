import moment from 'moment';
import { useCallback, useSyncExternalStore } from 'react';

// A timer can fire slightly early, when the deadline would not have passed yet.
const TIMER_MARGIN_MS = 50;

/** Whether a post or comment can be edited. Re-renders when its `editDeadline` passes. */
export function useIsEditable({ editDeadline }) {
  const subscribe = useCallback(
    (onChange) => {
      if (editDeadline === null) return () => {};
      const timer = setTimeout(onChange, moment(editDeadline).diff(moment()) + TIMER_MARGIN_MS);
      return () => clearTimeout(timer);
    },
    [editDeadline],
  );
  return useSyncExternalStore(
    subscribe,
    () => editDeadline !== null && moment().isSameOrBefore(editDeadline),
  );
}
