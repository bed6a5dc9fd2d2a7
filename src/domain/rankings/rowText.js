import { formatSaleDate } from '../dates';
import {
  formatArea,
  formatCompactSgd,
  formatCount,
  formatFigure,
  formatFloorRange,
  formatPriceRate,
  formatSgd,
} from '../format';
import { joinParts } from '../labels';
import { UNIT_MIX_EXPLANATION } from '../measures';

const SHORT_LEASE_YEARS = 60;

export const UNIT_MIX_LABEL = 'Unit mix changed';

export const APPROXIMATE_POSITION_LABEL = 'Approximate position';

/** "9 projects", or "Top 100 of 1,245 projects" when the ranking is capped. */
export const describeRowCount = ({ items, totalCount }) => {
  const total = formatCount(totalCount, 'project');
  return totalCount > items.length
    ? `Top ${formatFigure(items.length)} of ${total}`
    : total;
};

/** "12 matching sales, $1.45m to $1.80m", or null without a price or size filter. */
export const describeMatchingSales = ({ matchingSales }) => {
  if (!matchingSales) {
    return null;
  }
  const { saleCount, minPrice, maxPrice } = matchingSales;
  const prices = new Set([minPrice, maxPrice].map(formatCompactSgd));
  return `${formatCount(saleCount, 'matching sale')}, ${[...prices].join(' to ')}`;
};

/** The sale behind a cheap deal, as a title over a detail line. */
export const describeDeal = (deal, unit) => ({
  title: joinParts([
    formatSgd(deal.price),
    `${formatPriceRate(deal.psf, unit)} ${unit}`,
  ]),
  detail: joinParts([
    formatSaleDate(deal),
    formatArea(deal.areaSqft, unit),
    deal.floorFrom !== null && `Floor ${formatFloorRange(deal)}`,
  ]),
});

/**
 * The `{price, description}` on which to work out a row's buying costs, or null when it has none.
 * With a budget, the median of all sizes can be out of reach, so the matching sales come first.
 */
export const getReferencePrice = ({ deal, matchingSales, metrics }) =>
  [
    { price: deal?.price, description: 'this sale' },
    {
      price: matchingSales?.maxPrice,
      description: 'the highest matching sale',
    },
    { price: metrics.medianPrice, description: 'the median total price' },
  ].find(({ price }) => Boolean(price)) ?? null;

/** `{label, tone, explanation}` for each tag of a deal. */
export const listDealTags = deal =>
  [
    deal.isConfirmed && {
      label: 'Confirmed',
      tone: 'gain',
      explanation:
        'It sold for 10% or more below our estimate for that size and floor.',
    },
    deal.isLargeUnit && {
      label: 'Large unit',
      tone: 'notice',
      explanation:
        'It is at least 1.3 times the project’s typical size, and large homes usually cost less for their area.',
    },
  ].filter(Boolean);

/** True when a different mix of sizes distorts the row's plain capital gain. */
export const hasUnitMixFlag = ({ metrics }) =>
  metrics.hasUnitMixChanged && metrics.capitalGainPct !== null;

export const hasApproximateDistance = row =>
  row.distanceKm !== undefined && row.project.isPositionApproximate;

/** What makes a project's prices unlike those of an ordinary resale, or '' when nothing does. */
export const describePriceCaution = ({ project, metrics }) =>
  joinParts([
    metrics.resaleCount < metrics.pricedSaleCount / 2 &&
      'Mostly new or sub-sales',
    (project.remainingLeaseYears ?? Infinity) < SHORT_LEASE_YEARS &&
      'Short lease',
  ]);

/** The deal's tags, then the row's cautions, in the same shape. */
export const listRowTags = row =>
  [
    ...(row.deal ? listDealTags(row.deal) : []),
    hasUnitMixFlag(row) && {
      label: UNIT_MIX_LABEL,
      tone: 'notice',
      explanation: UNIT_MIX_EXPLANATION,
    },
    hasApproximateDistance(row) && {
      label: APPROXIMATE_POSITION_LABEL,
      tone: 'neutral',
      explanation:
        'The records give no position for this project, so it is placed by its street.',
    },
  ].filter(Boolean);
