import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, size, space, width } from '../../constants/theme';
import { Column, Row } from './Box';
import { Panel } from './Card';
import { RowBody, RowGroup } from './Rows';
import { PulsingView } from './Transitions';

function SkeletonContainer({ children }) {
  const { t } = useTranslation();
  return (
    <PulsingView
      accessible
      role="progressbar"
      aria-label={t('common:loading')}
      style={styles.stack}
    >
      {children}
    </PulsingView>
  );
}

const HeaderSkeleton = ({ avatar }) => (
  <Row gap="md">
    <View
      style={[styles.placeholder, { width: size.avatar[avatar], height: size.avatar[avatar] }]}
    />
    <Column fill gap="sm">
      <View style={[styles.placeholder, styles.long]} />
      <View style={[styles.placeholder, styles.short]} />
    </Column>
  </Row>
);

const CardPlaceholders = ({ count }) =>
  Array.from({ length: count }, (_, index) => (
    <Panel key={index}>
      <HeaderSkeleton avatar="md" />
      <View style={[styles.placeholder, styles.long]} />
      <View style={[styles.placeholder, styles.short]} />
    </Panel>
  ));

export const CardsSkeleton = ({ count = 3 }) => (
  <SkeletonContainer>
    <CardPlaceholders count={count} />
  </SkeletonContainer>
);

export const ColumnsSkeleton = ({ count }) => (
  <SkeletonContainer>
    <Row gap="md">
      {Array.from({ length: count }, (_, index) => (
        <Column key={index} fill gap="md">
          <CardPlaceholders count={3} />
        </Column>
      ))}
    </Row>
  </SkeletonContainer>
);

export const RowGroupSkeleton = ({ count = 2 }) => (
  <SkeletonContainer>
    <RowGroup>
      {Array.from({ length: count }, (_, index) => (
        <RowBody key={index}>
          <HeaderSkeleton avatar="sm" />
        </RowBody>
      ))}
    </RowGroup>
  </SkeletonContainer>
);

export const RowsSkeleton = ({ count = 5 }) => (
  <SkeletonContainer>
    {Array.from({ length: count }, (_, index) => (
      <View key={index} style={styles.row}>
        <HeaderSkeleton avatar="md" />
      </View>
    ))}
  </SkeletonContainer>
);

export const ThreadSkeleton = () => (
  <SkeletonContainer>
    <View style={[styles.placeholder, styles.bubble, styles.long]} />
    <View style={[styles.placeholder, styles.bubble, styles.short]} />
    <View style={[styles.placeholder, styles.bubble, styles.long, styles.sent]} />
    <View style={[styles.placeholder, styles.bubble, styles.long]} />
  </SkeletonContainer>
);

export const DetailSkeleton = () => (
  <SkeletonContainer>
    <HeaderSkeleton avatar="lg" />
    <Row>
      <Panel fill style={styles.tile} />
      <Panel fill style={styles.tile} />
    </Row>
    <View style={[styles.placeholder, styles.short]} />
    <Panel style={styles.block} />
  </SkeletonContainer>
);

export const ChartSkeleton = () => (
  <SkeletonContainer>
    <Panel>
      <View style={[styles.placeholder, styles.short]} />
      <View style={[styles.placeholder, styles.long]} />
      <View style={[styles.placeholder, styles.chart]} />
    </Panel>
    <View style={[styles.placeholder, styles.short]} />
    <Panel style={styles.block} />
  </SkeletonContainer>
);

export const FormSkeleton = ({ count = 4 }) => (
  <SkeletonContainer>
    {Array.from({ length: count }, (_, index) => (
      <Column key={index} gap="sm" style={styles.formColumn}>
        <View style={[styles.placeholder, styles.short]} />
        <Panel style={styles.field} />
      </Column>
    ))}
  </SkeletonContainer>
);

const styles = StyleSheet.create({
  stack: { gap: space.md },
  placeholder: { height: space.lg, borderRadius: radius.pill, backgroundColor: colors.raised },
  long: { width: '70%' },
  short: { width: '40%' },
  row: { paddingVertical: space.sm },
  bubble: { height: size.control, borderRadius: radius.card },
  sent: { alignSelf: 'flex-end' },
  tile: { height: size.avatar.lg },
  formColumn: { maxWidth: width.column },
  field: { height: size.control },
  chart: { height: size.chart, borderRadius: radius.control },
  block: { height: size.textArea },
});
