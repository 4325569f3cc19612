import { StyleSheet } from 'react-native';
import { space } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { Row } from './Box';
import { Panel } from './Card';
import { Hint, Text } from './Text';

export const StatTiles = (props) => <Row wrap style={styles.tiles} {...props} />;

export function StatTile({ value, caption, mark }) {
  const { hasLargeText } = useLayout();
  return (
    <Panel gap="xxs" style={[styles.tile, hasLargeText && styles.fullWidth]}>
      <Row wrap style={styles.valueRow}>
        {mark}
        <Text variant="heading">{value}</Text>
      </Row>
      <Hint>{caption}</Hint>
    </Panel>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  tile: { flexGrow: 1, flexBasis: '40%', paddingVertical: space.md, paddingEnd: space.xs },
  valueRow: { rowGap: 0 },
  fullWidth: { flexBasis: '100%' },
});
