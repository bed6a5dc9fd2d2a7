import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ChartLegend } from '../../components/charts/ChartLegend';
import { Dialog } from '../../components/Dialog';
import { IconButton } from '../../components/IconButton';
import { ChangePill } from '../../components/Pill';
import { palette, spacing } from '../../constants/tokens';
import { formatQuarter } from '../../domain/dates';
import { formatFigure } from '../../domain/format';
import { INDEX_SERIES, OFFICIAL_SERIES } from '../../domain/trendGeometry';
import { useLayout } from '../../hooks/useLayout';
import { describePoint, TrendChart } from './TrendChart';

const IndexDialog = ({ onClose }) => (
  <Dialog title="About the price index" onClose={onClose}>
    <AppText>
      The index follows the price of the same kind of home over time. It
      compares sales within each project and allows for size, floor, sale type
      and ageing, so a quarter full of new launches does not look like a price
      rise.
    </AppText>
    <AppText>
      Where URA publishes its own index for the same homes, it is drawn beside
      ours from the same starting point. A quarter with too few sales has no
      index.
    </AppText>
  </Dialog>
);

const IndexHeadline = ({ trend }) => {
  const latestPoint = trend.items.find(
    point => point.quarter === trend.latestQuarter,
  );
  if (!latestPoint || latestPoint.indexValue === null) {
    return (
      <View style={styles.headline}>
        <AppText variant="label">Price index</AppText>
        <AppText variant="subheading">
          Too few recent sales for an index
        </AppText>
      </View>
    );
  }
  return (
    <View style={styles.headline}>
      <AppText variant="label">
        Price index, {formatQuarter(trend.latestQuarter)} ·{' '}
        {formatQuarter(trend.baseQuarter)} = 100
      </AppText>
      <View style={styles.values}>
        <AppText variant="display" color={palette.action}>
          {formatFigure(latestPoint.indexValue, 1)}
        </AppText>
        <ChangePill percent={trend.yearChangePct} />
        <AppText variant="caption">over a year</AppText>
      </View>
    </View>
  );
};

/** Replaces the tooltip on a phone, where it would cover the line. */
const SelectedPointCaption = ({ point }) => {
  const { title, detail } = describePoint(point);
  return (
    <AppText variant="label" color={palette.action}>
      {detail} · {title}
    </AppText>
  );
};

const listLegendItems = points =>
  [
    points.some(point => point.indexValue !== null) && INDEX_SERIES,
    points.some(point => point.officialIndexValue !== null) && {
      ...OFFICIAL_SERIES,
      shape: 'dashed',
    },
    { label: 'Sales', color: palette.chartBar, shape: 'dot' },
    points.some(point => point.isPartial) && {
      label: 'Part of a quarter',
      color: palette.chartBar,
      shape: 'dashed',
    },
  ].filter(Boolean);

export const TrendCard = ({ trend, selectedPoint, onQuarterChange }) => {
  const { isWide, isPhone } = useLayout();
  const [isExplained, setIsExplained] = useState(false);
  const narrowChartStyle = isPhone ? styles.phoneChart : styles.portraitChart;
  return (
    <Card style={[styles.card, isWide && styles.fill]}>
      <View style={styles.header}>
        <IndexHeadline trend={trend} />
        <IconButton
          icon="information-outline"
          label="About the price index"
          onPress={() => setIsExplained(true)}
        />
      </View>
      <TrendChart
        hasTooltip={!isPhone}
        points={trend.items}
        selectedPoint={selectedPoint}
        onQuarterChange={onQuarterChange}
        style={isWide ? styles.fill : narrowChartStyle}
      />
      {isPhone && <SelectedPointCaption point={selectedPoint} />}
      <ChartLegend items={listLegendItems(trend.items)} />
      {isExplained && <IndexDialog onClose={() => setIsExplained(false)} />}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  fill: { flex: 1 },
  phoneChart: { height: 270 },
  portraitChart: { height: 400 },
  header: { flexDirection: 'row', alignItems: 'flex-start' },
  headline: { flex: 1 },
  values: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 10,
  },
});
