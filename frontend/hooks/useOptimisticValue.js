import { startTransition, useOptimistic } from 'react';

const waitForPaint = () =>
  new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));

/** Returns `[value, setValue]`. A new value is painted first, and passed to a slow `onChange` after. */
export function useOptimisticValue(value, onChange) {
  const [optimisticValue, setOptimisticValue] = useOptimistic(value);

  function setValue(newValue) {
    startTransition(async () => {
      setOptimisticValue(newValue);
      await waitForPaint();
      onChange(newValue);
    });
  }
  return [optimisticValue, setValue];
}
