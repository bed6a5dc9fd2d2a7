import { StyleSheet, View } from 'react-native';

import { ActionButton } from '../../components/ActionButton';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { spacing } from '../../constants/tokens';
import { useMarketQuery } from '../../hooks/useMarketQuery';
import { useOpenProject } from '../../hooks/useOpenProject';

const EXAMPLE_COUNT = 3;

/** The empty state of Recent projects, with the best sellers as a first thing to open. */
export const FirstSearchCard = () => {
  const openProject = useOpenProject();
  const bestSellers = useMarketQuery({
    path: '/shortlist',
    params: { preset: 'hotSellers' },
  });
  const projects =
    bestSellers.data?.items.slice(0, EXAMPLE_COUNT).map(row => row.project) ??
    [];
  return (
    <Card isFlush style={styles.card}>
      <EmptyState
        icon="home-search-outline"
        title="Search any project to begin"
        message={`Projects that you open appear here and stay available offline.${projects.length > 0 ? ' Or try a best seller:' : ''}`}
      >
        <View style={styles.examples}>
          {projects.map(project => (
            <ActionButton
              key={project.id}
              label={project.name}
              variant="secondary"
              testID="best-seller"
              onPress={() => openProject(project)}
            />
          ))}
        </View>
      </EmptyState>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  examples: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
