import { greatest, group, min } from 'd3-array';

import { buildProjectPath } from './projectRequests';

const COMPARE_PATH = '/compare';

/** The ids are sorted, so that the same projects in any order share one cache entry. */
export const buildComparisonRequest = (projectIds, periodMonths) => ({
  path: COMPARE_PATH,
  params: {
    projectIds: [...projectIds].sort().join(','),
    period: periodMonths,
  },
});

/** Picks the most recently used cached request that covers each of `projectIds`. */
const findCachedRequests = async (marketData, projectIds, periodMonths) => {
  const cachedParams = await marketData.listCachedParams(COMPARE_PATH);
  const matches = projectIds.map(id =>
    cachedParams.find(
      params =>
        Number(params.period) === periodMonths &&
        params.projectIds.split(',').includes(id),
    ),
  );
  return [...new Set(matches)]
    .filter(Boolean)
    .map(params => ({ path: COMPARE_PATH, params }));
};

const readComparisonEntries = async (marketData, request) => {
  const { data, fetchedAt } = await marketData.readSnapshot({ request });
  if (!data) {
    return [];
  }
  return [
    ...data.items.map(item => ({ id: item.requestedId, item, fetchedAt })),
    ...data.unavailableProjectIds.map(id => ({ id, item: null, fetchedAt })),
  ];
};

const readProjectPageEntries = async (marketData, id, periodMonths) => {
  const path = buildProjectPath(id);
  const [project, metrics, breakdown] = await Promise.all(
    [
      { path },
      { path: `${path}/metrics`, params: { period: periodMonths } },
      { path: `${path}/breakdown` },
    ].map(request => marketData.readSnapshot({ request })),
  );
  if (!project.data || !metrics.data) {
    return [];
  }
  const item = {
    requestedId: id,
    project: project.data,
    metrics: metrics.data,
    quarterlyPsf: breakdown.data?.quarterlyPsf ?? [],
  };
  return [{ id, item, fetchedAt: metrics.fetchedAt }];
};

/**
 * Assembles a comparison that was never fetched from other cached comparisons and cached Project
 * pages, taking the newest copy of each project. `savedAt` is the oldest copy's time, or null.
 */
export const readCachedComparison = async ({
  marketData,
  projectIds,
  periodMonths,
}) => {
  const requests = await findCachedRequests(
    marketData,
    projectIds,
    periodMonths,
  );
  const entryLists = await Promise.all([
    ...requests.map(request => readComparisonEntries(marketData, request)),
    ...projectIds.map(id =>
      readProjectPageEntries(marketData, id, periodMonths),
    ),
  ]);
  const entriesById = group(entryLists.flat(), entry => entry.id);
  const entries = projectIds
    .filter(id => entriesById.has(id))
    .map(id => greatest(entriesById.get(id), entry => entry.fetchedAt));
  return {
    items: entries.map(entry => entry.item).filter(Boolean),
    unavailableProjectIds: entries
      .filter(entry => !entry.item)
      .map(entry => entry.id),
    savedAt: min(entries, entry => entry.fetchedAt) ?? null,
  };
};
