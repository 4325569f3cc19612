import { useEffect, useEffectEvent } from 'react';

export function useWindowEvent(eventName, listener) {
  const onEvent = useEffectEvent(listener);
  useEffect(() => {
    const handleEvent = (event) => onEvent(event);
    // Capture phase, because a text input stops its key events from bubbling.
    window.addEventListener(eventName, handleEvent, true);
    return () => window.removeEventListener(eventName, handleEvent, true);
  }, [eventName]);
}
