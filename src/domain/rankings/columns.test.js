import { buildDeal, buildRankedRow } from '../../testing/rankingFixtures';
import {
  getCounterpartRank,
  listColumnKeys,
  listRowFigureKeys,
} from './columns';
import { listShortlistRanks, SCAN_RANKS } from './figures';

const SCAN_ROW = buildRankedRow({ distanceKm: 0.4 });
const SHORTLIST_ROW = buildRankedRow({ deal: null });
const DEAL_ROW = buildRankedRow({ deal: buildDeal() });

const listKeys = (row, rank, options) =>
  listColumnKeys({ ranking: { items: [row], rank }, ...options });

test('a scan shows the distance and the five measures by default', () => {
  expect(listKeys(SCAN_ROW, 'yield')).toEqual([
    'distance',
    'price',
    'rent',
    'volume',
    'yield',
    'capitalGain',
  ]);
});

test.each(SCAN_RANKS)('a scan ranked by %s shows that figure', rank => {
  expect(listKeys(SCAN_ROW, rank, { maxCount: 5 })).toContain(rank);
});

test.each(listShortlistRanks('cheapDeals'))(
  'deals ranked by %s show that figure and the discount',
  rank => {
    expect(listKeys(DEAL_ROW, rank)).toEqual(
      expect.arrayContaining([rank, 'discount']),
    );
  },
);

test('Undervalued shows the difference from the district under another rank', () => {
  expect(listKeys(SHORTLIST_ROW, 'rent', { preset: 'undervalued' })).toContain(
    'vsDistrict',
  );
});

test('like-for-like figures stand beside their plain counterparts', () => {
  expect(listKeys(SHORTLIST_ROW, 'volume', { isLikeForLike: true })).toEqual([
    'volume',
    'yield',
    'matchedYield',
    'capitalGain',
    'adjustedGain',
    'vsNearby',
  ]);
});

test('a like-for-like rank keeps its plain counterpart, the distance and the price', () => {
  expect(
    listKeys(SCAN_ROW, 'matchedYield', { isLikeForLike: true, maxCount: 4 }),
  ).toEqual(['distance', 'price', 'yield', 'matchedYield']);
});

test('matching sales replace the median total price', () => {
  const row = buildRankedRow({ matchingSales: { saleCount: 1 } });
  expect(listKeys(row, 'volume')).not.toContain('totalPrice');
});

test('rows of the previous request get no deal columns', () => {
  expect(
    listKeys(SHORTLIST_ROW, 'volume', { preset: 'cheapDeals' }),
  ).not.toContain('discount');
});

test.each([
  ['yield', true, 'matchedYield'],
  ['matchedYield', false, 'yield'],
  ['matchedYield', true, 'matchedYield'],
  ['price', true, 'price'],
])(
  'the counterpart of %s with isLikeForLike=%s is %s',
  (rank, isLikeForLike, expected) => {
    expect(getCounterpartRank(rank, isLikeForLike)).toBe(expected);
  },
);

test('a shortlist row has a figure for every shortlist rank and no other', () => {
  expect(listRowFigureKeys(SHORTLIST_ROW)).toEqual(listShortlistRanks(null));
});
