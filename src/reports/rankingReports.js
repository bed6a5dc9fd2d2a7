import { least } from 'd3-array';

import { formatPeriod } from '../domain/dates';
import { formatDistance } from '../domain/format';
import { joinParts } from '../domain/labels';
import { hasDeals } from '../domain/rankings/columns';
import { listActiveFilters } from '../domain/rankings/criteria';
import { describeSort } from '../domain/rankings/figures';
import { getPreset } from '../domain/rankings/presets';
import {
  describeDeal,
  describeMatchingSales,
  describeRowCount,
  listDealTags,
  listRowTags,
  APPROXIMATE_POSITION_LABEL,
} from '../domain/rankings/rowText';
import {
  describeApproximation,
  describePlace,
  formatRadius,
} from '../domain/rankings/scanPoint';
import { html } from './html';
import { renderPill, renderTiles } from './parts/figures';
import { renderHeading, renderSection, splitIntoGroups } from './parts/layout';
import {
  buildFigureColumns,
  listFigureDefinitions,
  listHighlightTiles,
  FIRST_PROJECT_GROUP_SIZE,
  renderProjectDetail,
} from './parts/projectRows';
import { renderScanPlot } from './parts/scanPlot';
import {
  renderNameCell,
  renderTableSection,
  renderTwoLineCell,
} from './parts/table';

const THREE_LINE_GROUP_SIZE = 17;

const HIGHLIGHTS_HEADING = {
  title: 'At a glance',
  subtitle: 'Among the projects listed in this report',
};

const POSITION_COLUMN = {
  title: '#',
  widthPct: 5,
  renderCell: (_row, index) => index + 1,
};

const PROJECT_COLUMN = {
  title: 'Project',
  renderCell: row => [
    renderNameCell(row.project.name, renderProjectDetail(row)),
    row.matchingSales && html`<small>${describeMatchingSales(row)}</small>`,
  ],
};

const buildDealColumn = unit => ({
  title: 'Completed sale',
  widthPct: 31,
  renderCell: ({ deal }) => {
    const { title, detail } = describeDeal(deal, unit);
    const tags = listDealTags(deal).map(
      tag => html` ${renderPill(tag.label, tag.tone)}`,
    );
    return [renderTwoLineCell(title, detail), tags];
  },
});

const renderRankingTable = ({ ranking, columnKeys }, unit) =>
  renderTableSection({
    title: describeRowCount(ranking),
    subtitle: describeSort({ key: ranking.rank, order: ranking.order }),
    columns: [
      POSITION_COLUMN,
      PROJECT_COLUMN,
      ...(hasDeals(ranking) ? [buildDealColumn(unit)] : []),
      ...buildFigureColumns({
        keys: columnKeys,
        rows: ranking.items,
        unit,
        highlightedKey: ranking.rank,
      }),
    ],
    rows: ranking.items,
    firstGroupSize: FIRST_PROJECT_GROUP_SIZE,
    groupSize:
      hasDeals(ranking) || ranking.items[0].matchingSales
        ? THREE_LINE_GROUP_SIZE
        : undefined,
  });

/** One definition for each deal tag and approximate distance among `rows`. */
const listTagDefinitions = rows => {
  const dealTags = rows.flatMap(row =>
    row.deal ? listDealTags(row.deal) : [],
  );
  const positionTags = rows
    .flatMap(listRowTags)
    .filter(tag => tag.label === APPROXIMATE_POSITION_LABEL)
    .map(tag => ({ ...tag, label: `~ ${tag.label}` }));
  return [
    ...new Map(
      [...dealTags, ...positionTags].map(tag => [tag.label, tag]),
    ).values(),
  ];
};

const buildRankingFields = ({ ranking, columnKeys, criteria }, unit) => ({
  summary: `${describeRowCount(ranking)}, as ranked on screen`,
  tags: [
    formatPeriod(ranking),
    ...listActiveFilters(criteria, unit).map(filter => filter.label),
  ],
  dataMonth: ranking.endMonth,
  definitions: [
    ...listFigureDefinitions({ keys: columnKeys, rows: ranking.items, unit }),
    ...listTagDefinitions(ranking.items),
  ],
});

const renderScanOverview = (
  { ranking, columnKeys, point, radiusKm },
  unit,
) => html`
  <div class="block row overview">
    <div class="plot">
      ${renderScanPlot({ point, radiusKm, rows: ranking.items })}
    </div>
    <div>
      ${renderHeading(HIGHLIGHTS_HEADING)}
      ${splitIntoGroups(listHighlightTiles({ keys: columnKeys, rows: ranking.items, unit }), 2).map(renderTiles)}
    </div>
  </div>
`;

/** "Current location" would mean nothing to a reader, so that point is given by its nearest project. */
const describeScanArea = ({ ranking, point, radiusKm }) => {
  if (point.kind !== 'device') {
    return {
      title: `Within ${formatRadius(radiusKm)} of ${point.name}`,
      subtitle: joinParts([describePlace(point), describeApproximation(point)]),
    };
  }
  const { project, distanceKm } = least(ranking.items, row => row.distanceKm);
  return {
    title: `Around ${project.street}`,
    subtitle: `Within ${formatRadius(radiusKm)} of a point about ${formatDistance(distanceKm)} from ${project.name}`,
  };
};

export const buildScanReport = (content, unit) => ({
  ...buildRankingFields(content, unit),
  ...describeScanArea(content),
  renderBody: () => [
    renderScanOverview(content, unit),
    renderRankingTable(content, unit),
  ],
});

export const buildShortlistReport = (content, unit) => {
  const { preset } = content;
  const { label, description } = getPreset(preset);
  return {
    ...buildRankingFields(content, unit),
    title: preset ? label : 'Custom shortlist',
    subtitle: preset
      ? description
      : 'Private residential projects in Singapore',
    renderBody: () => [
      renderSection(
        HIGHLIGHTS_HEADING,
        renderTiles(
          listHighlightTiles({
            keys: content.columnKeys,
            rows: content.ranking.items,
            unit,
          }),
        ),
      ),
      renderRankingTable(content, unit),
    ],
  };
};
