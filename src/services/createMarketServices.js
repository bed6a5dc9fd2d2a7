import { createCacheDatabase } from '../storage/cacheDatabase';
import { createCachedProjects } from '../storage/cachedProjects';
import { createResponseCache } from '../storage/responseCache';
import { createMarketData } from './marketData';
import { createQueryClient } from './marketQueries';
import { createOfflineStorage } from './offlineStorage';
import { createProjectSearch } from './projectSearch';
import { createRecentProjects } from './recentProjects';

/** Creates the services that read market data through the response cache. */
export const createMarketServices = async ({
  adapters: { clock, database },
  httpClient,
  maxCacheBytes,
}) => {
  const queryClient = createQueryClient();
  const cacheDatabase = createCacheDatabase(database);
  const cachedProjects = createCachedProjects(cacheDatabase);
  const responseCache = createResponseCache({
    cacheDatabase,
    maxBytes: maxCacheBytes,
  });
  const marketData = createMarketData({ httpClient, responseCache, clock });
  const recentProjects = await createRecentProjects(cachedProjects);

  return {
    queryClient,
    marketData,
    recentProjects,
    projectSearch: createProjectSearch({ httpClient, cachedProjects }),
    offlineStorage: createOfflineStorage({
      cacheDatabase,
      responseCache,
      marketData,
      recentProjects,
      queryClient,
    }),
    stop: () => {
      queryClient.clear();
      return cacheDatabase.close();
    },
  };
};
