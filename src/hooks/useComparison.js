import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { buildComparisonRows } from '../domain/compare/rows';
import {
  buildComparisonRequest,
  readCachedComparison,
} from '../services/comparisons';
import { useIsConnected } from './useIsConnected';
import { useMarketQuery } from './useMarketQuery';
import { useServices } from './useServices';

export const DEFAULT_COMPARISON_PERIOD_MONTHS = 24;

const useCachedComparison = ({ projectIds, periodMonths, isEnabled }) => {
  const { marketData, queryClient } = useServices();
  return useQuery(
    {
      queryKey: ['cachedComparison', projectIds, periodMonths],
      queryFn: () =>
        readCachedComparison({ marketData, projectIds, periodMonths }),
      enabled: isEnabled,
      placeholderData: keepPreviousData,
      gcTime: 0,
    },
    queryClient,
  );
};

/**
 * Compares `projectIds` in one request. When that request fails and has no cached copy, as after an
 * offline edit, the rows come from whatever else is cached. `savedAt`, `hasServerError` and `retry`
 * are those of a query result.
 */
export const useComparison = (projectIds, periodMonths) => {
  const isConnected = useIsConnected();
  const query = useMarketQuery({
    ...buildComparisonRequest(projectIds, periodMonths),
    isEnabled: projectIds.length > 0,
    keepsPreviousData: true,
  });
  const hasFailed = ['needsConnection', 'error'].includes(query.status);
  // Reading ahead while offline keeps the rows on screen through an edit.
  const cached = useCachedComparison({
    projectIds,
    periodMonths,
    isEnabled: hasFailed || !isConnected,
  });

  const fallback = query.data ? undefined : cached.data;
  const comparison = query.data ?? fallback;
  const isFailureFinal =
    hasFailed && !cached.isPending && !cached.isPlaceholderData;
  const missingStatus = isFailureFinal ? query.status : 'loading';
  const rows = useMemo(
    () => buildComparisonRows({ projectIds, comparison, missingStatus }),
    [projectIds, comparison, missingStatus],
  );

  return {
    rows,
    isUpdating: query.isPreviousData,
    savedAt: query.savedAt ?? fallback?.savedAt ?? null,
    hasServerError: query.hasServerError || query.status === 'error',
    retry: query.retry,
  };
};
