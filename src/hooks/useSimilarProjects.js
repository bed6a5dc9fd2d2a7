import { buildProjectPath } from '../services/projectRequests';
import { useMarketQuery } from './useMarketQuery';

/** The closest comparable projects. Empty while loading, after a failure, and without a `projectId`. */
export const useSimilarProjects = projectId => {
  const { data } = useMarketQuery({
    path: `${buildProjectPath(projectId)}/nearby`,
    isEnabled: projectId !== undefined,
  });
  return data?.comparables.map(({ project }) => project) ?? [];
};
