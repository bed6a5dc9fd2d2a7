import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { ChartLegend } from '../../components/charts/ChartLegend';
import { LineChart } from '../../components/charts/LineChart';
import { StatusMessage } from '../../components/StatusMessage';
import { spacing } from '../../constants/tokens';
import {
  buildPriceSeries,
  MAX_UNCROWDED_ROW_COUNT,
  selectVisibleSeries,
  summarizePriceSeries,
} from '../../domain/compare/charts';
import { isRowReady } from '../../domain/compare/rows';
import { formatQuarter } from '../../domain/dates';
import { formatCount, formatSgd } from '../../domain/format';
import { joinParts } from '../../domain/labels';
import { MIN_RECORD_COUNT } from '../../domain/measures';
import { getAreaUnitLabel } from '../../domain/units';
import { useUnit } from '../../hooks/useUnit';
import { SeriesToggles } from './SeriesToggles';

const formatTick = value => formatSgd(value);

/** The quarterly median price of each project. With many projects, the user picks the lines. */
export const PriceHistoryCard = ({ rows, style }) => {
  const unit = useUnit();
  const [visibilityByKey, setVisibilityByKey] = useState({});
  const allSeries = useMemo(() => buildPriceSeries(rows, unit), [rows, unit]);
  const isCrowded = allSeries.length > MAX_UNCROWDED_ROW_COUNT;
  const series = useMemo(
    () =>
      isCrowded ? selectVisibleSeries(allSeries, visibilityByKey) : allSeries,
    [allSeries, isCrowded, visibilityByKey],
  );
  const omittedCount = rows.filter(isRowReady).length - allSeries.length;

  const describePoint = (point, line) => ({
    title: `${formatSgd(point.y)} ${unit} · ${formatQuarter(point.quarter)}`,
    detail: line.name,
  });

  return (
    <Card
      title={`Median price per ${getAreaUnitLabel(unit)}`}
      subtitle={joinParts([
        'By quarter',
        isCrowded && `${series.length} of ${allSeries.length} shown`,
        omittedCount > 0 &&
          `${formatCount(omittedCount, 'project has', 'projects have')} too few sales`,
      ])}
      style={[styles.card, style]}
    >
      {series.length > 0 ? (
        <LineChart
          series={series}
          formatY={formatTick}
          describePoint={describePoint}
          summary={summarizePriceSeries(series, unit)}
          style={styles.chart}
        />
      ) : (
        <View style={styles.chart}>
          <StatusMessage
            icon="chart-line"
            title={isCrowded ? 'No lines shown' : 'No price history'}
            message={
              isCrowded
                ? 'Tap a project below to draw its line.'
                : `A quarter needs at least ${MIN_RECORD_COUNT} sales for a median.`
            }
          />
        </View>
      )}
      {isCrowded ? (
        <SeriesToggles
          allSeries={allSeries}
          visibleSeries={series}
          onChange={(key, isVisible) =>
            setVisibilityByKey({ ...visibilityByKey, [key]: isVisible })
          }
        />
      ) : (
        <ChartLegend
          items={series.map(({ name, color, isDashed }) => ({
            label: name,
            color,
            shape: isDashed ? 'dashed' : 'line',
          }))}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  chart: { flexGrow: 1, minHeight: 240 },
});
