import { formatDistance, formatPercent, formatSignedPercent } from '../format';
import {
  explainMissingMeasure,
  formatMeasure,
  getMeasureTitle,
  getMeasureValue,
  MEASURES,
} from '../measures';

const defineMeasureFigure = (key, traits) => ({
  label: MEASURES[key].label,
  explanation: MEASURES[key].explanation,
  isChange: MEASURES[key].isChange,
  defaultOrder: 'desc',
  getTitle: unit => getMeasureTitle(key, unit),
  getValue: row => getMeasureValue(key, row.metrics),
  formatValue: (row, unit) => formatMeasure(key, row.metrics, unit),
  explainMissing: row => explainMissingMeasure(key, row.metrics, row.project),
  ...traits,
});

/**
 * Everything that a scan or shortlist row can show and be ranked by, keyed by the API's `rank`
 * value, in column order. `getValue` gives null for "n/a" and undefined when the row has no such
 * figure. `hasBar` figures are never negative, so a bar can illustrate them.
 */
export const FIGURES = {
  distance: {
    label: 'Distance',
    explanation: 'The straight-line distance from the chosen point.',
    defaultOrder: 'asc',
    getTitle: () => 'Distance',
    getValue: row => row.distanceKm,
    formatValue: row =>
      `${row.project.isPositionApproximate ? '~' : ''}${formatDistance(row.distanceKm)}`,
  },
  totalPrice: defineMeasureFigure('totalPrice'),
  price: defineMeasureFigure('price', { hasBar: true }),
  rent: defineMeasureFigure('rent', { hasBar: true }),
  volume: defineMeasureFigure('volume', { hasBar: true }),
  yield: defineMeasureFigure('yield', { hasBar: true }),
  matchedYield: defineMeasureFigure('matchedYield', { hasBar: true }),
  capitalGain: defineMeasureFigure('capitalGain'),
  adjustedGain: defineMeasureFigure('adjustedGain'),
  vsDistrict: defineMeasureFigure('vsDistrict', { defaultOrder: 'asc' }),
  vsNearby: defineMeasureFigure('vsNearby', { defaultOrder: 'asc' }),
  discount: {
    label: 'Discount',
    explanation:
      'How far a completed sale fell below the project’s median; confirmed deals were also 10% below their estimate.',
    defaultOrder: 'desc',
    getTitle: () => 'Discount',
    getValue: row => row.deal?.discountPct,
    formatValue: row => formatPercent(row.deal.discountPct, 1),
  },
  vsEstimate: {
    label: 'Against estimate',
    explanation:
      'The sale price against our estimate for that size and floor at the time.',
    defaultOrder: 'asc',
    getTitle: () => 'vs estimate',
    getValue: row => row.deal?.vsEstimatePct,
    formatValue: row => formatSignedPercent(row.deal.vsEstimatePct),
    explainMissing: () =>
      'There is no estimate for a landed home, an unusual size, or a project with too few earlier sales.',
  },
};

const MEASURE_KEYS = Object.keys(FIGURES).filter(key => key in MEASURES);

export const SCAN_RANKS = ['distance', ...MEASURE_KEYS];

export const listShortlistRanks = preset =>
  preset === 'cheapDeals'
    ? ['discount', 'vsEstimate', ...MEASURE_KEYS]
    : MEASURE_KEYS;

/** A column's title. Beside a deal's own rate, the project's is named as the median. */
export const getColumnTitle = (key, row, unit) =>
  key === 'price' && row?.deal ? `Median ${unit}` : FIGURES[key].getTitle(unit);

/** "Median price psf", "Gross yield". */
export const getFigureLabel = (key, unit) =>
  MEASURES[key]?.isRate ? `${FIGURES[key].label} ${unit}` : FIGURES[key].label;

export const buildDefaultSort = key => ({
  key,
  order: FIGURES[key].defaultOrder,
});

/** "Highest first". Confirmed deals precede the others whatever their discount. */
export const describeOrder = ({ key, order }) => {
  const labels = {
    distance: { asc: 'Nearest first', desc: 'Farthest first' },
    discount: { asc: 'Unconfirmed first', desc: 'Confirmed first' },
  }[key] ?? { asc: 'Lowest first', desc: 'Highest first' };
  return labels[order];
};

/** "Gross yield, highest first". */
export const describeSort = sort =>
  `${FIGURES[sort.key].label}, ${describeOrder(sort).toLowerCase()}`;

/** Why the figure is "n/a" in this row, or null when it has a value. */
export const explainMissingFigure = (key, row) =>
  FIGURES[key].getValue(row) === null ? FIGURES[key].explainMissing(row) : null;

/** The largest value of the figure among `rows`, which is the length of a full bar. */
export const getMaxFigureValue = (key, rows) =>
  Math.max(0, ...rows.map(row => FIGURES[key].getValue(row) ?? 0));
