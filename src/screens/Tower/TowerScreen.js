import { useMemo, useState } from 'react';

import { RequestState, SavedBanner } from '../../components/RequestState';
import { ScreenLayout } from '../../components/ScreenLayout';
import { StatusMessage } from '../../components/StatusMessage';
import { joinParts } from '../../domain/labels';
import { buildTowerGrid, listTowerViews } from '../../domain/tower/towerGrid';
import { describeGrid } from '../../domain/tower/towerLabels';
import { findReferenceMetrics } from '../../domain/tower/towerScale';
import { useLayout } from '../../hooks/useLayout';
import { useProjectResources } from '../../hooks/useProjectResources';
import { useReportDialog } from '../../hooks/useReportDialog';
import { TowerPanels } from './TowerPanels';
import { TowerSkeleton } from './TowerSkeleton';

const LANDED = {
  icon: 'home-outline',
  title: 'Landed homes have no tower',
  message:
    'Houses are not stacked on floors, so there is no grid to draw. The project page lists every sale.',
};

const NO_FLOORS = {
  icon: 'view-grid-outline',
  title: 'No sales to place',
  message:
    'The tower is drawn from sales that record a floor, and this project has none.',
};

/** The chosen view of a project's sales and its grid, which is null when there is no tower. */
const useTowerGrid = (project, sales) => {
  const [chosenView, setView] = useState(null);
  const views = useMemo(
    () =>
      project && sales && project.type !== 'landed'
        ? listTowerViews(sales)
        : [],
    [project, sales],
  );
  const view = (views.find(option => option.value === chosenView) ?? views[0])
    ?.value;
  const grid = useMemo(
    () => (view ? buildTowerGrid({ project, sales, view }) : null),
    [project, sales, view],
  );
  return { views, view, setView, grid };
};

export const TowerScreen = ({ navigation, route }) => {
  const resources = useProjectResources(route.params.projectId);
  const { isPhone } = useLayout();
  const [valueKey, setValueKey] = useState('rate');
  const project = resources.project.data;
  const sales = resources.transactions.data?.items;
  const { views, view, setView, grid } = useTowerGrid(project, sales);
  const referenceMetrics = findReferenceMetrics(resources.metricsByPeriod);
  const queries = [resources.project, resources.transactions];
  const { pdfAction, reportDialog } = useReportDialog({
    content: grid && {
      kind: 'tower',
      project,
      sales,
      grid,
      viewLabel:
        views.length > 1
          ? views.find(option => option.value === view).label
          : null,
      valueKey,
      referenceMetrics,
    },
    queries,
  });

  const renderTower = () =>
    grid ? (
      <TowerPanels
        project={project}
        sales={sales}
        grid={grid}
        referenceMetrics={referenceMetrics}
        views={views}
        view={view}
        onViewChange={setView}
        valueKey={valueKey}
        onValueKeyChange={setValueKey}
      />
    ) : (
      <StatusMessage
        {...(project.type === 'landed' ? LANDED : NO_FLOORS)}
        action={{
          label: 'Back to the project',
          onPress: () => navigation.goBack(),
        }}
      />
    );

  return (
    <ScreenLayout
      title="Tower view"
      subtitle={joinParts([
        project?.name,
        grid && !isPhone && describeGrid(grid, project),
      ])}
      actions={grid ? [pdfAction] : []}
    >
      <SavedBanner queries={queries} />
      <RequestState
        query={project ? resources.transactions : resources.project}
        skeleton={<TowerSkeleton />}
      >
        {renderTower}
      </RequestState>
      {reportDialog}
    </ScreenLayout>
  );
};
