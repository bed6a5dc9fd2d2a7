import { PERIOD_MONTHS_OPTIONS } from '../constants/limits';
import { buildRequestUrl } from './requestUrl';

/** The resources of a Project page, in the order of `listProjectRequests`. */
export const PROJECT_RESOURCE_NAMES = [
  'project',
  'transactions',
  'rentals',
  'listings',
  'breakdown',
  'nearby',
];

export const buildProjectPath = projectId =>
  `/projects/${encodeURIComponent(projectId)}`;

export const isProjectPath = path => /^\/projects\/[^/]+$/.test(path);

/** Lists every request of a Project page: its resources, then its metrics per period. */
export const listProjectRequests = projectId => {
  const projectPath = buildProjectPath(projectId);
  return [
    ...PROJECT_RESOURCE_NAMES.map(name => ({
      path: name === 'project' ? projectPath : `${projectPath}/${name}`,
    })),
    ...PERIOD_MONTHS_OPTIONS.map(period => ({
      path: `${projectPath}/metrics`,
      params: { period },
    })),
  ];
};

export const isProjectPageRequest = request => {
  const encodedId = request.path.match(/^\/projects\/([^/]+)/)?.[1];
  return (
    encodedId !== undefined &&
    listProjectRequests(decodeURIComponent(encodedId))
      .map(buildRequestUrl)
      .includes(buildRequestUrl(request))
  );
};
