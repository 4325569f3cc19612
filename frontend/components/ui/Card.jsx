import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { colors, radius, size, space } from '../../constants/theme';
import { Column, Divider, Row } from './Box';
import { Touchable } from './Touchable';

const HIGHLIGHT_GRADIENT = { colors: [colors.tint, colors.panel], start: [0, 0], end: [0.6, 1] };

export const Panel = ({ style, ...props }) => (
  <Column gap="md" style={[styles.surface, styles.padded, style]} {...props} />
);

/**
 * A pressable list item. `corner`, `aside` and `footer` render outside the link, because
 * interactive elements must not be nested.
 */
export function Card({ children, corner, aside, footer, selected, highlighted, ...link }) {
  return (
    <View style={[styles.surface, aside && styles.withAside, selected && styles.selected]}>
      {highlighted && (
        <LinearGradient {...HIGHLIGHT_GRADIENT} style={[StyleSheet.absoluteFill, styles.rounded]} />
      )}
      <Touchable
        aria-current={selected || undefined}
        style={[
          styles.padded,
          styles.rounded,
          styles.link,
          aside && styles.beforeAside,
          footer && styles.aboveFooter,
        ]}
        {...link}
      >
        {children}
      </Touchable>
      {aside && <View style={styles.aside}>{aside}</View>}
      {corner && <View style={styles.corner}>{corner}</View>}
      {footer && (
        <View style={styles.footer}>
          <Divider />
          <Row spread wrap style={styles.footerLine}>
            {footer}
          </Row>
        </View>
      )}
    </View>
  );
}

/** Reserves space for a card's `corner` button. */
export const CornerGap = () => <View style={styles.cornerGap} />;

const styles = StyleSheet.create({
  surface: {
    borderRadius: radius.card,
    borderWidth: size.border,
    borderColor: colors.line,
    backgroundColor: colors.panel,
  },
  padded: { padding: space.lg - space.xxs },
  rounded: { borderRadius: radius.card },
  link: { gap: space.md - space.xxs },
  aboveFooter: { paddingBottom: space.md - space.xxs },
  withAside: { flexDirection: 'row', alignItems: 'center' },
  beforeAside: { flex: 1, paddingEnd: space.sm },
  aside: { maxWidth: '45%', paddingEnd: space.lg - space.xxs },
  selected: { borderColor: colors.brand },
  corner: { position: 'absolute', top: space.md, end: space.xs },
  cornerGap: { width: space.xl },
  footer: { paddingHorizontal: space.lg - space.xxs },
  footerLine: { minHeight: size.target, rowGap: 0, alignContent: 'center' },
});
