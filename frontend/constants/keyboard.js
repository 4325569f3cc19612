import { Platform } from 'react-native';

/** For scroll views: controls respond while the keyboard is open, and dragging closes it. */
export const KEYBOARD_SCROLL_PROPS = {
  keyboardShouldPersistTaps: 'handled',
  // react-native-web would blur the focused input on every scroll, programmatic ones included.
  keyboardDismissMode: Platform.OS === 'web' ? 'none' : 'on-drag',
};
