import { View } from 'react-native';
import { useLocale } from '../../store/locale';

/** Lays out its children in `direction`, which defaults to that of the current language. */
export function DirectionView({ direction, style, ...props }) {
  const locale = useLocale();
  return <View style={[style, { direction: direction ?? locale.direction }]} {...props} />;
}
