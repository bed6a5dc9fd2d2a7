import { palette } from '../constants/tokens';
import { formatMonth } from '../domain/dates';
import { formatPriceRate, formatSgd } from '../domain/format';
import { describeLocation, describeProject, joinParts } from '../domain/labels';
import {
  assessAskingPrice,
  buildGaugeGeometry,
  describeComparable,
  describeEstimatedHome,
  describeTypicalError,
  VALUATION_NOTICE,
} from '../domain/priceCheck';
import {
  describeComparables,
  ESTIMATE_METHOD_NOTES,
  GAUGE_LEGEND,
} from '../domain/priceCheckText';
import { html } from './html';
import { renderHeadline, renderLegend } from './parts/figures';
import { PAGE_WIDTH, renderFootnote } from './parts/layout';
import {
  renderNameCell,
  renderTableSection,
  renderTwoLineCell,
} from './parts/table';

const GAUGE_HEIGHT = 74;
const TRACK_Y = 42;
const TRACK_INSET = 12;
const CALLOUT_WIDTH = 136;

const getTrackX = fraction =>
  TRACK_INSET + fraction * (PAGE_WIDTH - 2 * TRACK_INSET);

const renderSegment = (from, to, color, lineCap = 'round') => html`
  <path
    d="M${getTrackX(from)},${TRACK_Y}H${getTrackX(to)}"
    stroke="${color}"
    stroke-width="12"
    stroke-linecap="${lineCap}"
  />
`;

const renderCallout = (fraction, label) => {
  const left = Math.max(
    0,
    Math.min(
      PAGE_WIDTH - CALLOUT_WIDTH,
      getTrackX(fraction) - CALLOUT_WIDTH / 2,
    ),
  );
  return html`
    <rect
      x="${left}"
      width="${CALLOUT_WIDTH}"
      height="24"
      rx="8"
      fill="${palette.text}"
    />
    <text x="${left + CALLOUT_WIDTH / 2}" y="16" fill="${palette.textInverse}"
      >${label}</text
    >
  `;
};

const renderGauge = (estimate, askingPrice) => {
  const gauge = buildGaugeGeometry(estimate, askingPrice);
  return html`
    <svg
      viewBox="0 0 ${PAGE_WIDTH} ${GAUGE_HEIGHT}"
      font-size="11.5"
      font-weight="600"
      text-anchor="middle"
      fill="${palette.text}"
    >
      ${renderSegment(0, gauge.low, palette.gainTint)}
      ${renderSegment(gauge.high, 1, palette.noticeTint)}
      ${renderSegment(gauge.low, gauge.high, palette.chartBar, 'butt')}
      <path
        d="M${getTrackX(gauge.estimate)},${TRACK_Y - 9}v18"
        stroke="${palette.chartLine}"
        stroke-width="4"
        stroke-linecap="round"
      />
      <text x="${getTrackX(gauge.low)}" y="${GAUGE_HEIGHT - 6}">
        ${formatSgd(estimate.lowPrice)}
      </text>
      <text x="${getTrackX(gauge.high)}" y="${GAUGE_HEIGHT - 6}">
        ${formatSgd(estimate.highPrice)}
      </text>
      ${
        gauge.asking === null
          ? renderCallout(gauge.estimate, formatSgd(estimate.estimatedPrice))
          : html`
              ${renderCallout(gauge.asking, `Asking ${formatSgd(askingPrice)}`)}
              <circle
                cx="${getTrackX(gauge.asking)}"
                cy="${TRACK_Y}"
                r="8"
                fill="${palette.surface}"
                stroke="${palette.text}"
                stroke-width="3.5"
              />
            `
      }
    </svg>
  `;
};

const renderVerdict = ({ tone, title, detail }) => html`
  <div class="callout tone-${tone}">
    <strong>${title}</strong>
    <p>${detail}</p>
  </div>
`;

const renderEstimate = ({ estimate, askingPrice }, unit) => html`
  <section class="block">
    <div class="row lead">
      ${renderHeadline({
        label: `Estimated price · ${formatMonth(estimate.month)}`,
        value: formatSgd(estimate.estimatedPrice),
        detail: joinParts([
          `${formatPriceRate(estimate.estimatedPsf, unit)} ${unit}`,
          describeEstimatedHome(estimate, unit),
        ]),
      })}
      ${askingPrice && renderVerdict(assessAskingPrice(estimate, askingPrice))}
    </div>
    ${renderGauge(estimate, askingPrice)} ${renderLegend(GAUGE_LEGEND)}
    ${renderFootnote(`${describeTypicalError(estimate)} ${VALUATION_NOTICE}`)}
  </section>
`;

const buildTextColumn = (title, key) => ({
  title,
  align: 'right',
  widthPct: 10,
  renderCell: row => row[key],
});

const COMPARABLE_COLUMNS = [
  { title: 'Sale', renderCell: row => renderNameCell(row.date, row.home) },
  {
    title: 'Sold for',
    align: 'right',
    widthPct: 15,
    renderCell: row => renderTwoLineCell(row.price, row.rate),
  },
  buildTextColumn('For date', 'dateAdjustment'),
  buildTextColumn('For size', 'sizeAdjustment'),
  buildTextColumn('For floor', 'floorAdjustment'),
  {
    title: 'As this home',
    align: 'right',
    widthPct: 16,
    isHighlighted: true,
    renderCell: row => renderTwoLineCell(row.adjustedPrice, row.adjustedRate),
  },
  buildTextColumn('Weight', 'weight'),
];

export const buildPriceCheckReport = (content, unit) => {
  const { project, estimate } = content;
  return {
    title: joinParts([project.name, describeEstimatedHome(estimate, unit)]),
    subtitle: describeLocation(project),
    summary: 'The estimate, its likely range and the sales behind it',
    tags: [describeProject(project)],
    dataMonth: estimate.month,
    renderBody: () => [
      renderEstimate(content, unit),
      renderTableSection({
        ...describeComparables(estimate, unit),
        columns: COMPARABLE_COLUMNS,
        rows: estimate.comparables.map(comparable =>
          describeComparable(comparable, unit),
        ),
      }),
    ],
    definitions: ESTIMATE_METHOD_NOTES.map(({ title, detail }) => ({
      label: title,
      explanation: detail,
    })),
  };
};
