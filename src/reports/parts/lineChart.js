import { palette } from '../../constants/tokens';
import { buildLineChartGeometry } from '../../domain/chartGeometry';
import { html } from '../html';
import { PAGE_WIDTH } from './layout';

const renderAxes = ({ plot, xTicks, yTicks }) => html`
  <g font-size="10" fill="${palette.textSecondary}">
    ${yTicks.map(
      tick => html`
        <path
          d="M${plot.left},${tick.top}H${plot.right}"
          stroke="${palette.divider}"
          stroke-width="0.6"
        />
        <text x="${plot.left - 8}" y="${tick.top + 3.5}" text-anchor="end"
          >${tick.label}</text
        >
      `,
    )}
    ${xTicks.map(tick => html`<text x="${tick.left}" y="${plot.bottom + 16}" text-anchor="middle">${tick.label}</text>`)}
  </g>
`;

const renderLine = ({ path, areaPath, color, points }) => html`
  ${areaPath && html`<path d="${areaPath}" fill="${color}" fill-opacity="0.08" />`}
  <path
    d="${path}"
    fill="none"
    stroke="${color}"
    stroke-width="2"
    stroke-linejoin="round"
  />
  <circle
    cx="${points.at(-1).left}"
    cy="${points.at(-1).top}"
    r="3"
    fill="${color}"
  />
`;

/** Draws the chart that `buildLineChartGeometry` lays out for `options`. */
export const renderLineChartSvg = ({
  width = PAGE_WIDTH,
  height,
  ...options
}) => {
  const geometry = buildLineChartGeometry({ width, height, ...options });
  return html`
    <svg viewBox="0 0 ${width} ${height}">
      ${renderAxes(geometry)}
      <path
        d="${geometry.dotsPath}"
        fill="${palette.brand}"
        fill-opacity="${geometry.dotOpacity}"
      />
      ${geometry.lines.map(renderLine)}
    </svg>
  `;
};
