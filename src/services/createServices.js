import { createStore } from 'zustand/vanilla';

import { createCacheDatabase } from '../storage/cacheDatabase';
import { createCachedProjects } from '../storage/cachedProjects';
import { createResponseCache } from '../storage/responseCache';
import { createSettingsStore } from '../stores/settingsStore';
import { createToastStore } from '../stores/toastStore';
import { createHttpClient } from './httpClient';
import { createMarketData } from './marketData';
import { createQueryClient, refreshMarketQueries } from './marketQueries';
import { createProjectSearch } from './projectSearch';
import { createRecentProjects } from './recentProjects';

export const createServices = async adapters => {
  const toasts = createToastStore();
  const { enqueueToast } = toasts.getState();
  const connectivity = createStore(() => ({ isConnected: true }));
  const queryClient = createQueryClient();
  const httpClient = createHttpClient({
    baseUrl: adapters.apiBaseUrl,
    transport: adapters.httpTransport,
    getToken: () => null,
    isConnected: () => connectivity.getState().isConnected,
  });
  const cacheDatabase = createCacheDatabase(adapters.database);
  const responseCache = createResponseCache({ cacheDatabase });
  const cachedProjects = createCachedProjects(cacheDatabase);
  const recentProjects = await createRecentProjects(cachedProjects);
  const settings = await createSettingsStore({
    settings: adapters.settings,
    enqueueToast,
  });
  const unsubscribe = adapters.connectivity.subscribe(isConnected => {
    if (isConnected !== connectivity.getState().isConnected) {
      connectivity.setState({ isConnected });
      refreshMarketQueries(queryClient);
    }
  });

  return {
    adapters,
    queryClient,
    marketData: createMarketData({
      httpClient,
      responseCache,
      clock: adapters.clock,
    }),
    projectSearch: createProjectSearch({ httpClient, cachedProjects }),
    recentProjects,
    stores: { connectivity, settings, toasts },
    stop: async () => {
      unsubscribe();
      queryClient.clear();
      await cacheDatabase.close();
    },
  };
};
