// No web screen uses a gesture handler, so the library stays out of the web bundle.
export { View as GestureRoot } from 'react-native';
