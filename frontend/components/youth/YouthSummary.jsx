import { StyleSheet, View } from 'react-native';
import { colors, radius, size, space } from '../../constants/theme';
import { joinDetails, useI18n } from '../../hooks/useI18n';
import { Column, CornerGap, Hint, Icon, LevelTag, Row, Tag, Tags, Text } from '../ui';

const MISSING_VALUE = '–';

/** Replaces the avatar, since a youth profile has no photo. */
function YouthMark({ large }) {
  return (
    <View style={[styles.mark, large && styles.largeMark]}>
      <Icon name="shirt" size={large ? 'xl' : 'lg'} tone="youth" />
    </View>
  );
}

function Metrics({ metrics: { heightCm, dominantFoot, sprint30mSec } }) {
  const { t } = useI18n();
  const values = {
    height: heightCm && t('youth:height.value', { value: heightCm }),
    sprint: sprint30mSec && t('youth:sprint.value', { value: sprint30mSec }),
    foot: dominantFoot && t(`youth:foot.${dominantFoot}`),
  };
  return (
    <Row top style={styles.metrics}>
      {Object.entries(values).map(([name, value]) => (
        <Column fill centered key={name}>
          <Text centered variant="strong" tone={value ? 'ink' : 'soft'}>
            {value ?? MISSING_VALUE}
          </Text>
          <Text centered variant="caption" tone="soft">
            {t(`finding:filter.${name}`)}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

/** `children` render under the caption. */
export function YouthLine({ youth, large, hasCorner, children }) {
  const { t, getLabel } = useI18n();
  return (
    <Row gap={large ? 'lg' : 'md'}>
      <YouthMark large={large} />
      <Column fill>
        <Text variant={large ? 'heading' : 'strong'} role={large ? 'heading' : undefined}>
          {youth.alias}
        </Text>
        <Hint>
          {joinDetails(
            getLabel('position', youth.positions[0]),
            t('youth:born', { year: youth.birthYear }),
            getLabel('country', youth.country),
          )}
        </Hint>
        {children}
      </Column>
      {hasCorner && <CornerGap />}
    </Row>
  );
}

/** Renders every value that a page can see of `youth`. */
export function YouthSummary({ youth, ...lineProps }) {
  const { t, getShortPosition } = useI18n();
  return (
    <>
      <YouthLine youth={youth} {...lineProps} />
      <Tags>
        <LevelTag level={youth.level} />
        {youth.positions.map((position) => (
          <Tag key={position} label={getShortPosition(position)} />
        ))}
        {youth.game && <Tag label={t(`youth:game.${youth.game}`)} />}
      </Tags>
      <Metrics metrics={youth.metrics} />
    </>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: size.avatar.md,
    height: size.avatar.md,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.youthTint,
  },
  largeMark: { width: size.avatar.lg, height: size.avatar.lg },
  metrics: {
    paddingVertical: space.sm,
    paddingHorizontal: space.xs,
    borderRadius: radius.control,
    backgroundColor: colors.youthTint,
  },
});
