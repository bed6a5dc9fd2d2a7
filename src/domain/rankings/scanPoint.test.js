import { interpretDevicePosition, isInSingapore } from './scanPoint';

const POSITION = {
  status: 'granted',
  lat: 1.294851,
  lng: 103.805893,
  isApproximate: false,
};

test.each([
  ['Orchard', 1.3038, 103.8319, true],
  ['Woodlands Checkpoint', 1.4455, 103.7685, true],
  ['Sembawang Park', 1.4617, 103.8369, true],
  ['Tuas Link', 1.3404, 103.6368, true],
  ['Sentosa Cove', 1.2425, 103.8405, true],
  ['Changi Village', 1.3893, 103.9877, true],
  ['Johor Bahru', 1.4627, 103.7644, false],
  ['Puteri Harbour', 1.4175, 103.6565, false],
  ['Batam', 1.13, 104.05, false],
  ['London', 51.5, -0.12, false],
])('%s at %f, %f gives isInSingapore %s', (_name, lat, lng, expected) => {
  expect(isInSingapore({ lat, lng })).toBe(expected);
});

test('a precise position is rounded to 4 decimals and needs no notice', () => {
  expect(interpretDevicePosition(POSITION)).toMatchObject({
    point: { lat: 1.2949, lng: 103.8059 },
    notice: null,
  });
});

test('an approximate position is scanned with a notice', () => {
  expect(
    interpretDevicePosition({ ...POSITION, isApproximate: true }),
  ).toMatchObject({
    point: { kind: 'device' },
    notice: { title: 'Your location is approximate' },
  });
});

test.each([
  [{ status: 'denied' }, 'Location not allowed'],
  [{ status: 'blocked' }, 'Location is off for Storeyline'],
  [{ status: 'unavailable' }, 'Location unavailable'],
  [{ status: 'timeout' }, 'Finding your location took too long'],
  [{ ...POSITION, lat: 51.5, lng: -0.12 }, 'You are outside Singapore'],
])('%j gives no point and the notice "%s"', (position, title) => {
  expect(interpretDevicePosition(position)).toMatchObject({
    point: null,
    notice: { title },
  });
});
