import { StyleSheet } from 'react-native';
import { colors, radius, size, space } from '../../constants/theme';
import { useI18n } from '../../hooks/useI18n';
import { Row } from './Box';
import { LevelMeter } from './LevelMeter';
import { Text } from './Text';

/** A static label with an optional leading `mark`. Renders nothing without `label`. */
export function Tag({ label, mark }) {
  if (!label) return null;
  return (
    <Row style={[styles.tight, styles.tag]}>
      {mark}
      <Text variant="caption">{label}</Text>
    </Row>
  );
}

export function LevelTag({ level }) {
  return <Tag label={useI18n().getLabel('level', level)} mark={<LevelMeter level={level} />} />;
}

export const Tags = (props) => <Row wrap style={styles.tight} {...props} />;

const styles = StyleSheet.create({
  tight: { gap: space.xs + space.xxs },
  tag: {
    minHeight: size.tag,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    borderRadius: radius.tag,
    backgroundColor: colors.raised,
  },
});
