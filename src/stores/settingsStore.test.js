import { createTestDevice } from '../testing/testDevice';

const getSettings = device => device.services.stores.settings.getState();

test('the unit survives a restart', async () => {
  const device = await createTestDevice();
  await getSettings(device).setUnit('psm');

  await device.restart();

  expect(getSettings(device).unit).toBe('psm');
});

test('a unit that cannot be stored still applies, with a notice', async () => {
  const device = await createTestDevice();
  device.adapters.settings.writeItem = () => Promise.reject(new Error('full'));

  await getSettings(device).setUnit('psm');

  expect(getSettings(device).unit).toBe('psm');
  expect(device.listToastMessages()).toHaveLength(1);
});
