import { createFakeApi } from './fakeApi';
import { TEST_EMAIL, createTestDevice } from './testDevice';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

/** Stops timers from firing, and leaves promises and I/O as they are. */
export const freezeTimers = () =>
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });

/** Resolves once all work that needs no timer or held response has run. */
export const flushTasks = () => new Promise(setImmediate);

export const isWriteRequest = ({ method, path }) =>
  method !== 'GET' && /^\/(portfolios|filters)\//.test(path);

export const listNames = device =>
  device.getUserData().portfolios.map(({ name }) => name);

export const listServerNames = (api, email = TEST_EMAIL) =>
  api.accounts.listRecords(email, 'portfolios').map(({ name }) => name);

/** Answers the requests that `isMatch` accepts with an API error. */
export const rejectRequests = (api, { status, code, isMatch }) => {
  api.intercept = (request, respond) =>
    isMatch(request) ? { status, body: { code } } : respond();
};

export const reconnect = device => {
  device.setConnected(true);
  return device.sync();
};

/** Starts a signed-in device whose clock is `clockSkewMs` ahead of the server's. */
export const addSignedInDevice = async (api, { clockSkewMs = 0 } = {}) => {
  const clock = { clockSkewMs, getTime: () => Date.now() + clock.clockSkewMs };
  const device = await createTestDevice({
    api,
    overrideAdapters: () => ({ clock }),
  });
  await device.signIn();
  return device;
};

/** Two devices on one account, with a synced portfolio named "Family" and no events. */
export const createSyncedPair = async () => {
  const api = createFakeApi({ routes: { '/dataset': { projectCount: 1 } } });
  api.deliversEvents = false;
  const tablet = await addSignedInDevice(api);
  const { id } = await tablet.services.portfolios.createPortfolio({
    name: 'Family',
  });
  await tablet.sync();
  const phone = await addSignedInDevice(api);
  jest.advanceTimersByTime(10);
  api.requests.length = 0;
  return { api, tablet, phone, id };
};

export const NO_DATA = {
  portfolios: [],
  filters: [],
  reports: [],
  preparedBy: null,
};

/** Creates a portfolio, a filter, "Prepared by" details and a report; resolves to the report. */
export const createEveryKind = async (device, name) => {
  const { portfolios, reports, savedFilters } = device.services;
  await portfolios.createPortfolio({ name });
  await savedFilters.createFilter({ name });
  await reports.savePreparedBy({ name });
  return reports.createReport({ kind: 'scan', title: name, html: '<p></p>' });
};
