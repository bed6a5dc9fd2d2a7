import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Icon } from '../../components/Icon';
import { ProjectRow } from '../../components/ProjectRow';
import { spacing } from '../../constants/tokens';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { useSimilarProjects } from '../../hooks/useSimilarProjects';

const MAX_PROJECT_COUNT = 3;

/** Offers a second project for a portfolio that has only one. */
export const SimilarProjectsCard = ({ portfolio }) => {
  const { addProjects } = useServices().portfolios;
  const { runAction, errorMessage } = useAsyncAction();
  const projects = useSimilarProjects(portfolio.projectIds[0]);
  if (projects.length === 0) {
    return null;
  }
  return (
    <Card title="Add a similar project nearby" style={styles.card}>
      <ErrorBanner message={errorMessage} />
      <View>
        {projects.slice(0, MAX_PROJECT_COUNT).map((project, index) => (
          <ProjectRow
            key={project.id}
            project={project}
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
  card: { gap: spacing.xs, paddingBottom: spacing.sm },
});
