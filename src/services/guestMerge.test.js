import {
  NO_DATA,
  createEveryKind,
  listNames,
  listServerNames,
} from '../testing/syncScenario';
import { createTestDevice } from '../testing/testDevice';

let device, api, session;

const createPortfolio = name =>
  device.services.portfolios.createPortfolio({ name });

beforeEach(async () => {
  device = await createTestDevice();
  ({ api } = device);
  ({ session } = device.services);
});

describe('the guest merge', () => {
  test('is not offered when the guest has nothing', async () => {
    expect(await device.signIn()).toBeNull();
  });

  test('offers every kind of guest data', async () => {
    await createEveryKind(device, 'Guest');

    expect(await device.signIn()).toEqual({
      portfolioCount: 1,
      filterCount: 1,
      reportCount: 1,
      hasPreparedBy: true,
    });
  });

  test('moves every kind from the guest to the account', async () => {
    await createEveryKind(device, 'Guest');
    await device.signIn();

    await session.mergeGuestData().then(device.sync);

    expect(device.getUserData()).toMatchObject({
      portfolios: [{ name: 'Guest', syncState: 'synced' }],
      filters: [{ name: 'Guest', syncState: 'synced' }],
      reports: [{ title: 'Guest' }],
      preparedBy: { name: 'Guest' },
    });
    await session.signOut();
    expect(device.getUserData()).toMatchObject(NO_DATA);
  });

  test('keeps both portfolios when their names are equal', async () => {
    await device.signIn();
    await createPortfolio('Family').then(device.sync);
    await session.signOut();
    await createPortfolio('Family');
    await device.signIn();

    await session.mergeGuestData().then(device.sync);

    expect(listServerNames(api)).toEqual(['Family', 'Family']);
  });

  test('leaves the rows with the guest when declined', async () => {
    await createPortfolio('Guest');
    await device.signIn();

    await session.signOut();

    expect(listNames(device)).toEqual(['Guest']);
    expect(listServerNames(api)).toEqual([]);
  });

  test('leaves the rows with the guest when it fails', async () => {
    await createPortfolio('Guest');
    await device.signIn();
    device.controls.setState({ isDatabaseFull: true });

    await expect(session.mergeGuestData()).rejects.toThrow('disk is full');
    await session.signOut();

    expect(listNames(device)).toEqual(['Guest']);
  });
});
