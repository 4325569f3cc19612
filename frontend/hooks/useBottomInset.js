import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

// Android reports the keyboard only after it has moved.
const SHOW_EVENT = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
const HIDE_EVENT = Platform.OS === 'ios' ? 'keyboardWillHide' : 'keyboardDidHide';

/** Returns the bottom safe-area inset, or 0 while the keyboard covers that area. */
export function useBottomInset() {
  const { bottom } = useSafeAreaInsets();
  const [isKeyboardVisible, setKeyboardVisible] = useState(false);

  useEffect(() => {
    const listeners = [
      Keyboard.addListener(SHOW_EVENT, () => setKeyboardVisible(true)),
      Keyboard.addListener(HIDE_EVENT, () => setKeyboardVisible(false)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);

  return isKeyboardVisible ? 0 : bottom;
}
