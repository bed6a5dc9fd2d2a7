import { flushTasks, freezeTimers } from '../testing/syncScenario';
import { createTestDevice } from '../testing/testDevice';

let device;
const listSockets = () => [...device.api.sockets];

beforeEach(async () => {
  freezeTimers();
  device = await createTestDevice({ apiBaseUrl: 'https://api.example.com' });
  await device.signIn();
});

test('the token travels in the first message and not in the URL', () => {
  expect(listSockets()).toMatchObject([
    {
      url: 'wss://api.example.com/events',
      user: { email: 'buyer@example.com' },
    },
  ]);
});

test("signing out replaces the account's socket with a guest's", async () => {
  await device.services.session.signOut();

  expect(listSockets().map(socket => socket.user)).toEqual([undefined]);
});

test('a dropped socket reconnects after a delay', async () => {
  device.api.closeSockets(1013);
  await flushTasks();
  expect(listSockets()).toHaveLength(0);

  jest.advanceTimersByTime(2000);
  await flushTasks();

  expect(listSockets()).toHaveLength(1);
});

test('no socket is opened while offline', async () => {
  device.setConnected(false);

  jest.advanceTimersByTime(120_000);
  await flushTasks();

  expect(listSockets()).toHaveLength(0);
});

test('close code 4401 enters guest mode', async () => {
  device.api.closeSockets(4401);
  await flushTasks();

  expect(device.getUserData().session.user).toBeNull();
});

test('a replaced socket that opens late is closed again', async () => {
  const sockets = [];
  const openSocket = () => {
    sockets.push({ close: jest.fn() });
    return sockets.at(-1);
  };
  const { enterForeground } = await createTestDevice({
    overrideAdapters: () => ({ openSocket }),
  });
  enterForeground();

  sockets[0].onopen?.();

  expect(sockets[0].close).toHaveBeenCalledTimes(2);
});

test('stopping the services leaves no socket or timer', async () => {
  await device.stop();

  expect(listSockets()).toHaveLength(0);
  expect(jest.getTimerCount()).toBe(0);
});
