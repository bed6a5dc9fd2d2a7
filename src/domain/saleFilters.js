import { quantile } from 'd3-array';

import { formatFigure } from './format';
import { SALE_TYPE_LABELS } from './labels';
import { convertArea } from './units';

const ALL_SIZES = { value: null, label: 'All sizes', from: 0, to: Infinity };

const getDisplayedArea = (sale, unit) =>
  Math.round(convertArea(sale.areaSqft, unit));

const describeSizeRange = (from, to) => {
  if (from === 0) {
    return `Under ${formatFigure(to)}`;
  }
  return to === Infinity
    ? `${formatFigure(from)}+`
    : `${formatFigure(from)}–${formatFigure(to - 1)}`;
};

/**
 * "All sizes" and up to three ranges in `unit`, split at round areas near the thirds of `sales`.
 * Every range holds at least one sale.
 */
export const listSizeOptions = (sales, unit) => {
  const step = unit === 'psm' ? 10 : 100;
  const areas = sales.map(sale => getDisplayedArea(sale, unit));
  const hasSale = (from, to) => areas.some(area => area >= from && area < to);
  const bounds = [0];
  for (const fraction of [1 / 3, 2 / 3]) {
    const bound = Math.round(quantile(areas, fraction) / step) * step;
    if (hasSale(bounds[bounds.length - 1], bound) && hasSale(bound, Infinity)) {
      bounds.push(bound);
    }
  }
  if (bounds.length === 1) {
    return [ALL_SIZES];
  }
  const ranges = bounds.map((from, index) => {
    const to = bounds[index + 1] ?? Infinity;
    return { value: index, label: describeSizeRange(from, to), from, to };
  });
  return [ALL_SIZES, ...ranges];
};

/** "All sales" and each sale type that occurs in `sales`. */
export const listSaleTypeOptions = sales => [
  { value: null, label: 'All sales' },
  ...Object.entries(SALE_TYPE_LABELS)
    .filter(([saleType]) => sales.some(sale => sale.saleType === saleType))
    .map(([value, label]) => ({ value, label })),
];

export const filterSales = (sales, { sizeOption, saleType, unit }) =>
  sales.filter(sale => {
    const area = getDisplayedArea(sale, unit);
    return (
      area >= sizeOption.from &&
      area < sizeOption.to &&
      (saleType === null || sale.saleType === saleType)
    );
  });
