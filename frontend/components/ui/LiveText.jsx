import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { Text } from './Text';

/** Text that screen readers announce when it appears or changes. `children` must be a string. */
export function LiveText({ children: message, role, ...props }) {
  const isScreenFocused = useIsFocused();
  const announceMessage = useEffectEvent(() => {
    if (isScreenFocused) AccessibilityInfo.announceForAccessibility(message);
  });
  useEffect(() => announceMessage(), [message]);

  // iOS has no live regions, and browsers have no announcement API. An alert is already live.
  const needsLiveRegion = Platform.OS === 'web' && role !== 'alert';
  return (
    <Text
      role={role}
      {...(needsLiveRegion && { 'aria-live': 'polite', 'aria-atomic': true })}
      {...props}
    >
      {message}
    </Text>
  );
}

export const ErrorText = (props) => (
  <LiveText role="alert" variant="small" tone="danger" {...props} />
);
