import { palette } from '../../constants/tokens';
import { formatSignedPercent, NOT_AVAILABLE } from '../../domain/format';
import { getChangeTone } from '../../domain/measures';
import { html } from '../html';

export const renderPill = (label, tone = 'neutral') =>
  html`<span class="pill tone-${tone}">${label}</span>`;

export const renderChangePill = (percent, tone = getChangeTone(percent)) =>
  percent === null
    ? NOT_AVAILABLE
    : renderPill(formatSignedPercent(percent), tone);

export const renderHeadline = ({ label, value, suffix, detail }) => html`
  <div>
    <p class="label">${label}</p>
    <p class="headline">${value} <span>${suffix}</span></p>
    <p>${detail}</p>
  </div>
`;

const renderTile = ({ label, value, detail, tone }) => html`
  <div class="tile">
    <p class="label">${label}</p>
    <p class="figure ${tone}">${value}</p>
    <small>${detail}</small>
  </div>
`;

/** One row of `tiles`: `[{label, value, detail, tone?}]`. */
export const renderTiles = tiles =>
  html`<div class="tiles">${tiles.map(renderTile)}</div>`;

/** `shape` is 'dot', 'line' or 'cell'. */
export const renderSwatch = (color, shape) =>
  html`<span class="swatch ${shape}" style="background: ${color}"></span>`;

/** `items` is `[{label, color, shape?}]`. */
export const renderLegend = items => html`
  <div class="legend">
    ${items.map(({ label, color, shape = 'line' }) => html`<span>${renderSwatch(color, shape)}${label}</span>`)}
  </div>
`;

/** A bar that begins at `start` and is `length` long, both as fractions of its track. */
export const renderBar = ({ start = 0, length, color = palette.brand }) => {
  const style = `left: ${start * 100}%; width: ${length * 100}%; background: ${color}`;
  return html`<div class="track">
    <div class="bar" style="${style}"></div>
  </div>`;
};
