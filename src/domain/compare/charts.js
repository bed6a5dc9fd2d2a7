import { formatQuarter } from '../dates';
import { formatSgd } from '../format';
import { formatMeasure } from '../measures';
import { buildQuarterlyPoints } from '../projectCharts';
import { getFigureLabel } from '../rankings/figures';
import { sortRows } from '../sorting';
import { getRowValue } from './measures';
import { isRowReady } from './rows';

/** With more projects than this, lines hide each other and five bar charts are too long. */
export const MAX_UNCROWDED_ROW_COUNT = 5;

/**
 * The bars of one measure, highest first with "n/a" last. `start`, `length` and `zero` are fractions
 * of the chart's width; a negative value extends to the left of `zero`.
 */
export const buildMeasureChart = (measureKey, rows, unit) => {
  const getValue = row => getRowValue(measureKey, row);
  const sortedRows = sortRows(rows.filter(isRowReady), getValue, 'desc');
  const values = sortedRows.map(row => getValue(row) ?? 0);
  const min = Math.min(0, ...values);
  const range = Math.max(0, ...values) - min || 1;
  const title = getFigureLabel(measureKey, unit);
  const bars = sortedRows.map((row, index) => ({
    id: row.id,
    name: row.name,
    color: row.color,
    text: formatMeasure(measureKey, row.metrics, unit),
    hasValue: getValue(row) !== null,
    start: (Math.min(0, values[index]) - min) / range,
    length: Math.abs(values[index]) / range,
  }));
  return {
    title,
    bars,
    zero: Math.abs(min) / range,
    summary: `${title}: ${bars.map(bar => `${bar.name} ${bar.text}`).join(', ')}.`,
  };
};

/** A line chart series for each project that has a quarterly median, longest history first. */
export const buildPriceSeries = (rows, unit) =>
  rows
    .filter(isRowReady)
    .map(({ id, name, color, isDashed, quarterlyPsf }) => ({
      key: id,
      name,
      color,
      isDashed,
      points: buildQuarterlyPoints(quarterlyPsf, 'medianPsf', unit),
    }))
    .filter(series => series.points.length > 0)
    .sort((a, b) => b.points.length - a.points.length);

/** The series to draw: the first few, except where `visibilityByKey` holds the user's choice. */
export const selectVisibleSeries = (allSeries, visibilityByKey) =>
  allSeries.filter(
    (series, index) =>
      visibilityByKey[series.key] ?? index < MAX_UNCROWDED_ROW_COUNT,
  );

/** The latest median of each series, for screen readers. */
export const summarizePriceSeries = (allSeries, unit) => {
  const latestValues = allSeries.map(({ name, points }) => {
    const { y, quarter } = points.at(-1);
    return `${name} ${formatSgd(y)} ${unit} in ${formatQuarter(quarter)}`;
  });
  return `Median price by quarter. Latest: ${latestValues.join(', ')}.`;
};
