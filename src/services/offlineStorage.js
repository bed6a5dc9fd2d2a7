import { listProjectRequests } from './projectRequests';
import { buildRequestUrl } from './requestUrl';

export const createOfflineStorage = ({
  cacheDatabase,
  responseCache,
  marketData,
  recentProjects,
  queryClient,
}) => {
  const saveRequest = async (request, signal) => {
    const { failure } = await marketData.loadSnapshot({ request, signal });
    // A project that no longer exists has nothing to save.
    if (failure === 'notFound') {
      return;
    }
    const key = buildRequestUrl(request);
    if (failure || !(await responseCache.hasEntry(key))) {
      throw new Error(`Could not cache ${key}: ${failure ?? 'write'} failure`);
    }
  };

  const saveRequests = (requests, signal) =>
    Promise.all(requests.map(request => saveRequest(request, signal)));

  return {
    getSizeBytes: responseCache.getSizeBytes,

    /** Removes all market data. User data is in another file and stays. */
    clearCache: async () => {
      await cacheDatabase.clear();
      recentProjects.store.setState({ projects: [] });
      queryClient.removeQueries({ type: 'inactive' });
    },

    /**
     * Caches `extraRequests` and the whole page of each project, reporting
     * `onProgress(savedCount)`. Rejects at the first that cannot be stored.
     */
    saveProjects: async ({
      projectIds,
      extraRequests = [],
      onProgress,
      signal,
    }) => {
      await saveRequests([{ path: '/dataset' }, ...extraRequests], signal);
      for (const [index, projectId] of projectIds.entries()) {
        await saveRequests(listProjectRequests(projectId), signal);
        onProgress?.(index + 1);
      }
    },
  };
};
