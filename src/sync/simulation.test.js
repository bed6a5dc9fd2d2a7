import { isLaterWrite } from '../testing/fakeAccounts';
import { createFakeApi } from '../testing/fakeApi';
import {
  HOUR_MS,
  MINUTE_MS,
  addSignedInDevice,
  flushTasks,
  freezeTimers,
  isWriteRequest,
  reconnect,
} from '../testing/syncScenario';

const SEEDS = Array.from({ length: 12 }, (_, index) => index + 1);
const STEP_COUNT = 250;
const CLOCK_SKEWS_MS = [-HOUR_MS, -MINUTE_MS, 0, 4 * MINUTE_MS, HOUR_MS];
const STEP_DURATIONS_MS = [0, 0, 1, 1000, MINUTE_MS];

/** Returns a function that picks an item, using the Park-Miller generator. */
const createPicker = seed => {
  let state = seed * 7919;
  return items => {
    state = (state * 48271) % 2147483647;
    return items[state % items.length];
  };
};

/** Holds each request and each response until a step delivers or drops it. */
const createNetwork = api => {
  const acceptedWrites = [];
  const packets = [];
  let isReliable = false;

  const transmit = () =>
    isReliable ||
    new Promise((resolve, reject) => {
      packets.push({ deliver: resolve, drop: () => reject(new Error('lost')) });
    });

  api.intercept = async (request, respond) => {
    await transmit();
    const response = await respond();
    if (isWriteRequest(request) && !response.status) {
      const { updatedAt, mutationId } = request.body ?? request.params;
      const id = request.path.split('/').at(-1);
      acceptedWrites.push({ id, updatedAt, mutationId, ...request.body });
    }
    await transmit();
    return response;
  };

  return {
    acceptedWrites,
    takePacket: pick => packets.splice(packets.indexOf(pick(packets)), 1).at(0),
    becomeReliable: () => {
      isReliable = true;
      packets.splice(0).forEach(packet => packet.deliver());
    },
  };
};

const runSimulation = async seed => {
  const pick = createPicker(seed);
  const api = createFakeApi();
  const devices = [];
  for (let index = 0; index < 3; index += 1) {
    devices.push(await addSignedInDevice(api));
  }
  const network = createNetwork(api);
  const createdIds = [];
  // Each device's last edit of each record: its new name, or null for a deletion.
  const lastEdits = new Map();

  const recordEdit = (device, id, name) =>
    lastEdits.set(`${devices.indexOf(device)} ${id}`, { id, name });

  const createPortfolio = async (device, name) => {
    const { id } = await device.services.portfolios.createPortfolio({ name });
    createdIds.push(id);
    recordEdit(device, id, name);
  };

  const editPortfolio = async (device, name) => {
    const { portfolios } = device.getUserData();
    const id = pick(
      createdIds.filter(createdId => portfolios.some(p => p.id === createdId)),
    );
    if (id) {
      const { renamePortfolio, deletePortfolio } = device.services.portfolios;
      await (name ? renamePortfolio(id, name) : deletePortfolio(id));
      recordEdit(device, id, name);
    }
  };

  const deliverPackets = async () => {
    for (let count = 0; count < 4; count += 1) {
      network.takePacket(pick)?.deliver();
      await flushTasks();
    }
  };

  const steps = [
    ...Array(2).fill(createPortfolio),
    ...Array(8).fill(editPortfolio),
    ...Array(12).fill(deliverPackets),
    device => editPortfolio(device, null),
    device => device.restart(),
    device => device.setConnected(false),
    ...Array(2).fill(device => device.setConnected(true)),
    ...Array(2).fill(() => network.takePacket(pick)?.drop()),
    () => Object.assign(api, { deliversEvents: pick([true, false]) }),
  ];

  // The clocks are set after sign-in, so each device has to discover its skew.
  devices.forEach(device => {
    device.adapters.clock.clockSkewMs = pick(CLOCK_SKEWS_MS);
  });
  for (let step = 0; step < STEP_COUNT; step += 1) {
    await pick(steps)(pick(devices), `Edit ${step}`);
    await flushTasks();
    jest.advanceTimersByTime(pick(STEP_DURATIONS_MS));
    await flushTasks();
  }

  network.becomeReliable();
  await Promise.all(devices.map(reconnect));
  await Promise.all(devices.map(device => device.sync()));
  return { devices, lastEdits, acceptedWrites: network.acceptedWrites };
};

const mapNamesById = records =>
  Object.fromEntries(records.map(({ id, name }) => [id, name]));

const listLiveWinners = writes => {
  const winners = new Map();
  writes.forEach(write => {
    if (!winners.has(write.id) || isLaterWrite(write, winners.get(write.id))) {
      winners.set(write.id, write);
    }
  });
  return [...winners.values()].filter(write => write.name);
};

test.each(SEEDS)(
  'three devices deliver every last edit and converge on the greatest write (seed %i)',
  async seed => {
    freezeTimers();

    const { devices, lastEdits, acceptedWrites } = await runSimulation(seed);

    const deliveredEdits = acceptedWrites.map(({ id, name = null }) => ({
      id,
      name,
    }));
    expect(lastEdits.size).toBeGreaterThan(10);
    expect(deliveredEdits).toEqual(
      expect.arrayContaining([...lastEdits.values()]),
    );
    const expectedNames = mapNamesById(listLiveWinners(acceptedWrites));
    devices.forEach(device => {
      const { portfolios, syncStatus } = device.getUserData();
      expect(syncStatus.status).toBe('synced');
      expect(mapNamesById(portfolios)).toEqual(expectedNames);
    });
  },
);
