import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { ChartLegend } from '../../components/charts/ChartLegend';
import { LineChart } from '../../components/charts/LineChart';
import { formatQuarter, formatSaleDate } from '../../domain/dates';
import { formatArea, formatCount, formatSgd } from '../../domain/format';
import { buildPriceChart } from '../../domain/projectCharts';
import { PRICE_CHART_LEGEND } from '../../domain/projectText';
import { getAreaUnitLabel } from '../../domain/units';
import { useUnit } from '../../hooks/useUnit';

const formatTick = value => formatSgd(value);

export const PriceChartCard = ({ sales, filters }) => {
  const unit = useUnit();
  const { series, dots } = useMemo(
    () => buildPriceChart(sales, unit),
    [sales, unit],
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
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 6, paddingVertical: 12 },
  chart: { height: 220 },
});
