import { median } from 'd3-array';

import { MIN_RECORD_COUNT } from './measures';

/** The medians of the priced `sales`, or null when there are fewer than MIN_RECORD_COUNT. */
export const calculateSaleMedians = sales => {
  const pricedSales = sales.filter(sale => sale.isPriced);
  if (pricedSales.length < MIN_RECORD_COUNT) {
    return null;
  }
  return {
    medianPsf: median(pricedSales, sale => sale.psf),
    medianPrice: median(pricedSales, sale => sale.price),
    medianAreaSqft: median(pricedSales, sale => sale.areaSqft),
  };
};
