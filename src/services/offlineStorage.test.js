import { CACHE_DATABASE_NAME } from '../storage/cacheDatabase';
import { createTestDevice } from '../testing/testDevice';
import { listProjectRequests } from './projectRequests';

const buildProjectRoutes = id =>
  listProjectRequests(id).map(({ path }) => [path, { id, name: id }]);

const ROUTES = Object.fromEntries([
  ...buildProjectRoutes('marigold'),
  ...buildProjectRoutes('zenith'),
  ['/scan', { text: 'x'.repeat(900) }],
]);

const loadSnapshot = (device, request) =>
  device.services.marketData.loadSnapshot({ request });

describe('user data is intact', () => {
  const overflowCache = async device => {
    for (let radiusKm = 0; radiusKm < 10; radiusKm += 1) {
      await loadSnapshot(device, { path: '/scan', params: { radiusKm } });
    }
  };

  const corruptCache = async device => {
    await device.stop();
    const garbage = new Uint8Array(4096).fill(7);
    await device.storage.journals.replaceEntries(CACHE_DATABASE_NAME, [
      garbage,
    ]);
    await device.start();
  };

  test.each([
    ['Clear', device => device.services.offlineStorage.clearMarketData()],
    ['eviction', overflowCache],
    ['a corrupt cache file', corruptCache],
  ])('after %s', async (_, removeCachedData) => {
    const device = await createTestDevice({
      routes: ROUTES,
      maxCacheBytes: 3000,
    });
    const request = { path: '/projects/marigold' };
    await device.signIn();
    await loadSnapshot(device, request);
    device.api.intercept = ({ method }, respond) =>
      method === 'PUT' ? { status: 503, body: {} } : respond();
    const { portfolios, savedFilters, reports } = device.services;
    await portfolios.createPortfolio({ name: 'Family' });
    await savedFilters.createFilter({ name: 'East' });
    await reports.createReport({ kind: 'scan', title: 'Scan', html: '' });
    const expectedUserData = device.getUserData();

    await removeCachedData(device);
    await device.restart();

    const copy = await device.services.marketData.readSnapshot({ request });
    expect(copy.data).toBeUndefined();
    expect(device.getUserData()).toEqual(expectedUserData);
    expect(expectedUserData.syncStatus.waitingCount).toBe(2);
  });
});

test('Clear empties the size and the recent projects', async () => {
  const device = await createTestDevice({ routes: ROUTES });
  const { offlineStorage, recentProjects } = device.services;
  await loadSnapshot(device, { path: '/scan' });
  await recentProjects.recordVisit({ id: 'marigold' });

  await offlineStorage.clearMarketData();

  expect(await offlineStorage.getSizeBytes()).toBe(0);
  expect(recentProjects.store.getState().projects).toEqual([]);
});

describe('saving projects', () => {
  test('makes every request of their pages available offline', async () => {
    const device = await createTestDevice({ routes: ROUTES });
    await device.services.offlineStorage.saveProjects({
      projectIds: ['marigold', 'zenith'],
    });
    device.setConnected(false);

    const snapshots = await Promise.all(
      listProjectRequests('zenith').map(request =>
        loadSnapshot(device, request),
      ),
    );

    expect(snapshots.map(({ data }) => data?.id)).toEqual(
      Array(9).fill('zenith'),
    );
  });

  test('reports progress, and passes over a project that no longer exists', async () => {
    const device = await createTestDevice({ routes: ROUTES });
    const savedCounts = [];

    await device.services.offlineStorage.saveProjects({
      projectIds: ['marigold', 'demolished', 'zenith'],
      onProgress: savedCount => savedCounts.push(savedCount),
    });

    expect(savedCounts).toEqual([1, 2, 3]);
  });

  test.each([{ isConnected: false }, { isDatabaseFull: true }])(
    'fails with %o',
    async conditions => {
      const device = await createTestDevice({ routes: ROUTES });
      device.controls.setState(conditions);

      await expect(
        device.services.offlineStorage.saveProjects({ projectIds: ['zenith'] }),
      ).rejects.toThrow('Could not cache');
    },
  );
});

test('recent projects survive a restart, newest first and without repeats', async () => {
  const device = await createTestDevice();
  for (const id of ['a', 'b', 'a']) {
    await device.services.recentProjects.recordVisit({ id });
  }

  await device.restart();

  expect(device.services.recentProjects.store.getState().projects).toEqual([
    { id: 'a' },
    { id: 'b' },
  ]);
});
