import { createStore } from 'zustand/vanilla';
import { createDatabaseStandIn } from './databaseStandIn';
import { createMemoryStorage } from './memoryStorage';
import { createReportStandIns } from './reportStandIns';

const TOKEN_KEY = 'token';

const INITIAL_DEVICE_STATE = {
  isConnected: true,
  locationStatus: 'granted',
  // Queenstown MRT station.
  position: { lat: 1.2946, lng: 103.8059, isApproximate: false },
  fileFailure: null,
  isDatabaseFull: false,
  fixedTime: null,
  createdFileNames: [],
  openedFileNames: [],
  sharedFileNames: [],
  openSettingsCount: 0,
};

const NULL_PRINTER = {
  printPdf: async html => ({ size: html.length }),
  openPdf: () => {},
  downloadPdf: () => {},
};

const createConnectivityStandIn = deviceState => ({
  subscribe: listener => {
    let isSubscribed = true;
    // The device reports its initial value asynchronously too.
    Promise.resolve().then(() => {
      if (isSubscribed) {
        listener(deviceState.getState().isConnected);
      }
    });
    const unsubscribe = deviceState.subscribe((state, previousState) => {
      if (state.isConnected !== previousState.isConnected) {
        listener(state.isConnected);
      }
    });
    return () => {
      isSubscribed = false;
      unsubscribe();
    };
  },
});

const createLocationStandIn = deviceState => ({
  readDevicePosition: async () => {
    const { locationStatus: status, position } = deviceState.getState();
    return status === 'granted' ? { status, ...position } : { status };
  },
  openSettings: async () =>
    deviceState.setState(state => ({
      openSettingsCount: state.openSettingsCount + 1,
    })),
});

const createSettingsStandIn = items => ({
  readItem: key => items.readItem(`settings/${key}`),
  writeItem: async (key, value) => {
    if (typeof value !== 'string') {
      throw new Error(`value of setting ${key} must be a string`);
    }
    await items.writeItem(`settings/${key}`, value);
  },
});

/**
 * Creates the adapters of one simulated device, and the controls that a test or
 * the preview panel uses to change its conditions.
 */
export const createStandInAdapters = ({
  apiBaseUrl = 'http://localhost:8000',
  initialState = {},
  storage = createMemoryStorage(),
  printer = NULL_PRINTER,
  sqlJsOptions,
} = {}) => {
  const { items, journals } = storage;
  const deviceState = createStore(() => ({
    ...INITIAL_DEVICE_STATE,
    ...initialState,
  }));
  const { getState, setState, subscribe } = deviceState;
  const { readFile, ...reportAdapters } = createReportStandIns({
    items,
    printer,
    deviceState,
  });
  const getTime = () => getState().fixedTime ?? Date.now();

  const assertWritable = sql => {
    if (
      getState().isDatabaseFull &&
      /^\s*(insert|replace|update)\b/i.test(sql)
    ) {
      throw new Error('database or disk is full');
    }
  };

  return {
    adapters: {
      apiBaseUrl,
      clock: { getTime },
      connectivity: createConnectivityStandIn(deviceState),
      database: createDatabaseStandIn({
        journals,
        sqlJsOptions,
        assertWritable,
      }),
      location: createLocationStandIn(deviceState),
      settings: createSettingsStandIn(items),
      tokenStorage: {
        readToken: () => items.readItem(TOKEN_KEY),
        writeToken: token => items.writeItem(TOKEN_KEY, token),
        clearToken: () => items.removeItem(TOKEN_KEY),
      },
      ...reportAdapters,
    },
    controls: {
      getState,
      setState,
      subscribe,
      readFile,
      advanceTime: durationMs =>
        setState({ fixedTime: getTime() + durationMs }),
    },
  };
};
