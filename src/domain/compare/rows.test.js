import {
  buildComparisonItem,
  buildReadyRows,
} from '../../testing/comparisonFixtures';
import {
  buildComparisonRows,
  describeRow,
  describeUnsavedRows,
  getComparisonPeriod,
} from './rows';

const buildRows = projectIds =>
  buildComparisonRows({
    projectIds,
    comparison: {
      items: [buildComparisonItem('a'), buildComparisonItem('b')],
      unavailableProjectIds: ['gone'],
    },
    missingStatus: 'needsConnection',
  });

test('rows follow the order of the portfolio, not of the response', () => {
  expect(buildRows(['b', 'a']).map(row => row.id)).toEqual(['b', 'a']);
});

test('a project that left the portfolio has no row', () => {
  expect(buildRows(['b']).map(row => row.id)).toEqual(['b']);
});

test.each([
  ['a', 'ready'],
  ['gone', 'unavailable'],
  ['unseen', 'needsConnection'],
])('the row of %s has the status %s', (id, expectedStatus) => {
  expect(buildRows([id])[0].status).toBe(expectedStatus);
});

test('a redirected project keeps the id that the portfolio stores', () => {
  const item = { ...buildComparisonItem('new-id'), requestedId: 'old-id' };

  expect(buildReadyRows([item])[0].id).toBe('old-id');
});

test('a row without data is named after its id', () => {
  expect(buildRows(['parc-clematis'])[0].name).toBe('Parc Clematis');
});

test('each of 20 rows has its own line style', () => {
  const ids = Array.from({ length: 20 }, (_, index) => `project-${index}`);

  const lineStyles = buildRows(ids).map(row => `${row.color} ${row.isDashed}`);

  expect(new Set(lineStyles).size).toBe(20);
});

describe('rows cached from different imports', () => {
  const rows = buildReadyRows([
    buildComparisonItem('a', { metrics: { endMonth: '2026-08' } }),
    buildComparisonItem('b', { metrics: { endMonth: '2026-09' } }),
  ]);

  test('the period is that of the most recent row', () => {
    expect(getComparisonPeriod(rows).endMonth).toBe('2026-09');
  });

  test('only the older row says where its data ends', () => {
    expect(rows.map(describeRow)).toEqual([
      'D3 · Condo · Freehold · Data to Aug 2026',
      'D3 · Condo · Freehold',
    ]);
  });
});

test.each([
  [['a', 'gone'], null],
  [['a', 'x'], '1 project needs a connection'],
  [['x', 'y'], '2 projects need a connection'],
])('the unsaved rows of %j are described as %j', (ids, expectedText) => {
  expect(describeUnsavedRows(buildRows(ids))).toBe(expectedText);
});
