import { palette } from '../constants/tokens';
import {
  formatCompactSgd,
  formatCount,
  formatPriceRate,
  formatSaleFloor,
  formatSignedPercent,
} from './format';
import { joinParts } from './labels';

export const SCHOOL_DISTANCE_NOTICE =
  'The Ministry of Education measures distance differently, so this is no promise of registration priority.';

export const LIKE_FOR_LIKE_HEADING = {
  title: 'Like for like',
  subtitle: 'The same measures, comparing similar homes only',
};

const MEASURE_DETAILS = {
  rent: (metrics, unit) =>
    `${unit} · ${formatCount(metrics.rentalCount, 'lease')}`,
  yield: () => 'a year',
  capitalGain: metrics =>
    metrics.hasUnitMixChanged ? 'Unit mix changed' : 'first to last 6 months',
  volume: metrics => (metrics.volume === 1 ? 'sale' : 'sales'),
  adjustedGain: () => 'same size and floor',
  matchedYield: metrics =>
    `same sizes · ${formatCount(metrics.matchedSaleCount, 'sale')}`,
  vsNearby: () => 'resales of similar age and tenure',
};

export const KEY_MEASURE_KEYS = ['rent', 'yield', 'capitalGain', 'volume'];

export const LIKE_FOR_LIKE_MEASURE_KEYS = [
  'adjustedGain',
  'matchedYield',
  'vsNearby',
];

/** The line under a measure's value in its tile. */
export const describeMeasureDetail = (measureKey, metrics, unit) =>
  MEASURE_DETAILS[measureKey](metrics, unit);

/** "psf", or "psf of land" for homes that sell by land area. */
export const describePriceUnit = (project, unit) =>
  project.areaBasis === 'land' ? `${unit} of land` : unit;

export const getSizeBandsTitle = project =>
  `Prices by ${project.areaBasis === 'land' ? 'land' : 'unit'} size`;

/** "$1.45m to $1.80m", or one price when both are the same. */
export const formatPriceRange = ({ minPrice, maxPrice }) =>
  [...new Set([minPrice, maxPrice].map(formatCompactSgd))].join(' to ');

/** "21 · #08-04" when the sale names its block and unit, else its floors. */
export const describeSaleUnit = sale =>
  joinParts([
    sale.stack && sale.block && `Blk ${sale.block}`,
    formatSaleFloor(sale),
  ]);

export const formatListingMedianDifference = (listing, medianPsf) =>
  formatSignedPercent(
    medianPsf === null ? null : (listing.psf / medianPsf - 1) * 100,
  );

export const describeDistanceBasis = project =>
  project.isPositionApproximate
    ? 'Approximate distances from its street'
    : 'Approximate straight-line distances';

export const PRICE_CHART_LEGEND = [
  { label: 'One sale', color: palette.chartBar, shape: 'dot' },
  { label: 'Quarterly median', color: palette.chartLine },
];

/** What the tower's colours are measured against. `referenceMetrics` is null without a median. */
export const describeTowerScale = (referenceMetrics, unit) =>
  referenceMetrics === null
    ? 'With too few sales for a median, every sale has the same colour. Grey means no sale on record.'
    : `Against the ${referenceMetrics.periodMonths}-month median, ${formatPriceRate(referenceMetrics.medianPsf, unit)} ${unit}`;
