import { buildDeal, buildRankedRow } from '../../testing/rankingFixtures';
import {
  describeDeal,
  describeMatchingSales,
  describePriceCaution,
  describeRowCount,
  getReferencePrice,
  listRowTags,
} from './rowText';

const listTagLabels = fields =>
  listRowTags(buildRankedRow(fields)).map(tag => tag.label);

test.each([
  [1, 1, '1 project'],
  [100, 100, '100 projects'],
  [100, 1245, 'Top 100 of 1,245 projects'],
])('%i rows of %i read "%s"', (rowCount, totalCount, expected) => {
  const items = Array(rowCount).fill(buildRankedRow());
  expect(describeRowCount({ items, totalCount })).toBe(expected);
});

test.each([
  ['the median', {}, 2_400_000],
  [
    'the highest matching sale',
    { matchingSales: { maxPrice: 1_750_000 } },
    1_750_000,
  ],
  [
    'the deal',
    { deal: { price: 1_200_000 }, matchingSales: { maxPrice: 1_750_000 } },
    1_200_000,
  ],
])('the reference price is that of %s', (_name, fields, expected) => {
  const row = { metrics: { medianPrice: 2_400_000 }, ...fields };
  expect(getReferencePrice(row).price).toBe(expected);
});

test('a row with no median and no matching sale has no reference price', () => {
  expect(getReferencePrice({ metrics: { medianPrice: null } })).toBeNull();
});

test.each([
  [12, 1_450_000, 1_800_000, '12 matching sales, $1.45m to $1.80m'],
  [1, 950_000, 950_000, '1 matching sale, $950k'],
])(
  '%i matching sales give their price range',
  (saleCount, minPrice, maxPrice, expected) => {
    const matchingSales = { saleCount, minPrice, maxPrice };
    expect(describeMatchingSales({ matchingSales })).toBe(expected);
  },
);

test('a deal is described in the chosen unit', () => {
  expect(describeDeal(buildDeal(), 'psm')).toEqual({
    title: '$1,500,000 · $16,146 psm',
    detail: 'Aug 2026 · 93 sq m · Floor 06 to 10',
  });
});

test('a deal without a floor names none', () => {
  const deal = buildDeal({ floorFrom: null, floorTo: null });
  expect(describeDeal(deal, 'psf').detail).toBe('Aug 2026 · 1,000 sq ft');
});

test.each([
  [[], {}],
  [['Confirmed', 'Large unit'], { deal: buildDeal({ isLargeUnit: true }) }],
  [[], { deal: buildDeal({ isConfirmed: false }) }],
  [['Unit mix changed'], { metrics: { hasUnitMixChanged: true } }],
  [[], { metrics: { hasUnitMixChanged: true, capitalGainPct: null } }],
  [
    ['Approximate position'],
    { distanceKm: 0, project: { isPositionApproximate: true } },
  ],
  [[], { project: { isPositionApproximate: true } }],
])('the tags are %j for %j', (expected, fields) => {
  expect(listTagLabels(fields)).toEqual(expected);
});

test.each([
  [
    'Mostly new or sub-sales',
    { metrics: { resaleCount: 4, pricedSaleCount: 10 } },
  ],
  ['', { metrics: { resaleCount: 5, pricedSaleCount: 10 } }],
  ['', { metrics: { resaleCount: 0, pricedSaleCount: 0 } }],
  ['Short lease', { project: { remainingLeaseYears: 59 } }],
  ['', { project: { remainingLeaseYears: 60 } }],
  ['', { project: { remainingLeaseYears: null } }],
])('the price caution is "%s" for %j', (expected, fields) => {
  expect(describePriceCaution(buildRankedRow(fields))).toBe(expected);
});
