import {
  buildPriceChart,
  buildSaleDots,
  summarizeSalesByQuarter,
} from './projectCharts';

const buildSale = (date, psf, isPriced = true) => ({ date, psf, isPriced });

const QUARTER_SALES = [
  buildSale('2026-07-01', 2000),
  buildSale('2026-08-01', 2100),
  buildSale('2026-09-01', 2500),
];

test('a bulk sale enters no quarterly median', () => {
  const sales = [...QUARTER_SALES, buildSale('2026-09-01', 9000, false)];
  expect(summarizeSalesByQuarter(sales)).toEqual([
    { quarter: '2026Q3', saleCount: 3, medianPsf: 2100 },
  ]);
});

test('a quarter with two sales has no median', () => {
  expect(
    summarizeSalesByQuarter(QUARTER_SALES.slice(1))[0].medianPsf,
  ).toBeNull();
});

test('one quarterly median draws no line', () => {
  expect(buildPriceChart(QUARTER_SALES, 'psf').series).toEqual([]);
});

test('dots stay inside the month of their sale', () => {
  const sales = Array.from({ length: 50 }, () => buildSale('2026-01-01', 2000));
  const monthIndices = buildSaleDots(sales, 'psf').map(dot =>
    Math.floor((dot.x - 2026) * 12),
  );
  expect(new Set(monthIndices)).toEqual(new Set([0]));
});
