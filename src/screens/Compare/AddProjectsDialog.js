import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '../../components/ActionButton';
import { Dialog } from '../../components/Dialog';
import { Icon } from '../../components/Icon';
import { AdditionProblem } from '../../components/portfolios/AdditionProblem';
import { ProjectRow } from '../../components/ProjectRow';
import { SearchField } from '../../components/SearchField';
import { palette, spacing } from '../../constants/tokens';
import {
  describeProject,
  getProjectIcon,
  joinParts,
} from '../../domain/labels';
import { describeProjectCount, explainLimit } from '../../domain/portfolios';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { ProjectCandidates } from './ProjectCandidates';

/** Searches for projects and ticks them into `portfolio`. It stays open for the next one. */
export const AddProjectsDialog = ({ portfolio, onClose }) => {
  const { addProjects, removeProject } = useServices().portfolios;
  const { runAction, errorMessage } = useAsyncAction();
  const [searchText, setSearchText] = useState('');
  const [limitMessage, setLimitMessage] = useState(null);

  const addProject = async project => {
    const result = await addProjects(portfolio.id, [project.id]);
    if (result.status === 'limitReached') {
      setLimitMessage(explainLimit(portfolio.name, result.remainingCount));
    }
  };

  const renderProject = (project, index) => {
    const isAdded = portfolio.projectIds.includes(project.id);
    const toggleProject = () => {
      setLimitMessage(null);
      return isAdded
        ? removeProject(portfolio.id, project.id)
        : addProject(project);
    };
    return (
      <ProjectRow
        key={project.id}
        role="checkbox"
        aria-checked={isAdded}
        project={project}
        icon={getProjectIcon(project)}
        detail={joinParts([project.street, describeProject(project)])}
        accessory={
          <Icon
            name={isAdded ? 'check-circle' : 'plus-circle-outline'}
            color={isAdded ? palette.gain : palette.action}
            size={24}
          />
        }
        hasDivider={index > 0}
        onPress={() => runAction(toggleProject)}
      />
    );
  };

  return (
    <Dialog
      title="Add projects"
      subtitle={joinParts([portfolio.name, describeProjectCount(portfolio)])}
      onClose={onClose}
      actions={
        <View style={styles.footer}>
          {Boolean(limitMessage || errorMessage) && (
            <AdditionProblem
              limitMessage={limitMessage}
              errorMessage={errorMessage}
            />
          )}
          <ActionButton label="Done" onPress={onClose} />
        </View>
      }
    >
      <SearchField
        label="Project name or street"
        value={searchText}
        onChangeText={setSearchText}
        autoFocus
      />
      <View style={styles.candidates}>
        <ProjectCandidates
          searchText={searchText}
          firstProjectId={portfolio.projectIds[0]}
          renderProject={renderProject}
        />
      </View>
    </Dialog>
  );
};

const styles = StyleSheet.create({
  // A tall minimum keeps the search field nearly still while the results change.
  candidates: { minHeight: 520 },
  footer: { width: '100%', gap: spacing.sm },
});
