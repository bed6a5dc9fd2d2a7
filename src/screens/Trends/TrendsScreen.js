import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { RequestState, SavedBanner } from '../../components/RequestState';
import { ScreenLayout } from '../../components/ScreenLayout';
import { SkeletonRows } from '../../components/Skeleton';
import { StatusMessage } from '../../components/StatusMessage';
import { spacing } from '../../constants/tokens';
import { formatMonth } from '../../domain/dates';
import { useDataset } from '../../hooks/useDataset';
import { useLayout } from '../../hooks/useLayout';
import { useMarketQuery } from '../../hooks/useMarketQuery';
import { useRouteParam } from '../../hooks/useRouteParam';
import { QuarterProjects } from './QuarterProjects';
import { TrendCard } from './TrendCard';
import { TrendFilters } from './TrendFilters';
import { TrendSkeleton } from './TrendSkeleton';

const WHOLE_MARKET = { segment: null, type: null, tenure: null };
const SIDEBAR_WIDTH = 360;

/** The chosen quarter while the trend has it, else the latest complete one, else the last. */
const findSelectedPoint = (trend, chosenQuarter) =>
  trend.items.find(point => point.quarter === chosenQuarter) ??
  trend.items.find(point => point.quarter === trend.latestQuarter) ??
  trend.items[trend.items.length - 1];

export const TrendsScreen = () => {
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

  // The Search screen's market summary covers condos and apartments.
  const showSegment = useCallback(
    segment => setSlice({ ...WHOLE_MARKET, segment, type: 'nonLanded' }),
    [],
  );
  useRouteParam('segment', showSegment);

  const renderNoSales = () => (
    <StatusMessage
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
    isOutdated: trendQuery.isPreviousData || drillQuery.isPreviousData,
    points: trend?.items,
    point,
    onQuarterChange: setChosenQuarter,
  };

  const chartSection = (
    <>
      <TrendFilters slice={slice} onChange={setSlice} />
      {point ? (
        <TrendCard
          trend={trend}
          selectedPoint={point}
          onQuarterChange={setChosenQuarter}
        />
      ) : (
        <RequestState query={trendQuery} skeleton={<TrendSkeleton />}>
          {renderNoSales}
        </RequestState>
      )}
    </>
  );

  const renderSplitView = () => (
    <View style={styles.split}>
      <View style={styles.main}>{chartSection}</View>
      {point && (
        <Card isFlush style={styles.sidebar}>
          <QuarterProjects {...projectsProps} />
        </Card>
      )}
      {trendQuery.status === 'loading' && (
        <Card style={styles.sidebar}>
          <SkeletonRows rowCount={10} />
        </Card>
      )}
    </View>
  );
  const renderColumn = () =>
    point ? (
      <QuarterProjects {...projectsProps} leadingContent={chartSection} />
    ) : (
      chartSection
    );

  return (
    <ScreenLayout
      title="Market trends"
      subtitle={asOfMonth && `Data to ${formatMonth(asOfMonth)}`}
    >
      <SavedBanner queries={[trendQuery, drillQuery]} />
      {isWide ? renderSplitView() : renderColumn()}
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  split: { flex: 1, flexDirection: 'row', gap: spacing.lg },
  main: { flex: 1, gap: spacing.md },
  sidebar: { width: SIDEBAR_WIDTH },
});
