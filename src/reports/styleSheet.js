import { palette, tones } from '../constants/tokens';
import { css } from './html';

const toneRules = Object.entries(tones).map(
  ([name, { color, backgroundColor }]) => css`
    .tone-${name} {
      color: ${color};
      background: ${backgroundColor};
    }
  `,
);

// iOS ignores @page: it takes its margins from the PDF adapter and prints no page numbers.
const pageRules = css`
  @page {
    size: A4;
    margin: 36pt;
    @bottom-right {
      content: 'Storeyline · Page ' counter(page) ' of ' counter(pages);
      font:
        500 9px Inter,
        sans-serif;
      color: ${palette.textSecondary};
    }
  }
  * {
    box-sizing: border-box;
    margin: 0;
    padding: 0;
  }
  body {
    font:
      11px/1.4 Inter,
      sans-serif;
    color: ${palette.text};
    overflow-wrap: anywhere;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  h2 {
    font-size: 15px;
    letter-spacing: -0.2px;
  }
  strong {
    font-weight: 600;
  }
  small {
    display: block;
    font-size: 9.5px;
    font-weight: 400;
    color: ${palette.textOnFill};
  }
  svg {
    display: block;
    width: 100%;
  }
  .block {
    margin-top: 18px;
    break-inside: avoid;
  }
  .continuation {
    margin-top: 8px;
  }
  .heading {
    margin-bottom: 8px;
  }
  .row {
    display: flex;
    gap: 24px;
  }
  .row > * {
    flex: 1;
    min-width: 0;
  }
  .row > .wide {
    flex: 2;
  }
  .row > .plot {
    flex: 0 0 200px;
  }
  .overview {
    align-items: center;
  }
  .row > .block {
    margin-top: 0;
  }
  .footnote {
    margin-top: 6px;
  }
`;

const coverRules = css`
  .banner {
    padding: 20px 24px;
    border-radius: 16px;
    color: ${palette.textInverse};
    background: linear-gradient(
      100deg,
      ${palette.headerStart},
      ${palette.headerEnd}
    );
  }
  .masthead {
    display: flex;
    justify-content: space-between;
    align-items: baseline;
    font-weight: 500;
  }
  .brand {
    font-size: 14px;
    font-weight: 800;
    letter-spacing: -0.2px;
  }
  h1 {
    margin-top: 14px;
    font-size: 28px;
    font-weight: 800;
    line-height: 1.15;
    letter-spacing: -0.6px;
  }
  .subtitle {
    margin-top: 4px;
    font-size: 12.5px;
    font-weight: 500;
  }
  .tags {
    display: flex;
    flex-wrap: wrap;
    gap: 5px;
    margin-top: 12px;
  }
  .tags .pill {
    padding: 3px 10px;
    white-space: normal;
  }
  .on-banner {
    background: ${palette.headerControl};
  }
  .parties {
    margin-top: 10px;
    padding: 10px 24px;
    border: 1px solid ${palette.divider};
    border-radius: 12px;
  }
  .parties strong {
    font-size: 13px;
  }
  .note {
    white-space: pre-line;
  }
  .row + .message {
    margin-top: 8px;
    padding-top: 8px;
    border-top: 1px solid ${palette.hairline};
  }
  .definitions {
    columns: 2;
    column-gap: 24px;
  }
  .definitions small {
    padding-bottom: 4px;
    break-inside: avoid;
  }
  .definitions strong {
    color: ${palette.text};
  }
  footer {
    margin-top: 8px;
    padding-top: 8px;
    border-top: 1px solid ${palette.divider};
  }
  footer small + small {
    margin-top: 3px;
  }
`;

const figureRules = css`
  .pill {
    display: inline-block;
    padding: 1px 7px;
    border-radius: 12px;
    font-size: 10px;
    font-weight: 600;
    white-space: nowrap;
  }
  .tiles {
    display: flex;
    gap: 8px;
  }
  .tiles + .tiles {
    margin-top: 8px;
  }
  .tile {
    flex: 1;
    min-width: 0;
    padding: 10px 12px;
    border-radius: 12px;
    background: ${palette.tile};
  }
  .label {
    font-size: 10px;
    font-weight: 600;
    color: ${palette.textOnFill};
  }
  .figure {
    font-size: 19px;
    font-weight: 700;
    letter-spacing: -0.3px;
  }
  .headline {
    font-size: 32px;
    font-weight: 800;
    line-height: 1.2;
    letter-spacing: -0.8px;
    color: ${palette.action};
  }
  .headline span {
    font-size: 13px;
    font-weight: 500;
    letter-spacing: 0;
    color: ${palette.textOnFill};
  }
  .facts {
    display: flex;
    gap: 12px;
  }
  .facts > div {
    flex: auto;
    padding-left: 12px;
    border-left: 1px solid ${palette.divider};
  }
  .lead {
    align-items: center;
    margin-bottom: 12px;
  }
  .callout {
    padding: 12px 16px;
    border-radius: 12px;
  }
  .callout strong {
    font-size: 13px;
  }
  .gain {
    color: ${palette.gain};
  }
  .loss {
    color: ${palette.loss};
  }
  .notice {
    color: ${palette.notice};
  }
  .legend {
    display: flex;
    flex-wrap: wrap;
    gap: 3px 14px;
    margin-top: 6px;
    font-size: 9.5px;
    color: ${palette.textOnFill};
  }
  .swatch {
    display: inline-block;
    width: 8px;
    height: 8px;
    margin-right: 5px;
    border-radius: 4px;
  }
  .swatch.line {
    width: 14px;
    height: 3px;
    vertical-align: middle;
  }
  .swatch.cell {
    width: 20px;
    border-radius: 2px;
  }
  .track {
    position: relative;
    height: 6px;
    border-radius: 3px;
    background: ${palette.track};
  }
  .bar {
    position: absolute;
    height: 100%;
    border-radius: 3px;
  }
  .bar-row {
    display: flex;
    align-items: center;
    gap: 8px;
    font-size: 10px;
    line-height: 17px;
  }
  .bar-name {
    width: 42%;
    overflow: hidden;
    white-space: nowrap;
    text-overflow: ellipsis;
  }
  .bar-row .track {
    flex: 1;
  }
  .bar-row strong {
    width: 46px;
    text-align: right;
    font-variant-numeric: tabular-nums;
  }
  .tower {
    max-height: 860px;
  }
`;

const tableRules = css`
  table {
    width: 100%;
    border-collapse: collapse;
    table-layout: fixed;
    font-variant-numeric: tabular-nums;
  }
  thead {
    display: table-header-group;
  }
  tr {
    break-inside: avoid;
  }
  th,
  td {
    padding: 3.5px 6px;
    line-height: 1.3;
    text-align: left;
  }
  th {
    font-size: 9.5px;
    font-weight: 600;
    color: ${palette.textOnFill};
    background: ${palette.background};
    overflow-wrap: normal;
  }
  th:first-child {
    border-radius: 6px 0 0 6px;
  }
  th:last-child {
    border-radius: 0 6px 6px 0;
  }
  td {
    border-bottom: 1px solid ${palette.hairline};
  }
  td small,
  td .name {
    font-variant-numeric: normal;
  }
  .right {
    text-align: right;
  }
  td.right {
    white-space: nowrap;
  }
  td.strong,
  td.highlighted {
    font-weight: 600;
  }
  td.highlighted {
    background: ${palette.tile};
  }
  th.highlighted {
    color: ${palette.action};
    background: ${palette.actionTint};
  }
`;

export const SAMPLE_PAGE_RULES = css`
  @page {
    @bottom-left {
      content: 'Sample data';
      font:
        600 9px Inter,
        sans-serif;
      color: ${palette.notice};
    }
  }
`;

export const STYLE_SHEET = [
  pageRules,
  coverRules,
  figureRules,
  tableRules,
  toneRules,
];
