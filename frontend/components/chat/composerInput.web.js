import { StyleSheet } from 'react-native';

const hasTouchKeyboard = () => window.matchMedia('(pointer: coarse)').matches;

/** At a desk, Enter calls `onSend` and Shift+Enter adds a line. */
export const getComposerInputProps = ({ onSend }) => ({
  style: styles.input,
  onKeyPress(event) {
    const { key, shiftKey, isComposing } = event.nativeEvent;
    if (key !== 'Enter' || shiftKey || isComposing || hasTouchKeyboard()) return;
    event.preventDefault();
    onSend();
  },
});

const styles = StyleSheet.create({ input: { fieldSizing: 'content' } });
