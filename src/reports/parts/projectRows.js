import { NOT_AVAILABLE } from '../../domain/format';
import { describeProject } from '../../domain/labels';
import { MIN_RECORD_COUNT, UNIT_MIX_EXPLANATION } from '../../domain/measures';
import {
  FIGURES,
  getColumnTitle,
  getFigureLabel,
} from '../../domain/rankings/figures';
import {
  hasUnitMixFlag,
  describePriceCaution,
  UNIT_MIX_LABEL,
} from '../../domain/rankings/rowText';
import { sortRows } from '../../domain/sorting';
import { html } from '../html';
import { renderChangePill } from './figures';

/** The rows of two lines that fit on the first page, under the banner and the highlights. */
export const FIRST_PROJECT_GROUP_SIZE = 10;

const DEFAULT_FIGURE_WIDTH_PCT = 9.5;
const FIGURE_WIDTHS_PCT = {
  totalPrice: 12.5,
  volume: 7,
  capitalGain: 11.5,
  adjustedGain: 11,
  matchedYield: 11,
  vsEstimate: 10.5,
};

const UNIT_MIX_MARK = '†';

const MAX_HIGHLIGHT_COUNT = 4;

// In order of importance.
const HIGHLIGHTS = [
  { key: 'discount', order: 'desc', label: 'Largest discount' },
  { key: 'vsEstimate', order: 'asc', label: 'Lowest against estimate' },
  { key: 'vsDistrict', order: 'asc', label: 'Lowest against district' },
  { key: 'price', order: 'asc', label: 'Lowest median price' },
  { key: 'yield', order: 'desc', label: 'Highest gross yield' },
  { key: 'capitalGain', order: 'desc', label: 'Best capital gain' },
  { key: 'volume', order: 'desc', label: 'Most sales' },
  { key: 'matchedYield', order: 'desc', label: 'Best like-for-like yield' },
  { key: 'adjustedGain', order: 'desc', label: 'Best like-for-like gain' },
];

const NOT_AVAILABLE_DEFINITION = {
  label: 'n/a',
  explanation: `Too few comparable records. A median takes at least ${MIN_RECORD_COUNT}.`,
};

export const renderProjectDetail = row => {
  const caution = describePriceCaution(row);
  return html`${describeProject(row.project)}
  ${caution && html`· <span class="notice">${caution}</span>`}`;
};

const isMarked = (key, row) => key === 'capitalGain' && hasUnitMixFlag(row);

const renderFigure = (key, row, unit) => {
  const figure = FIGURES[key];
  return html`
    ${isMarked(key, row) && html`<span class="notice">${UNIT_MIX_MARK}</span>`}
    ${figure.isChange ? renderChangePill(figure.getValue(row)) : figure.formatValue(row, unit)}
  `;
};

/** Table columns for the FIGURES `keys` of `rows` (`{project, metrics}`). */
export const buildFigureColumns = ({
  keys,
  rows,
  unit,
  highlightedKey,
  widthPct,
}) =>
  keys.map(key => ({
    title: getColumnTitle(key, rows[0], unit),
    align: 'right',
    widthPct: widthPct ?? FIGURE_WIDTHS_PCT[key] ?? DEFAULT_FIGURE_WIDTH_PCT,
    isHighlighted: key === highlightedKey,
    renderCell: row => renderFigure(key, row, unit),
  }));

/** A tile for the leading project in the main `keys`. A gain distorted by the unit mix cannot lead. */
export const listHighlightTiles = ({ keys, rows, unit }) =>
  HIGHLIGHTS.filter(({ key }) => keys.includes(key))
    .slice(0, MAX_HIGHLIGHT_COUNT)
    .map(({ key, order, label }) => {
      const { getValue, formatValue } = FIGURES[key];
      const candidates = rows.filter(
        row => getValue(row) !== null && !isMarked(key, row),
      );
      const [row] = sortRows(candidates, getValue, order);
      const qualifier = rows.some(candidate => isMarked(key, candidate))
        ? `, except ${UNIT_MIX_MARK}`
        : '';
      return {
        label: key === 'price' ? `${label} ${unit}` : `${label}${qualifier}`,
        value: row ? formatValue(row, unit) : NOT_AVAILABLE,
        detail: row ? row.project.name : 'Too few comparable records',
      };
    });

/** Explains the FIGURES `keys`, and the marks that they have in `rows`. */
export const listFigureDefinitions = ({ keys, rows, unit }) => [
  ...keys.map(key => ({
    label: getFigureLabel(key, unit),
    explanation: FIGURES[key].explanation,
  })),
  ...(keys.some(key => rows.some(row => isMarked(key, row)))
    ? [
        {
          label: `${UNIT_MIX_MARK} ${UNIT_MIX_LABEL}`,
          explanation: UNIT_MIX_EXPLANATION,
        },
      ]
    : []),
  NOT_AVAILABLE_DEFINITION,
];
