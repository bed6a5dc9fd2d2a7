import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { RequestState } from '../../components/RequestState';
import { StatusMessage } from '../../components/StatusMessage';
import { spacing } from '../../constants/tokens';
import { useProjectSearch } from '../../hooks/useProjectSearch';
import { useRecentProjects } from '../../hooks/useRecentProjects';
import { useSimilarProjects } from '../../hooks/useSimilarProjects';

const MAX_RECENT_COUNT = 4;

const Section = ({ title, projects, renderProject }) =>
  projects.length > 0 && (
    <View style={styles.section}>
      <AppText variant="label" role="heading">
        {title}
      </AppText>
      {projects.map(renderProject)}
    </View>
  );

const Suggestions = ({ firstProjectId, renderProject }) => {
  const recentProjects = useRecentProjects().slice(0, MAX_RECENT_COUNT);
  // Fixed on mount, so that the list does not change under the user's finger.
  const [referenceId] = useState(firstProjectId);
  const { projects: similarProjects } = useSimilarProjects(referenceId);

  if (recentProjects.length + similarProjects.length === 0) {
    return (
      <StatusMessage
        icon="home-search-outline"
        title="Find a project"
        message="Type two or more letters of its name or street, then tap it to add it."
      />
    );
  }
  return (
    <>
      <Section
        title="Recently viewed"
        projects={recentProjects}
        renderProject={renderProject}
      />
      <Section
        title="Similar projects nearby"
        projects={similarProjects}
        renderProject={renderProject}
      />
    </>
  );
};

/** The matches for `searchText`, or suggestions until it is long enough to search. */
export const ProjectCandidates = ({
  searchText,
  firstProjectId,
  renderProject,
}) => {
  const search = useProjectSearch(searchText);
  if (search.status === 'idle') {
    return (
      <Suggestions
        firstProjectId={firstProjectId}
        renderProject={renderProject}
      />
    );
  }
  return (
    <RequestState query={search}>
      {({ items, isFromCache }) =>
        items.length === 0 ? (
          <StatusMessage
            icon="magnify-close"
            title="No matching projects"
            message="Try part of the name, or a street."
          />
        ) : (
          <Section
            title={isFromCache ? 'Saved on this device' : 'Matches'}
            projects={items}
            renderProject={renderProject}
          />
        )
      }
    </RequestState>
  );
};

const styles = StyleSheet.create({
  section: { paddingBottom: spacing.md },
});
