import { act, waitFor } from '@testing-library/react-native';

import { delayNextResponse } from '../testing/deferred';
import { renderHookWithServices } from '../testing/renderWithServices';
import { createTestDevice } from '../testing/testDevice';
import { useMarketQuery } from './useMarketQuery';

const FIRST_VIEW_TIME = '2027-01-01T00:00:00.000Z';
const SCAN = { items: [{ id: 'a' }] };
const NEW_SCAN = { items: [{ id: 'b' }] };

const CONNECTION_FAULTS = [
  ['a timeout', () => Promise.reject(new Error('timeout of 15000ms exceeded'))],
  ['a captive portal', () => ({ text: '<html>Log in</html>' })],
  ['a 511', () => ({ status: 511, text: '<html>Log in</html>' })],
  ['a truncated body', () => ({ text: '{"items": [' })],
];

let device, api;

const renderQuery = request =>
  renderHookWithServices(device, useMarketQuery, {
    initialProps: { path: '/scan', ...request },
  });

const waitForResult = (result, expected) =>
  waitFor(() =>
    expect(result.current).toMatchObject({ isRefreshing: false, ...expected }),
  );

beforeEach(async () => {
  device = await createTestDevice({
    routes: { '/scan': SCAN },
    initialState: { fixedTime: new Date(FIRST_VIEW_TIME).getTime() },
  });
  ({ api } = device);
});

describe('with no cached copy', () => {
  test('the request has a 15 s timeout and the Bearer token', async () => {
    await device.signIn();

    await waitForResult(renderQuery().result, { data: SCAN, savedAt: null });

    expect(api.requests.at(-1)).toMatchObject({
      timeoutMs: 15_000,
      token: expect.any(String),
    });
  });

  test('a device known to be offline sends no request', async () => {
    device.setConnected(false);

    await waitForResult(renderQuery().result, { status: 'needsConnection' });

    expect(api.requests).toEqual([]);
  });

  test.each(CONNECTION_FAULTS)(
    '%s needs a connection and caches nothing',
    async (_, fault) => {
      api.intercept = fault;

      await waitForResult(renderQuery().result, { status: 'needsConnection' });

      expect(await device.services.offlineStorage.getSizeBytes()).toBe(0);
    },
  );

  test('a 5xx is an error that Retry recovers from', async () => {
    api.intercept = () => ({ status: 502, text: '<html>Bad gateway</html>' });
    const { result } = renderQuery();
    await waitForResult(result, { status: 'error' });

    api.clearIntercept();
    await act(() => result.current.retry());

    await waitForResult(result, { status: 'ready', data: SCAN });
  });

  test('a failed cache write still shows the response', async () => {
    device.controls.setState({ isDatabaseFull: true });

    await waitForResult(renderQuery().result, { status: 'ready', data: SCAN });
  });

  test('going offline ends the wait for a request in flight', async () => {
    const response = delayNextResponse(api);
    const { result } = renderQuery();
    await response.received;

    device.setConnected(false);

    await waitForResult(result, { status: 'needsConnection' });
  });

  test('a disabled query is idle', () => {
    expect(renderQuery({ isEnabled: false }).result.current.status).toBe(
      'idle',
    );
  });
});

describe('with a cached copy', () => {
  beforeEach(async () => {
    await device.services.marketData.loadSnapshot({
      request: { path: '/scan' },
    });
    await device.restart();
    device.controls.advanceTime(60_000);
    api.requests.length = 0;
  });

  test('the copy shows at once, then the refreshed data', async () => {
    api.routes['/scan'] = NEW_SCAN;
    const response = delayNextResponse(api);
    const { result } = renderQuery();
    await waitForResult(result, {
      data: SCAN,
      savedAt: null,
      isRefreshing: true,
    });

    response.release();

    await waitForResult(result, { data: NEW_SCAN });
  });

  test('a 304 keeps the identity of the data', async () => {
    const response = delayNextResponse(api);
    const { result } = renderQuery();
    await waitForResult(result, { data: SCAN, isRefreshing: true });
    const { data } = result.current;

    response.release();
    await waitForResult(result, { savedAt: null });

    expect(api.requests[0].etag).toEqual(expect.any(String));
    expect(result.current.data).toBe(data);
  });

  test('a 304 renews the saved date', async () => {
    const { result } = renderQuery();
    await waitForResult(result, { data: SCAN });

    device.setConnected(false);

    await waitForResult(result, { savedAt: '2027-01-01T00:01:00.000Z' });
  });

  test.each(CONNECTION_FAULTS)('%s shows it as saved', async (_, fault) => {
    api.intercept = fault;

    await waitForResult(renderQuery().result, {
      data: SCAN,
      savedAt: FIRST_VIEW_TIME,
      hasServerError: false,
    });
  });

  test('a 5xx shows it with the server error', async () => {
    api.intercept = () => ({ status: 500, body: {} });

    await waitForResult(renderQuery().result, {
      data: SCAN,
      savedAt: FIRST_VIEW_TIME,
      hasServerError: true,
    });
  });

  test('a 404 removes it', async () => {
    api.routes = {};

    await waitForResult(renderQuery().result, { status: 'notFound' });

    expect(await device.services.offlineStorage.getSizeBytes()).toBe(0);
  });

  test('reconnecting refreshes it', async () => {
    device.setConnected(false);
    const { result } = renderQuery();
    await waitForResult(result, { savedAt: FIRST_VIEW_TIME });
    api.routes['/scan'] = NEW_SCAN;

    device.setConnected(true);

    await waitForResult(result, { data: NEW_SCAN, savedAt: null });
  });
});

test("datasetChanged refreshes a guest's query", async () => {
  const { result } = renderQuery();
  await waitForResult(result, { data: SCAN });
  api.routes['/scan'] = NEW_SCAN;

  api.publishEvent('datasetChanged');

  await waitForResult(result, { data: NEW_SCAN });
});

test('keepsPreviousData shows the old rows while new parameters load', async () => {
  const { result, rerender } = renderQuery({ keepsPreviousData: true });
  await waitForResult(result, { data: SCAN });
  delayNextResponse(api);

  rerender({ path: '/scan', params: { period: 24 }, keepsPreviousData: true });

  expect(result.current).toMatchObject({ data: SCAN, isPreviousData: true });
});
