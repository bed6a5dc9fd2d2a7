import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Icon } from '../../components/Icon';
import { ProjectRow } from '../../components/ProjectRow';
import { SkeletonRows } from '../../components/Skeleton';
import { StatusMessage } from '../../components/StatusMessage';
import { spacing } from '../../constants/tokens';
import { getProjectIcon } from '../../domain/labels';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { useSimilarProjects } from '../../hooks/useSimilarProjects';

/** Offers a second project for a portfolio that has only one. */
export const SimilarProjectsCard = ({ portfolio }) => {
  const { addProjects } = useServices().portfolios;
  const { runAction, errorMessage } = useAsyncAction();
  const { projects, isLoading } = useSimilarProjects(portfolio.projectIds[0]);
  if (projects.length === 0 && !isLoading) {
    return (
      <Card style={styles.card}>
        <StatusMessage
          icon="scale-balance"
          title="Add a second project"
          message="Bars then compare their price, rent, sales, yield and capital gain."
        />
      </Card>
    );
  }
  return (
    <Card
      title="Add a similar project nearby"
      subtitle="With two or more, bars compare each measure"
      style={styles.card}
    >
      <ErrorBanner message={errorMessage} />
      {isLoading && <SkeletonRows rowCount={4} />}
      <View>
        {projects.map((project, index) => (
          <ProjectRow
            key={project.id}
            project={project}
            icon={getProjectIcon(project)}
            label={`Add ${project.name}`}
            accessory={<Icon name="plus-circle-outline" size={24} />}
            hasDivider={index > 0}
            onPress={() =>
              runAction(() => addProjects(portfolio.id, [project.id]))
            }
          />
        ))}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.xs, paddingBottom: spacing.sm },
});
