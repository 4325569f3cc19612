import { StyleSheet } from 'react-native';
import { colors, space } from '../../constants/theme';
import { Icon, LiveText, Row } from '../ui';

/** One line of status across the top of a screen. */
export const Banner = ({ icon, message }) => (
  <Row style={styles.banner}>
    <Icon name={icon} size="sm" tone="soft" />
    <LiveText role="status" variant="small" tone="soft">
      {message}
    </LiveText>
  </Row>
);

const styles = StyleSheet.create({
  banner: {
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    backgroundColor: colors.raised,
  },
});
