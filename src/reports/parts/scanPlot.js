import { palette } from '../../constants/tokens';
import { BADGE_RADIUS, buildScanPlot } from '../../domain/rankings/scanPlot';
import { formatRadius } from '../../domain/rankings/scanPoint';
import { html } from '../html';

const SIZE = 200;

const renderMarker = ({ x, y, isApproximate }) => html`
  <circle
    cx="${x}"
    cy="${y}"
    r="2.4"
    fill="${isApproximate ? palette.surface : palette.brand}"
    stroke="${palette.brand}"
    stroke-width="0.8"
  />
`;

const renderBadge = ({ marker, x, y }) => html`
  <circle
    cx="${x}"
    cy="${y}"
    r="${BADGE_RADIUS - 1}"
    fill="${palette.action}"
    stroke="${palette.surface}"
  />
  <text
    x="${x}"
    y="${y + 3.4}"
    text-anchor="middle"
    font-weight="700"
    fill="${palette.textInverse}"
    >${marker.position}</text
  >
`;

/** The positions of `rows` around `point`, north up, with the top three numbered. */
export const renderScanPlot = ({ point, radiusKm, rows }) => {
  const { centre, ringRadius, markers, badges } = buildScanPlot({
    point,
    radiusKm,
    rows,
    size: SIZE,
  });
  return html`
    <svg
      viewBox="0 0 ${SIZE} ${SIZE}"
      font-size="9.5"
      fill="${palette.textOnFill}"
    >
      <g stroke="${palette.chartBar}" fill="${palette.actionTint}">
        <circle cx="${centre}" cy="${centre}" r="${ringRadius}" />
        <circle
          cx="${centre}"
          cy="${centre}"
          r="${ringRadius / 2}"
          stroke-dasharray="3 3"
        />
      </g>
      ${markers.map(renderMarker)}
      ${badges.map(({ marker, x, y }) => html`<path d="M${marker.x},${marker.y}L${x},${y}" stroke="${palette.action}" />`)}
      ${badges.map(renderBadge)}
      <circle
        cx="${centre}"
        cy="${centre}"
        r="3.5"
        fill="${palette.text}"
        stroke="${palette.surface}"
      />
      <text x="8" y="18">N ↑</text>
      <text x="${SIZE - 4}" y="${SIZE - 10}" text-anchor="end">
        ${formatRadius(radiusKm)}
      </text>
    </svg>
  `;
};
