import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../constants/theme';
import { Column, Row } from './Box';
import { Icon } from './Icon';
import { ErrorText } from './LiveText';
import { Text } from './Text';

/** An inline hint or warning. `children` are its actions. */
export function Notice({ icon = 'information-circle-outline', tone = 'soft', message, children }) {
  return (
    <Row top gap="md" style={styles.notice}>
      <Icon name={icon} tone={tone} />
      <Column fill>
        {tone === 'danger' ? (
          <ErrorText tone="ink">{message}</ErrorText>
        ) : (
          <Text variant="small" tone={tone === 'soft' ? tone : 'ink'}>
            {message}
          </Text>
        )}
        {children && (
          <Row wrap gap="lg" style={styles.actions}>
            {children}
          </Row>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: space.md, borderRadius: radius.control, backgroundColor: colors.raised },
  actions: { rowGap: 0, marginBottom: -space.sm },
});
