import {
  buildTowerGrid,
  listNeighbourSales,
  listTowerViews,
  SIZES_VIEW,
} from './towerGrid';

const PROJECT = { floors: null, stacks: [] };

const buildBandSale = overrides => ({
  date: '2026-06-01',
  areaSqft: 700,
  psf: 2000,
  floorFrom: 6,
  floorTo: 10,
  block: null,
  stack: null,
  isPriced: true,
  ...overrides,
});

const buildUnitSale = (floor, overrides) =>
  buildBandSale({
    floorFrom: floor,
    floorTo: floor,
    block: '21',
    stack: '04',
    ...overrides,
  });

const buildGrid = (sales, project = PROJECT) =>
  buildTowerGrid({ project, sales, view: listTowerViews(sales)[0].value });

const findCell = (grid, floor) =>
  grid.cells.find(cell => cell.floorFrom <= floor && floor <= cell.floorTo);

test('each block is a view, in numeric order', () => {
  const sales = [
    buildUnitSale(1, { block: '101' }),
    buildUnitSale(1, { block: '9' }),
  ];
  expect(listTowerViews(sales).map(view => view.label)).toEqual([
    'Block 9',
    'Block 101',
  ]);
});

test('sales without a stack add the view by size', () => {
  expect(listTowerViews([buildUnitSale(1), buildBandSale()]).at(-1).value).toBe(
    SIZES_VIEW,
  );
});

test('bulk sales and sales without a floor give no view', () => {
  const sales = [
    buildBandSale({ isPriced: false }),
    buildBandSale({ floorFrom: null, floorTo: null }),
  ];
  expect(listTowerViews(sales)).toEqual([]);
});

test('rows run from the top floor to the basement, without a floor 0', () => {
  expect(buildGrid([buildUnitSale(3), buildUnitSale(-1)]).floors).toEqual([
    3, 2, 1, -1,
  ]);
});

test('rows run to the highest band when the floor count is unknown', () => {
  expect(buildGrid([buildBandSale()]).floors[0]).toBe(10);
});

test('a known floor count trims the top band', () => {
  expect(
    buildGrid([buildBandSale()], { ...PROJECT, floors: 8 }).floors[0],
  ).toBe(8);
});

test('one cell spans each band, sold or not', () => {
  expect(buildGrid([buildBandSale()]).cells.map(cell => cell.rowSpan)).toEqual([
    5, 5,
  ]);
});

test('a block holds no sale of another block', () => {
  const grid = buildGrid([buildUnitSale(2), buildUnitSale(1, { block: '23' })]);
  expect(findCell(grid, 1).sale).toBeNull();
});

test('a sale without a stack is never placed in a stack', () => {
  const grid = buildGrid([buildUnitSale(10), buildBandSale()]);
  expect(findCell(grid, 7).sale).toBeNull();
});

test('the latest sale wins a cell', () => {
  const latestSale = buildUnitSale(2, { date: '2026-07-14' });
  expect(findCell(buildGrid([buildUnitSale(2), latestSale]), 2).sale).toBe(
    latestSale,
  );
});

test('an exact floor beats a band of the same month', () => {
  const exactSale = buildUnitSale(8);
  const bandSale = buildBandSale({
    block: '21',
    stack: '04',
    date: '2026-06-20',
  });
  expect(findCell(buildGrid([bandSale, exactSale]), 8).sale).toBe(exactSale);
});

test('a few sizes each get a column', () => {
  const sales = [700, 710].map(areaSqft => buildBandSale({ areaSqft }));
  expect(buildGrid(sales).columns.map(column => column.areaFromSqft)).toEqual([
    700, 710,
  ]);
});

test('many near-identical sizes share a column', () => {
  const sales = Array.from({ length: 13 }, (_, index) =>
    buildBandSale({ areaSqft: 700 + index }),
  );
  expect(buildGrid(sales).columns).toMatchObject([
    { areaFromSqft: 700, areaToSqft: 712 },
  ]);
});

test('the neighbours of a cell are the other sold floors of its stack, nearest first', () => {
  const grid = buildGrid([1, 5, 6].map(floor => buildUnitSale(floor)));
  const sales = listNeighbourSales(grid, findCell(grid, 5));
  expect(sales.map(sale => sale.floorFrom)).toEqual([6, 1]);
});
