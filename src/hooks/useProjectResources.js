import { useMemo } from 'react';

import { PERIOD_MONTHS_OPTIONS } from '../constants/limits';
import {
  PROJECT_RESOURCE_NAMES,
  listProjectRequests,
} from '../services/projectRequests';
import { useMarketQueries } from './useMarketQuery';

const keyResults = (keys, results) =>
  Object.fromEntries(keys.map((key, index) => [key, results[index]]));

/**
 * Requests everything on a Project page in parallel, so that each tab and the
 * tower view are available offline afterwards. Each value is a query result.
 */
export const useProjectResources = projectId => {
  const results = useMarketQueries(listProjectRequests(projectId));
  return useMemo(
    () => ({
      ...keyResults(PROJECT_RESOURCE_NAMES, results),
      metricsByPeriod: keyResults(
        PERIOD_MONTHS_OPTIONS,
        results.slice(PROJECT_RESOURCE_NAMES.length),
      ),
    }),
    [results],
  );
};
