import { max } from 'd3-array';
import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { LineChart } from '../../components/charts/LineChart';
import { ProportionBar } from '../../components/charts/ProportionBar';
import { spacing } from '../../constants/tokens';
import { formatQuarter } from '../../domain/dates';
import { formatCount, formatSgd } from '../../domain/format';
import { describeBedrooms } from '../../domain/labels';
import { buildRentSeries } from '../../domain/projectCharts';
import { findPeriodBreakdown } from '../../domain/projectFacts';
import { getAreaUnitLabel } from '../../domain/units';
import { useLayout } from '../../hooks/useLayout';
import { useUnit } from '../../hooks/useUnit';

const formatRate = value => formatSgd(value, 2);

const RentTrendCard = ({ quarterlyRent, rentalCount, style }) => {
  const unit = useUnit();
  const series = useMemo(
    () => buildRentSeries(quarterlyRent, unit),
    [quarterlyRent, unit],
  );
  const title = `Monthly rent per ${getAreaUnitLabel(unit)}`;
  const describePoint = point => ({
    title: `${formatRate(point.y)} ${unit}`,
    detail: `${formatQuarter(point.quarter)} · ${formatCount(point.rentalCount, 'lease')}`,
  });
  return (
    <Card
      title={title}
      subtitle={`Quarterly median · ${formatCount(rentalCount, 'lease')} in all`}
      style={style}
    >
      {series ? (
        <LineChart
          series={series}
          formatY={formatRate}
          describePoint={describePoint}
          summary={`${title} over time. Latest: ${formatRate(series[0].points.at(-1).y)}.`}
          style={styles.chart}
        />
      ) : (
        <AppText>
          Too few leases for a trend. It takes two quarters with at least 3
          each.
        </AppText>
      )}
    </Card>
  );
};

const BedroomRentsCard = ({ bedroomRents, periodMonths, style }) => {
  const highestRent = max(bedroomRents, entry => entry.medianRent);
  return (
    <Card
      title="Median rent by bedrooms"
      subtitle={`Leases in the last ${periodMonths} months`}
      style={style}
    >
      {bedroomRents.length === 0 && (
        <AppText>No leases in this period.</AppText>
      )}
      {bedroomRents.map(entry => (
        <View
          key={String(entry.bedrooms)}
          accessible
          style={styles.bedroomRent}
        >
          <View style={styles.bedroomLabels}>
            <AppText variant="number">
              {describeBedrooms(entry.bedrooms)}
            </AppText>
            <AppText variant="caption" style={styles.leaseCount}>
              {formatCount(entry.rentalCount, 'lease')}
            </AppText>
            <AppText variant="numberStrong">
              {formatSgd(entry.medianRent)}
            </AppText>
          </View>
          {entry.medianRent !== null && (
            <ProportionBar fraction={entry.medianRent / highestRent} />
          )}
        </View>
      ))}
    </Card>
  );
};

export const RentCards = memo(({ breakdown, periodMonths, rentalCount }) => {
  const { isPhone } = useLayout();
  return (
    <View style={[styles.cards, !isPhone && styles.row]}>
      <RentTrendCard
        quarterlyRent={breakdown.quarterlyRent}
        rentalCount={rentalCount}
        style={!isPhone && styles.trend}
      />
      <BedroomRentsCard
        bedroomRents={findPeriodBreakdown(breakdown, periodMonths).bedroomRents}
        periodMonths={periodMonths}
        style={!isPhone && styles.bedrooms}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
  row: { flexDirection: 'row' },
  trend: { flex: 3 },
  bedrooms: { flex: 2 },
  chart: { flexGrow: 1, minHeight: 200 },
  bedroomRent: { gap: spacing.xs },
  bedroomLabels: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: spacing.sm,
  },
  leaseCount: { flex: 1 },
});
