import { convertArea, convertRate, getAreaUnitLabel } from './units';

export const NOT_AVAILABLE = 'n/a';

const MINUS_SIGN = '−';

// Constructing an Intl.NumberFormat is slow on Hermes, so there is one per precision.
const numberFormats = [0, 1, 2].map(
  decimalCount =>
    new Intl.NumberFormat('en-US', {
      minimumFractionDigits: decimalCount,
      maximumFractionDigits: decimalCount,
    }),
);

const formatDecimal = (
  value,
  { decimalCount, prefix = '', suffix = '', positiveSign = '' },
) => {
  if (!Number.isFinite(value)) {
    return NOT_AVAILABLE;
  }
  const digits = numberFormats[decimalCount].format(Math.abs(value));
  const isZero = !/[1-9]/.test(digits);
  const sign = value < 0 ? MINUS_SIGN : positiveSign;
  return `${isZero ? '' : sign}${prefix}${digits}${suffix}`;
};

export const formatFigure = (value, decimalCount = 0) =>
  formatDecimal(value, { decimalCount });

export const formatSgd = (value, decimalCount = 0) =>
  formatDecimal(value, { decimalCount, prefix: '$' });

/** "$1.58m" or "$850k", for where the full figure does not fit. */
export const formatCompactSgd = value => {
  const magnitude = Math.abs(value);
  if (magnitude >= 999_500) {
    const decimalCount = magnitude >= 10_000_000 ? 1 : 2;
    return `${formatSgd(value / 1_000_000, decimalCount)}m`;
  }
  return magnitude >= 10_000 ? `${formatSgd(value / 1000)}k` : formatSgd(value);
};

export const formatPercent = (value, decimalCount = 2) =>
  formatDecimal(value, { decimalCount, suffix: '%' });

export const formatSignedPercent = (value, decimalCount = 1) =>
  formatDecimal(value, { decimalCount, suffix: '%', positiveSign: '+' });

/** "16.0% below the median", or "Level with the median". */
export const formatDifference = (percent, referenceName) => {
  if (Math.abs(percent) < 0.05) {
    return `Level with ${referenceName}`;
  }
  const direction = percent < 0 ? 'below' : 'above';
  return `${formatPercent(Math.abs(percent), 1)} ${direction} ${referenceName}`;
};

/** A sale rate in `unit`, without the unit's name: "$2,406". */
export const formatPriceRate = (ratePsf, unit) =>
  formatSgd(convertRate(ratePsf ?? NaN, unit));

/** A monthly rent rate in `unit`, without the unit's name: "$7.08". */
export const formatRentRate = (ratePsf, unit) =>
  formatSgd(convertRate(ratePsf ?? NaN, unit), 2);

export const formatAreaValue = (areaSqft, unit) =>
  formatFigure(convertArea(areaSqft ?? NaN, unit));

export const formatArea = (areaSqft, unit) =>
  `${formatAreaValue(areaSqft, unit)} ${getAreaUnitLabel(unit)}`;

/** A band without the unit's name. An open-ended band has one null bound. */
export const formatAreaBand = ({ areaFromSqft, areaToSqft }, unit) => {
  const from = formatAreaValue(areaFromSqft, unit);
  const to = formatAreaValue(areaToSqft, unit);
  if (from === to) {
    return from;
  }
  if (areaFromSqft === null) {
    return `Up to ${to}`;
  }
  return areaToSqft === null ? `Over ${from}` : `${from}–${to}`;
};

/** "1 sale" or "1,168 sales". */
export const formatCount = (count, singular, plural = `${singular}s`) =>
  `${formatFigure(count)} ${count === 1 ? singular : plural}`;

export const formatDistance = distanceKm => {
  const metres = Math.round(distanceKm * 100) * 10;
  return metres < 1000 ? `${metres} m` : `${formatFigure(distanceKm, 1)} km`;
};

export const formatByteSize = byteCount =>
  byteCount < 1024 * 1024
    ? `${formatFigure(Math.ceil(byteCount / 1024))} KB`
    : `${formatFigure(byteCount / (1024 * 1024), 1)} MB`;

/** "08", or "B1" for floor -1. */
export const formatFloor = floor =>
  floor < 0 ? `B${-floor}` : String(floor).padStart(2, '0');

/** "06 to 10", "08", or a dash when the record has no floor. */
export const formatFloorRange = ({ floorFrom, floorTo }) => {
  if (floorFrom === null) {
    return '–';
  }
  if (floorFrom === floorTo) {
    return formatFloor(floorFrom);
  }
  const floors = [floorFrom, floorTo].sort((a, b) => Math.abs(a) - Math.abs(b));
  return floors.map(formatFloor).join(' to ');
};

/** "#08-04" when the sale names its unit, else its floors. */
export const formatSaleFloor = sale =>
  sale.stack && sale.floorFrom !== null && sale.floorFrom === sale.floorTo
    ? `#${formatFloor(sale.floorFrom)}-${sale.stack}`
    : formatFloorRange(sale);
