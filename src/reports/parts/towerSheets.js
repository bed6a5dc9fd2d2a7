import { min, range } from 'd3-array';

import { palette, towerScale } from '../../constants/tokens';
import { joinParts } from '../../domain/labels';
import { describeTowerScale } from '../../domain/projectText';
import { getCellFrame } from '../../domain/tower/towerGeometry';
import {
  describeCell,
  describeColumn,
  formatFloorLabel,
  listValueOptions,
} from '../../domain/tower/towerLabels';
import {
  getCellColors,
  NO_SALE_COLORS,
  TOWER_STEP_LABELS,
} from '../../domain/tower/towerScale';
import { getAreaUnitLabel } from '../../domain/units';
import { html } from '../html';
import { renderLegend } from './figures';
import { renderSection } from './layout';

// Lengths are in the units of a sheet's viewBox, which is scaled to the page width.
const MAX_SHEET_COLUMN_COUNT = 14;
const GRID_WIDTH = 924;
const PREFERRED_GRID_HEIGHT = 540;
const FLOOR_LABEL_WIDTH = 36;
const COLUMN_LABEL_HEIGHT = 38;
const MAX_COLUMN_PITCH = 200;
const MIN_CELL_PITCH = 17;
const MIN_ROW_PITCH = 13;
const MAX_ROW_PITCH = 44;
const MIN_TWO_LINE_HEIGHT = 34;

const LEGEND_ITEMS = [
  ...towerScale.map((colors, index) => [TOWER_STEP_LABELS[index], colors]),
  ['No sale', NO_SALE_COLORS],
].map(([label, colors]) => ({
  label,
  color: colors.backgroundColor,
  shape: 'cell',
}));

const getRowPitch = ({ floors, cells }) => {
  const minRowSpan = min(cells, cell => cell.sale && cell.rowSpan);
  return Math.max(
    MIN_ROW_PITCH,
    MIN_CELL_PITCH / minRowSpan,
    Math.min(MAX_ROW_PITCH, Math.floor(PREFERRED_GRID_HEIGHT / floors.length)),
  );
};

/** True when a sheet takes more than half a page. */
export const isTallGrid = grid =>
  getRowPitch(grid) * grid.floors.length > PREFERRED_GRID_HEIGHT;

/** "Block 21 · Sale psf". */
export const describeSheetContent = ({ viewLabel, valueKey, unit }) =>
  joinParts([
    viewLabel,
    listValueOptions(unit).find(option => option.value === valueKey).label,
  ]);

/** Divides the columns evenly among the fewest sheets that keep the cells legible. */
const splitIntoSheets = grid => {
  const sheetCount = Math.ceil(grid.columns.length / MAX_SHEET_COLUMN_COUNT);
  const columnCount = Math.ceil(grid.columns.length / sheetCount);
  const geometry = {
    columnPitch: Math.min(
      MAX_COLUMN_PITCH,
      Math.floor(GRID_WIDTH / columnCount),
    ),
    rowPitch: getRowPitch(grid),
  };
  return range(0, grid.columns.length, columnCount).map(firstIndex => ({
    geometry,
    floors: grid.floors,
    columns: grid.columns.slice(firstIndex, firstIndex + columnCount),
    cells: grid.cells
      .map(cell => ({ ...cell, columnIndex: cell.columnIndex - firstIndex }))
      .filter(cell => cell.columnIndex >= 0 && cell.columnIndex < columnCount),
  }));
};

const renderCellText = (cell, frame, { valueKey, unit }) => {
  const { value, detail } = describeCell(cell, valueKey, unit);
  const hasDetail = detail !== null && frame.height >= MIN_TWO_LINE_HEIGHT;
  const x = frame.x + frame.width / 2;
  const y = frame.y + frame.height / 2;
  return html`
    <text x="${x}" y="${hasDetail ? y - 2 : y + 4.3}" font-weight="600"
      >${value}</text
    >
    ${hasDetail && html`<text x="${x}" y="${y + 12}" font-size="10.5">${detail}</text>`}
  `;
};

const renderCell = (cell, geometry, options) => {
  const frame = getCellFrame(cell, geometry);
  const { color, backgroundColor } = getCellColors(
    cell,
    options.referenceMetrics?.medianPsf,
  );
  return html`
    <rect
      x="${frame.x}"
      y="${frame.y}"
      width="${frame.width}"
      height="${frame.height}"
      rx="4"
      fill="${backgroundColor}"
    />
    ${cell.sale && html`<g fill="${color}">${renderCellText(cell, frame, options)}</g>`}
  `;
};

const renderColumnLabel = (column, x, unit) => {
  const { title, detail } = describeColumn(column, unit);
  return html`
    <text
      x="${x}"
      y="-22"
      font-size="14"
      font-weight="700"
      fill="${palette.text}"
      >${title}</text
    >
    <text x="${x}" y="-7">${detail}</text>
  `;
};

const renderSheet = ({ geometry, floors, columns, cells }, options) => {
  const { rowPitch, columnPitch } = geometry;
  const viewBox = [
    -FLOOR_LABEL_WIDTH,
    -COLUMN_LABEL_HEIGHT,
    FLOOR_LABEL_WIDTH + GRID_WIDTH,
    COLUMN_LABEL_HEIGHT + floors.length * rowPitch,
  ].join(' ');
  return html`
    <svg
      class="tower"
      viewBox="${viewBox}"
      font-size="12"
      text-anchor="middle"
      fill="${palette.textOnFill}"
    >
      ${columns.map((column, index) => renderColumnLabel(column, (index + 0.5) * columnPitch, options.unit))}
      ${floors.map((floor, index) => html`<text x="${-FLOOR_LABEL_WIDTH}" y="${(index + 0.5) * rowPitch + 4}" text-anchor="start" font-size="10.5">${formatFloorLabel(floor)}</text>`)}
      ${cells.map(cell => renderCell(cell, geometry, options))}
    </svg>
  `;
};

/** A tower `grid` as one section per sheet, each with every floor, its labels and the legend. */
export const renderTowerSheets = ({ grid, ...options }) => {
  const { referenceMetrics, unit } = options;
  const sheets = splitIntoSheets(grid);
  const axes = `Floors by ${grid.hasStacks ? 'stack and size' : 'unit size'} (${getAreaUnitLabel(unit)})`;
  return sheets.map((sheet, index) =>
    renderSection(
      {
        title: joinParts([
          'Tower grid',
          describeSheetContent(options),
          sheets.length > 1 && `Part ${index + 1} of ${sheets.length}`,
        ]),
        subtitle: joinParts([axes, describeTowerScale(referenceMetrics, unit)]),
      },
      [
        renderSheet(sheet, options),
        referenceMetrics && renderLegend(LEGEND_ITEMS),
      ],
    ),
  );
};

export const listTowerDefinitions = hasStacks =>
  [
    {
      label: 'Tower grid',
      explanation:
        'Each cell shows its latest sale, which can be years old. Bulk sales, and sales with no floor on record, are left out.',
    },
    !hasStacks && {
      label: 'Floor bands',
      explanation:
        'Public records give a floor band, not a unit number, so the columns are unit sizes and one cell spans each band.',
    },
  ].filter(Boolean);
