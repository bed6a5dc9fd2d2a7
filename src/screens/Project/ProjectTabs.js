import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { RequestState } from '../../components/RequestState';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SplitView } from '../../components/SplitView';
import { spacing } from '../../constants/tokens';
import { useLayout } from '../../hooks/useLayout';
import { FactsCard } from './FactsCard';
import { ListingsTab } from './ListingsTab';
import { MetricsCard } from './MetricsCard';
import { RentalsTab } from './RentalsTab';
import { SalesTab } from './SalesTab';
import { SummaryTab } from './SummaryTab';

const TAB_OPTIONS = [
  { value: 'summary', label: 'Summary' },
  { value: 'sales', label: 'Sales' },
  { value: 'rentals', label: 'Rentals' },
  { value: 'listings', label: 'Listings' },
];

/** The four tabs. The key figures sit beside them in a wide window, and in Summary otherwise. */
export const ProjectTabs = ({
  project,
  resources,
  periodMonths,
  onPeriodChange,
}) => {
  const { isWide, isPhone } = useLayout();
  const [tab, setTab] = useState('summary');
  const metricsQuery = resources.metricsByPeriod[periodMonths];
  const tabProps = {
    project,
    resources,
    periodMonths,
    metrics: metricsQuery.data,
  };
  const isSideBySide = !isWide && !isPhone;

  const keyFigures = (
    <View
      style={[
        styles.keyFigures,
        isWide && styles.grow,
        isSideBySide && styles.row,
      ]}
    >
      <MetricsCard
        project={project}
        query={metricsQuery}
        periodMonths={periodMonths}
        onPeriodChange={onPeriodChange}
        style={isSideBySide && styles.half}
      />
      <FactsCard
        project={project}
        station={resources.nearby.data?.stations[0]}
        style={isSideBySide ? styles.half : styles.grow}
      />
    </View>
  );

  const content = (
    <>
      <SegmentedControl
        isTabs
        label="Project"
        options={TAB_OPTIONS}
        value={tab}
        onChange={setTab}
      />
      {tab === 'summary' && (
        <SummaryTab
          {...tabProps}
          onPeriodChange={onPeriodChange}
          leadingContent={!isWide && keyFigures}
        />
      )}
      {tab === 'sales' && (
        <RequestState query={resources.transactions}>
          {({ items }) => <SalesTab sales={items} />}
        </RequestState>
      )}
      {tab === 'rentals' && (
        <RequestState query={resources.rentals}>
          {({ items }) => <RentalsTab {...tabProps} rentals={items} />}
        </RequestState>
      )}
      {tab === 'listings' && (
        <RequestState query={resources.listings}>
          {({ items, isLoaded }) => (
            <ListingsTab
              {...tabProps}
              listings={items}
              isLoaded={isLoaded}
              onShowSales={() => setTab('sales')}
            />
          )}
        </RequestState>
      )}
    </>
  );

  return isWide ? (
    <SplitView sidebar={keyFigures}>{content}</SplitView>
  ) : (
    content
  );
};

const styles = StyleSheet.create({
  keyFigures: { gap: spacing.md },
  row: { flexDirection: 'row' },
  half: { flex: 1 },
  grow: { flexGrow: 1 },
});
