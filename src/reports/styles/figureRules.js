import { palette } from '../../constants/tokens';
import { css } from '../html';

export const FIGURE_RULES = css`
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
  }
  .tower {
    max-height: 860px;
  }
`;
