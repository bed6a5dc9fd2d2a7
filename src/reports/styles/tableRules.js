import { palette } from '../../constants/tokens';
import { css } from '../html';

export const TABLE_RULES = css`
  table {
    width: 100%;
    border-collapse: collapse;
    table-layout: fixed;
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
