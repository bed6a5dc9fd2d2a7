import {
  formatAreaValue,
  formatCompactSgd,
  formatCount,
  formatPriceRate,
} from '../format';
import {
  SEGMENT_LABELS,
  TENURE_FILTER_OPTIONS,
  TYPE_FILTER_OPTIONS,
} from '../labels';
import { getAreaUnitLabel } from '../units';

const findLabel = (options, value) =>
  options.find(option => option.value === value).label;

const describeRange = ([min, max], formatBound) => {
  if (min === undefined) {
    return `Up to ${formatBound(max)}`;
  }
  return max === undefined
    ? `From ${formatBound(min)}`
    : `${formatBound(min)} to ${formatBound(max)}`;
};

/** A filter is one or two criteria fields that are described and removed together. */
const FILTERS = [
  {
    fields: ['minPrice', 'maxPrice'],
    describeValues: bounds => describeRange(bounds, formatCompactSgd),
  },
  {
    fields: ['minAreaSqft', 'maxAreaSqft'],
    describeValues: (bounds, unit) =>
      `${describeRange(bounds, area => formatAreaValue(area, unit))} ${getAreaUnitLabel(unit)}`,
  },
  {
    fields: ['type'],
    describeValues: ([type]) => findLabel(TYPE_FILTER_OPTIONS, type),
  },
  {
    fields: ['tenure'],
    describeValues: ([tenure]) => findLabel(TENURE_FILTER_OPTIONS, tenure),
  },
  {
    fields: ['district'],
    describeValues: ([districts]) =>
      districts.map(district => `D${district}`).join(', '),
  },
  {
    fields: ['segment'],
    describeValues: ([segment]) => SEGMENT_LABELS[segment],
  },
  {
    fields: ['minPsf', 'maxPsf'],
    describeValues: (bounds, unit) =>
      `${describeRange(bounds, rate => formatPriceRate(rate, unit))} ${unit}`,
  },
  {
    fields: ['minYieldPct'],
    describeValues: ([yieldPct]) => `Yield from ${yieldPct}%`,
  },
  {
    fields: ['minVolume'],
    describeValues: ([volume]) => `At least ${formatCount(volume, 'sale')}`,
  },
];

/** `{fields, label}` for each filter that `criteria` sets: "Up to $1.80m", "Freehold". */
export const listActiveFilters = (criteria, unit) =>
  FILTERS.filter(({ fields }) => fields.some(field => field in criteria)).map(
    ({ fields, describeValues }) => ({
      fields,
      label: describeValues(
        fields.map(field => criteria[field]),
        unit,
      ),
    }),
  );

export const omitCriteria = (criteria, fields) =>
  Object.fromEntries(
    Object.entries(criteria).filter(([field]) => !fields.includes(field)),
  );

/** Drops the fields that select nothing, so that equal filters have equal criteria. */
export const compactCriteria = criteria =>
  Object.fromEntries(
    Object.entries(criteria).filter(
      ([, value]) => (value ?? null) !== null && value.length !== 0,
    ),
  );
