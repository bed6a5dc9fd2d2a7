import { formatPeriod } from '../domain/dates';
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

const THREE_LINE_GROUP_SIZE = 18;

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
  widthPct: 37,
  renderCell: ({ deal }) => {
    const { title, detail } = describeDeal(deal, unit);
    const tags = listDealTags(deal).map(
      tag => html` ${renderPill(tag.label, tag.tone)}`,
    );
    return renderTwoLineCell([title, tags], detail);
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
    groupSize: ranking.items[0].matchingSales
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

const buildRankingFields = ({ ranking, columnKeys }, criteria, unit) => ({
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

const renderScanOverview = ({ ranking, point, radiusKm }, unit) => html`
  <div class="block row overview">
    <div class="plot">
      ${renderScanPlot({ point, radiusKm, rows: ranking.items })}
    </div>
    <div>
      ${renderHeading(HIGHLIGHTS_HEADING)}
      ${splitIntoGroups(listHighlightTiles(ranking.items, unit), 2).map(renderTiles)}
    </div>
  </div>
`;

export const buildScanReport = (content, unit) => {
  const { point, radiusKm, criteria } = content;
  // "Current location" would mean nothing to the reader of a PDF.
  const isDevice = point.kind === 'device';
  return {
    ...buildRankingFields(content, criteria, unit),
    title: `Within ${formatRadius(radiusKm)} of ${isDevice ? `${point.lat}° N, ${point.lng}° E` : point.name}`,
    subtitle: isDevice
      ? 'Around the spot where this scan was made'
      : joinParts([describePlace(point), describeApproximation(point)]),
    renderBody: () => [
      renderScanOverview(content, unit),
      renderRankingTable(content, unit),
    ],
  };
};

export const buildShortlistReport = (content, unit) => {
  const { preset, criteria } = content;
  const { label, description } = getPreset(preset);
  return {
    ...buildRankingFields(content, criteria, unit),
    title: preset ? label : 'Custom shortlist',
    subtitle: preset
      ? description
      : 'Private residential projects in Singapore',
    renderBody: () => [
      renderSection(
        HIGHLIGHTS_HEADING,
        renderTiles(listHighlightTiles(content.ranking.items, unit)),
      ),
      renderRankingTable(content, unit),
    ],
  };
};
