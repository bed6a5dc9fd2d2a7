import { formatPeriod } from '../../domain/dates';
import {
  formatAreaBand,
  formatCount,
  formatFigure,
  formatPriceRate,
  formatSgd,
} from '../../domain/format';
import {
  explainMissingMeasure,
  formatMeasure,
  getChangeTone,
  getMeasureValue,
  MEASURES,
} from '../../domain/measures';
import { buildPriceChart } from '../../domain/projectCharts';
import {
  describeDistrictPosition,
  listProjectFacts,
} from '../../domain/projectFacts';
import {
  describeMeasureDetail,
  describePriceUnit,
  formatPriceRange,
  getSizeBandsTitle,
  KEY_MEASURE_KEYS,
  LIKE_FOR_LIKE_HEADING,
  LIKE_FOR_LIKE_MEASURE_KEYS,
  PRICE_CHART_LEGEND,
} from '../../domain/projectText';
import { getAreaUnitLabel } from '../../domain/units';
import { html } from '../html';
import { renderHeadline, renderLegend, renderTiles } from '../parts/figures';
import { renderSection } from '../parts/layout';
import { renderLineChartSvg } from '../parts/lineChart';
import { renderNameCell, renderTableSection } from '../parts/table';

const PRICE_CHART_HEIGHT = 210;

const renderMeasureTiles = (keys, { project, metrics }, unit) =>
  renderTiles(
    keys.map(key => ({
      label: MEASURES[key].label,
      value: formatMeasure(key, metrics, unit),
      detail:
        explainMissingMeasure(key, metrics, project) ??
        describeMeasureDetail(key, metrics, unit),
      tone:
        MEASURES[key].isChange && getChangeTone(getMeasureValue(key, metrics)),
    })),
  );

export const renderKeyFigures = ({ project, metrics }, unit) => html`
  <section class="block">
    <div class="row lead">
      ${renderHeadline({
        label: `Median price · ${formatPeriod(metrics)}`,
        value: formatPriceRate(metrics.medianPsf, unit),
        suffix: metrics.medianPsf !== null && describePriceUnit(project, unit),
        detail: describeDistrictPosition(metrics, project),
      })}
      <div class="wide facts">
        ${listProjectFacts(project).map(({ title, detail }) => html`<div>${renderNameCell(title, detail)}</div>`)}
      </div>
    </div>
    ${renderMeasureTiles(KEY_MEASURE_KEYS, { project, metrics }, unit)}
  </section>
`;

export const hasLikeForLike = ({ project, metrics }) =>
  metrics.medianPsf !== null && project.areaBasis !== 'land';

export const renderLikeForLike = (content, unit) =>
  renderSection(
    LIKE_FOR_LIKE_HEADING,
    renderMeasureTiles(LIKE_FOR_LIKE_MEASURE_KEYS, content, unit),
  );

export const renderPriceChart = (sales, unit) => {
  const { series, dots } = buildPriceChart(sales, unit);
  return (
    dots.length > 1 &&
    renderSection(
      {
        title: `Price per ${getAreaUnitLabel(unit)}`,
        subtitle: `${formatCount(dots.length, 'single-unit sale')} on record`,
      },
      [
        renderLineChartSvg({
          series,
          dots,
          height: PRICE_CHART_HEIGHT,
          formatY: value => formatSgd(value),
        }),
        series.length > 0 && renderLegend(PRICE_CHART_LEGEND),
      ],
    )
  );
};

export const renderSizeBands = ({ project, metrics }, sizeBands, unit) =>
  renderTableSection({
    title: getSizeBandsTitle(project),
    subtitle: `Sales from ${formatPeriod(metrics)}`,
    rows: sizeBands,
    columns: [
      {
        title: `Size (${getAreaUnitLabel(unit)})`,
        isStrong: true,
        renderCell: band => formatAreaBand(band, unit),
      },
      {
        title: 'Sales',
        align: 'right',
        widthPct: 10,
        renderCell: band => formatFigure(band.saleCount),
      },
      {
        title: 'Lowest to highest',
        align: 'right',
        widthPct: 30,
        renderCell: formatPriceRange,
      },
      {
        title: 'Median price',
        align: 'right',
        renderCell: band => formatSgd(band.medianPrice),
      },
      {
        title: `Median ${unit}`,
        align: 'right',
        isStrong: true,
        renderCell: band => formatPriceRate(band.medianPsf, unit),
      },
    ],
  });
