import { useI18n } from '../../hooks/useI18n';
import { Column, Hint, LevelTag, Row, Text } from '../ui';

export function ExperienceEntry({ entry: { title, organization, level, fromDate, toDate } }) {
  const { t, formatMonth } = useI18n();
  return (
    <Row top>
      <Column fill>
        <Text variant="strong">{title}</Text>
        <Text>{organization}</Text>
        <Hint>
          {toDate
            ? t('profile:spell.ended', { from: formatMonth(fromDate), to: formatMonth(toDate) })
            : t('profile:spell.current', { from: formatMonth(fromDate) })}
        </Hint>
      </Column>
      <LevelTag level={level} />
    </Row>
  );
}
