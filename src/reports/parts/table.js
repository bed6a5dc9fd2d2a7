import { formatCount } from '../../domain/format';
import { html } from '../html';
import { renderSection, splitIntoGroups } from './layout';

const DEFAULT_FIRST_GROUP_SIZE = 15;
const MIN_SECOND_GROUP_SIZE = 3;
// A page holds this many rows of two lines.
const DEFAULT_GROUP_SIZE = 25;

const getCellClass = column =>
  [
    column.align,
    column.isStrong && 'strong',
    column.isHighlighted && 'highlighted',
  ]
    .filter(Boolean)
    .join(' ');

const renderHeaderCell = column => {
  const style = column.widthPct && `width: ${column.widthPct}%`;
  return html`<th class="${getCellClass(column)}" style="${style}">
    ${column.title}
  </th>`;
};

const renderRow = (columns, row, index) => html`
  <tr>
    ${columns.map(column => html`<td class="${getCellClass(column)}">${column.renderCell(row, index)}</td>`)}
  </tr>
`;

/** A column is `{title, renderCell(row, index), align?, widthPct?, isStrong?, isHighlighted?}`. */
export const renderTable = (columns, rows, firstIndex = 0) => html`
  <table>
    <thead>
      <tr>
        ${columns.map(renderHeaderCell)}
      </tr>
    </thead>
    <tbody>
      ${rows.map((row, index) => renderRow(columns, row, firstIndex + index))}
    </tbody>
  </table>
`;

/**
 * A titled table, or nothing without `rows`. WebKit does not repeat a table's header on later
 * pages, so the rows are printed as unbreakable tables, each with the header: one of
 * `firstGroupSize` rows, which can share a page, then as many of `groupSize` as it takes.
 */
export const renderTableSection = ({
  columns,
  rows,
  firstGroupSize = DEFAULT_FIRST_GROUP_SIZE,
  groupSize = DEFAULT_GROUP_SIZE,
  ...heading
}) => {
  const firstCount =
    rows.length < firstGroupSize + MIN_SECOND_GROUP_SIZE
      ? rows.length
      : firstGroupSize;
  const renderContinuation = (groupRows, groupIndex) =>
    html`<div class="block continuation">
      ${renderTable(columns, groupRows, firstCount + groupIndex * groupSize)}
    </div>`;
  return (
    rows.length > 0 && [
      renderSection(heading, renderTable(columns, rows.slice(0, firstCount))),
      splitIntoGroups(rows.slice(firstCount), groupSize).map(
        renderContinuation,
      ),
    ]
  );
};

/** The first `maxCount` of `records`, with a `subtitle` that states the cap: "The latest 30 of 412 sales". */
export const capRecords = (records, { maxCount, noun, ordering }) => {
  const total = formatCount(records.length, noun);
  return {
    rows: records.slice(0, maxCount),
    subtitle:
      records.length > maxCount
        ? `The ${ordering} ${maxCount} of ${total}`
        : `${total} on record`,
  };
};

export const renderTwoLineCell = (title, detail) =>
  html`${title}<small>${detail}</small>`;

export const renderNameCell = (name, detail) =>
  renderTwoLineCell(html`<strong class="name">${name}</strong>`, detail);
