import { group, max, min, mode, range } from 'd3-array';

const BAND_FLOOR_COUNT = 5;
const MAX_EXACT_SIZE_COUNT = 12;
const SIZE_GROUP_RATIO = 1.06;
const CORNER_SIZE = 9;

/** The view of a project's sales by unit size. Any other view is a block. */
export const SIZES_VIEW = 'sizes';

const compareLabels = (a, b) =>
  parseInt(a, 10) - parseInt(b, 10) || (a < b ? -1 : 1);

export const hasExactFloor = sale => sale.floorFrom === sale.floorTo;

/** Bulk sales and sales without a floor have no cell. */
export const isPlaceable = sale => sale.isPriced && sale.floorFrom !== null;

const getBlockView = sale => `block:${sale.block ?? ''}`;

/** Newest month first; within a month an exact floor precedes a band, then the later day. */
const compareRecency = (a, b) => {
  if (
    a.date.slice(0, 7) === b.date.slice(0, 7) &&
    hasExactFloor(a) !== hasExactFloor(b)
  ) {
    return hasExactFloor(a) ? -1 : 1;
  }
  return Number(a.date < b.date) - Number(a.date > b.date);
};

/** One `{value, label}` per block that has stacks, then "By size" if any sale has no stack. */
export const listTowerViews = sales => {
  const placeableSales = sales.filter(isPlaceable);
  const blocks = new Set(
    placeableSales.filter(sale => sale.stack).map(sale => sale.block ?? ''),
  );
  const views = [...blocks].sort(compareLabels).map(block => ({
    value: getBlockView({ block }),
    label: block === '' ? 'By stack' : `Block ${block}`,
  }));
  return placeableSales.some(sale => !sale.stack)
    ? [...views, { value: SIZES_VIEW, label: 'By size' }]
    : views;
};

/** A stack without a sale gets a column only in a one-block project, where its block is certain. */
const buildStackColumns = (sales, knownStacks) => {
  const salesByStack = group(sales, sale => sale.stack);
  return [...new Set([...salesByStack.keys(), ...knownStacks])]
    .sort(compareLabels)
    .map(stack => {
      const stackSales = salesByStack.get(stack) ?? [];
      const areaSqft = mode(stackSales, sale => sale.areaSqft) ?? null;
      return {
        stack,
        areaFromSqft: areaSqft,
        areaToSqft: areaSqft,
        sales: stackSales,
      };
    });
};

/** One column per size. Past MAX_EXACT_SIZE_COUNT sizes, near-identical ones share a column. */
const buildSizeColumns = sales => {
  const salesByArea = [...group(sales, sale => sale.areaSqft)].sort(
    ([a], [b]) => a - b,
  );
  const ratio =
    salesByArea.length > MAX_EXACT_SIZE_COUNT ? SIZE_GROUP_RATIO : 1;
  const columns = [];
  for (const [areaSqft, areaSales] of salesByArea) {
    const column = columns[columns.length - 1];
    if (column && areaSqft <= column.areaFromSqft * ratio) {
      column.areaToSqft = areaSqft;
      column.sales.push(...areaSales);
    } else {
      columns.push({
        stack: null,
        areaFromSqft: areaSqft,
        areaToSqft: areaSqft,
        sales: areaSales,
      });
    }
  }
  return columns;
};

/** Top floor first, with basements below floor 1. A known floor count trims the top band. */
const listFloors = (sales, floorCount) => {
  const topFloor = floorCount
    ? Math.max(
        floorCount,
        max(sales, sale => sale.floorFrom),
      )
    : Math.max(
        1,
        max(sales, sale => sale.floorTo),
      );
  const bottomFloor = Math.min(
    1,
    min(sales, sale => sale.floorFrom),
  );
  return range(topFloor, bottomFloor - 1, -1).filter(floor => floor !== 0);
};

const getBandIndex = floor =>
  Math.sign(floor) * Math.ceil(Math.abs(floor) / BAND_FLOOR_COUNT);

/** Consecutive floors with the same latest sale form one cell, as do the empty floors of a band. */
const buildColumnCells = ({ column, columnIndex, floors, isBanded }) => {
  const sales = [...column.sales].sort(compareRecency);
  const cells = [];
  floors.forEach((floor, rowIndex) => {
    const sale =
      sales.find(item => item.floorFrom <= floor && floor <= item.floorTo) ??
      null;
    const cell = cells[cells.length - 1];
    const isSameBand =
      isBanded && cell && getBandIndex(cell.floorTo) === getBandIndex(floor);
    if (cell?.sale === sale && (sale !== null || isSameBand)) {
      cell.rowSpan += 1;
      cell.floorFrom = floor;
    } else {
      cells.push({
        key: `${columnIndex}:${rowIndex}`,
        columnIndex,
        rowIndex,
        rowSpan: 1,
        floorFrom: floor,
        floorTo: floor,
        sale,
      });
    }
  });
  return cells.map(cell => ({
    ...cell,
    history: sales.filter(
      sale => sale.floorFrom <= cell.floorTo && cell.floorFrom <= sale.floorTo,
    ),
  }));
};

/**
 * Arranges `sales` as floors by stacks, or floors by unit sizes, for one of `listTowerViews`.
 * A cell's `sale` is its latest sale or null, and its `history` is newest first.
 */
export const buildTowerGrid = ({ project, sales, view }) => {
  const hasStacks = view !== SIZES_VIEW;
  const placeableSales = sales.filter(isPlaceable);
  const stackSales = placeableSales.filter(sale => sale.stack);
  const viewSales = hasStacks
    ? stackSales.filter(sale => getBlockView(sale) === view)
    : placeableSales;
  const columns = hasStacks
    ? buildStackColumns(
        viewSales,
        viewSales.length === stackSales.length ? project.stacks : [],
      )
    : buildSizeColumns(viewSales);
  const floors = listFloors(viewSales, project.floors);
  const isBanded = !viewSales.some(hasExactFloor);
  const cells = columns.flatMap((column, columnIndex) =>
    buildColumnCells({ column, columnIndex, floors, isBanded }),
  );
  return { hasStacks, floors, columns, cells };
};

/** The cell to select at first: the latest sale in the top-left corner, which is in view. */
export const findInitialCell = grid => {
  const soldCells = grid.cells
    .filter(cell => cell.sale)
    .sort((a, b) => compareRecency(a.sale, b.sale));
  return (
    soldCells.find(
      cell => cell.rowIndex < CORNER_SIZE && cell.columnIndex < CORNER_SIZE,
    ) ?? soldCells[0]
  );
};

/** The latest sales of the other cells in the column of `cell`, nearest floor first. */
export const listNeighbourSales = (grid, cell) => {
  const getDistance = other => Math.abs(other.rowIndex - cell.rowIndex);
  return grid.cells
    .filter(
      other =>
        other.columnIndex === cell.columnIndex &&
        other.sale &&
        other.sale !== cell.sale,
    )
    .sort((a, b) => getDistance(a) - getDistance(b))
    .map(other => other.sale);
};
