import { createLocationAdapter } from './locationAdapter';

const PERMISSIONS = {
  ANDROID: { ACCESS_COARSE_LOCATION: 'coarse', ACCESS_FINE_LOCATION: 'fine' },
  IOS: { LOCATION_WHEN_IN_USE: 'whenInUse' },
};

const reportAccuracy = accuracy => onSuccess =>
  onSuccess({ coords: { latitude: 1.3, longitude: 103.8, accuracy } });

const readPosition = ({
  platform = 'ios',
  statuses = { whenInUse: 'granted' },
  getCurrentPosition = reportAccuracy(20),
  loadGeolocation = () => ({ getCurrentPosition }),
}) =>
  createLocationAdapter({
    loadGeolocation,
    permissions: {
      PERMISSIONS,
      requestMultiple: async names =>
        Object.fromEntries(names.map(name => [name, statuses[name]])),
    },
    platform,
  }).readDevicePosition();

afterEach(() => jest.useRealTimers());

test('returns the position when permission is granted', async () => {
  expect(await readPosition({})).toEqual({
    status: 'granted',
    lat: 1.3,
    lng: 103.8,
    isApproximate: false,
  });
});

test('marks a position accurate to 2 km as approximate', async () => {
  const position = await readPosition({
    getCurrentPosition: reportAccuracy(2000),
  });

  expect(position.isApproximate).toBe(true);
});

test.each([
  ['ios', { whenInUse: 'blocked' }, 'blocked'],
  ['ios', { whenInUse: 'unavailable' }, 'unavailable'],
  ['android', { fine: 'blocked', coarse: 'granted' }, 'granted'],
  ['android', { fine: 'denied', coarse: 'denied' }, 'denied'],
  ['android', { fine: 'blocked', coarse: 'blocked' }, 'blocked'],
])(
  'on %s, the permissions %j give the status %s',
  async (platform, statuses, expectedStatus) => {
    expect((await readPosition({ platform, statuses })).status).toBe(
      expectedStatus,
    );
  },
);

test.each([
  [1, 'denied'],
  [2, 'unavailable'],
  [3, 'timeout'],
  [-1, 'unavailable'],
])('maps position error %d to the status %s', async (code, status) => {
  const getCurrentPosition = (_onSuccess, onError) => onError({ code });

  expect(await readPosition({ getCurrentPosition })).toEqual({ status });
});

test('times out when the library never calls back', async () => {
  jest.useFakeTimers();

  const result = readPosition({ getCurrentPosition: () => {} });
  await jest.runAllTimersAsync();

  expect(await result).toEqual({ status: 'timeout' });
});

test('is unavailable when the library fails to load', async () => {
  const loadGeolocation = () => {
    throw new Error('RNFusedLocation is null');
  };

  expect(await readPosition({ loadGeolocation })).toEqual({
    status: 'unavailable',
  });
});
