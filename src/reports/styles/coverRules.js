import { palette } from '../../constants/tokens';
import { css } from '../html';

export const COVER_RULES = css`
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
