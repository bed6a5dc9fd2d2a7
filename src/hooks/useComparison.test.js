import { act, waitFor } from '@testing-library/react-native';

import { buildComparisonRequest } from '../services/comparisons';
import {
  buildCompareRoute,
  buildComparisonItem,
} from '../testing/comparisonFixtures';
import { delayNextResponse } from '../testing/deferred';
import { renderHookWithServices } from '../testing/renderWithServices';
import { createTestDevice } from '../testing/testDevice';
import { useComparison } from './useComparison';

const PERIOD_MONTHS = 24;
const EARLIER_TIME = '2027-01-05T00:00:00.000Z';
const LATER_TIME = '2027-01-09T00:00:00.000Z';

let device, hook;

beforeEach(async () => {
  const pageItem = buildComparisonItem('c', { metrics: { medianPsf: 2500 } });
  device = await createTestDevice({
    routes: {
      '/compare': buildCompareRoute(
        ['a', 'b', 'c'].map(id => buildComparisonItem(id)),
      ),
      '/projects/c': pageItem.project,
      '/projects/c/metrics': pageItem.metrics,
      '/projects/c/breakdown': { quarterlyPsf: [] },
    },
  });
});

const setTime = isoTime =>
  device.controls.setState({ fixedTime: Date.parse(isoTime) });

const cacheComparison = (projectIds, periodMonths = PERIOD_MONTHS) =>
  device.services.marketData.loadSnapshot({
    request: buildComparisonRequest(projectIds, periodMonths),
  });

const cacheProjectPage = id =>
  device.services.offlineStorage.saveProjects({ projectIds: [id] });

const listStatuses = () => hook.result.current.rows.map(row => row.status);

const renderComparison = async projectIds => {
  hook = renderHookWithServices(
    device,
    ids => useComparison(ids, PERIOD_MONTHS),
    { initialProps: projectIds },
  );
  await waitFor(() => expect(listStatuses()).not.toContain('loading'), {
    timeout: 10_000,
  });
};

const renderOffline = async projectIds => {
  await device.restart();
  device.setConnected(false);
  await renderComparison(projectIds);
};

test('the rows stay while an added project loads', async () => {
  await renderComparison(['a']);
  const response = delayNextResponse(device.api);

  hook.rerender(['a', 'b']);
  await act(() => response.received);

  expect(listStatuses()).toEqual(['ready', 'loading']);
});

describe('offline', () => {
  test('the rows left after a removal come from the earlier comparison', async () => {
    await cacheComparison(['a', 'b', 'c']);

    await renderOffline(['a', 'c']);

    expect(listStatuses()).toEqual(['ready', 'ready']);
  });

  test('rows come from several cached comparisons', async () => {
    await cacheComparison(['a']);
    await cacheComparison(['b', 'c']);

    await renderOffline(['a', 'b']);

    expect(listStatuses()).toEqual(['ready', 'ready']);
  });

  test('a row comes from a cached Project page', async () => {
    await cacheProjectPage('c');

    await renderOffline(['c']);

    expect(listStatuses()).toEqual(['ready']);
  });

  test('only a project without any copy needs a connection', async () => {
    await cacheComparison(['a']);

    await renderOffline(['a', 'b']);

    expect(listStatuses()).toEqual(['ready', 'needsConnection']);
  });

  test('a comparison of another period is not used', async () => {
    await cacheComparison(['a', 'b'], 12);

    await renderOffline(['a']);

    expect(listStatuses()).toEqual(['needsConnection']);
  });

  test('a project known to be unavailable stays so', async () => {
    await cacheComparison(['a', 'b', 'gone']);

    await renderOffline(['a', 'gone']);

    expect(listStatuses()).toEqual(['ready', 'unavailable']);
  });

  test('the newest copy of a project wins', async () => {
    setTime(EARLIER_TIME);
    await cacheComparison(['a', 'c']);
    setTime(LATER_TIME);
    await cacheProjectPage('c');

    await renderOffline(['c']);

    expect(hook.result.current.rows[0].metrics.medianPsf).toBe(2500);
  });

  test('savedAt is the time of the oldest row', async () => {
    setTime(EARLIER_TIME);
    await cacheComparison(['a']);
    setTime(LATER_TIME);
    await cacheComparison(['b']);

    await renderOffline(['a', 'b']);

    expect(hook.result.current.savedAt).toBe(EARLIER_TIME);
  });

  test('reconnecting loads the missing rows', async () => {
    await renderOffline(['a']);

    act(() => device.setConnected(true));

    await waitFor(() => expect(listStatuses()).toEqual(['ready']), {
      timeout: 10_000,
    });
  });
});

test('a server error keeps the cached rows and marks the others', async () => {
  await cacheComparison(['a']);
  device.api.intercept = () => ({ status: 500, body: {} });

  await renderComparison(['a', 'b']);

  expect(listStatuses()).toEqual(['ready', 'error']);
});
