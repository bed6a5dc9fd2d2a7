import { parseFormValues } from './formSchemas';
import {
  assessAskingPrice,
  buildGaugeGeometry,
  buildPriceCheckSchema,
  describeComparable,
  describeUnavailableEstimate,
  listSizeOptions,
  listSoldSizes,
  resolveAreaSqft,
  roundEstimate,
} from './priceCheck';

const ESTIMATE = {
  lowPrice: 900_000,
  estimatedPrice: 1_000_000,
  highPrice: 1_100_000,
};

describe('sizes', () => {
  const createSales = areas =>
    areas.map(areaSqft => ({ areaSqft, isPriced: true }));

  test('are ordered by sale count', () => {
    expect(listSoldSizes(createSales([500, 700, 700]))).toEqual([700, 500]);
  });

  test('omit a sale that has no usable price', () => {
    expect(listSoldSizes([{ areaSqft: 9000, isPriced: false }])).toEqual([]);
  });

  test('offer the most sold, smallest first', () => {
    const soldSizes = [900, 800, 700, 600, 500, 400, 300, 200, 1000, 100];
    expect(listSizeOptions(soldSizes, 'psf')).toEqual([
      200, 300, 400, 500, 600, 700, 800, 900, 1000,
    ]);
  });

  test('are offered in square metres under psm', () => {
    expect(listSizeOptions([635.07], 'psm')).toEqual([59]);
  });

  test.each([
    [635, 'psf'],
    [59, 'psm'],
  ])('%i under %s resolves to the exact sold size', (area, unit) => {
    expect(resolveAreaSqft({ area, unit, soldSizes: [635.07] })).toBe(635.07);
  });

  test('an unsold size in square metres converts to square feet', () => {
    expect(resolveAreaSqft({ area: 100, unit: 'psm', soldSizes: [] })).toBe(
      1076,
    );
  });
});

describe('the form', () => {
  const listInvalidFields = (values, unit = 'psf') => {
    const schema = buildPriceCheckSchema(unit);
    return Object.keys(
      parseFormValues(schema, { area: '635', ...values }).errors,
    );
  };

  test.each([
    ['area', '100'],
    ['area', '100000'],
    ['floor', ''],
    ['floor', '-5'],
    ['floor', '100'],
    ['askingPrice', ''],
  ])('accepts %s "%s"', (name, text) => {
    expect(listInvalidFields({ [name]: text })).toEqual([]);
  });

  test.each([
    ['area', ''],
    ['area', '99'],
    ['area', '100001'],
    ['floor', '0'],
    ['floor', '101'],
    ['askingPrice', '0'],
  ])('rejects %s "%s"', (name, text) => {
    expect(listInvalidFields({ [name]: text })).toEqual([name]);
  });

  test('bounds the size in square metres under psm', () => {
    expect(listInvalidFields({ area: '59' }, 'psm')).toEqual([]);
  });
});

test('an estimate and its range are rounded to the thousand', () => {
  const estimate = {
    lowPrice: 899_600,
    estimatedPrice: 1_000_499,
    highPrice: 1_100_001,
  };
  expect(roundEstimate(estimate)).toEqual(ESTIMATE);
});

describe('the gauge', () => {
  test('centres the range on the track', () => {
    expect(buildGaugeGeometry(ESTIMATE)).toEqual({
      low: 0.25,
      estimate: 0.5,
      high: 0.75,
      asking: null,
    });
  });

  test.each([
    [1_050_000, 0.625],
    [1, 0],
    [9_000_000, 1],
  ])(
    'positions an asking price of %i at %d',
    (askingPrice, expectedPosition) => {
      expect(buildGaugeGeometry(ESTIMATE, askingPrice).asking).toBe(
        expectedPosition,
      );
    },
  );
});

describe('an asking price', () => {
  test.each([
    [899_999, 'below'],
    [900_000, 'within'],
    [1_100_000, 'within'],
    [1_100_001, 'above'],
  ])('of %i is %s the range', (askingPrice, expectedPosition) => {
    expect(assessAskingPrice(ESTIMATE, askingPrice).title).toBe(
      `Asking price is ${expectedPosition} the likely range`,
    );
  });

  test.each([
    [1_050_000, '5.0% above the estimate · $50,000 more'],
    [980_000, '2.0% below the estimate · $20,000 less'],
    [1_000_000, 'Level with the estimate'],
  ])('of %i is "%s"', (askingPrice, expectedDetail) => {
    expect(assessAskingPrice(ESTIMATE, askingPrice).detail).toBe(
      expectedDetail,
    );
  });
});

test('a size out of range names the sizes that have sold', () => {
  const estimate = {
    unavailableReason: 'sizeOutOfRange',
    areaSqft: 9000,
    minAreaSqft: 441,
    maxAreaSqft: 1970,
  };
  expect(describeUnavailableEstimate(estimate, 'psf').message).toContain(
    '441–1,970 sq ft',
  );
});

test("a comparable's size and rates follow the unit", () => {
  const sale = {
    date: '2026-09-01',
    areaSqft: 1076.39,
    psf: 1000,
    floorFrom: 6,
    floorTo: 10,
  };
  expect(describeComparable({ sale, adjustedPsf: 2000 }, 'psm')).toMatchObject({
    home: '100 sq m · Floor 06 to 10',
    rate: '$10,764 psm',
    adjustedRate: '$21,528 psm',
  });
});
