import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { MetricTileGrid } from '../../components/MetricTile';
import { PeriodControl } from '../../components/PeriodControl';
import { RequestState } from '../../components/RequestState';
import { palette } from '../../constants/tokens';
import { formatPeriod } from '../../domain/dates';
import { formatCount, formatPriceRate } from '../../domain/format';
import { describeDistrictPosition } from '../../domain/projectFacts';
import { useUnit } from '../../hooks/useUnit';
import { MeasureTile } from './MeasureTile';
import { MetricsSkeleton } from './ProjectSkeleton';

const MedianPrice = ({ project, metrics }) => {
  const unit = useUnit();
  const hasPrice = metrics.medianPsf !== null;
  return (
    <View>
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
            {project.areaBasis === 'land' ? `${unit} of land` : unit}
          </AppText>
        )}
      </View>
      <AppText variant="caption">
        {describeDistrictPosition(metrics, project)}
      </AppText>
    </View>
  );
};

export const MetricsCard = ({
  project,
  query,
  periodMonths,
  onPeriodChange,
  style,
}) => {
  const unit = useUnit();
  const renderMetrics = metrics => {
    const tileProps = { project, metrics };
    return (
      <>
        <MedianPrice {...tileProps} />
        <MetricTileGrid>
          <MeasureTile
            {...tileProps}
            measureKey="rent"
            detail={`${unit} · ${formatCount(metrics.rentalCount, 'lease')}`}
          />
          <MeasureTile {...tileProps} measureKey="yield" detail="a year" />
          <MeasureTile
            {...tileProps}
            measureKey="capitalGain"
            detail={
              metrics.hasUnitMixChanged
                ? 'Unit mix changed'
                : 'first to last 6 months'
            }
          />
          <MeasureTile
            {...tileProps}
            measureKey="volume"
            detail={metrics.volume === 1 ? 'sale' : 'sales'}
          />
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
};

const styles = StyleSheet.create({
  priceRow: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
});
