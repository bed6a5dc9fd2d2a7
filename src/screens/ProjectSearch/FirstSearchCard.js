import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { ExampleButtons } from '../../components/ExampleButtons';
import { StatusMessage } from '../../components/StatusMessage';
import { useOpenProject } from '../../hooks/useOpenProject';

const EXAMPLE_COUNT = 3;

/** The empty state of Recent projects, with `hotSellers` as a first thing to open. */
export const FirstSearchCard = ({ hotSellers }) => {
  const openProject = useOpenProject();
  const projects = hotSellers.slice(0, EXAMPLE_COUNT);
  return (
    <Card isFlush style={styles.card}>
      <StatusMessage
        icon="home-search-outline"
        title="Search any project to begin"
        message={`Projects that you open appear here and stay available offline.${projects.length > 0 ? ' Or try a hot seller:' : ''}`}
      >
        <ExampleButtons
          examples={projects.map(project => ({
            label: project.name,
            onPress: () => openProject(project),
          }))}
          testID="best-seller"
        />
      </StatusMessage>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
});
