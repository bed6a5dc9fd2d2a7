import { waitFor } from '@testing-library/react-native';

import { delayNextResponse } from '../testing/deferred';
import { renderHookWithServices } from '../testing/renderWithServices';
import { createTestDevice } from '../testing/testDevice';
import { useProjectSearch } from './useProjectSearch';

const VIEWED = { id: 'viewed', name: 'Marigold Heights', street: 'Dover Rise' };
const SUGGESTED = { id: 'suggested', name: 'Marula Grove', street: 'Elm Road' };

let device;

const renderSearch = text =>
  renderHookWithServices(device, useProjectSearch, { initialProps: text });

const waitForStatus = (result, status) =>
  waitFor(() => expect(result.current.status).toBe(status));

beforeEach(async () => {
  device = await createTestDevice({
    routes: {
      '/search': { items: [VIEWED, SUGGESTED] },
      '/places': { items: [{ name: 'Marina Bay' }] },
      '/projects/viewed': VIEWED,
    },
  });
});

test('one character is idle', () => {
  expect(renderSearch(' m ').result.current.status).toBe('idle');
});

test('text above the limit is shortened', async () => {
  await waitForStatus(renderSearch('m'.repeat(150)).result, 'ready');

  expect(device.api.requests[0].params.q).toHaveLength(100);
});

test('a superseded request is cancelled', async () => {
  const response = delayNextResponse(device.api);
  const { result, rerender } = renderSearch('ma');
  const firstRequest = await response.received;

  rerender('mar');
  await waitForStatus(result, 'ready');

  expect(firstRequest.signal.aborted).toBe(true);
});

describe('offline', () => {
  beforeEach(async () => {
    const { marketData, projectSearch } = device.services;
    await projectSearch.searchProjects({ text: 'mar' });
    await marketData.loadSnapshot({ request: { path: '/places' } });
    await marketData.loadSnapshot({ request: { path: '/projects/viewed' } });
    device.setConnected(false);
  });

  test.each(['mar', 'marigld', 'dover'])(
    '"%s" finds only the project whose page is cached',
    async text => {
      const { result } = renderSearch(text);
      await waitForStatus(result, 'ready');

      expect(result.current.data).toMatchObject({
        items: [VIEWED],
        isFromCache: true,
      });
    },
  );

  test('text with no cached match needs a connection', async () => {
    await waitForStatus(renderSearch('zenith').result, 'needsConnection');
  });
});
