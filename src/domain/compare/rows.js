import { greatest, max } from 'd3-array';

import { seriesColors } from '../../constants/tokens';
import { formatMonth } from '../dates';
import { formatCount } from '../format';
import { describeProject, joinParts } from '../labels';

/**
 * @typedef {object} ComparisonRow
 * @property {string} id The id that the portfolio stores, which can redirect to `project.id`.
 * @property {'ready'|'loading'|'needsConnection'|'error'|'unavailable'} status
 * @property {string} name
 * @property {string} color
 * @property {boolean} isDashed Tells apart two rows that share a colour.
 * @property {boolean} [isOutdated] Whether it was cached from older records than another row.
 * @property {object} [project]
 * @property {object} [metrics] Set when `status` is 'ready', like `quarterlyPsf`.
 * @property {object[]} [quarterlyPsf]
 */

const STATUS_TEXTS = {
  loading: 'Loading…',
  needsConnection: 'Needs connection',
  error: 'Could not be loaded',
  unavailable: 'Unavailable: no longer in the records',
};

/** A portfolio stores only ids, which are slugs of the names: "parc-clematis" gives "Parc Clematis". */
const deriveName = projectId =>
  projectId
    .split('-')
    .map(word => word.charAt(0).toUpperCase() + word.slice(1))
    .join(' ');

/**
 * One row per id of `projectIds`, in that order. `comparison` has the `items` and
 * `unavailableProjectIds` of a /compare response, and an id in neither gets `missingStatus`.
 *
 * @returns {ComparisonRow[]}
 */
export const buildComparisonRows = ({
  projectIds,
  comparison,
  missingStatus,
}) => {
  const latestMonth = max(
    comparison?.items ?? [],
    item => item.metrics.endMonth,
  );
  return projectIds.map((id, index) => {
    const item = comparison?.items.find(entry => entry.requestedId === id);
    const row = {
      id,
      color: seriesColors[index % seriesColors.length],
      isDashed: index >= seriesColors.length,
    };
    if (item) {
      return {
        ...row,
        ...item,
        name: item.project.name,
        status: 'ready',
        isOutdated: item.metrics.endMonth < latestMonth,
      };
    }
    const isUnavailable = comparison?.unavailableProjectIds.includes(id);
    return {
      ...row,
      name: deriveName(id),
      status: isUnavailable ? 'unavailable' : missingStatus,
    };
  });
};

export const isRowReady = row => row.status === 'ready';

/** "Data to Aug 2026" for a row whose period ends before the table's, else null. */
export const describeOutdatedRow = row =>
  row.isOutdated ? `Data to ${formatMonth(row.metrics.endMonth)}` : null;

/** The line under a row's name: what the project is, or why the row has no figures. */
export const describeRow = row =>
  isRowReady(row)
    ? joinParts([describeProject(row.project), describeOutdatedRow(row)])
    : STATUS_TEXTS[row.status];

/** The `{startMonth, endMonth}` of the most recent row, or undefined when no row has figures. */
export const getComparisonPeriod = rows =>
  greatest(
    rows.filter(isRowReady).map(row => row.metrics),
    metrics => metrics.endMonth,
  );

/** Counts the rows that wait for a connection, or returns null when there is none. */
export const describeUnsavedRows = rows => {
  const count = rows.filter(row => row.status === 'needsConnection').length;
  return count === 0
    ? null
    : `${formatCount(count, 'project needs', 'projects need')} a connection`;
};
