import { QueryClient } from '@tanstack/react-query';

import { buildRequestUrl } from './requestUrl';

export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        // The services call refreshMarketQueries from the device's own signals.
        refetchOnReconnect: false,
        refetchOnWindowFocus: false,
        // Unchanged data already keeps its identity; a deep comparison of
        // thousands of rows would only cost time.
        structuralSharing: false,
      },
    },
  });

/** Abandons requests in flight and reloads every query that is on screen. */
export const refreshMarketQueries = async queryClient => {
  await queryClient.cancelQueries();
  await queryClient.invalidateQueries();
};

export const keepPreviousSnapshot = snapshot =>
  snapshot?.data ? snapshot : undefined;

export const buildMarketQueryOptions = (
  marketData,
  { path, params, isEnabled = true, keepsPreviousData = false, maxAgeMs = 0 },
) => ({
  queryKey: ['market', buildRequestUrl({ path, params })],
  queryFn: ({ client, queryKey, signal }) =>
    marketData.loadSnapshot({
      request: { path, params },
      previous: client.getQueryData(queryKey),
      onCopy: copy => client.setQueryData(queryKey, copy, { updatedAt: 0 }),
      signal,
    }),
  enabled: isEnabled,
  staleTime: query => (query.state.data?.failure ? 0 : maxAgeMs),
  placeholderData: keepsPreviousData ? keepPreviousSnapshot : undefined,
});

/** The query's data is the array of Snapshots that `loadProjectPage` returns. */
export const buildProjectPageQueryOptions = (marketData, projectId) => ({
  queryKey: ['projectPage', projectId],
  queryFn: ({ client, queryKey, signal }) =>
    marketData.loadProjectPage({
      projectId,
      previous: client.getQueryData(queryKey),
      onProgress: snapshots =>
        client.setQueryData(queryKey, snapshots, { updatedAt: 0 }),
      signal,
    }),
});

const STATUS_BY_FAILURE = {
  connection: 'needsConnection',
  notFound: 'notFound',
  rejected: 'error',
  server: 'error',
};

const getStatus = ({ isEnabled, isError, isFetching }, snapshot) => {
  if (!isEnabled) {
    return 'idle';
  }
  if (snapshot?.data) {
    return 'ready';
  }
  if (isFetching) {
    return 'loading';
  }
  return isError
    ? 'error'
    : (STATUS_BY_FAILURE[snapshot?.failure] ?? 'loading');
};

/** Converts a react-query result that holds a Snapshot to what screens render. */
export const buildQueryResult = query => {
  const snapshot = query.isEnabled ? query.data : undefined;
  const fallback = snapshot?.data && snapshot.failure ? snapshot : null;
  return {
    data: snapshot?.data,
    status: getStatus(query, snapshot),
    savedAt: fallback?.fetchedAt ?? null,
    hasServerError: fallback?.failure === 'server',
    isPreviousData: query.isEnabled && query.isPlaceholderData,
    isRefreshing: Boolean(snapshot?.data) && query.isFetching,
    retry: query.refetch,
  };
};
