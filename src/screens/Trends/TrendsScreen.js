import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { RequestState, SavedBanner } from '../../components/RequestState';
import { ScreenLayout } from '../../components/ScreenLayout';
import { SkeletonBlock } from '../../components/Skeleton';
import { spacing } from '../../constants/tokens';
import { formatMonth } from '../../domain/dates';
import { useDataset } from '../../hooks/useDataset';
import { useLayout } from '../../hooks/useLayout';
import { useMarketQuery } from '../../hooks/useMarketQuery';
import { QuarterProjects } from './QuarterProjects';
import { TrendCard } from './TrendCard';
import { TrendFilters } from './TrendFilters';

const WHOLE_MARKET = { segment: null, type: null, tenure: null };
const SIDEBAR_WIDTH = 360;

const TrendSkeleton = () => (
  <Card style={styles.fill}>
    <SkeletonBlock width={180} height={52} />
    <SkeletonBlock height="auto" style={styles.fill} />
    <SkeletonBlock height={110} />
  </Card>
);

/** The chosen quarter while the trend has it, else the latest complete one, else the last. */
const findSelectedPoint = (trend, chosenQuarter) =>
  trend.items.find(point => point.quarter === chosenQuarter) ??
  trend.items.find(point => point.quarter === trend.latestQuarter) ??
  trend.items[trend.items.length - 1];

export const TrendsScreen = ({ route }) => {
  const { isWide } = useLayout();
  const asOfMonth = useDataset().data?.asOfMonth;
  const [slice, setSlice] = useState(WHOLE_MARKET);
  const [chosenQuarter, setChosenQuarter] = useState(null);
  const trendQuery = useMarketQuery({
    path: '/trends',
    params: slice,
    keepsPreviousData: true,
  });
  const trend = trendQuery.data;
  const point = trend && findSelectedPoint(trend, chosenQuarter);
  const drillQuery = useMarketQuery({
    path: '/trends/drill',
    params: { ...slice, quarter: point?.quarter },
    isEnabled: Boolean(point),
    keepsPreviousData: true,
  });

  useEffect(() => {
    if (route.params?.segment) {
      setSlice({
        segment: route.params.segment,
        type: 'nonLanded',
        tenure: null,
      });
    }
  }, [route.params]);

  const filters = <TrendFilters slice={slice} onChange={setSlice} />;
  const trendCard = point && (
    <TrendCard
      trend={trend}
      selectedPoint={point}
      onQuarterChange={setChosenQuarter}
    />
  );
  const renderNoSales = () => (
    <EmptyState
      icon="chart-line"
      title="No sales in this part of the market"
      message="Try another region, type or tenure."
      action={{
        label: 'Show the whole market',
        onPress: () => setSlice(WHOLE_MARKET),
      }}
    />
  );
  const projectsProps = {
    query: drillQuery,
    points: trend?.items,
    point,
    onQuarterChange: setChosenQuarter,
  };

  const renderBody = () => {
    if (!point) {
      return (
        <>
          {filters}
          <RequestState query={trendQuery} skeleton={<TrendSkeleton />}>
            {renderNoSales}
          </RequestState>
        </>
      );
    }
    if (!isWide) {
      return (
        <QuarterProjects
          {...projectsProps}
          leadingContent={
            <>
              {filters}
              {trendCard}
            </>
          }
        />
      );
    }
    return (
      <View style={styles.split}>
        <View style={styles.main}>
          {filters}
          {trendCard}
        </View>
        <Card isFlush style={styles.sidebar}>
          <QuarterProjects {...projectsProps} />
        </Card>
      </View>
    );
  };

  return (
    <ScreenLayout
      title="Market trends"
      subtitle={asOfMonth && `Data to ${formatMonth(asOfMonth)}`}
    >
      <SavedBanner queries={[trendQuery, drillQuery]} />
      {renderBody()}
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  split: { flex: 1, flexDirection: 'row', gap: spacing.lg },
  main: { flex: 1, gap: spacing.md },
  sidebar: { width: SIDEBAR_WIDTH },
});
