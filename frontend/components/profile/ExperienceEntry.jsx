import { useI18n } from '../../hooks/useI18n';
import { Column, Hint, LevelTag, Row, Text } from '../ui';

export function usePeriodLabel({ fromDate, toDate }) {
  const { t, formatMonth } = useI18n();
  return toDate
    ? t('profile:spell.ended', { from: formatMonth(fromDate), to: formatMonth(toDate) })
    : t('profile:spell.current', { from: formatMonth(fromDate) });
}

export function ExperienceEntry({ entry }) {
  const { title, organization, level } = entry;
  return (
    <Row top>
      <Column fill>
        <Text variant="strong">{title}</Text>
        <Text>{organization}</Text>
        <Hint>{usePeriodLabel(entry)}</Hint>
      </Column>
      <LevelTag level={level} />
    </Row>
  );
}
