import { useEffect, useState } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from './useLayout';

// Android reports the keyboard only after it has moved.
const SHOW_EVENT = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
const HIDE_EVENT = Platform.OS === 'ios' ? 'keyboardWillHide' : 'keyboardDidHide';

function useIsKeyboardVisible() {
  const [isKeyboardVisible, setKeyboardVisible] = useState(false);

  useEffect(() => {
    const listeners = [
      Keyboard.addListener(SHOW_EVENT, () => setKeyboardVisible(true)),
      Keyboard.addListener(HIDE_EVENT, () => setKeyboardVisible(false)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);

  return isKeyboardVisible;
}

/** Returns the bottom safe-area inset, or 0 while the keyboard covers that area. */
export function useBottomInset() {
  const { bottom } = useSafeAreaInsets();
  return useIsKeyboardVisible() ? 0 : bottom;
}

/** In a short window, a header and the keyboard would leave no room for the focused field. */
export function useHeaderVisibilityStyle() {
  const { isShort } = useLayout();
  return useIsKeyboardVisible() && isShort && styles.hidden;
}

// Not `display: 'none'`, which would also hide a sheet that the header has opened.
const styles = StyleSheet.create({
  hidden: { height: 0, minHeight: 0, paddingVertical: 0, overflow: 'hidden' },
});
