import { View } from 'react-native';
import { useLocale } from '../../store/locale';

/** react-native-web resolves `start` and `end` styles from the `dir` prop. */
export function DirectionView({ direction, ...props }) {
  const locale = useLocale();
  return <View dir={direction ?? locale.direction} {...props} />;
}
