import { buildDeal, buildRankedRow } from '../../testing/rankingFixtures';
import {
  describeSort,
  explainMissingFigure,
  FIGURES,
  getColumnTitle,
  getMaxFigureValue,
} from './figures';

test('the distance to an approximate position is marked', () => {
  const row = buildRankedRow({
    distanceKm: 0.41,
    project: { isPositionApproximate: true },
  });
  expect(FIGURES.distance.formatValue(row)).toBe('~410 m');
});

test('a missing yield is explained by its shortage of leases', () => {
  const row = buildRankedRow({ metrics: { yieldPct: null, rentalCount: 2 } });
  expect(explainMissingFigure('yield', row)).toMatch(
    'Only 2 leases in Oct 2025 to Sep 2026',
  );
});

test('a deal without an estimate is explained', () => {
  const row = buildRankedRow({ deal: buildDeal({ vsEstimatePct: null }) });
  expect(explainMissingFigure('vsEstimate', row)).toMatch('no estimate');
});

test('a figure with a value needs no explanation', () => {
  expect(explainMissingFigure('yield', buildRankedRow())).toBeNull();
});

test('the price column beside a deal is titled as the median', () => {
  const row = buildRankedRow({ deal: buildDeal() });
  expect(getColumnTitle('price', row, 'psm')).toBe('Median psm');
});

test('the maximum of a figure ignores missing values', () => {
  const rows = [null, 4.1, 2].map(yieldPct =>
    buildRankedRow({ metrics: { yieldPct } }),
  );
  expect(getMaxFigureValue('yield', rows)).toBe(4.1);
});

test.each([
  ['yield', 'desc', 'Gross yield, highest first'],
  ['distance', 'asc', 'Distance, nearest first'],
  ['discount', 'desc', 'Discount, confirmed first'],
])('%s in %s order reads "%s"', (key, order, expected) => {
  expect(describeSort({ key, order })).toBe(expected);
});
