import { delayNextResponse } from '../testing/deferred';
import {
  createSyncedPair,
  flushTasks,
  freezeTimers,
  isWriteRequest,
  listNames,
  listServerNames,
  reconnect,
} from '../testing/syncScenario';
import { POLL_INTERVAL_MS } from './syncEngine';

let api, tablet, phone, id;

const advanceTimers = async durationMs => {
  jest.advanceTimersByTime(durationMs);
  await flushTasks();
};

beforeEach(async () => {
  freezeTimers();
  ({ api, tablet, phone, id } = await createSyncedPair());
});

describe.each([
  ['a timeout', () => Promise.reject(new Error('timeout of 15000ms exceeded'))],
  ['a 429', () => ({ status: 429, body: {} })],
  ['a 503', () => ({ status: 503, body: {} })],
  ['a 200 that is not a record', () => ({ body: { isCaptive: true } })],
  ['a captive portal', () => ({ status: 403, text: '<html>Log in</html>' })],
])('after %s', (_, fault) => {
  beforeEach(async () => {
    tablet.setConnected(false);
    await tablet.services.portfolios.renamePortfolio(id, 'First');
    await tablet.services.portfolios.createPortfolio({ name: 'Second' });
    api.intercept = fault;
    await reconnect(tablet);
  });

  test('the replay stops and both writes keep waiting', () => {
    const sentNames = new Set(api.requests.map(({ body }) => body?.name));

    expect([...sentNames]).toEqual(['First']);
    expect(tablet.getUserData().syncStatus).toMatchObject({
      status: 'waiting',
      waitingCount: 2,
    });
  });

  test('a timer retries the writes', async () => {
    api.clearIntercept();

    await advanceTimers(10_000);

    expect(listServerNames(api)).toEqual(['First', 'Second']);
  });
});

test('retries become less frequent while the server is down', async () => {
  await phone.stop();
  api.intercept = () => ({ status: 503, body: {} });
  await tablet.sync();

  for (let second = 0; second < 60; second += 1) {
    await advanceTimers(1000);
  }

  expect(api.requests.length).toBeGreaterThan(3);
  expect(api.requests.length).toBeLessThan(8);
});

test('only one replay runs at a time', async () => {
  const response = delayNextResponse(api, isWriteRequest);
  await tablet.services.portfolios.renamePortfolio(id, 'Home');
  await response.received;

  tablet.sync();
  await flushTasks();

  expect(api.requests).toHaveLength(1);
});

describe("another device's edit arrives", () => {
  beforeEach(() =>
    phone.services.portfolios.renamePortfolio(id, 'Home').then(phone.sync),
  );

  test.each([
    [
      'on an event',
      () => {
        api.deliversEvents = true;
        api.publishEvent('userDataChanged');
      },
    ],
    ['on foregrounding', () => tablet.enterForeground()],
    ['on start-up', () => tablet.restart()],
    ['on reconnection', () => [false, true].forEach(tablet.setConnected)],
    ['by polling', () => jest.advanceTimersByTime(POLL_INTERVAL_MS)],
  ])('%s', async (_, trigger) => {
    await trigger();
    await flushTasks();

    expect(listNames(tablet)).toEqual(['Home']);
  });
});

test('a pull that changes nothing keeps the identity of the state', async () => {
  const state = tablet.getUserData();

  await tablet.sync();

  expect(tablet.getUserData()).toBe(state);
});
