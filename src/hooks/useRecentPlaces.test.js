import { act } from '@testing-library/react-native';

import { renderHookWithServices } from '../testing/renderWithServices';
import { createTestDevice } from '../testing/testDevice';
import { useRecentPlaces } from './useRecentPlaces';

const mountHook = async device => {
  const { result } = renderHookWithServices(device, useRecentPlaces);
  await act(async () => {});
  return result;
};

const recordPlaces = async (result, names) => {
  for (const name of names) {
    await act(async () =>
      result.current.recordPlace({ name, kind: 'subzone' }),
    );
  }
};

const listNames = result => result.current.places.map(place => place.name);

test('a repeated place moves to the front', async () => {
  const result = await mountHook(await createTestDevice());
  await recordPlaces(result, ['A', 'B', 'A']);
  expect(listNames(result)).toEqual(['A', 'B']);
});

test('only the four newest places are kept', async () => {
  const result = await mountHook(await createTestDevice());
  await recordPlaces(result, ['A', 'B', 'C', 'D', 'E']);
  expect(listNames(result)).toEqual(['E', 'D', 'C', 'B']);
});

test('the places survive a restart', async () => {
  const device = await createTestDevice();
  await recordPlaces(await mountHook(device), ['A']);
  await device.restart();
  expect(listNames(await mountHook(device))).toEqual(['A']);
});
