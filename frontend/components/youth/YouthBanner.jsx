import { StyleSheet } from 'react-native';
import { colors } from '../../constants/theme';
import { Column, Hint, Icon, Panel, Row, Text } from '../ui';

export function YouthBanner({ title, message }) {
  return (
    <Panel style={styles.banner}>
      <Row top gap="md">
        <Icon name="shield-half" size="lg" tone="youth" />
        <Column fill gap="xxs">
          <Text variant="strong">{title}</Text>
          <Hint>{message}</Hint>
        </Column>
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  banner: { borderColor: colors.youthTint, backgroundColor: colors.youthTint },
});
