import { parseFormValues } from '../formSchemas';
import {
  buildCriteriaFormValues,
  criteriaFormSchema,
  parseCriteriaFormValues,
} from './criteriaForm';

const EMPTY_VALUES = buildCriteriaFormValues({}, 'psf');

const listInvalidFields = values =>
  Object.keys(
    parseFormValues(criteriaFormSchema, { ...EMPTY_VALUES, ...values }).errors,
  );

const parseValues = (values, unit) =>
  parseCriteriaFormValues({ ...EMPTY_VALUES, ...values }, unit);

test('an empty form gives no criteria', () => {
  expect(parseValues({}, 'psf')).toStrictEqual({});
});

test.each([
  ['maxPrice', { minPrice: '2000000', maxPrice: '1800000' }],
  ['maxArea', { minArea: '1000', maxArea: '900' }],
  ['maxRate', { minRate: '2000', maxRate: '1999' }],
  ['maxPrice', { maxPrice: '0' }],
  ['maxPrice', { maxPrice: '100000001' }],
  ['minArea', { minArea: '-5' }],
  ['minYieldPct', { minYieldPct: '3..5' }],
  ['minYieldPct', { minYieldPct: '101' }],
  ['minVolume', { minVolume: '2.5' }],
])('%s is invalid in %j', (field, values) => {
  expect(listInvalidFields(values)).toEqual([field]);
});

test.each([
  { minPrice: '1800000', maxPrice: '1800000' },
  { minPrice: '900000', maxPrice: '1800000' },
  { minArea: '900' },
  { maxRate: '1500' },
])('%j is valid', values => {
  expect(listInvalidFields(values)).toEqual([]);
});

test('square metres and psm are converted to square feet and psf', () => {
  expect(parseValues({ minArea: '100', maxRate: '21528' }, 'psm')).toEqual({
    minAreaSqft: 1076.39,
    maxPsf: 2000.02,
  });
});

test('districts are distinct, sorted and without "Any district"', () => {
  expect(parseValues({ districts: [15, null, 9, 15] }, 'psf')).toEqual({
    district: [9, 15],
  });
});

test.each(['psf', 'psm'])(
  'the form reopens with what was typed in %s',
  unit => {
    const values = {
      minPrice: '900000',
      maxPrice: '1800000',
      minArea: '85',
      maxArea: '131',
      minRate: '1333',
      maxRate: '20001',
      minYieldPct: '3.25',
      minVolume: '5',
      type: 'condo',
      tenure: 'freehold',
      segment: 'RCR',
      districts: [3, 4],
    };
    expect(buildCriteriaFormValues(parseValues(values, unit), unit)).toEqual(
      values,
    );
  },
);
