import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { ChipGroup } from '../../components/ChipGroup';
import { SkeletonBlock } from '../../components/Skeleton';
import { StatusMessage } from '../../components/StatusMessage';
import { spacing } from '../../constants/tokens';
import {
  buildMeasureChart,
  MAX_UNCROWDED_ROW_COUNT,
} from '../../domain/compare/charts';
import { isRowReady } from '../../domain/compare/rows';
import { MEASURES } from '../../domain/measures';
import { useLayout } from '../../hooks/useLayout';
import { useUnit } from '../../hooks/useUnit';
import { MeasureBars } from './MeasureBars';
import { PriceHistoryCard } from './PriceHistoryCard';
import { SimilarProjectsCard } from './SimilarProjectsCard';

const MIN_CHART_WIDTH = 280;

const MeasureGrid = ({ rows, measureKeys }) => {
  const unit = useUnit();
  const { fontScale } = useLayout();
  return (
    <View style={styles.grid}>
      {measureKeys.map(key => {
        const chart = buildMeasureChart(key, rows, unit);
        return (
          <Card
            key={key}
            title={chart.title}
            style={[
              styles.gridCard,
              { flexBasis: MIN_CHART_WIDTH * fontScale },
            ]}
          >
            <MeasureBars chart={chart} />
          </Card>
        );
      })}
    </View>
  );
};

const MeasurePicker = ({ rows, measureKeys }) => {
  const unit = useUnit();
  const [chosenKey, setChosenKey] = useState(null);
  const key = measureKeys.includes(chosenKey) ? chosenKey : measureKeys[0];
  const chart = buildMeasureChart(key, rows, unit);
  return (
    <Card title={chart.title} subtitle="Highest first" style={styles.picker}>
      <ChipGroup
        label="Measure"
        options={measureKeys.map(value => ({
          value,
          label: MEASURES[value].shortLabel,
        }))}
        value={key}
        onChange={setChosenKey}
      />
      <MeasureBars chart={chart} />
    </Card>
  );
};

const ChartSkeleton = () => (
  <Card role="progressbar" aria-label="Loading" style={styles.placeholder}>
    <SkeletonBlock width={180} height={18} />
    <SkeletonBlock height={220} style={styles.placeholder} />
  </Card>
);

const NoCharts = () => (
  <Card style={styles.placeholder}>
    <StatusMessage
      icon="chart-line"
      title="No charts yet"
      message="They appear once a project has its figures."
    />
  </Card>
);

/**
 * Prices over time, and bars for each measure: all at once, or one at a time for many projects.
 * A single project has nothing to be measured against, so it gets suggestions instead of bars.
 */
export const ComparisonCharts = memo(({ portfolio, rows, measureKeys }) => {
  const { isWide } = useLayout();
  const readyCount = rows.filter(isRowReady).length;
  if (readyCount === 0) {
    return rows.some(row => row.status === 'loading') ? (
      <ChartSkeleton />
    ) : (
      <NoCharts />
    );
  }
  const MeasureCharts =
    readyCount > MAX_UNCROWDED_ROW_COUNT ? MeasurePicker : MeasureGrid;
  return (
    <View style={[styles.charts, isWide && styles.wideCharts]}>
      <PriceHistoryCard rows={rows} style={isWide && styles.historyColumn} />
      <View style={[styles.charts, isWide && styles.measureColumn]}>
        {rows.length === 1 ? (
          <SimilarProjectsCard portfolio={portfolio} />
        ) : (
          <MeasureCharts rows={rows} measureKeys={measureKeys} />
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  charts: { gap: spacing.md },
  wideCharts: { flexGrow: 1, flexDirection: 'row' },
  historyColumn: { width: '42%' },
  measureColumn: { flex: 1 },
  grid: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'stretch',
    gap: spacing.md,
  },
  gridCard: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    gap: 6,
    paddingVertical: spacing.md,
  },
  picker: { flexGrow: 1, gap: spacing.sm },
  placeholder: { flexGrow: 1 },
});
