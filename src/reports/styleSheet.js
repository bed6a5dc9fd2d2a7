import { palette, tones } from '../constants/tokens';
import { css } from './html';
import { COVER_RULES } from './styles/coverRules';
import { FIGURE_RULES } from './styles/figureRules';
import { TABLE_RULES } from './styles/tableRules';

const TONE_RULES = Object.entries(tones).map(
  ([name, { color, backgroundColor }]) => css`
    .tone-${name} {
      color: ${color};
      background: ${backgroundColor};
    }
  `,
);

// iOS ignores @page: it takes its margins from the PDF adapter and prints no page numbers.
const PAGE_RULES = css`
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
  PAGE_RULES,
  COVER_RULES,
  FIGURE_RULES,
  TABLE_RULES,
  TONE_RULES,
];
