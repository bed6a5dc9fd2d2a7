import {
  filterSales,
  listSaleTypeOptions,
  listSizeOptions,
} from './saleFilters';

const buildSales = areas =>
  areas.map(areaSqft => ({ areaSqft, saleType: 'resale' }));
const listLabels = options => options.map(option => option.label);

const SALES = buildSales([450, 500, 550, 650, 700, 850, 950, 1000, 1300]);

test('size ranges split at round areas', () => {
  expect(listLabels(listSizeOptions(SALES, 'psf'))).toEqual([
    'All sizes',
    'Under 600',
    '600–899',
    '900+',
  ]);
});

test('size ranges are in square metres for psm', () => {
  expect(listLabels(listSizeOptions(SALES, 'psm'))).toEqual([
    'All sizes',
    'Under 60',
    '60–79',
    '80+',
  ]);
});

test.each([[[]], [[764]], [[764, 764, 764]]])(
  'areas %j give no size range',
  areas => {
    expect(listLabels(listSizeOptions(buildSales(areas), 'psf'))).toEqual([
      'All sizes',
    ]);
  },
);

test('the size ranges partition the sales', () => {
  const [, ...ranges] = listSizeOptions(SALES, 'psf');
  const matches = ranges.flatMap(sizeOption =>
    filterSales(SALES, { sizeOption, saleType: null, unit: 'psf' }),
  );
  expect(matches).toEqual(SALES);
});

test('only the sale types that occur are offered', () => {
  expect(listLabels(listSaleTypeOptions(SALES))).toEqual([
    'All sales',
    'Resale',
  ]);
});
