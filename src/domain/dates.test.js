import { formatPeriod, formatSaleDate, getQuarter } from './dates';

test('a sale with month precision shows no day', () => {
  expect(formatSaleDate({ date: '2026-09-01', datePrecision: 'month' })).toBe(
    'Sep 2026',
  );
});

test('a sale with day precision shows its day', () => {
  expect(formatSaleDate({ date: '2026-07-14', datePrecision: 'day' })).toBe(
    '14 Jul 2026',
  );
});

test('a period shows its first and last month', () => {
  expect(formatPeriod({ startMonth: '2024-10', endMonth: '2026-09' })).toBe(
    'Oct 2024 to Sep 2026',
  );
});

test.each([
  ['2026-03-31', '2026Q1'],
  ['2026-04', '2026Q2'],
  ['2026-12-01', '2026Q4'],
])('%p is in %p', (isoDate, expected) => {
  expect(getQuarter(isoDate)).toBe(expected);
});
