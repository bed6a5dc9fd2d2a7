import { PERIOD_MONTHS_OPTIONS } from '../../constants/limits';
import { palette, towerScale } from '../../constants/tokens';

const MEDIAN_STEP_INDEX = 2;
const STEP_THRESHOLDS_PCT = [3, 10];

export const TOWER_STEP_LABELS = ['−10%', '−3%', 'Median', '+3%', '+10%'];

export const NO_SALE_COLORS = {
  color: palette.text,
  backgroundColor: palette.track,
};

/** The metrics of the shortest period that has a median price, or null. Takes query results. */
export const findReferenceMetrics = metricsByPeriod =>
  PERIOD_MONTHS_OPTIONS.map(period => metricsByPeriod[period].data).find(
    metrics => metrics?.medianPsf,
  ) ?? null;

export const getMedianDifferencePct = (sale, medianPsf) =>
  ((sale.psf - medianPsf) * 100) / medianPsf;

/** An index into `towerScale`. Without a median, every sale takes the middle step. */
export const getStepIndex = (sale, medianPsf) => {
  const differencePct = medianPsf ? getMedianDifferencePct(sale, medianPsf) : 0;
  const stepCount = STEP_THRESHOLDS_PCT.filter(
    threshold => Math.abs(differencePct) >= threshold,
  ).length;
  return MEDIAN_STEP_INDEX + Math.sign(differencePct) * stepCount;
};

export const getCellColors = (cell, medianPsf) =>
  cell.sale ? towerScale[getStepIndex(cell.sale, medianPsf)] : NO_SALE_COLORS;
