import { act, waitFor } from '@testing-library/react-native';

import { listProjectRequests } from '../services/projectRequests';
import { delayNextResponse } from '../testing/deferred';
import { renderHookWithServices } from '../testing/renderWithServices';
import { createTestDevice } from '../testing/testDevice';
import { useProjectResources } from './useProjectResources';

let device, api;

const isSalesRequest = ({ path }) => path.endsWith('/transactions');

const serveVersion = version =>
  listProjectRequests('a').forEach(({ path }) => {
    api.routes[path] = ({ url }) => ({ url, version });
  });

const failSalesRequests = () => {
  api.intercept = (request, respond) =>
    isSalesRequest(request) ? { status: 500, body: {} } : respond();
};

const listQueries = ({ metricsByPeriod, ...queries }) =>
  Object.values({ ...queries, ...metricsByPeriod });

const listVersions = ({ result }) => [
  ...new Set(listQueries(result.current).map(query => query.data?.version)),
];

const renderPage = () =>
  renderHookWithServices(device, () => useProjectResources('a'));

const loadPage = async () => {
  const view = renderPage();
  await waitFor(() =>
    listQueries(view.result.current).forEach(query => {
      expect(query.status).not.toBe('loading');
      expect(query.isRefreshing).toBe(false);
    }),
  );
  return view;
};

const loadPageOffline = async () => {
  device.setConnected(false);
  await device.restart();
  return loadPage();
};

beforeEach(async () => {
  device = await createTestDevice();
  ({ api } = device);
  serveVersion(1);
});

test('gives each resource its own response', async () => {
  const { result } = await loadPage();

  expect(result.current).toMatchObject({
    project: { data: { url: '/projects/a' } },
    rentals: { data: { url: '/projects/a/rentals' } },
    metricsByPeriod: {
      24: { data: { url: '/projects/a/metrics?period=24' } },
    },
  });
});

test('keeps its identity across renders', async () => {
  const { result, rerender } = await loadPage();
  const resources = result.current;

  rerender();

  expect(result.current).toBe(resources);
});

test('a first visit shows the project before the sales arrive', async () => {
  delayNextResponse(api, isSalesRequest);

  const { result } = renderPage();

  await waitFor(() =>
    expect(result.current).toMatchObject({
      project: { status: 'ready' },
      transactions: { status: 'loading' },
    }),
  );
});

test('a failure on a first visit affects only its own resource', async () => {
  failSalesRequests();

  const { result } = await loadPage();

  expect(result.current).toMatchObject({
    project: { status: 'ready', savedAt: null },
    transactions: { status: 'error' },
  });
});

describe('with a page cached before an import', () => {
  beforeEach(async () => {
    (await loadPage()).unmount();
    await device.restart();
    serveVersion(2);
  });

  test('a refresh replaces every cached resource', async () => {
    (await loadPage()).unmount();

    expect(listVersions(await loadPageOffline())).toEqual([2]);
  });

  test('a refresh that partly fails shows the old page', async () => {
    failSalesRequests();

    expect(listVersions(await loadPage())).toEqual([1]);
  });

  test('a refresh that partly fails leaves the old page cached', async () => {
    failSalesRequests();
    (await loadPage()).unmount();

    expect(listVersions(await loadPageOffline())).toEqual([1]);
  });

  test('Retry on one resource refreshes the page', async () => {
    failSalesRequests();
    const view = await loadPage();
    api.clearIntercept();

    await act(() => view.result.current.transactions.retry());

    await waitFor(() => expect(listVersions(view)).toEqual([2]));
  });

  test('another screen that reads one resource leaves the old page cached', async () => {
    const request = { path: '/projects/a/metrics', params: { period: 12 } };
    await device.services.marketData.loadSnapshot({ request });

    expect(listVersions(await loadPageOffline())).toEqual([1]);
  });
});
