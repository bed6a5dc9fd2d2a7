import { listProjectRequests } from './projectRequests';
import { buildRequestUrl } from './requestUrl';

export const createOfflineStorage = ({
  cacheDatabase,
  responseCache,
  marketData,
  recentProjects,
  queryClient,
}) => {
  const assertCached = async (request, { failure }) => {
    // A project that no longer exists has nothing to save.
    if (failure === 'notFound') {
      return;
    }
    const key = buildRequestUrl(request);
    if (failure || !(await responseCache.hasEntry(key))) {
      throw new Error(`Could not cache ${key}: ${failure ?? 'write'} failure`);
    }
  };

  const saveRequest = async (request, signal) =>
    assertCached(request, await marketData.loadSnapshot({ request, signal }));

  const saveProjectPage = async (projectId, signal) => {
    const snapshots = await marketData.loadProjectPage({ projectId, signal });
    await Promise.all(
      listProjectRequests(projectId).map((request, index) =>
        assertCached(request, snapshots[index]),
      ),
    );
  };

  return {
    getSizeBytes: responseCache.getSizeBytes,

    /** Removes all market data. User data is in another file and stays. */
    clearMarketData: async () => {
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
      await Promise.all(
        [{ path: '/dataset' }, ...extraRequests].map(request =>
          saveRequest(request, signal),
        ),
      );
      for (const [index, projectId] of projectIds.entries()) {
        await saveProjectPage(projectId, signal);
        onProgress?.(index + 1);
      }
    },
  };
};
