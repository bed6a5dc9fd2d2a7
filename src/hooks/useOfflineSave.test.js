import { act } from '@testing-library/react-native';

import { delayNextResponse } from '../testing/deferred';
import { renderHookWithServices } from '../testing/renderWithServices';
import { createTestDevice } from '../testing/testDevice';
import { useOfflineSave } from './useOfflineSave';

let device, result, unmount;

beforeEach(async () => {
  device = await createTestDevice({
    routes: { '/projects/a': { id: 'a' }, '/projects/b': { id: 'b' } },
  });
  ({ result, unmount } = renderHookWithServices(device, useOfflineSave));
});

test('a finished save counts every project', async () => {
  await act(() => result.current.saveProjects(['a', 'b']));

  expect(result.current).toMatchObject({ status: 'saved', savedCount: 2 });
});

test('a save without a connection fails', async () => {
  device.setConnected(false);

  await act(() => result.current.saveProjects(['a', 'b']));

  expect(result.current).toMatchObject({ status: 'failed', savedCount: 0 });
});

test('unmounting requests no more projects', async () => {
  const response = delayNextResponse(device.api);
  let pendingSave;
  await act(async () => {
    pendingSave = result.current.saveProjects(['a', 'b']);
    await response.received;
  });

  unmount();
  await pendingSave;

  expect(device.api.requests).toHaveLength(1);
});
