import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { DataTable } from '../../components/DataTable';
import { RequestState, SavedBanner } from '../../components/RequestState';
import {
  buildSaleColumns,
  NEWEST_SALE_FIRST,
  SALE_SORT_VALUES,
} from '../../components/saleColumns';
import { ScreenLayout } from '../../components/ScreenLayout';
import { StatusMessage } from '../../components/StatusMessage';
import { formatQuarter } from '../../domain/dates';
import { formatCount } from '../../domain/format';
import { describeProject, joinParts } from '../../domain/labels';
import { useLayout } from '../../hooks/useLayout';
import { useMarketQueries } from '../../hooks/useMarketQuery';
import { useOpenProject } from '../../hooks/useOpenProject';
import { useSortedRows } from '../../hooks/useSortedRows';
import { useUnit } from '../../hooks/useUnit';
import { buildProjectPath } from '../../services/projectRequests';
import { QuarterMedians } from './QuarterMedians';

const SalesTable = ({ sales }) => {
  const unit = useUnit();
  const { isPhone } = useLayout();
  const columns = useMemo(
    () => buildSaleColumns({ unit, isPhone }),
    [unit, isPhone],
  );
  const sortProps = useSortedRows(sales, SALE_SORT_VALUES, NEWEST_SALE_FIRST);
  return (
    <DataTable
      label="Sales in the quarter"
      columns={columns}
      {...sortProps}
      rowTestID="sale-row"
      emptyContent={
        <StatusMessage
          icon="tag-off-outline"
          title="No sales this quarter"
          message="Open the project to see its other sales."
        />
      }
    />
  );
};

/** The transactions behind one project's row in a trend's quarter. */
export const QuarterSalesScreen = ({ route }) => {
  const { projectId, quarter } = route.params;
  const { isPhone } = useLayout();
  const openProject = useOpenProject();
  const projectPath = buildProjectPath(projectId);
  const [projectQuery, salesQuery] = useMarketQueries([
    { path: projectPath },
    { path: `${projectPath}/transactions`, params: { quarter } },
  ]);
  const project = projectQuery.data;
  const saleCount =
    salesQuery.data && formatCount(salesQuery.data.totalCount, 'sale');

  return (
    <ScreenLayout
      title={project?.name ?? 'Sales'}
      subtitle={joinParts([
        saleCount
          ? `${saleCount} in ${formatQuarter(quarter)}`
          : formatQuarter(quarter),
        project && !isPhone && describeProject(project),
      ])}
      actions={[
        {
          label: 'Open project',
          icon: 'office-building-outline',
          isPrimary: true,
          onPress: () => openProject({ id: projectId }),
        },
      ]}
    >
      <SavedBanner queries={[salesQuery]} />
      {salesQuery.data && <QuarterMedians sales={salesQuery.data.items} />}
      <Card isFlush style={styles.card}>
        <RequestState query={salesQuery}>
          {({ items }) => <SalesTable sales={items} />}
        </RequestState>
      </Card>
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  card: { flex: 1 },
});
