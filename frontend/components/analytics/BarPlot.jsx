import { StyleSheet } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { colors, size, space, type } from '../../constants/theme';
import { useI18n } from '../../hooks/useI18n';

// The library draws the labels of the y axis this far above and below the bars.
const LABEL_OVERHANG = 10;
const SECTION_COUNT = 2;
const BAR_WIDTH_RATIO = 0.66;

/** A bar for each of `values`, in a box of `width` by `size.chart` that includes the y axis. */
export function BarPlot({ values, width, axisWidth }) {
  const { formatNumber } = useI18n();
  const columnWidth = (width - axisWidth) / values.length;
  const barWidth = columnWidth * BAR_WIDTH_RATIO;
  const gapWidth = columnWidth - barWidth;
  // In place of `initialSpacing`, which the library applies twice on the web.
  const firstBarOffset = axisWidth + gapWidth / 2;
  return (
    <BarChart
      data={values.map((value) => ({ value }))}
      width={width - firstBarOffset}
      height={size.chart - 2 * LABEL_OVERHANG}
      barWidth={barWidth}
      spacing={gapWidth}
      initialSpacing={0}
      endSpacing={0}
      barBorderTopLeftRadius={space.xs}
      barBorderTopRightRadius={space.xs}
      frontColor={colors.brand}
      maxValue={Math.ceil(Math.max(...values) / SECTION_COUNT) * SECTION_COUNT}
      noOfSections={SECTION_COUNT}
      formatYLabel={(label) => formatNumber(Number(label))}
      yAxisLabelWidth={firstBarOffset}
      yAxisTextStyle={styles.axisLabel}
      yAxisThickness={0}
      xAxisThickness={size.border}
      xAxisColor={colors.chalk}
      rulesType="solid"
      rulesColor={colors.line}
      disablePress
      disableScroll
    />
  );
}

const styles = StyleSheet.create({
  axisLabel: { ...type.micro, color: colors.soft },
});
