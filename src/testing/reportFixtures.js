import { range } from 'd3-array';

import { listMeasureKeys } from '../domain/compare/measures';
import { buildComparisonRows } from '../domain/compare/rows';
import { listColumnKeys } from '../domain/rankings/columns';
import { buildTowerGrid, listTowerViews } from '../domain/tower/towerGrid';
import { buildRankedRow } from './rankingFixtures';

const PROJECT_FIELDS = {
  street: 'Alder Road',
  districtName: 'Queenstown',
  segment: 'RCR',
  remainingLeaseYears: null,
  completionYear: 2004,
  units: 120,
  floors: null,
  stacks: [],
};

const buildRow = (name, fields) =>
  buildRankedRow({
    ...fields,
    project: { ...PROJECT_FIELDS, id: name, name },
    metrics: { periodMonths: 12, matchedSaleCount: 12, ...fields?.metrics },
  });

export const buildSale = fields => ({
  date: '2026-08-01',
  datePrecision: 'month',
  areaSqft: 1000,
  price: 2_000_000,
  psf: 2000,
  floorFrom: 1,
  floorTo: 5,
  block: null,
  stack: null,
  saleType: 'resale',
  unitCount: 1,
  isPriced: true,
  ...fields,
});

export const buildProjectContent = ({
  name = 'Alder Court',
  ...fields
} = {}) => {
  const { project, metrics } = buildRow(name);
  return {
    kind: 'project',
    project,
    metrics,
    referenceMetrics: metrics,
    sales: [buildSale(), buildSale({ date: '2025-02-01', psf: 1900 })],
    rentals: [],
    listings: [],
    breakdown: {
      quarterlyRent: [],
      periods: [{ periodMonths: 12, sizeBands: [], bedroomRents: [] }],
    },
    nearby: { stations: [], schools: [], comparables: [] },
    ...fields,
  };
};

export const buildTowerContent = ({ valueKey = 'rate', ...fields } = {}) => {
  const { project, sales, referenceMetrics } = buildProjectContent(fields);
  const grid = buildTowerGrid({
    project,
    sales,
    view: listTowerViews(sales)[0].value,
  });
  return {
    kind: 'tower',
    project,
    sales,
    referenceMetrics,
    grid,
    valueKey,
    viewLabel: null,
  };
};

const buildRankingContent = ({
  name = 'Alder Court',
  rowCount = 2,
  rowFields,
  criteria = {},
}) => {
  const ranking = {
    items: range(rowCount).map(index =>
      buildRow(`${name} ${index + 1}`, rowFields),
    ),
    totalCount: rowCount,
    startMonth: '2025-10',
    endMonth: '2026-09',
    rank: 'yield',
    order: 'desc',
  };
  return { ranking, criteria, columnKeys: listColumnKeys({ ranking }) };
};

export const buildScanContent = ({ point, ...options } = {}) => ({
  kind: 'scan',
  point: {
    name: 'Queenstown MRT',
    kind: 'mrtStation',
    lat: 1.3,
    lng: 103.8,
    ...point,
  },
  radiusKm: 1,
  ...buildRankingContent({ rowFields: { distanceKm: 0.4 }, ...options }),
});

export const buildShortlistContent = (options = {}) => ({
  kind: 'shortlist',
  preset: 'hotSellers',
  ...buildRankingContent(options),
});

/** `metricsByName` has the projects with figures, and `unsavedIds` those that need a connection. */
export const buildCompareContent = ({
  name = 'Family',
  metricsByName = { Alder: {}, Birch: {} },
  unsavedIds = [],
} = {}) => {
  const items = Object.entries(metricsByName).map(([projectName, metrics]) => ({
    ...buildRow(projectName, { metrics }),
    requestedId: projectName,
    quarterlyPsf: [{ quarter: '2026Q2', medianPsf: 2000 }],
  }));
  return {
    kind: 'compare',
    name,
    measureKeys: listMeasureKeys(false),
    rows: buildComparisonRows({
      projectIds: [...Object.keys(metricsByName), ...unsavedIds],
      comparison: { items, unavailableProjectIds: [] },
      missingStatus: 'needsConnection',
    }),
  };
};

export const buildPriceCheckContent = ({
  name = 'Alder Court',
  askingPrice,
} = {}) => ({
  kind: 'priceCheck',
  project: buildRow(name).project,
  askingPrice,
  estimate: {
    areaSqft: 1000,
    floor: 4,
    month: '2026-09',
    estimatedPrice: 2_000_000,
    estimatedPsf: 2000,
    lowPrice: 1_900_000,
    highPrice: 2_100_000,
    typicalErrorPct: 2.7,
    saleCount: 20,
    comparables: [
      {
        sale: buildSale(),
        dateAdjustmentPct: 0.4,
        sizeAdjustmentPct: 0,
        floorAdjustmentPct: 1.2,
        adjustedPrice: 2_032_000,
        adjustedPsf: 2032,
        weightPct: 40,
      },
    ],
  },
});
