import { formatMonth } from '../dates';
import {
  formatAreaValue,
  formatCompactSgd,
  formatCount,
  formatFigure,
  formatFloor,
  formatFloorRange,
} from '../format';
import { convertRate, getAreaUnitLabel } from '../units';

const VALUE_FORMATTERS = {
  rate: (sale, unit) => formatFigure(convertRate(sale.psf, unit)),
  price: sale => formatCompactSgd(sale.price),
  date: sale => formatMonth(sale.date),
};

export const listValueOptions = unit => [
  { value: 'rate', label: `Sale ${unit}` },
  { value: 'price', label: 'Last price' },
  { value: 'date', label: 'Date' },
];

/**
 * A sold cell's text for one of `listValueOptions`. A cell that spans floors has room for its
 * sale's month, which shows how current the colour is; beside the date it names its band.
 */
export const describeCell = (cell, valueKey, unit) => {
  const detail =
    valueKey === 'date'
      ? formatFloorRange(cell.sale)
      : formatMonth(cell.sale.date);
  return {
    value: VALUE_FORMATTERS[valueKey](cell.sale, unit),
    detail: cell.rowSpan > 1 ? detail : null,
  };
};

/** A stack over its usual size, or a range of sizes on two lines. */
export const describeColumn = ({ stack, areaFromSqft, areaToSqft }, unit) => {
  const from = formatAreaValue(areaFromSqft, unit);
  const to = formatAreaValue(areaToSqft, unit);
  if (stack !== null) {
    return { title: stack, detail: areaFromSqft === null ? null : from };
  }
  return {
    title: from,
    detail: from === to ? getAreaUnitLabel(unit) : `to ${to}`,
  };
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
