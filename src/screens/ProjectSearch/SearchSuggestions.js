import { Keyboard, StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { NoticeBanner } from '../../components/NoticeBanner';
import { ProjectRow } from '../../components/ProjectRow';
import { RequestState } from '../../components/RequestState';
import { StatusMessage } from '../../components/StatusMessage';
import { spacing } from '../../constants/tokens';
import {
  describeProject,
  getProjectIcon,
  joinParts,
} from '../../domain/labels';
import { useLayout } from '../../hooks/useLayout';
import { useOpenProject } from '../../hooks/useOpenProject';
import { useProjectSearch } from '../../hooks/useProjectSearch';

export const SearchSuggestions = ({ searchText }) => {
  const query = useProjectSearch(searchText);
  const { isPhone, isWide } = useLayout();
  // Two columns keep twice as many suggestions above a landscape keyboard.
  const columnCount = isWide ? 2 : 1;
  const openProject = useOpenProject();

  const handlePress = project => {
    Keyboard.dismiss();
    openProject(project);
  };

  const renderProjects = ({ items }) =>
    items.length === 0 ? (
      <StatusMessage
        icon="magnify-close"
        title="No matching projects"
        message="Try part of the name, a street, or the first two digits of the postal code."
      />
    ) : (
      <View style={isWide && styles.grid}>
        {items.map((project, index) => (
          <ProjectRow
            key={index}
            project={project}
            icon={!isPhone && getProjectIcon(project)}
            detail={joinParts([project.street, describeProject(project)])}
            hasDivider={index >= columnCount}
            style={isWide && styles.cell}
            testID="suggestion"
            onPress={() => handlePress(project)}
          />
        ))}
      </View>
    );

  return (
    <>
      {query.data?.isFromCache && (
        <NoticeBanner
          icon="cloud-off-outline"
          title="Showing only projects saved on this device"
        />
      )}
      <Card style={styles.card}>
        <RequestState query={query}>{renderProjects}</RequestState>
      </Card>
    </>
  );
};

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.sm },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  cell: { width: '48.5%' },
});
