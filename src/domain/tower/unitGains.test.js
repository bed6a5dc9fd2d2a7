import { listUnitGains } from './unitGains';

const buildSale = (date, price, overrides) => ({
  date,
  price,
  stack: '04',
  floorFrom: 9,
  floorTo: 9,
  ...overrides,
});

test('a resale gains the difference from the previous sale, compounded yearly', () => {
  const [gain] = listUnitGains([
    buildSale('2026-07-14', 2_306_000),
    buildSale('2022-03-03', 1_920_000),
  ]);
  expect(gain).toMatchObject({
    amount: 386_000,
    yearlyGainPct: expect.closeTo(4.3, 1),
  });
});

test('a holding of under a year has no yearly rate', () => {
  const [gain] = listUnitGains([
    buildSale('2026-07-14', 110),
    buildSale('2026-07-14', 100),
  ]);
  expect(gain.yearlyGainPct).toBeNull();
});

test('a sale known only by its band gives no gain', () => {
  const bandSale = buildSale('2022-03-01', 100, { floorFrom: 6, floorTo: 10 });
  expect(listUnitGains([buildSale('2026-07-14', 110), bandSale])).toEqual([]);
});
