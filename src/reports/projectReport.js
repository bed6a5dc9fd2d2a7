import { formatPeriod } from '../domain/dates';
import { describeLocation } from '../domain/labels';
import { UNIT_MIX_EXPLANATION } from '../domain/measures';
import { findPeriodBreakdown } from '../domain/projectFacts';
import {
  KEY_MEASURE_KEYS,
  LIKE_FOR_LIKE_MEASURE_KEYS,
} from '../domain/projectText';
import { UNIT_MIX_LABEL } from '../domain/rankings/rowText';
import {
  buildTowerGrid,
  listTowerViews,
  SIZES_VIEW,
} from '../domain/tower/towerGrid';
import { renderFootnote } from './parts/layout';
import { listFigureDefinitions } from './parts/projectRows';
import { listTowerDefinitions, renderTowerSheets } from './parts/towerSheets';
import { renderNearby } from './project/nearby';
import {
  hasLikeForLike,
  renderKeyFigures,
  renderLikeForLike,
  renderPriceChart,
  renderSizeBands,
} from './project/overview';
import { renderListings, renderRentals, renderSales } from './project/records';
import { renderRents } from './project/rents';

const MAX_TOWER_VIEW_COUNT = 4;

const OPTIONAL_PARTS = {
  breakdown: 'prices by size and rent trends',
  rentals: 'rental contracts',
  listings: 'listings',
  nearby: 'what is nearby',
};

const renderTowers = ({ project, sales, referenceMetrics }, views, unit) => [
  views.slice(0, MAX_TOWER_VIEW_COUNT).map(view =>
    renderTowerSheets({
      grid: buildTowerGrid({ project, sales, view: view.value }),
      viewLabel: views.length > 1 && view.label,
      referenceMetrics,
      valueKey: 'rate',
      unit,
    }),
  ),
  views.length > MAX_TOWER_VIEW_COUNT &&
    renderFootnote(
      `The first ${MAX_TOWER_VIEW_COUNT} of ${views.length} grids. Tower view exports any of the others.`,
    ),
];

const renderMissingParts = content => {
  const names = Object.keys(OPTIONAL_PARTS)
    .filter(key => content[key] === undefined)
    .map(key => OPTIONAL_PARTS[key]);
  return (
    names.length > 0 &&
    renderFootnote(
      `Not available when this report was made: ${names.join('; ')}.`,
    )
  );
};

const renderBody = (content, views, unit) => {
  const { project, metrics, sales, breakdown, rentals, listings, nearby } =
    content;
  const period =
    breakdown && findPeriodBreakdown(breakdown, metrics.periodMonths);
  return [
    renderKeyFigures(content, unit),
    renderMissingParts(content),
    renderPriceChart(sales, unit),
    hasLikeForLike(content) && renderLikeForLike(content, unit),
    period && renderSizeBands(content, period.sizeBands, unit),
    period &&
      renderRents(
        { ...period, quarterlyRent: breakdown.quarterlyRent, metrics },
        unit,
      ),
    rentals && renderRentals(rentals, unit),
    renderTowers(content, views, unit),
    renderSales(sales, unit),
    listings && renderListings(listings, metrics.medianPsf, unit),

    nearby && project.lat !== null && renderNearby(project, nearby, unit),
  ];
};

/**
 * `content` holds the `project`, its `sales`, the `metrics` of the period on screen and the tower's
 * `referenceMetrics`. The OPTIONAL_PARTS are undefined when they could not be loaded.
 */
export const buildProjectReport = (content, unit) => {
  const { project, metrics, sales } = content;
  const views = project.type === 'landed' ? [] : listTowerViews(sales);
  const hasTower = views.length > 0;
  const measureKeys = [
    'price',
    ...KEY_MEASURE_KEYS,
    ...(hasLikeForLike(content) ? LIKE_FOR_LIKE_MEASURE_KEYS : []),
  ];
  return {
    title: project.name,
    subtitle: describeLocation(project),
    summary: `Key figures, charts${hasTower ? ', the tower grid' : ''} and the latest sales and rents`,
    tags: [formatPeriod(metrics)],
    dataMonth: metrics.endMonth,
    renderBody: () => renderBody(content, views, unit),
    definitions: [
      ...listFigureDefinitions({ keys: measureKeys, rows: [], unit }),
      ...(metrics.hasUnitMixChanged
        ? [{ label: UNIT_MIX_LABEL, explanation: UNIT_MIX_EXPLANATION }]
        : []),
      ...(hasTower
        ? listTowerDefinitions(views.every(view => view.value !== SIZES_VIEW))
        : []),
    ],
  };
};
