import { lazy, Suspense, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { size } from '../../constants/theme';
import { useI18n } from '../../hooks/useI18n';
import { DirectionView, Hint, Row, Text } from '../ui';

const Y_AXIS_WIDTH = 36;
const DAYS_PER_WEEK = 7;

const PlotUnavailable = () => <Hint centered>{useI18n().t('common:failed')}</Hint>;

// The chart library is large. On the web it is a separate download, which fails while offline.
const BarPlot = lazy(async () => {
  try {
    const { BarPlot: Plot } = await import('./BarPlot');
    return { default: Plot };
  } catch {
    return { default: PlotUnavailable };
  }
});

function DayLabels({ series }) {
  const { formatDay, formatWeekday } = useI18n();
  const isWeek = series.length === DAYS_PER_WEEK;
  const labelledDays = isWeek ? series : [series[0], series.at(-1)];
  return (
    <Row spread gap={null} style={styles.dayLabels}>
      {labelledDays.map(({ date }) => (
        <Text key={date} variant="micro" tone="soft" centered style={isWeek && styles.weekday}>
          {isWeek ? formatWeekday(date) : formatDay(date)}
        </Text>
      ))}
    </Row>
  );
}

/**
 * A bar for each day of `series`, which must hold at least one view. The library positions its bars
 * from the left, so time runs that way in every language.
 */
export function ViewsChart({ series }) {
  const { t, formatDay } = useI18n();
  const [width, setWidth] = useState(0);
  const counts = series.map(({ count }) => count);
  const peak = series[counts.lastIndexOf(Math.max(...counts))];
  return (
    <DirectionView
      accessible
      direction="ltr"
      role="img"
      aria-label={t('analytics:chart', { day: formatDay(peak.date), total: peak.count })}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <View style={styles.plot}>
        <Suspense>
          {width > 0 && <BarPlot values={counts} width={width} axisWidth={Y_AXIS_WIDTH} />}
        </Suspense>
      </View>
      <DayLabels series={series} />
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  plot: { height: size.chart, overflow: 'hidden' },
  dayLabels: { paddingStart: Y_AXIS_WIDTH },
  weekday: { flex: 1 },
});
