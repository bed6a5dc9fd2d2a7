import {
  buildMeasureChart,
  buildPriceSeries,
  MAX_UNCROWDED_ROW_COUNT,
} from '../domain/compare/charts';
import { LIKE_FOR_LIKE_KEYS } from '../domain/compare/measures';
import {
  describeRow,
  getComparisonPeriod,
  isRowReady,
} from '../domain/compare/rows';
import { formatPeriod } from '../domain/dates';
import { formatCount, formatSgd } from '../domain/format';
import { joinParts } from '../domain/labels';
import { LIKE_FOR_LIKE_HEADING } from '../domain/projectText';
import { getAreaUnitLabel } from '../domain/units';
import { html } from './html';
import {
  renderBar,
  renderLegend,
  renderSwatch,
  renderTiles,
} from './parts/figures';
import {
  renderFootnote,
  renderSection,
  renderSectionRow,
  splitIntoGroups,
} from './parts/layout';
import { renderLineChartSvg } from './parts/lineChart';
import {
  buildFigureColumns,
  listFigureDefinitions,
  listHighlightTiles,
  FIRST_PROJECT_GROUP_SIZE,
  renderProjectDetail,
} from './parts/projectRows';
import { renderNameCell, renderTableSection } from './parts/table';

const PRICE_CHART_HEIGHT = 200;
const FIGURES_WIDTH_PCT = 58;

const NAME_COLUMNS = [
  { widthPct: 2.5, renderCell: row => renderSwatch(row.color, 'dot') },
  {
    title: 'Project',
    renderCell: row => renderNameCell(row.name, renderProjectDetail(row)),
  },
];

const renderMeasureTable = ({ keys, rows, unit, ...heading }) =>
  keys.length > 0 &&
  renderTableSection({
    ...heading,
    columns: [
      ...NAME_COLUMNS,
      ...buildFigureColumns({
        keys,
        rows,
        unit,
        widthPct: FIGURES_WIDTH_PCT / keys.length,
      }),
    ],
    rows,
    firstGroupSize: FIRST_PROJECT_GROUP_SIZE,
  });

const renderOmittedRows = rows =>
  rows.length > 0 &&
  renderFootnote(
    `No figures for: ${rows.map(row => `${row.name} (${describeRow(row).toLowerCase()})`).join('; ')}.`,
  );

/** Spreads the lines over several charts, in portfolio order so that no chart repeats a colour. */
const renderPriceCharts = (rows, unit) => {
  const groups = splitIntoGroups(rows, MAX_UNCROWDED_ROW_COUNT)
    .map(groupRows => buildPriceSeries(groupRows, unit))
    .filter(series => series.length > 0);
  return groups.map((series, index) =>
    renderSection(
      {
        title: joinParts([
          `Median price per ${getAreaUnitLabel(unit)}`,
          groups.length > 1 && `Part ${index + 1} of ${groups.length}`,
        ]),
        subtitle: 'By quarter',
      },
      [
        renderLineChartSvg({
          series,
          height: PRICE_CHART_HEIGHT,
          formatY: value => formatSgd(value),
        }),
        renderLegend(series.map(({ name, color }) => ({ label: name, color }))),
      ],
    ),
  );
};

const renderMeasureBars = ({ title, bars }) =>
  renderSection(
    { title },
    bars.map(
      bar => html`
        <div class="bar-row">
          <span class="bar-name">${bar.name}</span>
          ${renderBar(bar)}
          <strong>${bar.text}</strong>
        </div>
      `,
    ),
  );

const renderBarCharts = (keys, rows, unit) =>
  splitIntoGroups(
    keys.map(key => renderMeasureBars(buildMeasureChart(key, rows, unit))),
    2,
  ).map(renderSectionRow);

const renderBody = ({ rows: allRows, measureKeys }, period, unit) => {
  const rows = allRows.filter(isRowReady);
  const hasSeveralRows = rows.length > 1;
  const isLikeForLike = key => LIKE_FOR_LIKE_KEYS.includes(key);
  return [
    hasSeveralRows &&
      renderSection(
        {},
        renderTiles(listHighlightTiles({ keys: measureKeys, rows, unit })),
      ),
    renderMeasureTable({
      title: 'Side by side',
      subtitle: formatPeriod(period),
      keys: measureKeys.filter(key => !isLikeForLike(key)),
      rows,
      unit,
    }),
    renderOmittedRows(allRows.filter(row => !isRowReady(row))),
    renderMeasureTable({
      ...LIKE_FOR_LIKE_HEADING,
      keys: measureKeys.filter(isLikeForLike),
      rows,
      unit,
    }),
    renderPriceCharts(allRows, unit),
    hasSeveralRows &&
      renderBarCharts(
        measureKeys.filter(key => key !== 'price'),
        rows,
        unit,
      ),
  ];
};

/** `rows` are ComparisonRows, of which at least one is ready. */
export const buildCompareReport = (content, unit) => {
  const { name, rows, measureKeys } = content;
  const period = getComparisonPeriod(rows);
  const projectCount = formatCount(rows.length, 'project');
  return {
    title: name,
    subtitle: `${projectCount} compared on price, rent, sales, yield and capital gain`,
    summary: `${projectCount}, with the table and charts`,
    tags: [formatPeriod(period)],
    dataMonth: period.endMonth,
    renderBody: () => renderBody(content, period, unit),
    definitions: listFigureDefinitions({
      keys: measureKeys,
      rows: rows.filter(isRowReady),
      unit,
    }),
  };
};
