import { createMemoryStorage } from '../../dev/adapters/memoryStorage';
import { createStandInAdapters } from '../../dev/adapters/standInAdapters';
import { createServices } from '../services/createServices';
import { createFakeApi } from './fakeApi';

export const TEST_EMAIL = 'buyer@example.com';

const runningDevices = new Set();

afterEach(async () => {
  const devices = [...runningDevices];
  await Promise.all(devices.map(device => device.stop()));
});

/** Creates stand-in adapters whose network is `api`, for rendering the whole App. */
export const createTestAdapters = ({
  routes,
  api = createFakeApi({ routes }),
  ...standInOptions
} = {}) => {
  const { adapters, controls } = createStandInAdapters(standInOptions);
  const appStateListeners = new Set();
  const appState = {
    addEventListener: (type, listener) => {
      appStateListeners.add(listener);
      return { remove: () => appStateListeners.delete(listener) };
    },
  };
  return {
    api,
    controls,
    adapters: { ...adapters, ...api.adapters, appState },
    enterForeground: () =>
      appStateListeners.forEach(listener => listener('active')),
  };
};

/**
 * Starts the real services on stand-in adapters. The device stops after the test.
 *
 * @param {object} [options]
 * @param {object} [options.routes] Market responses; see `createFakeApi`.
 * @param {object} [options.api] A fake API to share with other devices.
 * @param {object} [options.initialState] The stand-ins' state, such as `isConnected`.
 * @param {(adapters: object) => object} [options.overrideAdapters] Returns replacement adapters.
 * @param {number} [options.maxCacheBytes]
 */
export const createTestDevice = async ({
  overrideAdapters,
  maxCacheBytes,
  storage = createMemoryStorage(),
  ...adapterOptions
} = {}) => {
  const device = {
    ...createTestAdapters({ ...adapterOptions, storage }),
    storage,

    start: async () => {
      device.services = await createServices(device.adapters, {
        maxCacheBytes,
      });
      runningDevices.add(device);
    },

    stop: () => {
      runningDevices.delete(device);
      return device.services.stop();
    },

    /** Replaces `services` as an app restart does. */
    restart: () => device.stop().then(device.start),

    /** Resolves to the merge offer after the first sync. */
    signIn: async (email = TEST_EMAIL) => {
      const { session, sync } = device.services;
      await session.requestCode(email);
      const code = device.api.accounts.getCode(email);
      const mergeOffer = await session.verifyCode({ email, code });
      await sync.requestSync();
      return mergeOffer;
    },

    setConnected: isConnected => device.controls.setState({ isConnected }),
    sync: () => device.services.sync.requestSync(),
    getUserData: () => device.services.stores.userData.getState(),
    listToastMessages: () =>
      device.services.stores.toasts
        .getState()
        .toasts.map(toast => toast.message),
  };
  Object.assign(device.adapters, overrideAdapters?.({ ...device.adapters }));
  await device.start();
  return device;
};
