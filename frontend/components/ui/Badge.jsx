import { useTranslation } from 'react-i18next';
import { Text as NativeText, Platform, StyleSheet, View } from 'react-native';
import { colors, maxFontScale, radius, size, space } from '../../constants/theme';
import { joinDetails } from '../../hooks/useI18n';
import { Row } from './Box';
import { Icon } from './Icon';
import { Text } from './Text';

const MAX_DISPLAYED_COUNT = 99;
const MAX_TITLE_FONT_LENGTH = 24;
const MAX_UNTRUNCATED_LENGTH = 32;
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

/**
 * The name of `party`, with the badge after its last word if it is verified. The badge stands
 * beside a name that may be truncated, so that it is never cut off.
 */
export function PartyName({ party: { name, verified }, variant = 'strong', numberOfLines }) {
  const { t } = useTranslation();
  const badgeLabel = t('vocabulary:verified.true');
  const badge = <Icon name="shield-checkmark" size="sm" tone="good" label={badgeLabel} />;
  const mayTruncate = numberOfLines === 1 || name.length > MAX_UNTRUNCATED_LENGTH;
  if (!verified || mayTruncate) {
    return (
      <Row gap="xs" style={styles.shrink}>
        <Text variant={variant} numberOfLines={numberOfLines}>
          {name}
        </Text>
        {verified && badge}
      </Row>
    );
  }

  // iOS and Android ignore the label of a nested text.
  const label = Platform.select({ native: joinDetails(name, badgeLabel) });
  return (
    <Row style={styles.shrink}>
      <Text variant={variant} aria-label={label}>
        <NativeText>{name}</NativeText>
        {NO_BREAK_SPACE}
        {badge}
      </Text>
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
