import { useQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';

import { PERIOD_MONTHS_OPTIONS } from '../constants/limits';
import { buildProjectPageQueryOptions } from '../services/marketQueries';
import {
  PROJECT_RESOURCE_NAMES,
  listProjectRequests,
} from '../services/projectRequests';
import { useQueryResults } from './useMarketQuery';
import { useServices } from './useServices';

/** @typedef {import('../services/apiTypes').components['schemas']} Schemas */
/** @import { QueryResult } from './useMarketQuery' */

const keyResults = (keys, results) =>
  Object.fromEntries(keys.map((key, index) => [key, results[index]]));

/**
 * Requests everything on a Project page in parallel, so that each tab and the
 * tower view are available offline afterwards.
 *
 * @returns {{
 *   project: QueryResult<Schemas['ProjectResponse']>,
 *   transactions: QueryResult<Schemas['ItemList_TransactionResponse_']>,
 *   rentals: QueryResult<Schemas['ItemList_RentalContractResponse_']>,
 *   listings: QueryResult<Schemas['ListingList']>,
 *   breakdown: QueryResult<Schemas['BreakdownResponse']>,
 *   nearby: QueryResult<Schemas['NearbyResponse']>,
 *   metricsByPeriod: Record<Schemas['Period'], QueryResult<Schemas['ProjectMetricsResponse']>>,
 * }}
 */
export const useProjectResources = projectId => {
  const { marketData, queryClient } = useServices();
  const { data, isError, isFetching, refetch } = useQuery(
    buildProjectPageQueryOptions(marketData, projectId),
    queryClient,
  );
  // A screen can retry several resources at once, which share one reload.
  const joinRefetch = useCallback(
    () => refetch({ cancelRefetch: false }),
    [refetch],
  );
  const results = useQueryResults(
    listProjectRequests(projectId).map((_, index) => ({
      data: data?.[index],
      isEnabled: true,
      isError,
      isFetching,
      isPlaceholderData: false,
      refetch: joinRefetch,
    })),
  );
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
