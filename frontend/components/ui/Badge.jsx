import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, maxFontScale, radius, size, space } from '../../constants/theme';
import { joinDetails } from '../../hooks/useI18n';
import { Row } from './Box';
import { Icon } from './Icon';
import { Text } from './Text';

const MAX_DISPLAYED_COUNT = 99;
const MAX_TITLE_FONT_LENGTH = 24;
const NO_BREAK_SPACE = '\u00A0';

/** Renders nothing if `count` is zero or undefined. */
export function CountBadge({ count, style }) {
  if (!count) return null;
  return (
    <View style={[styles.count, style]}>
      <Text variant="micro" tone="canvas" maxFontSizeMultiplier={maxFontScale.bar}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

/** The name of `party`, followed by the badge if it is verified. */
export function PartyName({ party, variant = 'strong', ...props }) {
  const { t } = useTranslation();
  return (
    <Row gap="xs" style={styles.shrink}>
      <Text variant={variant} {...props}>
        {party.name}
      </Text>
      {party.verified && (
        <Icon name="shield-checkmark" size="sm" tone="good" label={t('vocabulary:verified.true')} />
      )}
    </Row>
  );
}

/** A heading with the name of `party`. The badge is inline, so it follows a wrapped name. */
export function PartyTitle({ party }) {
  const { t } = useTranslation();
  const label = joinDetails(party.name, party.verified && t('vocabulary:verified.true'));
  const variant = party.name.length > MAX_TITLE_FONT_LENGTH ? 'heading' : 'title';
  return (
    <Text variant={variant} role="heading" aria-label={label}>
      {party.name}
      {party.verified && (
        <>
          {NO_BREAK_SPACE}
          <Icon name="shield-checkmark" tone="good" />
        </>
      )}
    </Text>
  );
}

/** A status `label` after a dot, both coloured by `tone`. */
export function Status({ label, tone = 'soft' }) {
  return (
    <Row style={[styles.shrink, styles.status]}>
      <View style={[styles.dot, { backgroundColor: colors[tone] }]} />
      <Text variant="small" tone={tone}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  count: {
    minWidth: size.icon.md,
    minHeight: size.icon.md,
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.brand,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: { width: space.sm, height: space.sm, borderRadius: radius.pill },
  status: { paddingVertical: space.xxs },
  shrink: { flexShrink: 1 },
});
