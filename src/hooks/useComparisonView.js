import { useState } from 'react';

import { MAX_UNCROWDED_ROW_COUNT } from '../domain/compare/charts';
import { listMeasureKeys } from '../domain/compare/measures';
import { DEFAULT_COMPARISON_PERIOD_MONTHS } from './useComparison';
import { useLayout } from './useLayout';

// The window width that a table needs: its name column, buttons and gutters, plus each measure.
const BASE_TABLE_WIDTH = 360;
const MEASURE_COLUMN_WIDTH = 88;

/**
 * The settings and layout of a comparison of `rowCount` projects. A long table and its charts get
 * a tab each; on a tablet the tab's content then scrolls under a fixed toolbar (`hasFixedToolbar`).
 * `isStacked` is true when the columns do not fit, so that a row's figures go under its name.
 */
export const useComparisonView = rowCount => {
  const { width, fontScale, isPhone } = useLayout();
  const [periodMonths, setPeriodMonths] = useState(
    DEFAULT_COMPARISON_PERIOD_MONTHS,
  );
  const [isLikeForLike, setIsLikeForLike] = useState(false);
  const [tabName, setTabName] = useState('table');

  const measureKeys = listMeasureKeys(isLikeForLike);
  const tableWidth =
    BASE_TABLE_WIDTH + measureKeys.length * MEASURE_COLUMN_WIDTH;
  const hasTabs = rowCount > MAX_UNCROWDED_ROW_COUNT;

  return {
    periodMonths,
    setPeriodMonths,
    isLikeForLike,
    setIsLikeForLike,
    tabName,
    setTabName,
    measureKeys,
    hasTabs,
    hasTable: !hasTabs || tabName === 'table',
    hasCharts: !hasTabs || tabName === 'charts',
    hasFixedToolbar: hasTabs && !isPhone,
    isStacked: width < tableWidth * fontScale,
  };
};
