import { getMeasureTitle, getMeasureValue, MEASURES } from '../measures';
import { isRowReady } from './rows';

const PLAIN_KEYS = ['price', 'rent', 'volume', 'yield', 'capitalGain'];

export const LIKE_FOR_LIKE_KEYS = ['matchedYield', 'adjustedGain', 'vsNearby'];

export const ALL_MEASURE_KEYS = [...PLAIN_KEYS, ...LIKE_FOR_LIKE_KEYS];

/** The MEASURES keys of the columns and of the bar charts. */
export const listMeasureKeys = isLikeForLike =>
  isLikeForLike ? ALL_MEASURE_KEYS : PLAIN_KEYS;

export const getColumnTitle = (measureKey, unit) =>
  measureKey === 'capitalGain'
    ? MEASURES.capitalGain.label
    : getMeasureTitle(measureKey, unit);

/** Null when the measure is "n/a" or the row has no figures. */
export const getRowValue = (measureKey, row) =>
  isRowReady(row) ? getMeasureValue(measureKey, row.metrics) : null;
