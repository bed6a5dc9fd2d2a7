import { min, range } from 'd3-array';

const CELL_GAP = 4;

const MIN_CELL_PITCH = 48;
const MIN_ROW_PITCH = 16;
const MAX_ROW_PITCH = 84;
const MIN_COLUMN_PITCH = 64;
const MAX_COLUMN_PITCH = 200;
const REGION_SIZE = 280;

const clamp = (value, lowest, highest) =>
  Math.max(lowest, Math.min(highest, Math.floor(value)));

/** Cell pitches that fill `viewport` where possible and keep every cell large enough to tap. */
export const measureGrid = (grid, viewport) => {
  const minRowSpan = min(grid.cells, cell => cell.rowSpan);
  const minRowPitch = Math.max(
    MIN_ROW_PITCH,
    Math.ceil(MIN_CELL_PITCH / minRowSpan),
  );
  const rowPitch = clamp(
    viewport.height / grid.floors.length,
    minRowPitch,
    MAX_ROW_PITCH,
  );
  const columnPitch = clamp(
    viewport.width / grid.columns.length,
    MIN_COLUMN_PITCH,
    MAX_COLUMN_PITCH,
  );
  return {
    rowPitch,
    columnPitch,
    width: columnPitch * grid.columns.length,
    height: rowPitch * grid.floors.length,
  };
};

export const getCellFrame = (cell, { rowPitch, columnPitch }) => ({
  x: cell.columnIndex * columnPitch + CELL_GAP / 2,
  y: cell.rowIndex * rowPitch + CELL_GAP / 2,
  width: columnPitch - CELL_GAP,
  height: cell.rowSpan * rowPitch - CELL_GAP,
});

export const findCellAt = (grid, { rowPitch, columnPitch }, { x, y }) => {
  const columnIndex = Math.floor(x / columnPitch);
  const rowIndex = Math.floor(y / rowPitch);
  return grid.cells.find(
    cell =>
      cell.columnIndex === columnIndex &&
      cell.rowIndex <= rowIndex &&
      rowIndex < cell.rowIndex + cell.rowSpan,
  );
};

/**
 * Splits the grid into rectangles of whole rows and columns, each with the cells that it shows.
 * Android draws an Svg into one bitmap, so a tower is drawn as one Svg per visible region.
 */
export const listRegions = (grid, geometry) => {
  const { rowPitch, columnPitch } = geometry;
  const rowCount = Math.ceil(REGION_SIZE / rowPitch);
  const columnCount = Math.ceil(REGION_SIZE / columnPitch);
  return range(0, grid.floors.length, rowCount).flatMap(rowIndex => {
    const rowCells = grid.cells.filter(
      cell =>
        cell.rowIndex < rowIndex + rowCount &&
        rowIndex < cell.rowIndex + cell.rowSpan,
    );
    return range(0, grid.columns.length, columnCount).map(columnIndex => ({
      key: `${columnIndex}:${rowIndex}`,
      x: columnIndex * columnPitch,
      y: rowIndex * rowPitch,
      width:
        Math.min(columnCount, grid.columns.length - columnIndex) * columnPitch,
      height: Math.min(rowCount, grid.floors.length - rowIndex) * rowPitch,
      cells: rowCells.filter(
        cell =>
          columnIndex <= cell.columnIndex &&
          cell.columnIndex < columnIndex + columnCount,
      ),
    }));
  });
};

/** Whether two `{x, y, width, height}` rectangles overlap. */
export const isOverlapping = (a, b) =>
  a.x < b.x + b.width &&
  b.x < a.x + a.width &&
  a.y < b.y + b.height &&
  b.y < a.y + a.height;
