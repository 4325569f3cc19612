import { memo, useCallback, useLayoutEffect, useRef } from 'react';

/**
 * `memo` that also skips a render when only `onPress` is new. A press calls the latest one. The
 * filter panel has about 60 controls, of which a tap changes one.
 */
export function memoizeControl(Control) {
  const MemoizedControl = memo(Control);

  return function ControlWithStablePress({ onPress, ...props }) {
    const onPressRef = useRef(onPress);
    useLayoutEffect(() => {
      onPressRef.current = onPress;
    });
    const handlePress = useCallback(() => onPressRef.current(), []);
    return <MemoizedControl onPress={onPress && handlePress} {...props} />;
  };
}
