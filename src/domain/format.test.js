import {
  formatArea,
  formatAreaBand,
  formatCompactSgd,
  formatCount,
  formatDifference,
  formatDistance,
  formatFloorRange,
  formatPriceRate,
  formatRentRate,
  formatSaleFloor,
  formatSgd,
  formatSignedPercent,
} from './format';

test.each([null, undefined, NaN, Infinity])('%p is shown as n/a', value => {
  expect(formatSgd(value)).toBe('n/a');
});

test('a null rate is n/a, not zero', () => {
  expect(formatPriceRate(null, 'psm')).toBe('n/a');
});

test('a negative amount has its sign before the currency symbol', () => {
  expect(formatSgd(-1200)).toBe('−$1,200');
});

test.each([
  [2.78, '+2.8%'],
  [-3.06, '−3.1%'],
  [-0.04, '0.0%'],
])('a change of %p is %p', (value, expected) => {
  expect(formatSignedPercent(value)).toBe(expected);
});

test.each([
  [9500, '$9,500'],
  [850_000, '$850k'],
  [999_600, '$1.00m'],
  [1_575_000, '$1.58m'],
  [40_000_000, '$40.0m'],
])('the compact form of %p is %p', (value, expected) => {
  expect(formatCompactSgd(value)).toBe(expected);
});

test('psm multiplies a rate', () => {
  expect(formatRentRate(7.08, 'psm')).toBe('$76.21');
});

test('psm divides an area', () => {
  expect(formatArea(1076.39, 'psm')).toBe('100 sq m');
});

test.each([
  [1000, 1100, '1,000–1,100'],
  [3000, null, 'Over 3,000'],
  [null, 1000, 'Up to 1,000'],
  [764, 764, '764'],
])('the area band %p to %p is %p', (areaFromSqft, areaToSqft, expected) => {
  expect(formatAreaBand({ areaFromSqft, areaToSqft }, 'psf')).toBe(expected);
});

test.each([
  [6, 10, '06 to 10'],
  [8, 8, '08'],
  [-5, -1, 'B1 to B5'],
  [null, null, '–'],
])('floors %p to %p are %p', (floorFrom, floorTo, expected) => {
  expect(formatFloorRange({ floorFrom, floorTo })).toBe(expected);
});

test('a sale with a stack and an exact floor shows its unit number', () => {
  expect(formatSaleFloor({ floorFrom: 8, floorTo: 8, stack: '04' })).toBe(
    '#08-04',
  );
});

test.each([
  [0.413, '410 m'],
  [0.998, '1.0 km'],
  [1.26, '1.3 km'],
])('%p km is %p', (distanceKm, expected) => {
  expect(formatDistance(distanceKm)).toBe(expected);
});

test('a count of one takes the singular', () => {
  expect(formatCount(1, 'sale')).toBe('1 sale');
});

test('a negative difference reads as below its reference', () => {
  expect(formatDifference(-16, 'the median')).toBe('16.0% below the median');
});
