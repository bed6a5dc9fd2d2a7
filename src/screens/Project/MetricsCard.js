import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { MetricTileGrid } from '../../components/MetricTile';
import { PeriodControl } from '../../components/PeriodControl';
import { RequestState } from '../../components/RequestState';
import { palette } from '../../constants/tokens';
import { formatPeriod } from '../../domain/dates';
import { formatPriceRate } from '../../domain/format';
import { describeDistrictPosition } from '../../domain/projectFacts';
import { describePriceUnit, KEY_MEASURE_KEYS } from '../../domain/projectText';
import { useUnit } from '../../hooks/useUnit';
import { MeasureTile } from './MeasureTile';
import { MetricsSkeleton } from './ProjectSkeleton';

const MedianPrice = ({ project, metrics }) => {
  const unit = useUnit();
  const hasPrice = metrics.medianPsf !== null;
  return (
    <View testID="median-price">
      <AppText variant="label">Median price · {formatPeriod(metrics)}</AppText>
      <View style={styles.priceRow}>
        <AppText
          variant="display"
          color={hasPrice ? palette.action : palette.textSecondary}
        >
          {formatPriceRate(metrics.medianPsf, unit)}
        </AppText>
        {hasPrice && (
          <AppText color={palette.textOnFill}>
            {describePriceUnit(project, unit)}
          </AppText>
        )}
      </View>
      <AppText variant="caption">
        {describeDistrictPosition(metrics, project)}
      </AppText>
    </View>
  );
};

export const MetricsCard = memo(
  ({ project, query, periodMonths, onPeriodChange, style }) => {
    const renderMetrics = metrics => {
      const tileProps = { project, metrics };
      return (
        <>
          <MedianPrice {...tileProps} />
          <MetricTileGrid>
            {KEY_MEASURE_KEYS.map(key => (
              <MeasureTile key={key} {...tileProps} measureKey={key} />
            ))}
          </MetricTileGrid>
        </>
      );
    };
    return (
      <Card style={style}>
        <PeriodControl value={periodMonths} onChange={onPeriodChange} />
        <RequestState query={query} skeleton={<MetricsSkeleton />}>
          {renderMetrics}
        </RequestState>
      </Card>
    );
  },
);

const styles = StyleSheet.create({
  priceRow: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
});
