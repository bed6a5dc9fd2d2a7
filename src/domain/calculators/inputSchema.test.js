import { parseFormValues } from '../formSchemas';
import { buildInitialValues, inputSchema } from './inputSchema';

const parse = values =>
  parseFormValues(inputSchema.pick(Object.keys(values)), values);

const BOUNDS = [
  // Field, minimum, maximum, just below, just above.
  ['price', '1', '100000000', '0', '100000001'],
  ['ratePct', '0', '15', '-0.01', '15.01'],
  ['tenureYears', '1', '35', '0', '36'],
  ['downPaymentPct', '0', '100', '-0.01', '100.01'],
  ['monthlyRent', '1', '1000000', '0', '1000001'],
  ['vacantMonths', '0', '12', '-0.1', '12.1'],
  ['fixedIncome', '0', '1000000', '-1', '1000001'],
  ['savings', '0', '100000000', '-1', '100000001'],
  ['age', '21', '99', '20', '100'],
];

describe.each(BOUNDS)('%s', (name, min, max, belowMin, aboveMax) => {
  test.each([min, max])('accepts %s', text => {
    expect(parse({ [name]: text }).inputs).toEqual({ [name]: Number(text) });
  });

  test.each([belowMin, aboveMax, '.', '1.2.3'])('rejects %s', text => {
    expect(parse({ [name]: text })).toEqual({
      inputs: null,
      errors: { [name]: expect.stringMatching(/^Enter /) },
    });
  });
});

test.each([
  ['price', 'Enter a price'],
  ['ratePct', 'Enter an interest rate'],
  ['tenureYears', 'Enter a loan tenure'],
  ['monthlyRent', 'Enter a monthly rent'],
  ['fixedIncome', 'Enter your monthly income'],
])('an empty %s is an error', (name, expectedMessage) => {
  expect(parse({ [name]: '' }).errors).toEqual({ [name]: expectedMessage });
});

test('an empty optional field is undefined, not zero', () => {
  expect(parse({ savings: '' }).inputs.savings).toBeUndefined();
});

test('a fractional tenure is an error', () => {
  expect(parse({ tenureYears: '2.5' }).errors).toHaveProperty('tenureYears');
});

describe('dates', () => {
  const JULY_7_2025 = { day: '7', monthIndex: 6, year: '2025' };
  const parseDates = (purchaseParts, saleParts) =>
    parse({
      purchaseDate: { ...JULY_7_2025, ...purchaseParts },
      saleDate: { ...JULY_7_2025, ...saleParts },
    });

  test('parts become ISO dates', () => {
    expect(parseDates({}, { monthIndex: 0, year: '2027' }).inputs).toEqual({
      purchaseDate: '2025-07-07',
      saleDate: '2027-01-07',
    });
  });

  test('a missing month asks for the date', () => {
    expect(parseDates({ monthIndex: null }).errors).toEqual({
      purchaseDate: 'Enter the purchase date',
    });
  });

  test.each([
    ['30 February', { day: '30', monthIndex: 1 }],
    ['day 0', { day: '0' }],
    ['a two-digit year', { year: '25' }],
  ])('%s is not a date', (_name, parts) => {
    expect(parseDates(parts).errors).toEqual({
      purchaseDate: 'Enter a real date from 1950 to 2099',
    });
  });

  test('a sale before the purchase is an error', () => {
    expect(parseDates({}, { day: '6' }).errors).toEqual({
      saleDate: 'The sale cannot be before the purchase',
    });
  });

  test('an early sale under a schedule older than the rules is an error', () => {
    const { errors } = parseDates({ year: '2015' }, { year: '2018' });
    expect(errors.saleDate).toMatch(/not covered/);
  });

  test('a late sale of a home older than the rules is valid', () => {
    expect(parseDates({ year: '2015' }).errors).toEqual({});
  });
});

describe('initial values', () => {
  const today = new Date(2027, 0, 11);

  test('round a prefilled price to the dollar', () => {
    expect(buildInitialValues({ price: 1_234_567.5, today }).price).toBe(
      '1234568',
    );
  });

  test('sell today', () => {
    const { saleDate } = buildInitialValues({ today });
    expect(parse({ saleDate }).inputs).toEqual({ saleDate: '2027-01-11' });
  });
});
