import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionHeading } from '../../components/SectionHeading';
import { spacing } from '../../constants/tokens';
import { useLayout } from '../../hooks/useLayout';
import { useRecentProjects } from '../../hooks/useRecentProjects';
import { FirstSearchCard } from './FirstSearchCard';
import { RecentProjectCard } from './RecentProjectCard';

const COLLAPSED_PROJECT_COUNT = 4;

export const RecentProjects = ({ style }) => {
  const { isPhone } = useLayout();
  const projects = useRecentProjects();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleProjects = isExpanded
    ? projects
    : projects.slice(0, COLLAPSED_PROJECT_COUNT);
  const toggleAction = projects.length > COLLAPSED_PROJECT_COUNT && {
    label: isExpanded ? 'Show fewer' : 'Show all',
    onPress: () => setIsExpanded(!isExpanded),
  };
  return (
    <View style={style}>
      <SectionHeading title="Recent projects" action={toggleAction} />
      {projects.length === 0 ? (
        <FirstSearchCard />
      ) : (
        <View style={styles.grid}>
          {visibleProjects.map(project => (
            <RecentProjectCard
              key={project.id}
              project={project}
              style={isPhone ? styles.fullCard : styles.halfCard}
            />
          ))}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'stretch',
    gap: spacing.md,
  },
  fullCard: { width: '100%' },
  halfCard: { flexGrow: 1, flexBasis: '40%' },
});
