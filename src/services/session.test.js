import { USER_DATABASE_NAME } from '../storage/userDatabase';
import { delayNextResponse } from '../testing/deferred';
import {
  NO_DATA,
  createEveryKind,
  flushTasks,
  freezeTimers,
  isWriteRequest,
  listNames,
  listServerNames,
  rejectRequests,
} from '../testing/syncScenario';
import { TEST_EMAIL, createTestDevice } from '../testing/testDevice';
import { describeError } from './errorMessages';

const OTHER_EMAIL = 'agent@example.com';

let device, api, session;

const getSessionUser = () => device.getUserData().session.user;
const createPortfolio = name =>
  device.services.portfolios.createPortfolio({ name });
const loadDataset = () =>
  device.services.marketData.loadSnapshot({ request: { path: '/dataset' } });

const queueUnsentPortfolio = async () => {
  rejectRequests(api, { status: 503, isMatch: isWriteRequest });
  await createPortfolio('Unsent').then(device.sync);
  api.clearIntercept();
};

beforeEach(async () => {
  freezeTimers();
  device = await createTestDevice({ routes: { '/dataset': { count: 1 } } });
  ({ api } = device);
  ({ session } = device.services);
});

describe('signing in', () => {
  test('normalizes the email address', async () => {
    expect(await session.requestCode(' Buyer@Example.com ')).toBe(TEST_EMAIL);
  });

  test('with a wrong code explains the error and stays a guest', async () => {
    await session.requestCode(TEST_EMAIL);

    const message = await session
      .verifyCode({ email: TEST_EMAIL, code: '000000' })
      .catch(describeError);

    expect(message).toMatch('wrong or has expired');
    expect(getSessionUser()).toBeNull();
  });

  test('too often says how long to wait', async () => {
    api.intercept = () => ({ status: 429, body: { retryAfterSeconds: 610 } });

    const message = await session.requestCode(TEST_EMAIL).catch(describeError);

    expect(message).toMatch('11 minutes');
  });

  test('lasts across a restart', async () => {
    await device.signIn();
    await device.restart();

    expect(getSessionUser().email).toBe(TEST_EMAIL);
  });

  test('does not outlast a reinstall, though the keychain does', async () => {
    await device.signIn();
    await device.stop();
    await device.adapters.database.remove(USER_DATABASE_NAME);
    await device.start();

    expect(getSessionUser()).toBeNull();
    expect(await device.adapters.tokenStorage.readToken()).toBeNull();
  });
});

describe('a 401', () => {
  beforeEach(() => device.signIn());

  test('enters guest mode and repeats the market read', async () => {
    api.accounts.revokeTokens(TEST_EMAIL);

    const { data } = await loadDataset();

    expect(data).toEqual({ count: 1 });
    expect(getSessionUser()).toBeNull();
  });

  test('hides the queue until the same user signs in again', async () => {
    api.accounts.revokeTokens(TEST_EMAIL);
    await createPortfolio('Unsent').then(device.sync);
    expect(listNames(device)).toEqual([]);

    await device.signIn();

    expect(listServerNames(api)).toEqual(['Unsent']);
  });

  test.each([
    [
      '/auth/verify',
      () => session.verifyCode({ email: TEST_EMAIL, code: '0' }),
    ],
    [
      'a captive portal',
      () => {
        api.intercept = () => ({ status: 401, text: '<html></html>' });
        return loadDataset();
      },
    ],
  ])('from %s is ignored', async (_, sendRequest) => {
    await Promise.allSettled([sendRequest()]);

    expect(getSessionUser().email).toBe(TEST_EMAIL);
  });

  test('for a superseded token is ignored', async () => {
    api.accounts.revokeTokens(TEST_EMAIL);
    const response = delayNextResponse(api);
    const read = loadDataset();
    await response.received;
    await session.signOut();
    await device.signIn();

    response.release();
    await read;

    expect(getSessionUser().email).toBe(TEST_EMAIL);
  });
});

describe('signing out', () => {
  beforeEach(() => device.signIn());

  test('revokes the token', async () => {
    const { token } = api.requests.at(-1);

    await session.signOut().then(flushTasks);

    expect(api.accounts.findTokenUser(token)).toBeUndefined();
  });

  test('keeps queued writes for the next sign-in', async () => {
    await queueUnsentPortfolio();

    await session.signOut();
    await device.signIn();

    expect(listServerNames(api)).toEqual(['Unsent']);
  });

  test('can discard queued writes', async () => {
    await queueUnsentPortfolio();

    await session.signOut({ discardsChanges: true });
    await device.signIn();

    expect(listNames(device)).toEqual([]);
  });
});

describe('on a shared tablet', () => {
  beforeEach(() => device.signIn());

  test("the next account is neither shown nor offered the first's data", async () => {
    await createEveryKind(device, 'Private');
    await queueUnsentPortfolio();
    await session.signOut();

    const mergeOffer = await device.signIn(OTHER_EMAIL);

    expect(mergeOffer).toBeNull();
    expect(device.getUserData()).toMatchObject(NO_DATA);
    expect(listServerNames(api, OTHER_EMAIL)).toEqual([]);
  });

  test("the first account's late response is discarded", async () => {
    await createPortfolio('Private').then(device.sync);
    const response = delayNextResponse(api);
    device.sync();
    await response.received;
    await session.signOut();
    await device.signIn(OTHER_EMAIL);

    response.release();
    await flushTasks();

    expect(listNames(device)).toEqual([]);
  });
});

describe('deleting the account', () => {
  const deleteOnOtherDevice = async () => {
    const otherDevice = await createTestDevice({ api });
    await otherDevice.signIn();
    await otherDevice.services.session.deleteAccount();
  };

  describe.each([
    ['on this device', () => session.deleteAccount()],
    [
      'elsewhere, as a request reports,',
      () => deleteOnOtherDevice().then(loadDataset),
    ],
    [
      'elsewhere, as the socket reports,',
      () => deleteOnOtherDevice().then(() => api.closeSockets(4410)),
    ],
  ])('%s', (_, deleteAccount) => {
    let report;

    beforeEach(async () => {
      await createPortfolio('Guest');
      await device.signIn();
      report = await createEveryKind(device, 'Private');
      await device.sync();
    });

    test('removes its PDF files', async () => {
      await deleteAccount().then(flushTasks);

      expect(await device.adapters.files.hasFile(report.fileName)).toBe(false);
    });

    test("leaves only the guest's rows", async () => {
      await deleteAccount().then(flushTasks);

      await device.stop();
      const database = await device.adapters.database.open(USER_DATABASE_NAME);
      const owners = await database.execute(
        `SELECT owner_id FROM records UNION SELECT owner_id FROM write_queue
         UNION SELECT owner_id FROM reports UNION SELECT owner_id FROM prepared_by`,
      );
      expect(owners).toEqual([{ owner_id: 'guest' }]);
    });
  });

  test('elsewhere tells the user why they are signed out', async () => {
    await device.signIn();

    await deleteOnOtherDevice().then(loadDataset);

    expect(device.listToastMessages()).toEqual([
      expect.stringContaining('account was deleted'),
    ]);
  });

  test('succeeds when repeated after a lost response', async () => {
    await device.signIn();
    api.intercept = (request, respond) => {
      api.clearIntercept();
      respond();
      throw new Error('Network Error');
    };
    await Promise.allSettled([session.deleteAccount()]);

    await expect(session.deleteAccount()).resolves.toBeUndefined();
  });

  test('with an expired token says that nothing was deleted', async () => {
    await device.signIn();
    api.accounts.revokeTokens(TEST_EMAIL);

    await expect(session.deleteAccount()).rejects.toThrow('status 401');

    expect(device.listToastMessages()).toEqual([
      expect.stringContaining("wasn't deleted"),
    ]);
  });

  test('changes nothing when the server cannot be reached', async () => {
    await device.signIn();
    await createPortfolio('Private');
    device.setConnected(false);

    await expect(session.deleteAccount()).rejects.toThrow('offline');

    expect(listNames(device)).toEqual(['Private']);
  });
});
