import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../constants/theme';
import { Column, Row } from './Box';
import { LiveText } from './LiveText';
import { Hint, Text } from './Text';

const BAR = { width: 3, height: 14 };

/** An upper-case label after an accent bar, with a trailing `aside`. `live` announces it. */
export function SectionLabel({ title, aside, live, ...props }) {
  const Title = live ? LiveText : Text;
  return (
    <Row spread>
      <View style={styles.bar} />
      <Title variant="overline" role="heading" aria-level={2} style={styles.title} {...props}>
        {title}
      </Title>
      {aside && <View style={styles.aside}>{aside}</View>}
    </Row>
  );
}

export function Section({ title, aside, hint, gap = 'sm', children }) {
  return (
    <Column gap={gap} style={styles.section}>
      <SectionLabel title={title} aside={aside} />
      {hint && <Hint>{hint}</Hint>}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: space.xs },
  bar: { ...BAR, borderRadius: radius.pill, backgroundColor: colors.brand },
  title: { flex: 1, minWidth: 0, paddingVertical: space.xxs },
  // A button's minimum touch height must not increase the row height.
  aside: { marginVertical: -space.md, maxWidth: '70%' },
});
