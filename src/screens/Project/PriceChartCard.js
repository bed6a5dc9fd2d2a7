import { useDeferredValue, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { ChartLegend } from '../../components/charts/ChartLegend';
import { LineChart } from '../../components/charts/LineChart';
import { formatQuarter, formatSaleDate } from '../../domain/dates';
import { formatArea, formatCount, formatSgd } from '../../domain/format';
import { buildPriceChart } from '../../domain/projectCharts';
import { PRICE_CHART_LEGEND } from '../../domain/projectText';
import { getAreaUnitLabel } from '../../domain/units';
import { useUnit } from '../../hooks/useUnit';

const NO_SALES = [];

const formatTick = value => formatSgd(value);

export const PriceChartCard = ({ sales, filters }) => {
  const unit = useUnit();
  // The chart follows the table by a frame, so that a tab or filter responds at once.
  const chartSales = useDeferredValue(sales, NO_SALES);
  const { series, dots } = useMemo(
    () => buildPriceChart(chartSales, unit),
    [chartSales, unit],
  );
  const title = `Price per ${getAreaUnitLabel(unit)}`;

  const describePoint = point => ({
    title: `${formatSgd(point.y)} ${unit}`,
    detail: point.sale
      ? `${formatSaleDate(point.sale)} · ${formatArea(point.sale.areaSqft, unit)}`
      : `${formatQuarter(point.quarter)} median · ${formatCount(point.saleCount, 'sale')}`,
  });
  const describeLatestPoint = () => {
    const latest = describePoint(series[0]?.points.at(-1) ?? dots[0]);
    return `${title} over time. Latest: ${latest.title}, ${latest.detail}.`;
  };

  return (
    <Card
      title={title}
      subtitle={formatCount(sales.length, 'sale')}
      accessory={filters}
      style={styles.card}
    >
      <View style={sales.some(sale => sale.isPriced) && styles.chartArea}>
        {dots.length > 0 && (
          <LineChart
            series={series}
            dots={dots}
            formatY={formatTick}
            describePoint={describePoint}
            summary={describeLatestPoint()}
            style={styles.chart}
          />
        )}
        {series.length > 0 && <ChartLegend items={PRICE_CHART_LEGEND} />}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 6, paddingVertical: 12 },
  chartArea: { height: 242, gap: 6 },
  chart: { flex: 1 },
});
