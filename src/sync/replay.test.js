import { delayNextResponse } from '../testing/deferred';
import {
  HOUR_MS,
  MINUTE_MS,
  addSignedInDevice,
  createSyncedPair,
  freezeTimers,
  isWriteRequest,
  listNames,
  listServerNames,
  reconnect,
  rejectRequests,
} from '../testing/syncScenario';

let api, tablet, phone, id;

const rename = (device, name) =>
  device.services.portfolios.renamePortfolio(id, name);
const listWrites = () => api.requests.filter(isWriteRequest);
const getSyncStatus = () => tablet.getUserData().syncStatus;
const advanceClock = durationMs => jest.setSystemTime(Date.now() + durationMs);

beforeEach(async () => {
  freezeTimers();
  ({ api, tablet, phone, id } = await createSyncedPair());
});

test('offline edits are sent in order after a restart', async () => {
  tablet.setConnected(false);
  await tablet.services.portfolios.createPortfolio({ name: 'First' });
  await tablet.services.savedFilters.createFilter({ name: 'Second' });
  await rename(tablet, 'Third');
  await tablet.restart();

  await reconnect(tablet);

  expect(listWrites().map(({ body }) => body.name)).toEqual([
    'First',
    'Second',
    'Third',
  ]);
  expect(getSyncStatus().status).toBe('synced');
});

test('a saved filter reaches the other device with its criteria', async () => {
  const { savedFilters } = tablet.services;
  const filter = await savedFilters.createFilter({
    name: 'East',
    criteria: { district: [15, 16] },
  });
  await savedFilters.updateFilter(filter.id, { periodMonths: 24 });

  await tablet.sync().then(phone.sync);

  expect(phone.getUserData().filters).toMatchObject([
    { name: 'East', periodMonths: 24, criteria: { district: [15, 16] } },
  ]);
});

test('a stale device does not restore a deleted record', async () => {
  tablet.setConnected(false);
  await rename(tablet, 'Stale');
  advanceClock(MINUTE_MS);
  await phone.services.portfolios.deletePortfolio(id);
  await phone.sync();

  await reconnect(tablet);

  expect(listNames(tablet)).toEqual([]);
  expect(listServerNames(api)).toEqual([]);
});

test('deleting a record that was never confirmed still sends a tombstone', async () => {
  tablet.setConnected(false);
  const { portfolios } = tablet.services;
  const draft = await portfolios.createPortfolio({ name: 'Draft' });
  await portfolios.deletePortfolio(draft.id);

  await reconnect(tablet);

  expect(listWrites()).toMatchObject([
    { method: 'DELETE', params: { updatedAt: expect.any(String) } },
  ]);
});

describe('a slow device clock', () => {
  test('is corrected by the offset measured before a restart', async () => {
    const slow = await addSignedInDevice(api, { clockSkewMs: -HOUR_MS });
    slow.setConnected(false);
    await slow.restart();
    await rename(phone, 'Earlier').then(phone.sync);
    advanceClock(MINUTE_MS);
    await rename(slow, 'Later');

    await reconnect(slow);

    expect(listServerNames(api)).toEqual(['Later']);
  });

  test("still stamps an edit after the record's previous value", async () => {
    const { updatedAt } = tablet.getUserData().portfolios[0];
    tablet.adapters.clock.clockSkewMs = -HOUR_MS;

    const record = await rename(tablet, 'Home');

    expect(new Date(record.updatedAt) - new Date(updatedAt)).toBe(1);
  });
});

describe('a fast device clock', () => {
  beforeEach(() => {
    tablet.setConnected(false);
    tablet.adapters.clock.clockSkewMs = HOUR_MS;
  });

  test("resends the edit with its own time on the server's clock", async () => {
    const editTime = new Date().toISOString();
    await rename(tablet, 'Home');
    advanceClock(10 * MINUTE_MS);

    await reconnect(tablet);

    expect(listWrites()).toHaveLength(2);
    expect(listWrites()[1].body.updatedAt).toBe(editTime);
    expect(listServerNames(api)).toEqual(['Home']);
  });

  test('does not let an older edit overwrite a newer one', async () => {
    await rename(tablet, 'Older');
    advanceClock(MINUTE_MS);
    await rename(phone, 'Newer').then(phone.sync);

    await reconnect(tablet);

    expect(listNames(tablet)).toEqual(['Newer']);
  });

  test('retries once, then marks the change failed', async () => {
    await rename(tablet, 'Home');
    tablet.adapters.clock.clockSkewMs = 0;

    await reconnect(tablet);

    expect(listWrites()).toHaveLength(2);
    expect(getSyncStatus().failedChanges).toMatchObject([
      { reason: 'clock_skew' },
    ]);
  });
});

test('equal timestamps converge on the greater mutationId', async () => {
  tablet.setConnected(false);
  phone.setConnected(false);
  const a = await rename(tablet, 'A');
  const b = await rename(phone, 'B');
  const expectedName = a.mutationId > b.mutationId ? 'A' : 'B';

  await reconnect(tablet);
  await reconnect(phone).then(tablet.sync);

  expect(a.updatedAt).toBe(b.updatedAt);
  expect(listNames(tablet)).toEqual([expectedName]);
  expect(listNames(phone)).toEqual([expectedName]);
});

test('after a lost response the same write is repeated without a notice', async () => {
  api.intercept = (request, respond) => {
    respond();
    api.clearIntercept();
    throw new Error('Network Error');
  };

  await rename(tablet, 'Home').then(tablet.sync);

  const [first, second] = listWrites();
  expect(second.body).toEqual(first.body);
  expect(getSyncStatus().status).toBe('synced');
  expect(tablet.listToastMessages()).toEqual([]);
});

test('an edit during a request stays queued and is sent next', async () => {
  const response = delayNextResponse(api, isWriteRequest);
  await rename(tablet, 'First');
  await response.received;

  await rename(tablet, 'Second');
  response.release();
  await tablet.sync();

  expect(listNames(tablet)).toEqual(['Second']);
  expect(listServerNames(api)).toEqual(['Second']);
});

test('a pull does not overwrite a row that has a queue entry', async () => {
  await rename(phone, 'Remote').then(phone.sync);
  const response = delayNextResponse(api);
  tablet.sync();
  await response.received;
  rejectRequests(api, { status: 503, isMatch: isWriteRequest });

  await rename(tablet, 'Local');
  response.release();
  await tablet.sync();

  expect(listNames(tablet)).toEqual(['Local']);
});

test('a write that loses takes the winner and tells the user', async () => {
  tablet.setConnected(false);
  await rename(tablet, 'Older');
  advanceClock(MINUTE_MS);
  await rename(phone, 'Newer').then(phone.sync);

  await reconnect(tablet);

  expect(listNames(tablet)).toEqual(['Newer']);
  expect(tablet.listToastMessages()).toEqual([
    '“Older” now has a newer change from another device',
  ]);
});

describe('a write refused with another 4xx', () => {
  beforeEach(async () => {
    rejectRequests(api, {
      status: 422,
      code: 'invalid_parameter',
      isMatch: ({ body }) => body?.name === 'Refused',
    });
    tablet.setConnected(false);
    await rename(tablet, 'Refused');
    await tablet.services.savedFilters.createFilter({ name: 'Next' });
    await reconnect(tablet);
  });

  test('is marked failed, and the user is told', () => {
    expect(getSyncStatus()).toMatchObject({
      status: 'failed',
      failedChanges: [{ id, name: 'Refused' }],
    });
    expect(tablet.listToastMessages()).toEqual([
      expect.stringContaining('Refused'),
    ]);
  });

  test('does not block the next write', () => {
    expect(tablet.getUserData().filters[0].syncState).toBe('synced');
  });

  test('is replaced by the next edit', async () => {
    await rename(tablet, 'Accepted').then(tablet.sync);

    expect(getSyncStatus().status).toBe('synced');
    expect(listServerNames(api)).toEqual(['Accepted']);
  });

  test("can be discarded offline for the server's latest copy", async () => {
    await rename(phone, 'Remote').then(phone.sync).then(tablet.sync);
    tablet.setConnected(false);

    await tablet.services.sync.discardChange({ collection: 'portfolios', id });

    expect(listNames(tablet)).toEqual(['Remote']);
    expect(getSyncStatus().status).toBe('synced');
  });
});

test('a portfolio syncs with a project id that no longer exists', async () => {
  await tablet.services.portfolios.addProjects(id, ['demolished']);

  await tablet.sync().then(phone.sync);

  expect(phone.getUserData().portfolios[0].projectIds).toEqual(['demolished']);
});

test("another user's record with the same id is a separate record", async () => {
  await phone.services.session.signOut();
  await phone.signIn('agent@example.com');
  await api.adapters.httpTransport({
    method: 'put',
    url: `/portfolios/${id}`,
    data: JSON.stringify({
      name: 'Other',
      updatedAt: new Date().toISOString(),
    }),
    headers: { Authorization: `Bearer ${api.requests.at(-1).token}` },
  });
  await phone.sync();
  expect(listNames(phone)).toEqual(['Other']);

  await phone.services.session.signOut();
  await phone.signIn();

  expect(listNames(phone)).toEqual(['Family']);
});
