import { calculateSellerDuty } from './sellerDuty';

const calculate = (purchaseDate, saleDate) =>
  calculateSellerDuty({ price: 2_000_000, purchaseDate, saleDate });

test.each([
  ['2025-07-07', '2029-07-07', 0],
  ['2025-07-07', '2029-07-06', 80_000],
  ['2025-07-03', '2027-01-11', 160_000],
  ['2025-07-04', '2027-01-11', 240_000],
  ['2025-07-04', '2025-07-04', 320_000],
  ['2025-07-04', '2026-07-03', 320_000],
  ['2025-07-04', '2026-07-04', 240_000],
  ['2017-03-11', '2017-03-11', 240_000],
  ['2010-05-01', '2027-01-11', 0],
])(
  'bought %s and sold %s, the duty is %i',
  (purchaseDate, saleDate, expectedDuty) => {
    expect(calculate(purchaseDate, saleDate).duty).toBe(expectedDuty);
  },
);

test.each([
  ['2025-07-03', [12, 8, 4]],
  ['2025-07-04', [16, 12, 8, 4]],
])('bought %s, the yearly rates are %j', (purchaseDate, expectedRates) => {
  const { periods } = calculate(purchaseDate, '2027-01-11');
  expect(periods.map(period => period.ratePct)).toEqual(expectedRates);
});

test.each([
  ['2025-07-03', '2028-07-03'],
  ['2025-07-04', '2029-07-04'],
  ['2024-02-29', '2027-02-28'],
  ['2010-05-01', null],
])('bought %s, the duty ends on %s', (purchaseDate, expectedDate) => {
  expect(calculate(purchaseDate, '2027-01-11').dutyFreeDate).toBe(expectedDate);
});

test('a sale on the last taxed day is one day early', () => {
  expect(calculate('2025-07-07', '2029-07-06').daysUntilDutyFree).toBe(1);
});
