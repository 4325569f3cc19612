import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radius, size, space } from '../../constants/theme';
import { Icon, Touchable } from '../ui';

/** The bottom padding that keeps a list's last item clear of the button. */
export const COMPOSE_BUTTON_CLEARANCE = size.roundButton + 2 * space.lg;

export function ComposeButton() {
  const { t } = useTranslation();
  return (
    <Touchable href="/posts/new" label={t('feed:composer.title')} style={styles.button}>
      <Icon name="add" size="xl" tone="canvas" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    bottom: space.lg,
    end: space.lg,
    width: size.roundButton,
    height: size.roundButton,
    alignItems: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.brand,
    boxShadow: `0 ${space.xs}px ${space.xl}px ${-space.xs}px ${colors.brandDeep}`,
  },
});
