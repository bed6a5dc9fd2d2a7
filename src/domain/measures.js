import { addMonths, format, parseISO } from 'date-fns';

import { formatPeriod } from './dates';
import {
  formatCount,
  formatFigure,
  formatPercent,
  formatPriceRate,
  formatRentRate,
  formatSgd,
  formatSignedPercent,
} from './format';

export const MIN_RECORD_COUNT = 3;
const GAIN_WINDOW_MONTHS = 6;

const shiftMonth = (month, monthCount) =>
  format(addMonths(parseISO(month), monthCount), 'yyyy-MM');

const describeShortage = (count, noun, period) => {
  const amount =
    count === 0 ? `No ${noun}s` : `Only ${formatCount(count, noun)}`;
  return `${amount} in ${formatPeriod(period)}. At least ${MIN_RECORD_COUNT} are needed.`;
};

const explainMissingPrice = metrics =>
  describeShortage(
    metrics.pricedSaleCount,
    metrics.volume > metrics.pricedSaleCount ? 'comparable sale' : 'sale',
    metrics,
  );

const explainMissingRent = metrics =>
  describeShortage(metrics.rentalCount, 'lease', metrics);

const explainMissingYield = (metrics, project) => {
  if (project.areaBasis === 'land') {
    return 'These homes sell by land area and rent by floor area, so the two rates cannot be compared.';
  }
  return metrics.medianPsf === null
    ? explainMissingPrice(metrics)
    : explainMissingRent(metrics);
};

const explainMissingGain = metrics => {
  const { startMonth, endMonth } = metrics;
  if (metrics.firstWindowSaleCount < MIN_RECORD_COUNT) {
    return describeShortage(metrics.firstWindowSaleCount, 'sale', {
      startMonth,
      endMonth: shiftMonth(startMonth, GAIN_WINDOW_MONTHS - 1),
    });
  }
  return describeShortage(metrics.lastWindowSaleCount, 'sale', {
    startMonth: shiftMonth(endMonth, 1 - GAIN_WINDOW_MONTHS),
    endMonth,
  });
};

const formatChange = value => formatSignedPercent(value);

/**
 * How each measure is named, formatted and explained, keyed by the API's `rank` value.
 * `field` is the ProjectMetrics field. `isRate` measures follow the psf or psm setting.
 */
export const MEASURES = {
  price: {
    field: 'medianPsf',
    label: 'Median price',
    shortLabel: 'Price',
    isRate: true,
    formatValue: formatPriceRate,
    explanation:
      'The middle price per unit of area among single-unit sales in the period.',
    explainMissing: explainMissingPrice,
  },
  rent: {
    field: 'medianRentPsf',
    label: 'Median rent',
    shortLabel: 'Rent',
    isRate: true,
    formatValue: formatRentRate,
    explanation:
      'The middle monthly rent per unit of area, using the midpoint of each lease’s size band.',
    explainMissing: explainMissingRent,
  },
  volume: {
    field: 'volume',
    label: 'Volume',
    shortLabel: 'Sales',
    formatValue: value => formatFigure(value),
    explanation: 'The number of sales recorded in the period.',
  },
  yield: {
    field: 'yieldPct',
    label: 'Gross yield',
    shortLabel: 'Yield',
    formatValue: value => formatPercent(value),
    explanation:
      'A year of the median rent as a share of the median price, before tax and costs.',
    explainMissing: explainMissingYield,
  },
  capitalGain: {
    field: 'capitalGainPct',
    label: 'Capital gain',
    shortLabel: 'Gain',
    isChange: true,
    formatValue: formatChange,
    explanation:
      'The change in median price from the first 6 months of the period to the last 6.',
    explainMissing: explainMissingGain,
  },
  vsDistrict: {
    field: 'vsDistrictPct',
    label: 'Against district',
    shortLabel: 'vs district',
    formatValue: formatChange,
    explanation:
      'The median price against that of all homes of the same type in the district, new launches included.',
    explainMissing: explainMissingPrice,
  },
  totalPrice: {
    field: 'medianPrice',
    label: 'Median total price',
    shortLabel: 'Total price',
    formatValue: value => formatSgd(value),
    explanation: 'The middle price paid for a whole home in the period.',
    explainMissing: explainMissingPrice,
  },
  adjustedGain: {
    field: 'adjustedGainPct',
    label: 'Like-for-like gain',
    shortLabel: 'Like-for-like gain',
    isChange: true,
    formatValue: formatChange,
    explanation:
      'The capital gain once differences in size and floor between the earlier and later sales are taken out.',
    explainMissing: (metrics, project) =>
      project.areaBasis === 'land'
        ? 'These homes sell by land area, so size and floor cannot be taken out.'
        : explainMissingGain(metrics),
  },
  matchedYield: {
    field: 'matchedYieldPct',
    label: 'Like-for-like yield',
    shortLabel: 'Like-for-like yield',
    formatValue: value => formatPercent(value),
    explanation:
      'The gross yield from rents and prices of the same sizes, so that small rentals are not set against large sales.',
    explainMissing: (metrics, project) =>
      metrics.yieldPct === null
        ? explainMissingYield(metrics, project)
        : `Too few sales and leases of the same size in ${formatPeriod(metrics)}.`,
  },
  vsNearby: {
    field: 'vsNearbyPct',
    label: 'Against similar nearby',
    shortLabel: 'vs nearby',
    formatValue: formatChange,
    explanation:
      'The price against nearby resales in projects of similar age and tenure.',
    explainMissing: metrics =>
      metrics.medianPsf === null
        ? explainMissingPrice(metrics)
        : `Too few comparable resales here or nearby in ${formatPeriod(metrics)}.`,
  },
};

export const UNIT_MIX_EXPLANATION =
  'The typical size sold differs by over 15% between the first and last 6 months, so the plain capital gain partly reflects different homes.';

export const getMeasureValue = (measureKey, metrics) =>
  metrics[MEASURES[measureKey].field];

export const formatMeasure = (measureKey, metrics, unit) =>
  MEASURES[measureKey].formatValue(getMeasureValue(measureKey, metrics), unit);

/** A column title: "Price psf", "Yield". */
export const getMeasureTitle = (measureKey, unit) => {
  const { shortLabel, isRate } = MEASURES[measureKey];
  return isRate ? `${shortLabel} ${unit}` : shortLabel;
};

/** Why the measure is "n/a" for this project, or null when it has a value. */
export const explainMissingMeasure = (measureKey, metrics, project) =>
  getMeasureValue(measureKey, metrics) === null
    ? MEASURES[measureKey].explainMissing(metrics, project)
    : null;

/** The `tones` key for a percentage change. */
export const getChangeTone = percent => {
  if (Math.abs(percent ?? 0) < 0.05) {
    return 'neutral';
  }
  return percent > 0 ? 'gain' : 'loss';
};
