import { format, parseISO } from 'date-fns';

/** "Sep 2026", from "2026-09" or an ISO date. */
export const formatMonth = isoDate => format(parseISO(isoDate), 'MMM yyyy');

/** "9 Jan 2027", from an ISO date, or from an ISO timestamp in the device's time zone. */
export const formatDay = isoDate => format(parseISO(isoDate), 'd MMM yyyy');

/** Shows a day only when the source recorded one. */
export const formatSaleDate = ({ date, datePrecision }) =>
  datePrecision === 'day' ? formatDay(date) : formatMonth(date);

/** "2025 Q3", from "2025Q3". */
export const formatQuarter = quarter => quarter.replace('Q', ' Q');

export const formatPeriod = ({ startMonth, endMonth }) =>
  `${formatMonth(startMonth)} to ${formatMonth(endMonth)}`;

const splitMonth = isoDate => isoDate.split('-').map(Number);

/** "2026Q3", from "2026-09" or an ISO date. */
export const getQuarter = isoDate => {
  const [year, month] = splitMonth(isoDate);
  return `${year}Q${Math.ceil(month / 3)}`;
};

/** The middle of the month as a fractional year, which is a chart's time axis. */
export const getMonthPosition = isoDate => {
  const [year, month] = splitMonth(isoDate);
  return year + (month - 0.5) / 12;
};

/** The middle of the quarter as a fractional year. */
export const getQuarterPosition = quarter => {
  const [year, quarterNumber] = quarter.split('Q').map(Number);
  return year + (quarterNumber - 0.5) / 4;
};
