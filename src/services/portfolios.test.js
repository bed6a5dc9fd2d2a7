import { createTestDevice } from '../testing/testDevice';
import { describeError } from './errorMessages';

const listIds = count => Array.from({ length: count }, (_, i) => `p${i}`);

let device;
let portfolios;
const getPortfolio = () => device.getUserData().portfolios[0];

beforeEach(async () => {
  device = await createTestDevice();
  ({ portfolios } = device.services);
});

test("a guest's portfolio survives a restart and is never sent", async () => {
  await portfolios.createPortfolio({ name: ' Family ', projectIds: ['a'] });
  await device.restart();

  expect(getPortfolio()).toMatchObject({
    name: 'Family',
    projectIds: ['a'],
    syncState: 'local',
  });
  expect(device.api.requests).toEqual([]);
});

test.each([
  ['   ', 'Enter a name'],
  ['x'.repeat(41), 'Use 40 characters or fewer'],
])('the name "%s" is refused', async (name, expectedMessage) => {
  const message = await portfolios
    .createPortfolio({ name })
    .catch(describeError);

  expect(message).toBe(expectedMessage);
  expect(device.getUserData().portfolios).toEqual([]);
});

test('name length counts code points', async () => {
  await portfolios.createPortfolio({ name: '🏠'.repeat(40) });

  expect(getPortfolio().name).toBe('🏠'.repeat(40));
});

test('two portfolios can have the same name', async () => {
  await portfolios.createPortfolio({ name: 'Family' });
  await portfolios.createPortfolio({ name: 'Family' });

  expect(device.getUserData().portfolios).toHaveLength(2);
});

test('adding several projects skips those already present', async () => {
  const { id } = await portfolios.createPortfolio({
    name: 'Family',
    projectIds: ['a'],
  });

  const result = await portfolios.addProjects(id, ['a', 'b', 'c', 'b']);

  expect(result).toEqual({
    status: 'added',
    addedCount: 2,
    remainingCount: 17,
  });
  expect(getPortfolio().projectIds).toEqual(['a', 'b', 'c']);
});

test('adding a project twice writes nothing', async () => {
  await portfolios.createPortfolio({ name: 'Family', projectIds: ['a'] });
  const portfolio = getPortfolio();

  const { status } = await portfolios.addProjects(portfolio.id, ['a']);

  expect(status).toBe('unchanged');
  expect(getPortfolio()).toBe(portfolio);
});

test('projects that do not all fit are all refused', async () => {
  const { id } = await portfolios.createPortfolio({
    name: 'Family',
    projectIds: listIds(19),
  });

  const result = await portfolios.addProjects(id, ['a', 'b']);

  expect(result).toMatchObject({ status: 'limitReached', remainingCount: 1 });
  expect(getPortfolio().projectIds).toHaveLength(19);
});

test('concurrent additions cannot exceed 20 projects', async () => {
  const { id } = await portfolios.createPortfolio({
    name: 'Family',
    projectIds: listIds(19),
  });

  const results = await Promise.all([
    portfolios.addProjects(id, ['a']),
    portfolios.addProjects(id, ['b']),
  ]);

  expect(results.map(({ status }) => status)).toEqual([
    'added',
    'limitReached',
  ]);
});

test('a new portfolio cannot start with 21 projects', async () => {
  await expect(
    portfolios.createPortfolio({ name: 'Family', projectIds: listIds(21) }),
  ).rejects.toThrow('Limit 20');
});

test('editing a deleted portfolio rejects and does not restore it', async () => {
  const { id } = await portfolios.createPortfolio({ name: 'Family' });
  await portfolios.deletePortfolio(id);

  await expect(portfolios.renamePortfolio(id, 'Home')).rejects.toMatchObject({
    code: 'recordMissing',
  });
  expect(device.getUserData().portfolios).toEqual([]);
});

test('a save on a full disk explains itself and changes nothing', async () => {
  const { id } = await portfolios.createPortfolio({ name: 'Family' });
  device.controls.setState({ isDatabaseFull: true });

  const message = await portfolios
    .renamePortfolio(id, 'Home')
    .catch(describeError);

  expect(message).toMatch('out of space');
  expect(getPortfolio().name).toBe('Family');
});
