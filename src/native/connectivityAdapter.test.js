import { createConnectivityAdapter } from './connectivityAdapter';

const createNetInfo = values => ({
  configure: jest.fn(),
  addEventListener: listener =>
    values.forEach(isConnected => listener({ isConnected })),
});

const collectValues = values => {
  const received = [];
  createConnectivityAdapter(createNetInfo(values)).subscribe(value =>
    received.push(value),
  );
  return received;
};

test('turns reachability polling off', () => {
  const netInfo = createNetInfo([]);

  createConnectivityAdapter(netInfo);

  expect(netInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(
    false,
  );
});

test('treats an unknown state as connected', () => {
  expect(collectValues([null])).toEqual([true]);
});

test('reports only changes after the initial value', () => {
  expect(collectValues([false, false, true, true, false])).toEqual([
    false,
    true,
    false,
  ]);
});
