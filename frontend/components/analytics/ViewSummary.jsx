import { useI18n } from '../../hooks/useI18n';
import { useToggle } from '../../hooks/useToggle';
import { Column, Hint, Icon, InfoRow, Panel, Row, RowGroup, Sheet, Text, TextButton } from '../ui';
import { ViewsChart } from './ViewsChart';

const TRENDS = {
  more: { icon: 'trending-up', tone: 'good' },
  fewer: { icon: 'trending-down', tone: 'warning' },
  same: { icon: 'remove', tone: 'soft' },
};

function getTrendName(difference) {
  if (difference === 0) return 'same';
  return difference > 0 ? 'more' : 'fewer';
}

/** A difference and not a percentage, which would mislead at a handful of views. */
function Trend({ difference, days }) {
  const { t } = useI18n();
  const name = getTrendName(difference);
  const { icon, tone } = TRENDS[name];
  return (
    <Row>
      <Icon name={icon} tone={tone} />
      <Text variant="label" tone={tone}>
        {t(`analytics:trend.${name}`, { difference: Math.abs(difference), days })}
      </Text>
    </Row>
  );
}

function DailyViewsSheet({ series, onClose }) {
  const { t, formatDay } = useI18n();
  return (
    <Sheet title={t('analytics:byDay')} onClose={onClose}>
      <RowGroup>
        {[...series].reverse().map(({ date, count }) => (
          <InfoRow key={date} title={formatDay(date)} value={t('analytics:views', { count })} />
        ))}
      </RowGroup>
    </Sheet>
  );
}

/** The total of a period, its trend, and its days as a chart and as text. */
export function ViewSummary({ title, summary: { total, previousTotal, series } }) {
  const { t, formatNumber } = useI18n();
  const dailyViews = useToggle();
  return (
    <Panel>
      <Row top>
        <Column fill gap="xxs">
          <Hint>{title}</Hint>
          <Text variant="figure">{formatNumber(total)}</Text>
        </Column>
        {total > 0 && (
          <TextButton
            icon="list"
            tone="soft"
            label={t('analytics:byDay')}
            onPress={dailyViews.open}
          />
        )}
      </Row>
      {total + previousTotal > 0 && (
        <Trend difference={total - previousTotal} days={series.length} />
      )}
      {total > 0 && <ViewsChart series={series} />}
      {dailyViews.isOpen && <DailyViewsSheet series={series} onClose={dailyViews.close} />}
    </Panel>
  );
}
