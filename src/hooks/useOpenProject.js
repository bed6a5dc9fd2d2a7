import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns a stable function that opens a project's page above the current screen. */
export const useOpenProject = () => {
  const navigation = useNavigation();
  return useCallback(
    project => navigation.push('Project', { projectId: project.id }),
    [navigation],
  );
};
