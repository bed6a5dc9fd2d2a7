import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';

import { openUserDatabase } from '../storage/userDatabase';
import { createCredentialsStore } from '../stores/credentialsStore';
import { createSettingsStore } from '../stores/settingsStore';
import { createToastStore } from '../stores/toastStore';
import { createEventStream } from '../sync/eventStream';
import { createServerClock } from '../sync/serverClock';
import { createMarketServices } from './createMarketServices';
import { createUserServices } from './createUserServices';
import { createHttpClient } from './httpClient';
import { refreshMarketQueries } from './marketQueries';

/** Reloads data when connectivity, the account or the app state changes. Returns the unsubscribe function. */
const subscribeToChanges = ({
  adapters,
  connectivity,
  credentialsStore,
  eventStream,
  queryClient,
  sync,
}) => {
  const restartSync = () => {
    eventStream.reconnect();
    sync.restart();
  };
  const refreshAll = () => {
    refreshMarketQueries(queryClient);
    restartSync();
  };

  const appStateSubscription = (adapters.appState ?? AppState).addEventListener(
    'change',
    state => state === 'active' && refreshAll(),
  );
  const unsubscribeFromCredentials = credentialsStore.subscribe(restartSync);
  const unsubscribeFromConnectivity = adapters.connectivity.subscribe(
    isConnected => {
      if (isConnected !== connectivity.getState().isConnected) {
        connectivity.setState({ isConnected });
        refreshAll();
      }
    },
  );
  restartSync();

  return () => {
    appStateSubscription.remove();
    unsubscribeFromCredentials();
    unsubscribeFromConnectivity();
  };
};

/**
 * Creates and starts the data layer of one device. Rejects only if the user
 * database cannot be opened or read.
 *
 * @param {object} adapters The device adapters. `httpTransport` (an axios adapter),
 *   `openSocket` and `appState` are optional and default to React Native's.
 * @param {{maxCacheBytes?: number}} [options]
 */
export const createServices = async (adapters, { maxCacheBytes } = {}) => {
  const { database, isNew } = await openUserDatabase(adapters.database);
  const toasts = createToastStore();
  const { enqueueToast } = toasts.getState();
  const connectivity = createStore(() => ({ isConnected: true }));
  const [settings, serverClock, credentialsStore] = await Promise.all([
    createSettingsStore({ settings: adapters.settings, enqueueToast }),
    createServerClock(adapters),
    createCredentialsStore({
      tokenStorage: adapters.tokenStorage,
      isNewInstall: isNew,
    }),
  ]);

  const connection = {
    apiBaseUrl: adapters.apiBaseUrl,
    getBearerToken: () =>
      credentialsStore.getState().credentials?.token ?? null,
    isConnected: () => connectivity.getState().isConnected,
    onUnauthorized: rejection =>
      userServices.session.handleRejectedToken(rejection),
  };
  const httpClient = createHttpClient({
    ...connection,
    transport: adapters.httpTransport,
    serverClock,
  });

  const { userData, ...userServices } = createUserServices({
    adapters,
    database,
    connectivity,
    credentialsStore,
    enqueueToast,
    httpClient,
    serverClock,
  });
  await userServices.session.restoreUser().catch(async error => {
    await userData.close();
    throw error;
  });

  const { stop: stopMarketServices, ...marketServices } =
    await createMarketServices({ adapters, httpClient, maxCacheBytes });
  const { queryClient } = marketServices;
  const { sync } = userServices;

  const eventStream = createEventStream({
    ...connection,
    openSocket: adapters.openSocket,
    onDatasetChanged: () => refreshMarketQueries(queryClient),
    onUserDataChanged: sync.requestSync,
  });
  const unsubscribe = subscribeToChanges({
    adapters,
    connectivity,
    credentialsStore,
    eventStream,
    queryClient,
    sync,
  });

  return {
    adapters,
    ...marketServices,
    ...userServices,
    stores: { connectivity, settings, toasts, userData: userData.store },
    stop: async () => {
      unsubscribe();
      eventStream.disconnect();
      await sync.stop();
      await Promise.all([stopMarketServices(), userData.close()]);
    },
  };
};
