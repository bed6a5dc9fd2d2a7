import { groups, median } from 'd3-array';

import { palette } from '../constants/tokens';
import { getMonthPosition, getQuarter, getQuarterPosition } from './dates';
import { MIN_RECORD_COUNT } from './measures';
import { convertRate } from './units';

const GOLDEN_RATIO = 0.618034;

/** An offset within one month, so that the dots of a month do not hide each other. */
const getDotOffset = index => (((index * GOLDEN_RATIO + 0.5) % 1) - 0.5) / 12;

/** One dot per priced sale, in `unit`. */
export const buildSaleDots = (sales, unit) =>
  sales
    .filter(sale => sale.isPriced)
    .map((sale, index) => ({
      x: getMonthPosition(sale.date) + getDotOffset(index),
      y: convertRate(sale.psf, unit),
      sale,
    }));

/** The API's `quarterlyPsf` series for a filtered subset of a project's sales, oldest first. */
export const summarizeSalesByQuarter = sales =>
  groups(
    sales.filter(sale => sale.isPriced),
    sale => getQuarter(sale.date),
  )
    .map(([quarter, quarterSales]) => ({
      quarter,
      saleCount: quarterSales.length,
      medianPsf:
        quarterSales.length < MIN_RECORD_COUNT
          ? null
          : median(quarterSales, sale => sale.psf),
    }))
    .sort((a, b) => (a.quarter < b.quarter ? -1 : 1));

/** Chart points in `unit` for the quarters that have a value in the rate `field`. */
export const buildQuarterlyPoints = (quarters, field, unit) =>
  quarters
    .filter(entry => entry[field] !== null)
    .map(entry => ({
      ...entry,
      x: getQuarterPosition(entry.quarter),
      y: convertRate(entry[field], unit),
    }));

/** The `series` and `dots` of the price chart. A line needs two quarters with a median. */
export const buildPriceChart = (sales, unit) => {
  const points = buildQuarterlyPoints(
    summarizeSalesByQuarter(sales),
    'medianPsf',
    unit,
  );
  return {
    dots: buildSaleDots(sales, unit),
    series:
      points.length < 2
        ? []
        : [{ key: 'median', color: palette.chartLine, points }],
  };
};

/** The `series` of the rent chart, or null when fewer than two quarters have a median. */
export const buildRentSeries = (quarterlyRent, unit) => {
  const points = buildQuarterlyPoints(quarterlyRent, 'medianRentPsf', unit);
  return points.length < 2
    ? null
    : [{ key: 'rent', color: palette.action, isFilled: true, points }];
};
