import { Platform } from 'react-native';

/** On a phone, Return adds a line. iOS keeps the height of text that code has cleared. */
export const getComposerInputProps = ({ draft }) =>
  Platform.OS === 'ios' && !draft ? { numberOfLines: 1 } : {};
