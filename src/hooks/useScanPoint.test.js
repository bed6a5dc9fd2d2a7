import { act } from '@testing-library/react-native';

import { createDeferred } from '../testing/deferred';
import { renderHookWithServices } from '../testing/renderWithServices';
import { createTestDevice } from '../testing/testDevice';
import { useScanPoint } from './useScanPoint';

const PLACE = {
  name: 'Orchard MRT',
  kind: 'mrtStation',
  lat: 1.3,
  lng: 103.83,
};

test('a failed position keeps the previous point', async () => {
  const device = await createTestDevice({
    initialState: { locationStatus: 'timeout' },
  });
  const { result } = renderHookWithServices(device, useScanPoint);
  act(() => result.current.selectPlace(PLACE));

  await act(() => result.current.locateDevice());

  expect(result.current).toMatchObject({
    point: PLACE,
    notice: { remedy: 'retry' },
    isLocating: false,
  });
});

test('choosing a place clears the location notice', async () => {
  const device = await createTestDevice({
    initialState: { locationStatus: 'denied' },
  });
  const { result } = renderHookWithServices(device, useScanPoint);
  await act(() => result.current.locateDevice());

  act(() => result.current.selectPlace(PLACE));

  expect(result.current.notice).toBeNull();
});

test('a place chosen while locating wins over the late position', async () => {
  const position = createDeferred();
  const device = await createTestDevice({
    overrideAdapters: () => ({
      location: { readDevicePosition: () => position.promise },
    }),
  });
  const { result } = renderHookWithServices(device, useScanPoint);
  act(() => {
    result.current.locateDevice();
  });
  act(() => result.current.selectPlace(PLACE));

  await act(async () =>
    position.resolve({ status: 'granted', lat: 1.35, lng: 103.9 }),
  );

  expect(result.current.point).toBe(PLACE);
});
