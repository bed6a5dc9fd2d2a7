import { buildComparisonRows } from '../domain/compare/rows';
import { buildRankedRow } from './rankingFixtures';

/** An item of a /compare response. `metrics` is merged into a typical condo's. */
export const buildComparisonItem = (
  id,
  { metrics, quarterlyPsf = [] } = {},
) => ({
  ...buildRankedRow({ project: { id, name: `Project ${id}` }, metrics }),
  requestedId: id,
  quarterlyPsf,
});

export const buildReadyRows = items =>
  buildComparisonRows({
    projectIds: items.map(item => item.requestedId),
    comparison: { items, unavailableProjectIds: [] },
  });

/** A fake API route for /compare that knows the projects of `items`. */
export const buildCompareRoute = items => request => {
  const ids = request.params.projectIds.split(',');
  const knownIds = items.map(item => item.requestedId);
  return {
    items: items.filter(item => ids.includes(item.requestedId)),
    unavailableProjectIds: ids.filter(id => !knownIds.includes(id)),
  };
};
