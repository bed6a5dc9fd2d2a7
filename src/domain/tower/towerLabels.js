import { formatMonth } from '../dates';
import {
  formatAreaBand,
  formatCompactSgd,
  formatCount,
  formatFloor,
  formatFloorRange,
  formatNumber,
} from '../format';
import { convertRate } from '../units';

const VALUE_FORMATTERS = {
  rate: (sale, unit) => formatNumber(convertRate(sale.psf, unit)),
  price: sale => formatCompactSgd(sale.price),
  date: sale => formatMonth(sale.date),
};

export const listValueOptions = unit => [
  { value: 'rate', label: `Sale ${unit}` },
  { value: 'price', label: 'Last price' },
  { value: 'date', label: 'Date' },
];

/** A sold cell's text for one of `listValueOptions`. A cell that spans floors also names its band. */
export const describeCell = (cell, valueKey, unit) => ({
  value: VALUE_FORMATTERS[valueKey](cell.sale, unit),
  detail: cell.rowSpan > 1 ? formatFloorRange(cell.sale) : null,
});

/** A stack over its usual size, or a size alone. */
export const describeColumn = (column, unit) => {
  const size =
    column.areaFromSqft === null ? null : formatAreaBand(column, unit);
  return column.stack === null
    ? { title: size, detail: null }
    : { title: column.stack, detail: size };
};

export const formatFloorLabel = floor => `#${formatFloor(floor)}`;

/** "12 floors · 10 stacks". Bands give only an upper bound on an unknown floor count. */
export const describeGrid = (grid, project) => {
  const floors = formatCount(grid.floors[0], 'floor');
  const floorText = project.floors
    ? floors
    : `Records up to floor ${grid.floors[0]}`;
  return `${floorText} · ${formatCount(grid.columns.length, grid.hasStacks ? 'stack' : 'unit size')}`;
};
