import { range } from 'd3-array';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionHeading } from '../../components/SectionHeading';
import { spacing } from '../../constants/tokens';
import { useLayout } from '../../hooks/useLayout';
import { useMarketQuery } from '../../hooks/useMarketQuery';
import { useRecentProjects } from '../../hooks/useRecentProjects';
import { FirstSearchCard } from './FirstSearchCard';
import { ProjectPreviewCard } from './ProjectPreviewCard';

const COLLAPSED_PROJECT_COUNT = 4;

/** The hot sellers that are not among `recentProjects`; requested only while the grid has room. */
const useHotSellers = recentProjects => {
  const { data } = useMarketQuery({
    path: '/shortlist',
    params: { preset: 'hotSellers' },
    isEnabled: recentProjects.length < COLLAPSED_PROJECT_COUNT,
  });
  const recentIds = new Set(recentProjects.map(project => project.id));
  return (data?.items ?? []).filter(row => !recentIds.has(row.project.id));
};

export const RecentProjects = ({ style }) => {
  const { isPhone } = useLayout();
  const projects = useRecentProjects();
  const hotSellers = useHotSellers(projects);
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleProjects = isExpanded
    ? projects
    : projects.slice(0, COLLAPSED_PROJECT_COUNT);
  // On a tablet, hot sellers complete the grid until enough projects have been opened.
  // Their cells exist before they load, so that no card moves under a finger.
  const emptyCellCount = isPhone
    ? 0
    : Math.max(0, COLLAPSED_PROJECT_COUNT - projects.length);
  const cardStyle = isPhone ? styles.fullCard : styles.halfCard;
  const toggleAction = projects.length > COLLAPSED_PROJECT_COUNT && {
    label: isExpanded ? 'Show fewer' : 'Show all',
    onPress: () => setIsExpanded(!isExpanded),
  };
  return (
    <View style={style}>
      <SectionHeading title="Recent projects" action={toggleAction} />
      {projects.length === 0 ? (
        <FirstSearchCard hotSellers={hotSellers.map(row => row.project)} />
      ) : (
        <View style={styles.grid}>
          {visibleProjects.map(project => (
            <ProjectPreviewCard
              key={project.id}
              project={project}
              testID="recent-project"
              style={cardStyle}
            />
          ))}
          {range(emptyCellCount).map(index =>
            hotSellers[index] ? (
              <ProjectPreviewCard
                key={index}
                project={hotSellers[index].project}
                fallbackMetrics={hotSellers[index].metrics}
                tag="Hot seller"
                testID="best-seller"
                style={cardStyle}
              />
            ) : (
              <View key={index} style={cardStyle} />
            ),
          )}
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
  halfCard: { flexGrow: 1, flexBasis: '40%', minHeight: 164 },
});
