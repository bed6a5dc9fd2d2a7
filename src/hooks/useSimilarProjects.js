import { buildProjectPath } from '../services/projectRequests';
import { useMarketQuery } from './useMarketQuery';

/** The closest comparable projects. `projects` is empty until they load, and without a `projectId`. */
export const useSimilarProjects = projectId => {
  const { data, status } = useMarketQuery({
    path: `${buildProjectPath(projectId)}/nearby`,
    isEnabled: projectId !== undefined,
  });
  return {
    projects: data?.comparables.map(({ project }) => project) ?? [],
    isLoading: status === 'loading',
  };
};
