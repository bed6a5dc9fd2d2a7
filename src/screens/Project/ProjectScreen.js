import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ActionButton } from '../../components/ActionButton';
import { AddToPortfolioDialog } from '../../components/AddToPortfolioDialog';
import { RequestState, SavedBanner } from '../../components/RequestState';
import { ScreenLayout } from '../../components/ScreenLayout';
import { describeLocation } from '../../domain/labels';
import { useLayout } from '../../hooks/useLayout';
import { useProjectResources } from '../../hooks/useProjectResources';
import { useServices } from '../../hooks/useServices';
import { ProjectSkeleton } from './ProjectSkeleton';
import { ProjectTabs } from './ProjectTabs';

const DEFAULT_PERIOD_MONTHS = 12;

const listQueries = ({ metricsByPeriod, ...queries }) => [
  ...Object.values(queries),
  ...Object.values(metricsByPeriod),
];

export const ProjectScreen = ({ navigation, route }) => {
  const { projectId } = route.params;
  const { isPhone } = useLayout();
  const { recentProjects } = useServices();
  const resources = useProjectResources(projectId);
  const [periodMonths, setPeriodMonths] = useState(DEFAULT_PERIOD_MONTHS);
  const [openDialog, setOpenDialog] = useState(null);
  const project = resources.project.data;
  const queries = listQueries(resources);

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
    ? []
    : [addAction, { ...towerAction, isPrimary: true }];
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
      subtitle={project && describeLocation(project)}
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
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  footerButton: { flexGrow: 1, flexShrink: 1 },
});
