import { object } from 'yup';

import { formatFigure } from '../format';
import {
  buildMoneySchema,
  buildNumberSchema,
  formatIntegerInput,
  priceSchema,
} from '../formSchemas';
import {
  convertArea,
  convertAreaToSqft,
  convertRate,
  convertRateToPsf,
} from '../units';
import { compactCriteria } from './criteria';

const MAX_AREA = 1_000_000;
const MAX_RATE = 1_000_000;
const MAX_YIELD_PCT = 100;
const MAX_VOLUME = 100_000;

const buildCountSchema = (subject, max) =>
  buildNumberSchema({
    min: 1,
    max,
    message: `Enter ${subject} as a whole number from 1 to ${formatFigure(max)}`,
  });

const buildRangeShape = (minName, maxName, boundSchema) => ({
  [minName]: boundSchema,
  [maxName]: boundSchema.test(
    'isAtLeastMin',
    'Cannot be below the minimum',
    (max, { parent }) => !(max < parent[minName]),
  ),
});

/** Validates the filter form, whose areas and rates are in the user's unit. */
export const criteriaFormSchema = object({
  ...buildRangeShape('minPrice', 'maxPrice', priceSchema),
  ...buildRangeShape(
    'minArea',
    'maxArea',
    buildCountSchema('a size', MAX_AREA),
  ),
  ...buildRangeShape(
    'minRate',
    'maxRate',
    buildMoneySchema({ subject: 'a price', min: 1, max: MAX_RATE }),
  ),
  minYieldPct: buildNumberSchema({
    min: 0,
    max: MAX_YIELD_PCT,
    hasDecimals: true,
    message: `Enter a yield from 0 to ${MAX_YIELD_PCT}%`,
  }),
  minVolume: buildCountSchema('sales', MAX_VOLUME),
});

/** The filter form's values for `criteria`. `districts` has one entry per district picker. */
export const buildCriteriaFormValues = (criteria, unit) => ({
  minPrice: formatIntegerInput(criteria.minPrice),
  maxPrice: formatIntegerInput(criteria.maxPrice),
  minArea: formatIntegerInput(convertArea(criteria.minAreaSqft, unit)),
  maxArea: formatIntegerInput(convertArea(criteria.maxAreaSqft, unit)),
  minRate: formatIntegerInput(convertRate(criteria.minPsf, unit)),
  maxRate: formatIntegerInput(convertRate(criteria.maxPsf, unit)),
  minYieldPct: String(criteria.minYieldPct ?? ''),
  minVolume: formatIntegerInput(criteria.minVolume),
  type: criteria.type ?? null,
  tenure: criteria.tenure ?? null,
  segment: criteria.segment ?? null,
  districts: criteria.district ?? [null],
});

/** The API's criteria, in square feet, for valid form `values`. */
export const parseCriteriaFormValues = (values, unit) => {
  const inputs = criteriaFormSchema.cast(values);
  const convertInput = (input, convert) =>
    input && Math.round(convert(input, unit) * 100) / 100;
  return compactCriteria({
    minPrice: inputs.minPrice,
    maxPrice: inputs.maxPrice,
    minAreaSqft: convertInput(inputs.minArea, convertAreaToSqft),
    maxAreaSqft: convertInput(inputs.maxArea, convertAreaToSqft),
    minPsf: convertInput(inputs.minRate, convertRateToPsf),
    maxPsf: convertInput(inputs.maxRate, convertRateToPsf),
    minYieldPct: inputs.minYieldPct,
    minVolume: inputs.minVolume,
    type: values.type,
    tenure: values.tenure,
    segment: values.segment,
    district: [...new Set(values.districts.filter(Boolean))].sort(
      (a, b) => a - b,
    ),
  });
};
