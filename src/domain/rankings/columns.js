import { FIGURES } from './figures';

const MAX_COLUMN_COUNT = 6;
const MAX_DEAL_COLUMN_COUNT = 4;

// Each list is in order of importance: the last entries give way to the ranked figure.
const SCAN_KEYS = [
  'distance',
  'price',
  'yield',
  'capitalGain',
  'volume',
  'rent',
];
const SHORTLIST_KEYS = [
  'price',
  'totalPrice',
  'yield',
  'capitalGain',
  'volume',
];
const UNDERVALUED_KEYS = ['vsDistrict', ...SHORTLIST_KEYS];
const DEAL_KEYS = ['discount', 'vsEstimate', 'price'];

const LIKE_FOR_LIKE_BY_PLAIN_RANK = {
  yield: 'matchedYield',
  capitalGain: 'adjustedGain',
  vsDistrict: 'vsNearby',
};
const LIKE_FOR_LIKE_KEYS = [
  'yield',
  'matchedYield',
  'vsNearby',
  'capitalGain',
  'adjustedGain',
];

const findPlainRank = rank =>
  Object.keys(LIKE_FOR_LIKE_BY_PLAIN_RANK).find(
    plainRank => LIKE_FOR_LIKE_BY_PLAIN_RANK[plainRank] === rank,
  );

export const isLikeForLikeRank = rank => findPlainRank(rank) !== undefined;

/** The like-for-like or the plain counterpart of `rank`, or `rank` itself when it has none. */
export const getCounterpartRank = (rank, isLikeForLike) =>
  (isLikeForLike ? LIKE_FOR_LIKE_BY_PLAIN_RANK[rank] : findPlainRank(rank)) ??
  rank;

export const hasDeals = ranking => Boolean(ranking.items[0]?.deal);

const listDefaultKeys = (ranking, preset) => {
  const [row] = ranking.items;
  if (row?.distanceKm !== undefined) {
    return SCAN_KEYS;
  }
  const keys = preset === 'undervalued' ? UNDERVALUED_KEYS : SHORTLIST_KEYS;
  // The prices of the matching sales replace the median of all sizes, which makes room for rent.
  return row?.matchingSales
    ? keys.map(key => (key === 'totalPrice' ? 'rent' : key))
    : keys;
};

/**
 * A like-for-like rank keeps the usual columns in their like-for-like form. Those are wider, so
 * the total price is omitted.
 */
const listMeasureKeys = (ranking, preset, isLikeForLike) => {
  const { rank } = ranking;
  const defaultKeys = listDefaultKeys(ranking, preset);
  if (isLikeForLikeRank(rank)) {
    return [
      findPlainRank(rank),
      ...defaultKeys
        .filter(key => key !== 'totalPrice')
        .map(key => getCounterpartRank(key, true)),
    ];
  }
  return isLikeForLike ? [...LIKE_FOR_LIKE_KEYS, ...defaultKeys] : defaultKeys;
};

const takeDistinctKeys = (keys, maxCount) =>
  [...new Set(keys)].slice(0, maxCount);

/**
 * The FIGURES keys to show for `ranking` (a /scan or /shortlist response), in column order. The
 * rows decide which figures exist, because they can belong to the previous request.
 */
export const listColumnKeys = ({
  ranking,
  preset = null,
  isLikeForLike = false,
  maxCount = MAX_COLUMN_COUNT,
}) => {
  const { rank } = ranking;
  const keys = hasDeals(ranking)
    ? takeDistinctKeys([rank, ...DEAL_KEYS], MAX_DEAL_COLUMN_COUNT)
    : takeDistinctKeys(
        [rank, ...listMeasureKeys(ranking, preset, isLikeForLike)],
        maxCount,
      );
  return Object.keys(FIGURES).filter(key => keys.includes(key));
};

/** Every figure that `row` has, in column order. */
export const listRowFigureKeys = row =>
  Object.keys(FIGURES).filter(key => FIGURES[key].getValue(row) !== undefined);
