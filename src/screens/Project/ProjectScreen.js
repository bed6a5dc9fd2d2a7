import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ActionButton } from '../../components/ActionButton';
import { AddToPortfolioDialog } from '../../components/AddToPortfolioDialog';
import { RequestState, SavedBanner } from '../../components/RequestState';
import { ScreenLayout } from '../../components/ScreenLayout';
import { spacing } from '../../constants/tokens';
import { describeLocation } from '../../domain/labels';
import { findReferenceMetrics } from '../../domain/tower/towerScale';
import { useLayout } from '../../hooks/useLayout';
import { useProjectResources } from '../../hooks/useProjectResources';
import { useReportDialog } from '../../hooks/useReportDialog';
import { useServices } from '../../hooks/useServices';
import { ProjectSkeleton } from './ProjectSkeleton';
import { ProjectTabs } from './ProjectTabs';

const DEFAULT_PERIOD_MONTHS = 12;

const listQueries = ({ metricsByPeriod, ...queries }) => [
  ...Object.values(queries),
  ...Object.values(metricsByPeriod),
];

/** What the PDF prints, or null until the essential resources are there and the rest have settled. */
const getReportContent = (resources, periodMonths) => {
  const content = {
    kind: 'project',
    project: resources.project.data,
    metrics: resources.metricsByPeriod[periodMonths].data,
    referenceMetrics: findReferenceMetrics(resources.metricsByPeriod),
    sales: resources.transactions.data?.items,
    rentals: resources.rentals.data?.items,
    listings: resources.listings.data?.items,
    breakdown: resources.breakdown.data,
    nearby: resources.nearby.data,
  };
  const isLoading = listQueries(resources).some(
    query => query.status === 'loading',
  );
  return !isLoading && content.project && content.metrics && content.sales
    ? content
    : null;
};

export const ProjectScreen = ({ navigation, route }) => {
  const { projectId } = route.params;
  const { isPhone } = useLayout();
  const { recentProjects } = useServices();
  const resources = useProjectResources(projectId);
  const [periodMonths, setPeriodMonths] = useState(DEFAULT_PERIOD_MONTHS);
  const [openDialog, setOpenDialog] = useState(null);
  const project = resources.project.data;
  const queries = listQueries(resources);
  const { pdfAction, reportDialog } = useReportDialog({
    content: getReportContent(resources, periodMonths),
    queries,
  });

  useEffect(() => {
    if (project) {
      recentProjects.recordVisit(project);
    }
  }, [project, recentProjects]);

  const towerAction = {
    label: 'Tower view',
    icon: 'view-grid',
    onPress: () => navigation.navigate('Tower', { projectId }),
  };
  const addAction = {
    label: 'Add to portfolio',
    icon: 'playlist-plus',
    onPress: () => setOpenDialog('portfolio'),
  };
  const actions = isPhone
    ? [pdfAction]
    : [addAction, pdfAction, { ...towerAction, isPrimary: true }];
  const footer = isPhone && (
    <>
      <ActionButton
        {...addAction}
        variant="secondary"
        style={styles.footerButton}
      />
      <ActionButton {...towerAction} style={styles.footerButton} />
    </>
  );

  return (
    <ScreenLayout
      title={project?.name ?? 'Project'}
      subtitle={
        project &&
        describeLocation(isPhone ? { ...project, segment: null } : project)
      }
      actions={project && actions}
      footer={project && footer}
    >
      <SavedBanner queries={queries} />
      <RequestState
        query={resources.project}
        skeleton={<ProjectSkeleton />}
        onRetry={() => queries.forEach(query => query.retry())}
      >
        {() => (
          <ProjectTabs
            project={project}
            resources={resources}
            periodMonths={periodMonths}
            onPeriodChange={setPeriodMonths}
          />
        )}
      </RequestState>
      {openDialog === 'portfolio' && (
        <AddToPortfolioDialog
          projects={[project]}
          onClose={() => setOpenDialog(null)}
        />
      )}
      {reportDialog}
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  footerButton: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
});
