import { ascending, descending, rollups, sort } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { object } from 'yup';

import { formatSaleDate } from './dates';
import {
  formatArea,
  formatAreaBand,
  formatDifference,
  formatFigure,
  formatFloor,
  formatFloorRange,
  formatPercent,
  formatPriceRate,
  formatSgd,
  formatSignedPercent,
} from './format';
import { buildNumberSchema, priceSchema } from './formSchemas';
import { joinParts } from './labels';
import { convertArea, convertAreaToSqft, getAreaUnitLabel } from './units';

export const VALUATION_NOTICE =
  'An estimate from recorded sales, not a formal valuation.';

const MIN_AREA_SQFT = 100;
const MAX_AREA_SQFT = 100_000;
const MAX_SIZE_OPTION_COUNT = 9;
const PRICE_STEP = 1000;
const FLOOR_MESSAGE = 'Enter a floor from 1 to 100';

/** The form's schema. `area` is in the area unit that belongs to `unit`. */
export const buildPriceCheckSchema = unit => {
  const min = Math.ceil(convertArea(MIN_AREA_SQFT, unit));
  const max = Math.floor(convertArea(MAX_AREA_SQFT, unit));
  const message = `Enter ${formatFigure(min)} to ${formatFigure(max)} ${getAreaUnitLabel(unit)}`;
  return object({
    area: buildNumberSchema({ min, max, message, hasDecimals: true }).required(
      'Choose or type a size',
    ),
    floor: buildNumberSchema({
      min: -5,
      max: 100,
      message: FLOOR_MESSAGE,
    }).notOneOf([0], FLOOR_MESSAGE),
    askingPrice: priceSchema,
  });
};

/** An area as the form shows it: whole square feet, or square metres to one decimal. */
export const roundArea = (areaSqft, unit) =>
  Number(convertArea(areaSqft, unit).toFixed(unit === 'psm' ? 1 : 0));

/** The sizes of the project's priced sales, most often sold first. */
export const listSoldSizes = sales => {
  const saleCounts = rollups(
    sales.filter(sale => sale.isPriced),
    group => group.length,
    sale => sale.areaSqft,
  );
  return sort(saleCounts, (a, b) => descending(a[1], b[1])).map(
    ([areaSqft]) => areaSqft,
  );
};

/** The first of `soldSizes` as form values in `unit`, smallest first. */
export const listSizeOptions = (soldSizes, unit) => {
  const areas = new Set(soldSizes.map(areaSqft => roundArea(areaSqft, unit)));
  return [...areas].slice(0, MAX_SIZE_OPTION_COUNT).sort(ascending);
};

/** Square feet for a typed `area`. A sold size keeps its exact value, which the model matches on. */
export const resolveAreaSqft = ({ area, unit, soldSizes }) =>
  soldSizes.find(areaSqft => roundArea(areaSqft, unit) === area) ??
  Math.round(convertAreaToSqft(area, unit));

const roundPrice = price =>
  price === null ? null : Math.round(price / PRICE_STEP) * PRICE_STEP;

/** Rounds the estimate and its range to PRICE_STEP, since more digits would overstate the accuracy. */
export const roundEstimate = estimate => ({
  ...estimate,
  estimatedPrice: roundPrice(estimate.estimatedPrice),
  lowPrice: roundPrice(estimate.lowPrice),
  highPrice: roundPrice(estimate.highPrice),
});

/**
 * Positions along the gauge, from 0 to 1. The range is the middle half of the track, and an asking
 * price beyond the track sits at its end.
 */
export const buildGaugeGeometry = (
  { lowPrice, estimatedPrice, highPrice },
  askingPrice,
) => {
  const margin = (highPrice - lowPrice) / 2;
  const scale = scaleLinear()
    .domain([lowPrice - margin, highPrice + margin])
    .clamp(true);
  return {
    low: scale(lowPrice),
    estimate: scale(estimatedPrice),
    high: scale(highPrice),
    asking: askingPrice ? scale(askingPrice) : null,
  };
};

const getVerdict = ({ lowPrice, highPrice }, askingPrice) => {
  if (askingPrice < lowPrice) {
    return { tone: 'gain', title: 'Asking price is below the likely range' };
  }
  return askingPrice > highPrice
    ? { tone: 'notice', title: 'Asking price is above the likely range' }
    : { tone: 'info', title: 'Asking price is within the likely range' };
};

/** Returns `{tone, title, detail}` for where `askingPrice` falls against `estimate`. */
export const assessAskingPrice = (estimate, askingPrice) => {
  const difference = askingPrice - estimate.estimatedPrice;
  const differencePct = (difference / estimate.estimatedPrice) * 100;
  const direction = difference < 0 ? 'less' : 'more';
  return {
    ...getVerdict(estimate, askingPrice),
    detail: joinParts([
      formatDifference(differencePct, 'the estimate'),
      difference !== 0 && `${formatSgd(Math.abs(difference))} ${direction}`,
    ]),
  };
};

/** "635 sq ft · Floor 12". */
export const describeEstimatedHome = ({ areaSqft, floor }, unit) =>
  joinParts([
    formatArea(areaSqft, unit),
    floor === null ? 'Typical floor' : `Floor ${formatFloor(floor)}`,
  ]);

export const describeTypicalError = ({ typicalErrorPct }) =>
  `Typical error ${formatPercent(typicalErrorPct, 1)}: half of estimates are closer.`;

/** Returns `{title, message}` for an estimate that has an `unavailableReason`. */
export const describeUnavailableEstimate = (estimate, unit) => {
  if (estimate.unavailableReason === 'landed') {
    return {
      title: 'No estimate for landed homes',
      message:
        'Each house differs in its plot, build and condition, which sale records do not show. Its past sales are the best guide.',
    };
  }
  if (estimate.unavailableReason === 'sizeOutOfRange') {
    const soldBand = formatAreaBand(
      { areaFromSqft: estimate.minAreaSqft, areaToSqft: estimate.maxAreaSqft },
      unit,
    );
    return {
      title: 'No estimate for this size',
      message: `Homes sold here measure ${soldBand} ${getAreaUnitLabel(unit)}, too far from ${formatArea(estimate.areaSqft, unit)} to compare. Check the size.`,
    };
  }
  return {
    title: 'Too few sales for an estimate',
    message:
      'This project has too few recent sales for a figure you could rely on. Its past sales and nearby projects are the best guide.',
  };
};

/** The text of a comparable sale's cells. */
export const describeComparable = (comparable, unit) => {
  const { sale } = comparable;
  return {
    date: formatSaleDate(sale),
    home: joinParts([
      formatArea(sale.areaSqft, unit),
      sale.floorFrom !== null && `Floor ${formatFloorRange(sale)}`,
    ]),
    price: formatSgd(sale.price),
    rate: `${formatPriceRate(sale.psf, unit)} ${unit}`,
    dateAdjustment: formatSignedPercent(comparable.dateAdjustmentPct),
    sizeAdjustment: formatSignedPercent(comparable.sizeAdjustmentPct),
    floorAdjustment: formatSignedPercent(comparable.floorAdjustmentPct),
    adjustedPrice: formatSgd(comparable.adjustedPrice),
    adjustedRate: `${formatPriceRate(comparable.adjustedPsf, unit)} ${unit}`,
    weight: formatPercent(comparable.weightPct, 0),
  };
};
